import { getLastEditTime, OLDEST_EDIT_TIME } from './fieldGroups';
import { getEpisodesBehind, getMinutesLeft, type LibraryContext } from './libraryContext';
import type { LibraryEntry } from './libraryEntry';
import { getCurrentProgress } from './progress';
import type { SortKey, SortOrder } from './sortOrder';
import { getSeasonIndex } from '../catalogue/season';
import { getSortKey } from '../search/titleKeys';
import { createNameSortKey } from '../search/titleSortKey';

/** An import without dates leaves `OLDEST_EDIT_TIME`, which means "unknown". */
export function getKnownTime(timestamp: string): string | undefined {
  return timestamp === OLDEST_EDIT_TIME ? undefined : timestamp;
}

function getSortValue(
  entry: LibraryEntry,
  key: SortKey,
  context: LibraryContext,
): string | number | undefined {
  const anime = context.metadata[entry.animeId];
  switch (key) {
    case 'updated':
      // A MyAnimeList export has no edit times. Its finish or start date is in `statusChangedAt`.
      return getKnownTime(getLastEditTime(entry)) ?? getKnownTime(entry.statusChangedAt);
    case 'added':
      return getKnownTime(entry.addedAt);
    case 'title':
      if (anime) return getSortKey(anime, context.titleLanguage);
      return entry.fallbackTitle && createNameSortKey(entry.fallbackTitle);
    case 'season':
      return anime?.year ? getSeasonIndex({ year: anime.year, season: anime.season ?? 'winter' }) : undefined;
    case 'progress':
      return anime?.episodesTotal
        ? getCurrentProgress(entry, anime.episodesTotal) / anime.episodesTotal
        : undefined;
    case 'score':
      return entry.userScore;
    case 'completed':
      return entry.completedAt ?? undefined;
    case 'nextAiring':
      return context.nextAiringMsByAnimeId.get(entry.animeId);
    case 'episodesBehind':
      return getEpisodesBehind(entry, context);
    case 'timeLeft':
      return getMinutesLeft(entry, anime);
  }
}

/** Entries without a value come last in both directions. Ties keep the order of `entries`. */
export function sortEntries(
  entries: readonly LibraryEntry[],
  { key, direction }: SortOrder,
  context: LibraryContext,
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
