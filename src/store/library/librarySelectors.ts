import { createSelector } from '@reduxjs/toolkit';

import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';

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
