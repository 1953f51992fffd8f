import { createSelector } from '@reduxjs/toolkit';

import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';
import { getActiveRewatch } from '@mitacho/core/library/progress';

import type { RootState } from '../storeTypes';

export const selectEntriesByAnimeId = (state: RootState) => state.library.entries;

/** Returns undefined for a title that is absent or removed. */
export function selectEntry(state: RootState, animeId: number): LibraryEntry | undefined {
  const entry = state.library.entries[animeId];
  return entry?.deleted ? undefined : entry;
}

/** Every entry except tombstones, in ascending `animeId` order. */
export const selectEntries = createSelector([selectEntriesByAnimeId], (entries) =>
  Object.values(entries).filter((entry) => !entry.deleted),
);

export const selectEntriesByStatus = createSelector([selectEntries], (entries) => {
  const groups: Record<LibraryStatus, LibraryEntry[]> = {
    want: [],
    watching: [],
    completed: [],
    favourite: [],
  };
  for (const entry of entries) groups[entry.status].push(entry);
  return groups;
});

/** The entries that each segment lists. Watching also lists the watched titles that have an active rewatch. */
export const selectEntriesBySegment = createSelector(
  [selectEntriesByStatus, selectEntries],
  (groups, entries): Record<LibraryStatus, LibraryEntry[]> => ({
    ...groups,
    watching: groups.watching.concat(entries.filter((entry) => entry.rewatches && getActiveRewatch(entry))),
  }),
);

/** The segment that was last shown, unless it is empty while another has titles. */
export function selectInitialSegment(state: RootState): LibraryStatus {
  const { activeStatus } = state.libraryView;
  const candidates = [activeStatus, 'watching', 'want', 'completed', 'favourite'] as const;
  return candidates.find((status) => selectEntriesBySegment(state)[status].length > 0) ?? activeStatus;
}
