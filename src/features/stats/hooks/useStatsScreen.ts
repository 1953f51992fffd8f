import { useDeferredValue, useMemo, useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getLocalDate } from '@mitacho/core/completionDate';

import type { StatsContextValue } from './useStatsContext';
import { useVisibleState } from './useVisibleState';
import { ALL_TIME, shiftPeriod } from '../utils/period';
import { selectFinishedTitles, selectStatsTitles } from '../utils/statsSelectors';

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
