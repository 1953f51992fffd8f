import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { MatchingIds } from './useLibraryQuery';

const HIDDEN_PAGE_DELAY_MS = 600;

/** The visible list follows a keystroke after the counts have been painted, and the others when typing pauses. */
export function usePageQueries(matchingIds: MatchingIds, queryKey: string) {
  const visiblePageQuery = useDeferredValue(
    useMemo(() => ({ matchingIds, queryKey }), [matchingIds, queryKey]),
  );
  const [hiddenPageQuery, setHiddenPageQuery] = useState(visiblePageQuery);
  useEffect(() => {
    const timer = setTimeout(() => setHiddenPageQuery(visiblePageQuery), HIDDEN_PAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [visiblePageQuery]);
  return { visiblePageQuery, hiddenPageQuery };
}
