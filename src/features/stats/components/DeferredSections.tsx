import { type ReactNode, useDeferredValue } from 'react';

import { StatsContext, type StatsContextValue, useStatsContext } from '../hooks/useStatsContext';

/** Renders `children` after the first screenful has been painted. They must be memoized components. */
export function DeferredSections({ children }: { children: ReactNode }) {
  const context = useDeferredValue<StatsContextValue | null>(useStatsContext(), null);
  return <StatsContext value={context}>{context && children}</StatsContext>;
}
