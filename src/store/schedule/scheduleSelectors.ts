import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { createAirings } from '@mitacho/core/schedule/airings';
import { createTitleTimelines, getAiringProgress } from '@mitacho/core/schedule/titleTimeline';

import type { RootState } from '../storeTypes';

type StartMsByAnimeId = ReadonlyMap<number, number>;

export const selectScheduleFetchedAt = (state: RootState) => state.scheduleCache.fetchedAt;
export const selectChannelFilter = (state: RootState) => state.scheduleFilter.channelFilter;
export const selectIsLibraryOnly = (state: RootState) => state.scheduleFilter.isLibraryOnly;

export const selectAirings = createSelector([(state: RootState) => state.scheduleCache.slots], createAirings);

export const selectScheduledAnimeById = createSelector(
  [(state: RootState) => state.scheduleCache.anime],
  (scheduledAnime) => new Map(scheduledAnime.map((anime) => [anime.animeId, anime])),
);

export const selectTitleTimelines = createSelector(
  [selectAirings, (state: RootState) => state.scheduleCache.airedEpisodeCounts, selectChannelFilter],
  createTitleTimelines,
);

function hasSameEntries(left: StartMsByAnimeId, right: StartMsByAnimeId): boolean {
  return left.size === right.size && [...left].every(([animeId, startMs]) => right.get(animeId) === startMs);
}

/** The start of each title's next episode. The result keeps its identity while `nowMs` changes none of them. */
export const selectNextAiringTimes = createSelector(
  [selectTitleTimelines, (_state: RootState, nowMs: number) => nowMs],
  (timelines, nowMs): StartMsByAnimeId =>
    new Map(
      [...timelines].flatMap(([animeId, timeline]) => {
        const { nextAiring } = getAiringProgress(timeline, nowMs);
        return nextAiring ? [[animeId, nextAiring.startMs]] : [];
      }),
    ),
  { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameEntries } },
);
