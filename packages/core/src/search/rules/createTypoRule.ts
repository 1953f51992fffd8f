import { uniq } from 'es-toolkit/array/uniq';

import { listGrams, type MatchRule } from './MatchRule';
import { splitKeyword } from '../normalizeText';
import { createPhoneticText } from '../phoneticText';
import { getNormalizedNames, getPhoneticNames } from '../searchKey';

const SCORES = { longExact: 0.9, exact: 0.8, prefix: 0.64, substring: 0.58 };
// One edit turns a shorter text into a part of too many unrelated titles.
const MIN_EXACT_LENGTH = 4;
const MIN_PARTIAL_LENGTH = 5;
const LONG_NAME_LENGTH = 10;
/** A transposition changes three bigrams, four trigrams and two of the anchored substrings. */
const MAX_CHANGED_SUBSTRING_COUNT = 9;
const MAX_LENGTH = 64;

/** Returns the end indexes of `word` at `start` of `text`, with one character deleted, replaced, inserted or transposed. */
function listMatchEnds(word: string[], text: string[], start: number): number[] {
  let editIndex = 0;
  while (editIndex < word.length && word[editIndex] === text[start + editIndex]) editIndex += 1;
  const offset = start + editIndex;
  const ends: number[] = [];
  function compareRest(wordStep: number, textStep: number) {
    let textIndex = offset + textStep;
    for (let index = editIndex + wordStep; index < word.length; index += 1, textIndex += 1)
      if (word[index] !== text[textIndex]) return;
    ends.push(textIndex);
  }
  compareRest(1, 0);
  if (text[offset] === '\n') return ends;
  compareRest(1, 1);
  compareRest(0, 1);
  if (word[editIndex] === text[offset + 1] && word[editIndex + 1] === text[offset]) compareRest(2, 2);
  return ends;
}

/** Normalized names have no spaces, so a Latin word's start is found by its capital in the phonetic names. */
function isAtWordStart(matchedText: string, key: string): boolean {
  return (
    !/^[a-z]+$/.test(matchedText) ||
    getPhoneticNames(key).includes(createPhoneticText([matchedText]).slice(0, 2))
  );
}

function scoreTypo(word: string[], key: string): number {
  const text = [...getNormalizedNames(key)];
  let score = 0;
  for (let start = 1; start <= text.length - word.length; start += 1) {
    // One edit leaves one of the first two characters among the first two of the match.
    if (
      text[start] !== word[0] &&
      text[start] !== word[1] &&
      text[start + 1] !== word[0] &&
      text[start + 1] !== word[1]
    )
      continue;
    const isNameStart = text[start - 1] === '\n';
    for (const end of listMatchEnds(word, text, start)) {
      if (isNameStart && text[end] === '\n')
        return word.length >= LONG_NAME_LENGTH ? SCORES.longExact : SCORES.exact;
      if (word.length < MIN_PARTIAL_LENGTH) continue;
      if (isNameStart) score = SCORES.prefix;
      else if (score === 0 && isAtWordStart(text.slice(start, end).join(''), key)) score = SCORES.substring;
    }
  }
  return score;
}

/** The keyword matches after one of its characters is corrected. */
export function createTypoRule(keyword: string): MatchRule | undefined {
  const words = splitKeyword(keyword);
  const phrase = [...words.join('')];
  if (phrase.length < MIN_EXACT_LENGTH || phrase.length > MAX_LENGTH) return undefined;
  function scoreKey(key: string): number {
    const names = getNormalizedNames(key);
    const phraseScore = scoreTypo(phrase, key);
    if (phraseScore > 0 || words.length === 1) return phraseScore;
    const [missingWord = '', otherMissingWord] = words.filter((word) => !names.includes(word));
    const isCorrectable = otherMissingWord === undefined && missingWord.length >= MIN_PARTIAL_LENGTH;
    return isCorrectable ? Math.min(SCORES.substring, scoreTypo([...missingWord], key)) : 0;
  }
  const grams = uniq(words.flatMap((word) => listGrams(word, 2)));
  // The line feeds favour candidates with a name that starts and ends like the keyword.
  const substrings = [
    ...grams,
    `\n${phrase[0]}`,
    `${phrase.at(-1)}\n`,
    `\n${phrase.slice(0, 2).join('')}`,
    `${phrase.slice(-2).join('')}\n`,
    ...listGrams(phrase.join(''), 3),
  ];
  return {
    substrings,
    minimumCount: Math.max(2, substrings.length - MAX_CHANGED_SUBSTRING_COUNT - 2 * words.length),
    scoreKey,
  };
}
