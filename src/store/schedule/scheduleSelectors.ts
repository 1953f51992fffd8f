import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { AnimeTitles } from '@mitacho/core/catalogue/anime';
import { createAirings } from '@mitacho/core/schedule/airings';
import {
  type AiringProgress,
  createTitleTimelines,
  getAiringProgress,
} from '@mitacho/core/schedule/titleTimeline';
import type { ViewerSchedule } from '@mitacho/core/schedule/unwatchedAirings';

import { selectEntriesByAnimeId } from '../library/librarySelectors';
import { selectMetadataByAnimeId } from '../metadata/metadataSelectors';
import type { RootState } from '../storeTypes';

type ValueByAnimeId = ReadonlyMap<number, number>;

export const selectScheduleFetchedAt = (state: RootState) => state.scheduleCache.fetchedAt;
export const selectChannelFilter = (state: RootState) => state.scheduleFilter.channelFilter;
export const selectIsLibraryOnly = (state: RootState) => state.scheduleFilter.isLibraryOnly;

export const selectAirings = createSelector([(state: RootState) => state.scheduleCache.slots], createAirings);

export const selectScheduledAnimeById = createSelector(
  [(state: RootState) => state.scheduleCache.anime],
  (scheduledAnime) => new Map(scheduledAnime.map((anime) => [anime.animeId, anime])),
);

export function selectScheduledTitles(state: RootState, animeId: number): AnimeTitles | undefined {
  const title = selectTitleTimelines(state).get(animeId)?.airings[0]?.title;
  if (title === undefined) return undefined;
  const anime = selectScheduledAnimeById(state).get(animeId);
  return { titleJa: title, titleRomaji: anime?.titleRomaji ?? title, titleEn: anime?.titleEn ?? null };
}

export const selectViewerSchedule = createSelector(
  [selectAirings, selectChannelFilter, selectEntriesByAnimeId, selectMetadataByAnimeId],
  (airings, filter, entries, metadata): ViewerSchedule => ({ airings, filter, entries, metadata }),
);

export const selectTitleTimelines = createSelector(
  [selectAirings, (state: RootState) => state.scheduleCache.airedEpisodeCounts, selectChannelFilter],
  createTitleTimelines,
);

function hasSameEntries(left: ValueByAnimeId, right: ValueByAnimeId): boolean {
  return left.size === right.size && [...left].every(([animeId, startMs]) => right.get(animeId) === startMs);
}

/** The result keeps its identity while `nowMs` changes none of its values. */
function createAiringValueSelector(getValue: (progress: AiringProgress) => number | null) {
  return createSelector(
    [selectTitleTimelines, (_state: RootState, nowMs: number) => nowMs],
    (timelines, nowMs): ValueByAnimeId =>
      new Map(
        [...timelines].flatMap(([animeId, timeline]) => {
          const value = getValue(getAiringProgress(timeline, nowMs));
          return value === null ? [] : [[animeId, value]];
        }),
      ),
    { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameEntries } },
  );
}

/** The start of each title's next episode. */
export const selectNextAiringTimes = createAiringValueSelector(
  ({ nextAiring }) => nextAiring?.startMs ?? null,
);
export const selectAiredEpisodeCounts = createAiringValueSelector(
  ({ airedEpisodeCount }) => airedEpisodeCount,
);
