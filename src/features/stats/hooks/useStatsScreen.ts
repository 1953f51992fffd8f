import { useMemo, useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { selectFinishedTitles, selectStatsTitles, selectViewedSummary } from '@/store/stats/statsSelectors';
import { getLocalDate } from '@mitacho/core/library/completionDate';
import { ALL_TIME, shiftPeriod } from '@mitacho/core/stats/period';

import type { StatsContextValue } from './useStatsContext';
import { useVisibleState } from './useVisibleState';

export const STATS_VIEWS = ['overview', 'activity', 'taste'] as const;

export function useStatsScreen() {
  const state = useVisibleState();
  const [selectedView, setView] = useState<(typeof STATS_VIEWS)[number]>('overview');
  const [period, setPeriod] = useState(ALL_TIME);
  const { year, month, day } = getLocalDate(useCurrentTime());
  const context = useMemo<StatsContextValue>(
    () => ({
      state,
      period,
      previousPeriod: period.unit === 'all' ? null : shiftPeriod(period, -1),
      setPeriod,
      today: { year, month, day },
    }),
    [state, period, year, month, day],
  );
  const hasFinishedTitles = selectFinishedTitles(state, ALL_TIME).length > 0;
  return {
    context,
    // The other views describe finished titles.
    view: hasFinishedTitles ? selectedView : 'activity',
    setView,
    hasTitles: selectStatsTitles(state).length > 0,
    hasFinishedTitles,
    hasStatistics: hasFinishedTitles || selectViewedSummary(state, ALL_TIME).episodeCount > 0,
  };
}
