import { createSelector } from '@reduxjs/toolkit';

import { formatPartialDate, type PartialDate } from '@mitacho/core/library/completionDate';
import { type HistoryRecord, listHistoryDays } from '@mitacho/core/library/watchHistory';

import { editEntries } from './editEntries';
import { selectEntries } from './librarySelectors';
import { selectMetadataByAnimeId } from '../metadata/metadataSelectors';
import type { AppThunk } from '../storeTypes';

export const selectHistoryDays = createSelector([selectEntries, selectMetadataByAnimeId], listHistoryDays);

/** A null `date` clears the date. A record with episodes requires `date.day`. */
export function moveHistoryRecord(record: HistoryRecord, date: PartialDate | null): AppThunk {
  const { animeId, rewatchIndex, firstEpisode, episodeCount, isFinish } = record;
  if (episodeCount === 0) return editEntries([{ animeId }], { type: 'completionDate', date, rewatchIndex });
  return editEntries([{ animeId }], {
    type: 'episodeDate',
    range: { rewatchIndex, firstEpisode, lastEpisode: firstEpisode + episodeCount - 1 },
    date: date && formatPartialDate(date),
    includesFinish: isFinish,
  });
}
