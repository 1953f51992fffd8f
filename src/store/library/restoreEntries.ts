import { correctEditTimes } from '@mitacho/core/library/correctEditTimes';
import { getLastEditTime, isSameVersion } from '@mitacho/core/library/fieldGroups';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { supersedeCloudVersion } from '@mitacho/core/library/restoreVersion';

import { entriesEdited, entriesReconciled } from './entriesSlice';
import type { AppThunk, RootState } from '../storeTypes';
import { selectCloudEntry, selectPossibleCloudEntry } from '../sync/cloudVersions';
import { titlesDequeued } from '../sync/syncProgressSlice';

export interface RestoredEntry {
  animeId: number;
  /** Null makes the title absent. */
  entry: LibraryEntry | null;
}

/** A version from before the clock offset was measured can have edit times in the future. */
function correctFutureEditTimes(state: RootState, entry: LibraryEntry): LibraryEntry {
  const { clockOffsetMs = 0 } = state.library.syncProgress;
  const serverTimeMs = Date.now() + clockOffsetMs;
  if (clockOffsetMs >= 0 || Date.parse(getLastEditTime(entry)) <= serverTimeMs) return entry;
  return correctEditTimes(entry, null, (timeMs) =>
    timeMs > serverTimeMs ? Math.min(timeMs + clockOffsetMs, serverTimeMs) : timeMs,
  );
}

/**
 * The one path for changes that are not real edits: undo, import, restore points and joining. A change that
 * was never sent is reverted exactly, and leaves no tombstone and nothing pending.
 */
export function restoreEntries(restoredEntries: readonly RestoredEntry[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const editedEntries: LibraryEntry[] = [];
    const revertedEntries: LibraryEntry[] = [];
    const purgedAnimeIds: number[] = [];
    for (const { animeId, entry } of restoredEntries) {
      const nextEntry = supersedeCloudVersion(
        entry && correctFutureEditTimes(state, entry),
        selectPossibleCloudEntry(state, animeId),
      );
      const cloudEntry = selectCloudEntry(state, animeId);
      if (!nextEntry) purgedAnimeIds.push(animeId);
      else if (cloudEntry && isSameVersion(nextEntry, cloudEntry)) revertedEntries.push(cloudEntry);
      else editedEntries.push(nextEntry);
    }
    if (revertedEntries.length + purgedAnimeIds.length > 0) {
      dispatch(entriesReconciled({ entries: revertedEntries, purgedAnimeIds }));
      dispatch(titlesDequeued([...purgedAnimeIds, ...revertedEntries.map(({ animeId }) => animeId)]));
    }
    if (editedEntries.length > 0) dispatch(entriesEdited(editedEntries));
  };
}
