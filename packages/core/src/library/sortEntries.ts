import { isKanji, toKatakana } from 'wanakana';

import type { LibraryEntry } from './libraryEntry';
import type { SortKey, SortOrder } from './sortOrder';
import {
  type AnimeCache,
  getPreferredTitle,
  type MetadataByAnimeId,
  type TitleLanguage,
} from '../catalogue/anime';
import { getSeasonIndex } from '../catalogue/season';
import { normalizeText } from '../search/normalizeText';

export interface SortContext {
  metadata: MetadataByAnimeId;
  titleLanguage: TitleLanguage;
  nextAiringMsByAnimeId?: ReadonlyMap<number, number>;
}

/** A title that starts with a kanji is sorted by its reading, as in a Japanese dictionary. */
function getTitleSortValue(anime: AnimeCache, titleLanguage: TitleLanguage): string {
  const title = normalizeText(getPreferredTitle(anime, titleLanguage));
  const reading = isKanji(title.charAt(0))
    ? normalizeText(toKatakana(anime.titleRomaji.toLowerCase()))
    : title;
  // Padding puts "Season 2" before "Season 10".
  return reading.replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

function getSortValue(entry: LibraryEntry, key: SortKey, context: SortContext): string | number | undefined {
  const anime = context.metadata[entry.animeId];
  switch (key) {
    case 'updated':
      return entry.updatedAt;
    case 'added':
      return entry.addedAt;
    case 'title':
      return anime && getTitleSortValue(anime, context.titleLanguage);
    case 'season':
      return anime?.year ? getSeasonIndex({ year: anime.year, season: anime.season ?? 'winter' }) : undefined;
    case 'progress':
      return anime?.episodesTotal ? entry.watchedEpisodes / anime.episodesTotal : undefined;
    case 'score':
      return entry.userScore;
    case 'completed':
      return entry.completedAt ?? undefined;
    case 'nextAiring':
      return context.nextAiringMsByAnimeId?.get(entry.animeId);
  }
}

/** Entries without a value come last in both directions. Ties keep the order of `entries`. */
export function sortEntries(
  entries: readonly LibraryEntry[],
  { key, direction }: SortOrder,
  context: SortContext,
): LibraryEntry[] {
  const sign = direction === 'asc' ? 1 : -1;
  return entries
    .map((entry) => ({ entry, value: getSortValue(entry, key, context) }))
    .sort(({ value: left }, { value: right }) => {
      if (left === right) return 0;
      if (left === undefined) return 1;
      if (right === undefined) return -1;
      return left < right ? -sign : sign;
    })
    .map(({ entry }) => entry);
}
