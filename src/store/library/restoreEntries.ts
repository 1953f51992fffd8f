import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { supersedeCloudVersion } from '@mitacho/core/library/restoreVersion';

import { entriesEdited, entriesReconciled } from './entriesSlice';
import type { AppThunk } from '../storeTypes';

export interface RestoredEntry {
  animeId: number;
  /** Null makes the title absent. */
  entry: LibraryEntry | null;
}

/** The one path for changes that are not real edits: undo, import, restore points and joining. */
export function restoreEntries(restoredEntries: readonly RestoredEntry[]): AppThunk {
  return (dispatch, getState) => {
    const { entries: storedEntries, syncProgress } = getState().library;
    const entries: LibraryEntry[] = [];
    const purgedAnimeIds: number[] = [];
    for (const { animeId, entry } of restoredEntries) {
      const cloudEntry = syncProgress.uid === null ? null : (storedEntries[animeId] ?? null);
      const nextEntry = supersedeCloudVersion(entry, cloudEntry);
      if (nextEntry) entries.push(nextEntry);
      else purgedAnimeIds.push(animeId);
    }
    dispatch(entriesReconciled({ entries: [], purgedAnimeIds }));
    dispatch(entriesEdited(entries));
  };
}
