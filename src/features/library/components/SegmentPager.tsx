import { type Ref, useDeferredValue, useEffect, useMemo, useState } from 'react';

import { Pager } from '@/components/pager/Pager';
import type { PagerHandle } from '@/components/pager/PagerProps';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

import { SegmentPage } from './SegmentPage';
import type { MatchingIds } from '../hooks/useLibraryQuery';
import type { LibraryScreenModel } from '../hooks/useLibraryScreen';

const HIDDEN_PAGE_DELAY_MS = 600;

/** The visible list follows a keystroke after the counts have been painted, and the others when typing pauses. */
function usePageQueries(matchingIds: MatchingIds, queryKey: string) {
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

export function SegmentPager({ ref, model }: { ref: Ref<PagerHandle>; model: LibraryScreenModel }) {
  const { activeStatus, activeIndex, context, pagerPosition, query, selection, selectPage } = model;
  const { visiblePageQuery, hiddenPageQuery } = usePageQueries(query.matchingIds, query.queryKey);

  const pages = LIBRARY_STATUSES.map((status) => {
    const isActive = status === activeStatus;
    return (
      <SegmentPage
        key={status}
        status={status}
        context={context}
        {...(isActive ? visiblePageQuery : hiddenPageQuery)}
        selectedIds={isActive ? selection.selectedIds : null}
        onToggleSelection={selection.toggleSelection}
        onClearQuery={query.clearQuery}
      />
    );
  });

  return (
    <Pager
      ref={ref}
      testID="library-pager"
      pageCount={pages.length}
      activeIndex={activeIndex}
      position={pagerPosition}
      renderPage={(pageIndex) => pages[pageIndex]}
      onPageSelected={selectPage}
    />
  );
}
