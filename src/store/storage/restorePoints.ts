import { readRestorePoint } from '@/storage/restorePoints/readRestorePoints';
import type { RestorePointReason } from '@/storage/restorePoints/RestorePoint';
import { isSameVersion } from '@mitacho/core/library/fieldGroups';

import { tryFlushStorage } from './storageThunks';
import { type RestoredEntry, restoreEntries } from '../library/restoreEntries';
import type { AppThunk } from '../storeTypes';

/**
 * Copies the entries as they are at the dispatch, so the caller can change them without waiting.
 * Never rejects, and resolves to false when the copy could not be stored.
 */
export function createRestorePoint(reason: RestorePointReason): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { persistence }) =>
    persistence.saveRestorePoint(getState().library.entries, reason).then(
      () => true,
      () => false,
    );
}

/** Replaces the entries with those of a restore point. Rejects, with no change, unless that can be reversed. */
export function applyRestorePoint(key: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, persistence }) => {
    const pointEntries = await readRestorePoint(storage, key);
    let currentEntries;
    // Sync can deliver an edit while the copy is being written.
    do {
      currentEntries = getState().library.entries;
      await persistence.saveRestorePoint(currentEntries, 'restore');
    } while (currentEntries !== getState().library.entries);

    const restoredEntries: RestoredEntry[] = [];
    for (const { animeId } of Object.values({ ...currentEntries, ...pointEntries })) {
      const currentEntry = currentEntries[animeId];
      const entry = pointEntries[animeId] ?? null;
      const isAbsentFromBoth = currentEntry?.deleted !== false && entry?.deleted !== false;
      const isUnchanged = isAbsentFromBoth || (currentEntry && entry && isSameVersion(currentEntry, entry));
      if (!isUnchanged) restoredEntries.push({ animeId, entry });
    }
    dispatch(restoreEntries(restoredEntries));
    await dispatch(tryFlushStorage());
  };
}
