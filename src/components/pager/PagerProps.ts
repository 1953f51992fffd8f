import type { ReactNode, Ref } from 'react';
import type { Animated } from 'react-native';

export interface PagerHandle {
  /** Moves to the page without waiting for a render, and then calls `onPageSelected`. */
  showPage: (pageIndex: number) => void;
}

export interface PagerProps {
  ref?: Ref<PagerHandle>;
  pageCount: number;
  activeIndex: number;
  onPageSelected: (pageIndex: number) => void;
  /** Should return a memoized component, so that a page change does not render every page. */
  renderPage: (pageIndex: number) => ReactNode;
  /** Receives the fractional page index during a swipe. */
  position?: Animated.Value;
  testID?: string;
}
