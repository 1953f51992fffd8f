import { entriesEdited, entriesReconciled } from '@/store/library/entriesSlice';
import type { AppThunk, RootState } from '@/store/storeTypes';
import { FIRST_REVISION, versionsConfirmed } from '@/store/sync/syncProgressSlice';
import { selectPendingVersions } from '@/store/sync/syncSelectors';
import type { ConflictChoice } from '@/store/sync/syncStatusSlice';
import { hasSameContent } from '@mitacho/core/library/fieldGroups';
import { supersedeCloudVersion } from '@mitacho/core/library/restoreVersion';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';
import { formatTimestamp } from '@mitacho/core/primitives';
import { TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

export function isPending(state: RootState, animeId: number): boolean {
  return animeId in selectPendingVersions(state);
}

export function versionsSettled(entries: LibraryEntry[]): AppThunk {
  return (dispatch, getState) => {
    const storedEntries = getState().library.entries;
    dispatch(
      versionsConfirmed(
        entries.map((cloudEntry) => ({
          cloudEntry,
          revision: FIRST_REVISION,
          isPending: storedEntries[cloudEntry.animeId] !== cloudEntry,
        })),
      ),
    );
  };
}

/** Removes `entries` without leaving tombstones, so no removal is sent. */
export function purgeEntries(entries: LibraryEntry[]): AppThunk {
  return (dispatch) => {
    if (entries.length === 0) return;
    dispatch(entriesReconciled({ entries: [], purgedAnimeIds: entries.map(({ animeId }) => animeId) }));
  };
}

export function purgeExpiredTombstones(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const cutoff = formatTimestamp(Date.now() - TOMBSTONE_RETENTION_MS);
    const isPurgeable = (entry: LibraryEntry) =>
      entry.deleted && entry.updatedAt <= cutoff && !isPending(state, entry.animeId);
    dispatch(purgeEntries(Object.values(state.library.entries).filter(isPurgeable)));
  };
}

/**
 * Takes each of `remoteEntries` unless the phone holds a newer pending version. The server also decides
 * between two versions with an equal `updatedAt`, so that every phone picks the same one.
 */
export function mergeRemoteEntries(remoteEntries: Iterable<LibraryEntry>): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const changedEntries: LibraryEntry[] = [];
    const settledEntries: LibraryEntry[] = [];
    for (const remoteEntry of remoteEntries) {
      const localEntry = state.library.entries[remoteEntry.animeId];
      if (localEntry && isPending(state, localEntry.animeId)) {
        if (mergeEntries(remoteEntry, localEntry) !== remoteEntry) continue;
        settledEntries.push(localEntry);
      }
      const isUnchanged =
        localEntry?.updatedAt === remoteEntry.updatedAt && hasSameContent(localEntry, remoteEntry);
      if (!isUnchanged) changedEntries.push(remoteEntry);
    }
    if (changedEntries.length > 0)
      dispatch(entriesReconciled({ entries: changedEntries, purgedAnimeIds: [] }));
    if (settledEntries.length > 0) dispatch(versionsSettled(settledEntries));
  };
}

/** The dates of adding and of the status change always differ between phones, and are not compared. */
function hasConflict(localEntry: LibraryEntry, remoteEntry: LibraryEntry): boolean {
  const { addedAt, statusChangedAt } = remoteEntry;
  return !hasSameContent({ ...localEntry, addedAt, statusChangedAt }, remoteEntry);
}

/** Pairs the titles that are both on the phone and in `remoteEntries`. */
export function findSharedTitles(state: RootState, remoteEntries: LibraryEntry[]) {
  return remoteEntries.flatMap((remoteEntry) => {
    const localEntry = state.library.entries[remoteEntry.animeId];
    return localEntry ? [{ localEntry, remoteEntry, isConflict: hasConflict(localEntry, remoteEntry) }] : [];
  });
}

/**
 * Prepares the first merge with an account. `updatedAt` is not compared: a title just added on a new
 * phone would overwrite its whole history in the cloud.
 */
export function resolveSharedTitles(remoteEntries: LibraryEntry[], choice: ConflictChoice): AppThunk {
  return (dispatch, getState) => {
    const sharedTitles = findSharedTitles(getState(), remoteEntries);
    dispatch(versionsSettled(sharedTitles.map(({ localEntry }) => localEntry)));
    if (choice === 'cloud') return;
    const keptEntries = sharedTitles
      .filter(({ isConflict }) => isConflict)
      .flatMap(({ localEntry, remoteEntry }) => supersedeCloudVersion(localEntry, remoteEntry) ?? []);
    dispatch(entriesEdited(keptEntries));
  };
}
