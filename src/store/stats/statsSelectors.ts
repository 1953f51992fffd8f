import { createSelector } from '@reduxjs/toolkit';

import { computeBreakdown } from '@mitacho/core/stats/breakdown';
import type { Dimension } from '@mitacho/core/stats/dimensions';
import { countFinishes } from '@mitacho/core/stats/history';
import { ALL_TIME, type CalendarPeriod, type Period } from '@mitacho/core/stats/period';
import { computeRecap } from '@mitacho/core/stats/recap';
import { createStatsTitle } from '@mitacho/core/stats/statsTitle';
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

export const selectRecap = createSelector([selectStatsTitles, selectCalendarPeriod], computeRecap);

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
