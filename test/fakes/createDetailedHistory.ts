import { range, round } from 'es-toolkit';

import { type AnimeCache, SOURCE_MATERIALS } from '@mitacho/core/catalogue/anime';
import { DAY_MS } from '@mitacho/core/duration';
import { formatLocalDate } from '@mitacho/core/library/completionDate';
import {
  INACTIVE_REASONS,
  isWatchedStatus,
  type LibraryEntry,
  type WatchRecord,
} from '@mitacho/core/library/libraryEntry';

import { createViewingHistory } from './createViewingHistory';
import { createRandom } from '../../dev/fake-providers/createRandom';

const RECORDS_PER_TITLE = 10;
const MAX_LOG_LENGTH = 26;
const TAGS = ['Cosy', 'With friends', '泣ける', 'Great music'];
const THEMES = [
  { id: 62, name: 'Isekai' },
  { id: 23, name: 'School' },
  { id: 18, name: 'Mecha' },
  { id: 19, name: 'Music' },
];
const DEMOGRAPHICS = [
  { id: 27, name: 'Shounen' },
  { id: 42, name: 'Seinen' },
];

/** Adds tags, rewatches, taste metadata and, on average, ten single-episode records a title to `createViewingHistory`. */
export function createDetailedHistory(titleCount: number) {
  const random = createRandom(`detailed history ${titleCount}`);
  const isPicked = (probability: number) => random.getNumber(0, 1) < probability;
  const library = createViewingHistory(titleCount);
  let remainingRecordCount = RECORDS_PER_TITLE * titleCount;

  function addHistory(entry: LibraryEntry): LibraryEntry {
    const { status, statusChangedAt, watchedEpisodes } = entry;
    const recordCount = Math.min(watchedEpisodes, MAX_LOG_LENGTH, remainingRecordCount);
    remainingRecordCount -= recordCount;
    const watchLog = range(1, recordCount + 1).map((episode): WatchRecord => [
      formatLocalDate(Date.parse(statusChangedAt) - (recordCount - episode) * DAY_MS),
      episode,
      episode,
    ]);
    return {
      ...entry,
      ...(recordCount > 0 && { watchLog }),
      ...(isPicked(0.5) && { tags: [random.pickItem(TAGS)] }),
      ...(status === 'watching' && isPicked(0.5) && { inactiveReason: random.pickItem(INACTIVE_REASONS) }),
      ...(isWatchedStatus(status) &&
        isPicked(0.1) && { rewatches: [{ state: 'finished', watchedEpisodes }] }),
    };
  }

  const addTasteFields = (anime: AnimeCache): AnimeCache => ({
    ...anime,
    themes: THEMES.filter(() => isPicked(0.4)),
    demographics: DEMOGRAPHICS.filter(() => isPicked(0.3)),
    sourceMaterial: random.pickItem(SOURCE_MATERIALS),
    communityScore: round(random.getNumber(6, 9), 1),
  });

  return { entries: library.entries.map(addHistory), metadata: library.metadata.map(addTasteFields) };
}
