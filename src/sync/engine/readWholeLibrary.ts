import type { RootState } from '@/store/storeTypes';
import { readCompleted } from '@/store/sync/syncProgressSlice';
import { connectionChanged } from '@/store/sync/syncStatusSlice';
import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';
import { TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

import {
  findSharedTitles,
  isPending,
  mergeRemoteEntries,
  purgeEntries,
  resolveSharedTitles,
} from './reconcileEntries';
import type { SyncSession } from './SyncSession';

/** Includes a three-day margin for changes of the device clock. */
const MAX_CURSOR_AGE_MS = TOMBSTONE_RETENTION_MS - 3 * DAY_MS;

/** True when a tombstone may have been written and purged since the last read. */
export function needsWholeRead(state: RootState): boolean {
  const { lastReadAt } = state.library.syncProgress;
  return lastReadAt === null || isExpired(lastReadAt, MAX_CURSOR_AGE_MS, Date.now());
}

/** Resolves to false, with the library unchanged, when the session ended or the viewer has to choose. */
export async function readWholeLibrary({ store, client, library, signal }: SyncSession): Promise<boolean> {
  const readAt = formatTimestamp(Date.now());
  const { documents, cursor } = await library.readAllEntries();
  const entries = documents.flatMap(({ entry }) => entry ?? []);
  const remoteAnimeIds = new Set(entries.map(({ animeId }) => animeId));
  const findRemovedEntries = (state: RootState) =>
    Object.values(state.library.entries).filter(
      ({ animeId }) => !remoteAnimeIds.has(animeId) && !isPending(state, animeId),
    );
  // A read that overlapped the deletion of the account lacks documents that were never removed.
  if (!signal.aborted && findRemovedEntries(store.getState()).length > 0) await client.verifySession();
  if (signal.aborted) return false;

  // The rest is one synchronous turn, which storage commits atomically.
  const state = store.getState();
  if (state.library.syncProgress.lastReadAt === null) {
    const conflictCount = findSharedTitles(state, entries).filter(({ isConflict }) => isConflict).length;
    const choice = conflictCount > 0 ? state.syncStatus.conflictChoice : 'cloud';
    if (!choice) {
      store.dispatch(connectionChanged({ type: 'conflict', conflictCount }));
      return false;
    }
    store.dispatch(resolveSharedTitles(entries, choice));
  }
  store.dispatch(purgeEntries(findRemovedEntries(state)));
  store.dispatch(mergeRemoteEntries(entries));
  store.dispatch(readCompleted({ purgedCount: 0, cursor, readAt }));
  return true;
}
