import { mapValues } from 'es-toolkit/object/mapValues';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Animated, BackHandler, Platform } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectEntriesBySegment, selectEntriesByStatus } from '@/store/library/librarySelectors';
import { segmentSelected } from '@/store/library/libraryViewSlice';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

import { useActiveSegment } from './useActiveSegment';
import { useBulkSelection } from './useBulkSelection';
import { useLibraryContext } from './useLibraryContext';
import { useLibraryQuery } from './useLibraryQuery';

export function useLibraryScreen() {
  const dispatch = useAppDispatch();
  const activeStatus = useActiveSegment();
  const entriesBySegment = useAppSelector(selectEntriesBySegment);
  const activeIndex = LIBRARY_STATUSES.indexOf(activeStatus);
  const [pagerPosition] = useState(() => new Animated.Value(activeIndex));
  const context = useLibraryContext();
  const query = useLibraryQuery(context);
  const { matchingIds, isSearchOpen, toggleSearch } = query;

  const matchesBySegment = useMemo(
    () =>
      matchingIds
        ? mapValues(entriesBySegment, (entries) => entries.filter(({ animeId }) => matchingIds.has(animeId)))
        : entriesBySegment,
    [entriesBySegment, matchingIds],
  );
  const selection = useBulkSelection(activeStatus, matchesBySegment[activeStatus]);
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
    },
    [dispatch],
  );

  const totalCount = useAppSelector((state) => selectEntriesByStatus(state)[activeStatus].length);
  const rewatchCount = matchesBySegment.watching.filter(({ status }) => status !== 'watching').length;

  return {
    activeStatus,
    context,
    listedEntries: matchesBySegment[activeStatus],
    rewatchCount,
    activeIndex,
    pagerPosition,
    query,
    selection,
    matchCounts: mapValues(
      matchesBySegment,
      (entries, status) => entries.length - (status === 'watching' ? rewatchCount : 0),
    ),
    totalCount,
    selectPage,
  };
}

export type LibraryScreenModel = ReturnType<typeof useLibraryScreen>;
