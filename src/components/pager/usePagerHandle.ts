import { useCallback, useRef } from 'react';

import type { PagerHandle } from './PagerProps';

export function usePagerHandle() {
  const pagerRef = useRef<PagerHandle>(null);
  const showPage = useCallback((pageIndex: number) => pagerRef.current?.showPage(pageIndex), []);
  return { pagerRef, showPage };
}
