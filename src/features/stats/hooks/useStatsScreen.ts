import { useDeferredValue, useMemo, useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { selectFinishedTitles, selectStatsTitles } from '@/store/stats/statsSelectors';
import { getLocalDate } from '@mitacho/core/library/completionDate';
import { ALL_TIME, shiftPeriod } from '@mitacho/core/stats/period';

import type { StatsContextValue } from './useStatsContext';
import { useVisibleState } from './useVisibleState';

export function useStatsScreen() {
  const state = useVisibleState();
  const [period, setPeriod] = useState(ALL_TIME);
  const { year, month, day } = getLocalDate(useCurrentTime());
  const context = useMemo<StatsContextValue>(
    () => ({
      state,
      period,
      previousPeriod: period.unit === 'all' ? null : shiftPeriod(period, -1),
      today: { year, month, day },
    }),
    [state, period, year, month, day],
  );
  return {
    context,
    /** For the sections below the first screenful, which render after it has been painted. */
    deferredContext: useDeferredValue<StatsContextValue | null>(context, null),
    setPeriod,
    hasTitles: selectStatsTitles(state).length > 0,
    hasFinishedTitles: selectFinishedTitles(state, ALL_TIME).length > 0,
  };
}
