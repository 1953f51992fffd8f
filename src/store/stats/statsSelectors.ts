import { createSelector } from '@reduxjs/toolkit';

import { computeActivity } from '@mitacho/core/stats/activity';
import { computeBreakdown } from '@mitacho/core/stats/breakdown';
import type { Dimension } from '@mitacho/core/stats/dimensions';
import { computeHabits } from '@mitacho/core/stats/habits';
import { ALL_TIME, type CalendarPeriod, type Period } from '@mitacho/core/stats/period';
import { countFinishes } from '@mitacho/core/stats/periodCounts';
import { computeRecap } from '@mitacho/core/stats/recap';
import { sortTitles } from '@mitacho/core/stats/sortTitles';
import { createStatsTitle } from '@mitacho/core/stats/statsTitle';
import { summarizeTitles } from '@mitacho/core/stats/summary';
import { compareScores, findMostRewatched } from '@mitacho/core/stats/taste';
import { countMissing, findTitles, type MissingField } from '@mitacho/core/stats/titleQuery';
import { BACKLOG_SCOPES, computeBacklog, computeTotals } from '@mitacho/core/stats/totals';

import { selectEntries } from '../library/librarySelectors';
import { selectMetadataByAnimeId } from '../metadata/metadataSelectors';
import type { RootState } from '../storeTypes';

/** Returns one object for equal periods, so that the selectors below are memoized by value. */
const selectCalendarPeriod = createSelector(
  [
    (_state: RootState, period: CalendarPeriod) => period.unit,
    (_state: RootState, period: CalendarPeriod) => period.index,
  ],
  (unit, index): CalendarPeriod => ({ unit, index }),
);

const selectPeriod = (state: RootState, period: Period) =>
  period.unit === 'all' ? ALL_TIME : selectCalendarPeriod(state, period);

export const selectStatsTitles = createSelector(
  [selectEntries, selectMetadataByAnimeId],
  (entries, metadata) => entries.map((entry) => createStatsTitle(entry, metadata[entry.animeId])),
);

export const selectFinishedTitles = createSelector([selectStatsTitles, selectPeriod], (titles, period) =>
  findTitles(titles, { scope: 'finished', period }),
);

export const selectFinishCounts = createSelector([selectStatsTitles], countFinishes);

export const selectTotals = createSelector([selectStatsTitles, selectPeriod], computeTotals);

const selectViewedTitles = createSelector([selectStatsTitles, selectPeriod], (titles, period) =>
  findTitles(titles, { scope: 'viewed', period }),
);

/** The episodes of the period, including those of unfinished titles and rewatches. */
export const selectViewedSummary = createSelector([selectViewedTitles], summarizeTitles);

export const selectActivity = createSelector([selectStatsTitles], computeActivity);

export const selectHabits = createSelector([selectActivity, selectPeriod], computeHabits);

export const selectRecap = createSelector(
  [selectFinishedTitles, selectViewedTitles, selectActivity, selectCalendarPeriod],
  computeRecap,
);

const PREVIEW_COVER_COUNT = 3;

const selectTopFinishedAnime = createSelector([selectFinishedTitles], (titles) =>
  sortTitles(titles, 'score').flatMap((title) => title.anime ?? []),
);

/** The first covers of a recap. The watch logs are scanned only when too few titles were finished. */
export function selectRecapCovers(state: RootState, period: CalendarPeriod) {
  const finishedAnime = selectTopFinishedAnime(state, period);
  const animeList =
    finishedAnime.length >= PREVIEW_COVER_COUNT ? finishedAnime : selectRecap(state, period).topAnime;
  return animeList.slice(0, PREVIEW_COVER_COUNT);
}

export const selectScoreComparison = createSelector([selectStatsTitles, selectPeriod], compareScores);

export const selectMostRewatched = createSelector([selectStatsTitles, selectPeriod], findMostRewatched);

export const selectInactiveSummary = createSelector([selectStatsTitles], (titles) => {
  const droppedTitles = findTitles(titles, { scope: 'dropped', period: ALL_TIME });
  return {
    onHoldCount: findTitles(titles, { scope: 'on-hold', period: ALL_TIME }).length,
    droppedCount: droppedTitles.length,
    lastEpisodes: computeBreakdown(droppedTitles, 'lastEpisode'),
  };
});

export const selectBacklogs = createSelector([selectStatsTitles], (titles) =>
  BACKLOG_SCOPES.map((scope) => computeBacklog(titles, scope)),
);

export const selectBreakdown = createSelector(
  [selectFinishedTitles, (_state: RootState, _period: Period, dimension: Dimension) => dimension],
  computeBreakdown,
);

export const selectMissingCount = createSelector(
  [selectFinishedTitles, (_state: RootState, _period: Period, field: MissingField) => field],
  countMissing,
);

/** The number of titles without metadata, excluding those that the catalogue does not have. */
export const selectPendingMetadataCount = createSelector(
  [selectStatsTitles, (state: RootState) => state.metadata.notFoundAtByAnimeId],
  (titles, notFoundAtByAnimeId) =>
    titles.filter(({ entry, anime }) => !anime && !(entry.animeId in notFoundAtByAnimeId)).length,
);
