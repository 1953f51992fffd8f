import { type ReactNode, useDeferredValue } from 'react';

import { StatsContext, type StatsContextValue, useStatsContext } from '../hooks/useStatsContext';

interface DeferredSectionsProps {
  /** False renders `children` with their siblings. A change keeps them mounted. */
  isDeferred?: boolean;
  children: ReactNode;
}

/** Renders `children` after the first screenful has been painted. They must be memoized components. */
export function DeferredSections({ isDeferred = true, children }: DeferredSectionsProps) {
  const currentContext = useStatsContext();
  const deferredContext = useDeferredValue<StatsContextValue | null>(currentContext, null);
  const context = isDeferred ? deferredContext : currentContext;
  return <StatsContext value={context}>{context && children}</StatsContext>;
}
