import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useNextAiringTimes } from '@/features/schedule';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntriesByStatus } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import type { RootState } from '@/store/storeTypes';
import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';
import { sortEntries } from '@mitacho/core/library/sortEntries';

import type { MatchingIds } from './useLibraryQuery';
import { usePinnedEntries } from './usePinnedEntries';
import { buildListItems } from '../utils/buildListItems';

function haveSameEntries(left: readonly LibraryEntry[], right: readonly LibraryEntry[]): boolean {
  return (
    left === right || (left.length === right.length && left.every((entry, index) => entry === right[index]))
  );
}

export function useSegmentList(status: LibraryStatus, matchingIds: MatchingIds, queryKey: string) {
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const titleLanguage = useAppSelector((state) => state.settings.titleLang);
  const sortOrder = useAppSelector((state) => state.libraryView.sortOrders[status]);
  const nextAiringTimes = useNextAiringTimes();
  const nextAiringMsByAnimeId = sortOrder.key === 'nextAiring' ? nextAiringTimes : undefined;
  const arrangementKey = `${queryKey} ${sortOrder.key} ${sortOrder.direction}`;

  // Only Watching has +1 buttons. They cannot be pressed while the entry sheet or another page is shown.
  const isFocused = useIsFocused();
  const canIncrement = useAppSelector(
    ({ libraryView, entryEditor }) =>
      status === 'watching' && libraryView.activeStatus === status && entryEditor.overlay?.type !== 'entry',
  );
  const { pinnedEntries, pinEntry } = usePinnedEntries(`${arrangementKey} ${isFocused && canIncrement}`);

  const selectSegmentEntries = useCallback(
    (state: RootState) => {
      const entries = selectEntriesByStatus(state)[status];
      return pinnedEntries.size === 0
        ? entries
        : entries.map((entry) => pinnedEntries.get(entry.animeId) ?? entry);
    },
    [pinnedEntries, status],
  );
  const selectedEntries = useAppSelector(selectSegmentEntries, haveSameEntries);
  // A new pin replaces the selector, whose first result is a new array even when it is equal to the last.
  const [entries, setEntries] = useState(selectedEntries);
  if (!haveSameEntries(entries, selectedEntries)) setEntries(selectedEntries);

  const sortedEntries = useMemo(
    () => sortEntries(entries, sortOrder, { metadata, titleLanguage, nextAiringMsByAnimeId }),
    [entries, metadata, nextAiringMsByAnimeId, sortOrder, titleLanguage],
  );
  const items = useMemo(
    () =>
      buildListItems(
        matchingIds ? sortedEntries.filter(({ animeId }) => matchingIds.has(animeId)) : sortedEntries,
      ),
    [matchingIds, sortedEntries],
  );

  return { items, hasEntries: entries.length > 0, arrangementKey, pinEntry };
}
