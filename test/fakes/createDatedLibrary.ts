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

/** Also gives each entry its own timestamps and a score, and every fifth a note of 200 characters and a tag. */
export function createDatedLibraryWithNotes(entryCount: number) {
  const { entries, metadata } = createDatedLibrary(entryCount);
  const getTimestamp = (year: number, minuteIndex: number) =>
    formatTimestamp(Date.UTC(year, 0, 1, 0, minuteIndex));
  return {
    metadata,
    entries: entries.map((entry, index) => ({
      ...entry,
      addedAt: getTimestamp(2015, index),
      statusChangedAt: getTimestamp(2016, index),
      updatedAt: getTimestamp(2026, index),
      startedOn: getDate(index % DAY_COUNT),
      userScore: 1 + (index % 10),
      ...(index % 5 === 0 && {
        note: String(index).padEnd(200, '終盤の演出と音楽がとても良かった。'),
        tags: [`tag ${index % 7}`],
      }),
    })),
  };
}
