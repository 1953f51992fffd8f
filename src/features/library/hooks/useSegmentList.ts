import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectEntriesBySegment } from '@/store/library/librarySelectors';
import type { RootState } from '@/store/storeTypes';
import type { LibraryContext } from '@mitacho/core/library/libraryContext';
import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';
import { sortEntries } from '@mitacho/core/library/sortEntries';

import type { MatchingIds } from './useLibraryQuery';
import { usePinnedEntries } from './usePinnedEntries';
import { buildListItems } from '../utils/buildListItems';

function haveSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return (
    left === right || (left.length === right.length && left.every((item, index) => item === right[index]))
  );
}

/** Returns the previous array while `items` equals it. */
function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  if (haveSameItems(stableItems, items)) return stableItems;
  setStableItems(items);
  return items;
}

export function useSegmentList(
  status: LibraryStatus,
  matchingIds: MatchingIds,
  queryKey: string,
  context: LibraryContext,
) {
  const sortOrder = useAppSelector((state) => state.libraryView.sortOrders[status]);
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
      const entries = selectEntriesBySegment(state)[status];
      return pinnedEntries.size === 0
        ? entries
        : entries.map((entry) => pinnedEntries.get(entry.animeId) ?? entry);
    },
    [pinnedEntries, status],
  );
  // A new pin replaces the selector, whose first result is a new array even when it is equal to the last.
  const entries = useStableArray(useAppSelector(selectSegmentEntries, haveSameItems));

  const sortedEntries = useMemo(
    () => sortEntries(entries, sortOrder, context),
    [context, entries, sortOrder],
  );
  const items = useMemo(() => {
    // A pinned row stays although its +1 has ended a match, such as that of the Behind filter.
    const isListed = ({ animeId }: LibraryEntry) =>
      !matchingIds || matchingIds.has(animeId) || pinnedEntries.has(animeId);
    return buildListItems(sortedEntries.filter(isListed), status);
  }, [matchingIds, pinnedEntries, sortedEntries, status]);

  return {
    items: useStableArray(items),
    hasEntries: entries.length > 0,
    arrangementKey,
    sortKey: sortOrder.key,
    pinEntry,
  };
}
