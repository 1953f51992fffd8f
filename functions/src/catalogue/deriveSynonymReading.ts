import { takeWhile } from 'es-toolkit';

import { readRomajiWords } from '@mitacho/core/search/titleSortKey';

import type { CatalogueTitle } from './CatalogueProvider';

const LEADING_PHRASE = /^\p{Script=Han}[\p{Script=Han}ぁ-ゖ]*/u;
/** A small vowel or ゔ comes from a foreign word that happens to form syllables, such as "The". */
const FOREIGN_CHARACTER = /[^あ-ん]|[ぃぅぇぉ]/;
/** A particle is romanized either as it is written or as it is pronounced. */
const PARTICLE_PATTERNS: Record<string, string> = { は: '[はわ]', へ: '[へえ]', を: '[をお]' };

/** Returns the hiragana of the words of `name` before its first foreign word. */
function readLeadingWords(name: string): string {
  return takeWhile(readRomajiWords(name), (word) => !FOREIGN_CHARACTER.test(word)).join('');
}

/**
 * Returns the reading of a title whose main romanization is a translation, as "Fullmetal Alchemist" is, from
 * a synonym that fits its kana and its number of kanji. The app has no synonyms to derive it from.
 */
export function deriveSynonymReading({ titleJa, titleRomaji, synonyms }: CatalogueTitle): string | undefined {
  const phrase = LEADING_PHRASE.exec(titleJa ?? '')?.[0];
  if (!phrase || synonyms.length === 0 || readLeadingWords(titleRomaji) !== '') return undefined;
  const phrasePattern = phrase
    .replace(/[はへを]/g, (particle) => PARTICLE_PATTERNS[particle] ?? particle)
    .replace(/\p{Script=Han}+/gu, ({ length }) => `.{${length},${5 * length}}`);
  const readingPattern = new RegExp(`^${phrasePattern}`);
  return synonyms.map(readLeadingWords).find((reading) => readingPattern.test(reading));
}
