import { useIsFocused } from 'expo-router';
import {
  type CSSProperties,
  type UIEvent,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';

import type { PagerProps } from './PagerProps';
import { useMountedPages } from './useMountedPages';

const PAGE_STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** react-native-pager-view has no web build. CSS scroll snapping handles touch and trackpad input. */
export function Pager({
  ref,
  pageCount,
  activeIndex,
  onPageSelected,
  renderPage,
  position,
  testID,
}: PagerProps) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const visibleIndexRef = useRef(activeIndex);
  const pageWidthRef = useRef(0);
  const mountedIndexes = useMountedPages(pageCount, activeIndex);
  const isFocused = useIsFocused();

  const scrollToPage = useCallback((pageIndex: number) => {
    if (visibleIndexRef.current === pageIndex) return;
    visibleIndexRef.current = pageIndex;
    scrollerRef.current?.scrollTo({ left: pageIndex * pageWidthRef.current });
  }, []);

  useLayoutEffect(() => scrollToPage(activeIndex), [activeIndex, scrollToPage]);
  useImperativeHandle(ref, () => ({
    showPage(pageIndex) {
      scrollToPage(pageIndex);
      onPageSelected(pageIndex);
    },
  }));

  // The observer also runs before the first paint.
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const observer = new ResizeObserver(() => {
      pageWidthRef.current = scroller.clientWidth;
      scroller.scrollTo({ left: visibleIndexRef.current * scroller.clientWidth });
    });
    observer.observe(scroller);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!isFocused) return;
    function handleKeyDown(event: KeyboardEvent) {
      const step = PAGE_STEP_BY_KEY[event.key];
      const isHandledElsewhere =
        event.target instanceof Element && event.target.closest('input, [aria-modal]');
      if (!step || isHandledElsewhere || event.altKey || event.metaKey || event.ctrlKey) return;
      event.preventDefault();
      const nextIndex = activeIndex + step;
      if (nextIndex >= 0 && nextIndex < pageCount) onPageSelected(nextIndex);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [activeIndex, isFocused, onPageSelected, pageCount]);

  function handleScroll({ currentTarget: { scrollLeft, clientWidth } }: UIEvent<HTMLDivElement>) {
    // A resize scrolls too, which must not select another page.
    if (clientWidth === 0 || clientWidth !== pageWidthRef.current) return;
    position?.setValue(scrollLeft / clientWidth);
    const pageIndex = Math.max(0, Math.min(pageCount - 1, Math.round(scrollLeft / clientWidth)));
    if (pageIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = pageIndex;
    onPageSelected(pageIndex);
  }

  return (
    <div ref={scrollerRef} data-testid={testID} tabIndex={0} style={scrollerStyle} onScroll={handleScroll}>
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <div
          key={pageIndex}
          inert={pageIndex !== activeIndex}
          aria-hidden={pageIndex !== activeIndex}
          style={pageStyle}
        >
          {mountedIndexes.includes(pageIndex) && renderPage(pageIndex)}
        </div>
      ))}
    </div>
  );
}

const scrollerStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflow: 'auto hidden',
  overscrollBehaviorX: 'contain',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  outlineOffset: -2,
};

const pageStyle: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  flexDirection: 'column',
  contain: 'strict',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};
