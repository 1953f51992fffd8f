import { createContext, use } from 'react';

import type { RootState } from '@/store/storeTypes';
import type { CalendarDate, CalendarPeriod, Period } from '@mitacho/core/stats/period';

export interface StatsContextValue {
  state: RootState;
  period: Period;
  /** Null for all time. */
  previousPeriod: CalendarPeriod | null;
  setPeriod: (period: Period) => void;
  today: CalendarDate;
}

export const StatsContext = createContext<StatsContextValue | null>(null);

export function useStatsContext(): StatsContextValue {
  const context = use(StatsContext);
  if (!context) throw new Error('useStatsContext requires a StatsContext provider');
  return context;
}
