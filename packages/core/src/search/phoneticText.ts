import { memoize } from 'es-toolkit/function/memoize';
import { toRomaji } from 'wanakana';

import { normalizeText } from './normalizeText';

const MORA = /[ァ-ヶ][ァィゥェォャュョ]?/g;
/** A change of script starts a word, since Japanese is written without spaces. */
const WORD = /[a-z]+|\d+|[ァ-ヶー]+|[ぁ-ゖー]+|\p{L}/gu;
/** Letters that romaji never has. Random letters would otherwise be read as syllables, and match some title. */
export const NON_ROMAJI_PATTERN = /[b-df-hj-mp-tv-z]{2}[b-dfgj-np-rtvwxz]|[qx]/;

const NUMBER_WORDS = [
  ['一', 'first'],
  ['二', 'second', 'ii'],
  ['三', 'third', 'iii'],
  ['四', 'fourth', 'iv'],
  ['五', 'fifth'],
  ['六', 'sixth', 'vi'],
  ['七', 'seventh', 'vii'],
  ['八', 'eighth', 'viii'],
  ['九', 'ninth', 'ix'],
];
const NUMBER = `(\\d{1,2}|${NUMBER_WORDS.flatMap((words) => words.slice(0, 2)).join('|')})`;
const SEQUEL_NUMBER = new RegExp(
  `第?${NUMBER}(?:st|nd|rd|th)? ?(?:期|season|シーズン|シリーズ)|(?:season ?|シーズン ?|\\bs)(\\d{1,2})\\b|\\b(i{2,3}|iv|vi{1,3}|ix)\\b`,
  'g',
);
const MOVIE_WORDS = /劇場版|映画|\b(?:gekijou?ban|eiga)\b/g;
const FILLER_WORDS = new Set(['the', 'tv', 'anime', 'アニメ']);

const romanizeMora = memoize((mora: string) =>
  toRomaji(mora)
    .replace(/^([fv])u?y?(?=[aeio])/, '$1')
    .replace(/^([td])ey?i/, '$1i'),
);

/** Each pair maps the spellings of one sound, in Hepburn, Kunrei and loanwords, to one of them. */
const SPELLING_RULES: [RegExp, string][] = [
  [/sh/g, 'sy'],
  [/[ct]?ch/g, 'ty'],
  [/jy?/g, 'zy'],
  [/yi/g, 'i'],
  // チュ becomes "tiyu", so that it starts with チ as it does in an abbreviation.
  [/([^aeiou])y(?=[aeou])/g, '$1iy'],
  [/tsu/g, 'tu'],
  [/dz?u/g, 'zu'],
  // The particles は and を are romanized both as written and as pronounced.
  [/wa/g, 'ha'],
  [/w(?=[oe])/g, ''],
  [/l/g, 'r'],
  [/v/g, 'b'],
  [/c(?=[eiy])|th/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/m(?=[bp])/g, 'n'],
  // Katakana gives each consonant of an English word a vowel, so "slime" starts like スライム.
  [/([td])(?![aeiouy]|\1)/g, '$1o'],
  [/([bfgkmprsz])(?![aeiouy]|\1)/g, '$1u'],
  [/fu/g, 'hu'],
];

/** Reduces English spelling and its katakana transcription to the consonants that they share. */
const CONSONANT_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/gh/g, ''],
  [/t(?=ion)|th|c(?=[eiy])/g, 's'],
  [/ts/g, 't'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/r(?![aeiouy])|\Bre$/g, ''],
  [/l/g, 'r'],
  [/v/g, 'b'],
  [/j/g, 'g'],
  [/zu?$/g, 's'],
  [/m(?=[bp])/g, 'n'],
  [/[aeiouywh]/g, ''],
];

function applyRules(word: string, rules: [RegExp, string][]): string {
  return rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

function replaceSequelNumber(_match: string, ...captures: (string | undefined)[]): string {
  const number = captures[0] ?? captures[1] ?? captures[2] ?? '';
  return ` ${NUMBER_WORDS.findIndex((words) => words.includes(number)) + 1 || Number(number)} `;
}

/** Returns the words of `text` with kana romanized, each kanji as a word, and sequel numbers as digits. */
export function romanizeWords(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’`]/g, '')
    .normalize('NFC')
    .replace(SEQUEL_NUMBER, replaceSequelNumber)
    .replace(/第(\d)クール/g, ' part $1 ')
    .replace(MOVIE_WORDS, ' movie ')
    .replace(/\boad\b/g, 'ova')
    .replace(/\b0(?=[1-9]\b)/g, '')
    .match(WORD);
  return (words ?? [])
    .filter((word) => !FILLER_WORDS.has(word))
    .map((word) =>
      /[ぁ-ー]/.test(word)
        ? normalizeText(word)
            .replace(/[ーッ]/g, '')
            .replace(MORA, romanizeMora)
        : word,
    );
}

/**
 * Joins `words` in a loose spelling without long vowels or double consonants. A Latin word starts with a
 * capital, so one string serves both substring and word-start comparisons.
 */
export function createPhoneticText(words: string[]): string {
  return words
    .map((word) =>
      (word.length > 1 ? applyRules(word, SPELLING_RULES) : word).replace(/^[a-z]/, (letter) =>
        letter.toUpperCase(),
      ),
    )
    .join('')
    .replace(/(o)[ou]+|([a-z])\2+/gi, '$1$2');
}

/** Gives "nps" for both ONE PIECE and ワンピース. */
export function createConsonantText(words: string[]): string {
  return words
    .map((word) => applyRules(word, CONSONANT_RULES))
    .join('')
    .replace(/(.)\1+/g, '$1');
}

export function isWordStart(phoneticText: string, index: number): boolean {
  const code = phoneticText.charCodeAt(index);
  return !(code >= 0x61 && code <= 0x7a);
}
