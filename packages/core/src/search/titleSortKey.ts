import { isKana, isKanji, toHiragana } from 'wanakana';

import { hasJapaneseScript, normalizeText } from './normalizeText';
import { type AnimeCache, getPreferredTitle, type TitleLanguage } from '../catalogue/anime';

/** Returns undefined when `titleRomaji` starts with a word that is not Japanese, as "Fullmetal Alchemist" does. */
function deriveReading(titleRomaji: string): string | undefined {
  const words = titleRomaji
    .split(/[\s-]+/)
    .map((word) => toHiragana(normalizeText(word)))
    .filter(Boolean);
  return isKana(words[0]) ? words.join('') : undefined;
}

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

/** A title that starts in Japanese script is sorted by its reading, as in a Japanese dictionary. */
export function createTitleSortKey(anime: AnimeCache, titleLanguage: TitleLanguage): string {
  const title = createNameSortKey(getPreferredTitle(anime, titleLanguage));
  const firstCharacter = title.charAt(0);
  if (!hasJapaneseScript(firstCharacter)) return title;
  const reading =
    anime.titleReading ?? (isKanji(firstCharacter) ? deriveReading(anime.titleRomaji) : undefined);
  // The calendar gives the seasons of a series one reading.
  return reading ? `${createNameSortKey(reading)} ${anime.airedFrom ?? anime.year ?? '~'}` : title;
}
