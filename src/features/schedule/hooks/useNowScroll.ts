import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAppSelector } from '@/hooks/useStore';

import type { DayItem } from '../utils/buildDayItems';

/** Of the hidden rows, only the one above the marker is mounted. Its measurement positions the later rows. */
const FIRST_FRAME_PROPS = { drawDistance: 10 };

/**
 * Returns the props with which a FlashList of `items` opens at the now marker, and returns to it on each change
 * of `isToday`, `scrollToNowCount` or the filter.
 */
export function useNowScroll(items: DayItem[], isToday: boolean, scrollToNowCount: number) {
  const listRef = useRef<FlashListRef<DayItem>>(null);
  const isOpeningRef = useRef(true);
  const filter = useAppSelector((state) => state.scheduleFilter);
  const [hasLayout, setHasLayout] = useState(false);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasHiddenRows, setHasHiddenRows] = useState(false);
  const nowIndex = items.findIndex((item) => item.type === 'now');
  // The first layout must measure a row, or the earlier rows keep a default height and shift while scrolling.
  const [initialScrollIndex] = useState(nowIndex > 0 ? Math.min(nowIndex, items.length - 2) : undefined);

  // While `initialScrollIndex` is set, FlashList repeats each commit's offset in a zero-delay timer.
  // Measuring the hidden rows changes that offset, so they are mounted after the last of those timers.
  useEffect(() => {
    if (!hasLoaded) return;
    const timer = setTimeout(() => {
      if (hasHiddenRows) isOpeningRef.current = false;
      else setHasHiddenRows(true);
    });
    return () => clearTimeout(timer);
  }, [hasLoaded, hasHiddenRows]);

  const scrollToNow = useLatestCallback(() => {
    if (nowIndex > 0) void listRef.current?.scrollToIndex({ index: nowIndex, animated: false });
    else listRef.current?.scrollToTop({ animated: false });
  });
  // `initialScrollIndex` alone leaves a gap below the marker in the first frame, so this runs before the paint.
  // A native scroll view clamps the offset until it has loaded, and the hidden rows then move the marker.
  // Another filter gives another list, in which the previous scroll offset is invalid.
  useLayoutEffect(() => {
    if (hasLayout) scrollToNow();
  }, [hasLayout, hasHiddenRows, isToday, scrollToNowCount, filter, scrollToNow]);

  function handleCommit() {
    setHasLayout(true);
    const list = listRef.current;
    if (!list || !isOpeningRef.current || nowIndex <= 0) return;
    // `scrollToIndex` stops before the footer, which the first frame shows late in the day.
    const layout = list.getLayout(nowIndex);
    if (layout) list.scrollToOffset({ offset: list.getFirstItemOffset() + layout.y, animated: false });
  }

  return {
    ...(!hasHiddenRows && FIRST_FRAME_PROPS),
    ref: listRef,
    initialScrollIndex: hasLoaded ? undefined : initialScrollIndex,
    onCommitLayoutEffect: handleCommit,
    onLoad: () => setHasLoaded(true),
  };
}
