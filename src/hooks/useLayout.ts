import { Platform, useWindowDimensions } from 'react-native';

import { breakpoints, contentWidths } from '@/theme';

const MIN_POSTER_CELL_WIDTH = 180;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= breakpoints.tablet;
  const contentWidth = Math.min(width, contentWidths.page);
  return {
    isNarrow: width < breakpoints.phone,
    isWide,
    fontScale,
    /** Includes the gutters. */
    contentWidth,
    hasTopNavigation: isWide && Platform.OS === 'web',
    listColumnCount: width >= breakpoints.desktop ? 2 : 1,
    posterColumnCount: Math.max(2, Math.floor(contentWidth / MIN_POSTER_CELL_WIDTH)),
  };
}
