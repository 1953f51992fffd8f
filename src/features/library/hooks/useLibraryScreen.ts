import { mapValues } from 'es-toolkit/object/mapValues';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Animated, BackHandler, Platform } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectEntriesByStatus } from '@/store/library/librarySelectors';
import { segmentSelected } from '@/store/library/libraryViewSlice';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

import { useBulkSelection } from './useBulkSelection';
import { useLibraryQuery } from './useLibraryQuery';

export function useLibraryScreen() {
  const dispatch = useAppDispatch();
  const activeStatus = useAppSelector((state) => state.libraryView.activeStatus);
  const entriesByStatus = useAppSelector(selectEntriesByStatus);
  const activeIndex = LIBRARY_STATUSES.indexOf(activeStatus);
  const [pagerPosition] = useState(() => new Animated.Value(activeIndex));
  const query = useLibraryQuery();
  const { matchingIds, isSearchOpen, toggleSearch } = query;

  const matchesByStatus = useMemo(
    () =>
      matchingIds
        ? mapValues(entriesByStatus, (entries) => entries.filter(({ animeId }) => matchingIds.has(animeId)))
        : entriesByStatus,
    [entriesByStatus, matchingIds],
  );
  const selection = useBulkSelection(matchesByStatus[activeStatus]);
  const { stopSelection } = selection;

  // Android's Back button closes the selection, then the search, before it leaves the screen.
  const closeActiveMode = selection.selectedIds ? stopSelection : isSearchOpen && toggleSearch;
  useFocusEffect(
    useCallback(() => {
      if (!closeActiveMode || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeActiveMode();
        return true;
      });
      return () => subscription.remove();
    }, [closeActiveMode]),
  );

  const selectPage = useCallback(
    (pageIndex: number) => {
      const status = LIBRARY_STATUSES[pageIndex];
      if (status) dispatch(segmentSelected(status));
      stopSelection();
    },
    [dispatch, stopSelection],
  );

  return {
    activeStatus,
    activeIndex,
    pagerPosition,
    query,
    selection,
    matchCounts: mapValues(matchesByStatus, (entries) => entries.length),
    totalCount: entriesByStatus[activeStatus].length,
    selectPage,
  };
}
