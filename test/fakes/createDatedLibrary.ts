import { range } from 'es-toolkit';

import { formatTimestamp } from '@mitacho/core/primitives';

import { buildAnime, buildEntry } from './builders';

const EPISODE_COUNT = 10;
const DAY_COUNT = 3_650;

const getDate = (dayIndex: number) => formatTimestamp(Date.UTC(2016, 0, 1 + dayIndex)).slice(0, 10);

/** Each title has ten episodes on ten days, which is the most records that they can form. */
export function createDatedLibrary(entryCount: number) {
  const animeIds = range(1, entryCount + 1);
  return {
    metadata: animeIds.map((animeId) => buildAnime(animeId)),
    entries: animeIds.map((animeId, entryIndex) =>
      buildEntry(animeId, {
        status: 'watching',
        watchedEpisodes: EPISODE_COUNT,
        watchLog: range(EPISODE_COUNT).map((index) => [
          getDate((entryIndex % DAY_COUNT) + index),
          index + 1,
          index + 1,
        ]),
      }),
    ),
  };
}
