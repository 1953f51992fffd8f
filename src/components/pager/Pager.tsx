import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import useLatestCallback from 'use-latest-callback';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { PagerProps } from './PagerProps';
import { useMountedPages } from './useMountedPages';

export function Pager({
  ref,
  pageCount,
  activeIndex,
  onPageSelected,
  renderPage,
  position,
  testID,
}: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const visibleIndexRef = useRef(activeIndex);
  const [initialIndex] = useState(activeIndex);
  const mountedIndexes = useMountedPages(pageCount, activeIndex);
  const isMotionReduced = useReducedMotion();

  function scrollToPage(pageIndex: number) {
    if (visibleIndexRef.current === pageIndex) return;
    visibleIndexRef.current = pageIndex;
    if (isMotionReduced) {
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
      position?.setValue(pageIndex);
    } else {
      pagerRef.current?.setPage(pageIndex);
    }
  }

  const handleActiveIndex = useLatestCallback(scrollToPage);
  useEffect(() => handleActiveIndex(activeIndex), [activeIndex, handleActiveIndex]);
  useImperativeHandle(ref, () => ({
    showPage(pageIndex) {
      scrollToPage(pageIndex);
      onPageSelected(pageIndex);
    },
  }));

  return (
    <PagerView
      ref={pagerRef}
      testID={testID}
      initialPage={initialIndex}
      keyboardDismissMode="on-drag"
      style={styles.pager}
      onPageScroll={({ nativeEvent }) => position?.setValue(nativeEvent.position + nativeEvent.offset)}
      onPageSelected={({ nativeEvent }) => {
        visibleIndexRef.current = nativeEvent.position;
        if (nativeEvent.position !== activeIndex) onPageSelected(nativeEvent.position);
      }}
    >
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <View key={pageIndex} collapsable={false} aria-hidden={pageIndex !== activeIndex}>
          {mountedIndexes.includes(pageIndex) && renderPage(pageIndex)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
