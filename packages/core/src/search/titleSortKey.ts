import { isKana, isKanji, toHiragana } from 'wanakana';

import { hasJapaneseScript, normalizeText } from './normalizeText';
import { type AnimeCache, getPreferredTitle, type TitleLanguage } from '../catalogue/anime';

/** Padding puts "Season 2" before "Season 10". A dictionary ignores voicing marks and spells out long vowels. */
function collateText(normalizedText: string): string {
  return normalizedText
    .replace(/[ァ-ヶー]+/g, (katakana) => toHiragana(katakana, { passRomaji: true }))
    .normalize('NFD')
    .replace(/[\u3099\u309a]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

export function createNameSortKey(name: string): string {
  return collateText(normalizeText(name));
}

/** Converts each word to hiragana. A foreign word keeps the letters that form no syllable. */
export function readRomajiWords(name: string): string[] {
  return name
    .split(/[\s-]+/)
    .map((word) => toHiragana(normalizeText(word)))
    .filter(Boolean);
}

/** Returns undefined when `titleRomaji` is not a reading of `collatedTitle`, as "Fullmetal Alchemist" is not. */
function deriveReading(collatedTitle: string, titleRomaji: string): string | undefined {
  const kanjiIndex = collatedTitle.split('').findIndex((character) => isKanji(character));
  if (kanjiIndex < 0) return undefined;
  const words = readRomajiWords(titleRomaji);
  const reading = collateText(words.join(''));
  return isKana(words[0]) && reading.startsWith(collatedTitle.slice(0, kanjiIndex)) ? reading : undefined;
}

/** A title that starts in Japanese script is sorted by its reading, as in a Japanese dictionary. */
export function createTitleSortKey(anime: AnimeCache, titleLanguage: TitleLanguage): string {
  const title = createNameSortKey(getPreferredTitle(anime, titleLanguage));
  if (!hasJapaneseScript(title.charAt(0))) return title;
  const reading = anime.titleReading
    ? createNameSortKey(anime.titleReading)
    : deriveReading(title, anime.titleRomaji);
  // The calendar gives the seasons of a series one reading.
  return reading ? `${reading} ${anime.airedFrom ?? anime.year ?? '~'}` : title;
}
