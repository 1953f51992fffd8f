import { isKana, toRomaji } from 'wanakana';

import { normalizeText } from './normalizeText';

/** A shorter reading, such as "ai", occurs in too many unrelated titles. */
const MIN_READING_LENGTH = 4;

/** Returns the romanized form of a normalized kana word, which finds a kanji title through its romaji title. */
export function romanizeKana(word: string): string | undefined {
  const reading = isKana(word) ? normalizeText(toRomaji(word)) : '';
  return reading.length >= MIN_READING_LENGTH ? reading : undefined;
}
