import { mapValues } from 'es-toolkit/object/mapValues';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Animated, BackHandler, Platform } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectEntriesBySegment,
  selectEntriesByStatus,
  selectInitialSegment,
} from '@/store/library/librarySelectors';
import { segmentSelected } from '@/store/library/libraryViewSlice';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { selectAiredEpisodeCounts, selectNextAiringTimes } from '@/store/schedule/scheduleSelectors';
import type { LibraryContext } from '@mitacho/core/library/libraryContext';
import { LIBRARY_STATUSES, type LibraryStatus } from '@mitacho/core/library/libraryEntry';

import { useBulkSelection } from './useBulkSelection';
import { useLibraryQuery } from './useLibraryQuery';

/** Starts on a segment that has titles, from the first render, so that the pager never shows an empty one first. */
function useActiveSegment(): LibraryStatus {
  const dispatch = useAppDispatch();
  const storedSegment = useAppSelector((state) => state.libraryView.activeStatus);
  const [initialSegment, setInitialSegment] = useState<LibraryStatus | null>(
    useAppSelector(selectInitialSegment),
  );
  if (initialSegment === storedSegment) setInitialSegment(null);
  useEffect(() => {
    if (initialSegment) dispatch(segmentSelected(initialSegment));
  }, [dispatch, initialSegment]);
  return initialSegment ?? storedSegment;
}

function useLibraryContext(): LibraryContext {
  const nowMs = useCurrentTime();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const titleLanguage = useAppSelector((state) => state.settings.titleLang);
  const nextAiringMsByAnimeId = useAppSelector((state) => selectNextAiringTimes(state, nowMs));
  const airedEpisodeCountByAnimeId = useAppSelector((state) => selectAiredEpisodeCounts(state, nowMs));
  return useMemo(
    () => ({ metadata, titleLanguage, nextAiringMsByAnimeId, airedEpisodeCountByAnimeId }),
    [airedEpisodeCountByAnimeId, metadata, nextAiringMsByAnimeId, titleLanguage],
  );
}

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
