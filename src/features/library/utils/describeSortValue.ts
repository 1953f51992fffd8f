import type { TFunction } from 'i18next';

import type { Formatters } from '@/i18n/createFormatters';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import {
  getCompletionDate,
  getLocalDate,
  parsePartialDate,
  type PartialDate,
} from '@mitacho/core/library/completionDate';
import { getLastEditTime } from '@mitacho/core/library/fieldGroups';
import { getMinutesLeft } from '@mitacho/core/library/libraryContext';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { getCurrentProgress } from '@mitacho/core/library/progress';
import { getKnownTime } from '@mitacho/core/library/sortEntries';
import type { SortKey } from '@mitacho/core/library/sortOrder';

function getSortDate(entry: LibraryEntry, sortKey: 'updated' | 'added' | 'completed'): PartialDate | null {
  if (sortKey === 'completed') return getCompletionDate(entry);
  const timestamp = getKnownTime(sortKey === 'added' ? entry.addedAt : getLastEditTime(entry));
  return timestamp ? getLocalDate(Date.parse(timestamp)) : null;
}

/** Returns null when the value is unknown, or is one that every row shows. */
export function describeSortValue(
  t: TFunction,
  { formatShortDate }: Formatters,
  sortKey: SortKey,
  entry: LibraryEntry,
  anime: AnimeCache | undefined,
): string | null {
  switch (sortKey) {
    case 'updated':
    case 'added':
    case 'completed': {
      const date = getSortDate(entry, sortKey);
      if (date) return t(`library.sort.values.${sortKey}`, { date: formatShortDate(date) });
      if (sortKey !== 'updated') return t('library.sort.values.unknownDate');
      // An imported title without an edit time is sorted by these dates.
      const finishDate = getCompletionDate(entry);
      if (finishDate) return t('library.sort.values.completed', { date: formatShortDate(finishDate) });
      return entry.startedOn
        ? t('entry.viewings.started', { date: formatShortDate(parsePartialDate(entry.startedOn)) })
        : null;
    }
    case 'progress': {
      const episodesTotal = anime?.episodesTotal;
      return episodesTotal
        ? `${Math.floor((100 * getCurrentProgress(entry, episodesTotal)) / episodesTotal)}%`
        : null;
    }
    case 'timeLeft': {
      const minutesLeft = getMinutesLeft(entry, anime);
      if (minutesLeft === undefined) return null;
      const hours = Math.floor(Math.round(minutesLeft) / 60);
      const minutes = Math.round(minutesLeft) % 60;
      return hours > 0
        ? t('library.sort.values.hoursLeft', { hours, minutes })
        : t('library.sort.values.minutesLeft', { minutes });
    }
    case 'title':
    case 'season':
    case 'score':
    case 'nextAiring':
    case 'episodesBehind':
      return null;
  }
}
