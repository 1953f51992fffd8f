import { withTimeout } from 'es-toolkit/promise/withTimeout';

import { libraryJoined } from '@/store/backup/backupSlice';
import { importSnapshotReplaced } from '@/store/backup/importSnapshotSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import { createRestorePoint } from '@/store/storage/restorePoints';
import type { AppThunk, RootState } from '@/store/storeTypes';
import { isPending, selectCloudEntry } from '@/store/sync/cloudVersions';
import { missingTitlesQueued, readCompleted } from '@/store/sync/syncProgressSlice';
import { selectPendingVersions } from '@/store/sync/syncSelectors';
import { connectionChanged, syncRetryRequested } from '@/store/sync/syncStatusSlice';
import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';
import { type AccountStatus, TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

import { findConflictingEntries, joinSharedTitles } from './joinLibrary';
import { mergeRemoteDocuments, purgeEntries } from './reconcileEntries';
import type { SyncSession } from './SyncSession';

/** Includes a three-day margin for changes of the device clock. */
const MAX_CURSOR_AGE_MS = TOMBSTONE_RETENTION_MS - 3 * DAY_MS;
/** The session exchanges no edit until the daily count has ended. */
const COUNT_TIMEOUT_MS = 3_000;

/** True when a tombstone may have been written and purged since the last read. */
export function isCursorExpired(state: RootState): boolean {
  const { lastReadAt } = state.library.syncProgress;
  return lastReadAt === null || isExpired(lastReadAt, MAX_CURSOR_AGE_MS, Date.now());
}

/** The titles that the cloud must hold: those that it has confirmed, updated by the documents after the cursor. */
async function countExpectedTitles({ store, library }: SyncSession): Promise<number> {
  const state = store.getState();
  const { cursor, skippedTitles } = state.library.syncProgress;
  const animeIds = new Set(Object.keys(skippedTitles).map(Number));
  for (const { animeId } of Object.values(state.library.entries))
    if (selectCloudEntry(state, animeId)?.deleted === false) animeIds.add(animeId);
  for (const { animeId, entry } of (await library.readAllEntries(cursor)).documents) {
    if (entry?.deleted) animeIds.delete(animeId);
    else animeIds.add(animeId);
  }
  return animeIds.size;
}

/** Looks up one document, which detects only the loss of the whole library. */
async function isSyncedTitleMissing({ store, library }: SyncSession): Promise<boolean> {
  const state = store.getState();
  const syncedEntry = selectEntries(state).find(({ animeId }) => !isPending(state, animeId));
  return syncedEntry !== undefined && (await library.readEntry(syncedEntry.id)) === null;
}

export async function needsWholeRead(session: SyncSession): Promise<boolean> {
  const state = session.store.getState();
  if (isCursorExpired(state)) return true;
  // A listener reports nothing for a document that was lost, so the titles are counted once a day.
  if (state.library.syncProgress.lastReadAt?.slice(0, 10) === formatTimestamp(Date.now()).slice(0, 10))
    return false;
  // Unlike the other requests of a session, it fails while its index is missing or being built.
  const countRequest = session.library.countTitles().catch(() => null);
  const expectedCount = await countExpectedTitles(session);
  // The timeout starts only now, or a phone with a slow connection would never get a count.
  const titleCount = await withTimeout(() => countRequest, COUNT_TIMEOUT_MS).catch(() => null);
  if (session.signal.aborted) return false;
  return titleCount === null ? isSyncedTitleMissing(session) : titleCount !== expectedCount;
}

/** The server counts purged tombstones without their titles, so this cannot prove that a title was removed. */
function hasEnoughPurgedTombstones(state: RootState, status: AccountStatus, missingCount: number): boolean {
  const { cursor, purgedCount = 0 } = state.library.syncProgress;
  return status.purgedCursor > cursor && missingCount <= status.purgedCount - purgedCount;
}

/** Resolves to false, with the library unchanged, when the session ended or the viewer has to decide. */
export async function readWholeLibrary({
  store,
  client,
  library,
  signal,
  purgedCount,
}: SyncSession): Promise<boolean> {
  const readAt = formatTimestamp(Date.now());
  const { documents, cursor } = await library.readAllEntries();
  const remoteAnimeIds = new Set(documents.map(({ animeId }) => animeId));
  const findMissingEntries = (state: RootState) =>
    selectEntries(state).filter(({ animeId }) => !remoteAnimeIds.has(animeId) && !isPending(state, animeId));
  if (signal.aborted) return false;
  // The read may have overlapped a purge, or the deletion of the account.
  const status = findMissingEntries(store.getState()).length > 0 ? await client.verifySession() : null;
  if (signal.aborted) return false;

  // The rest is one synchronous turn, which storage commits atomically.
  const state = store.getState();
  const missingEntries = findMissingEntries(state);
  if (missingEntries.length > 0) {
    store.dispatch(
      connectionChanged({
        type: 'missing',
        animeIds: missingEntries.map(({ animeId }) => animeId),
        mayBeRemoved: status !== null && hasEnoughPurgedTombstones(state, status, missingEntries.length),
      }),
    );
    return false;
  }
  const isJoining = state.library.syncProgress.lastReadAt === null;
  const cloudEntries = isJoining ? findConflictingEntries(state, documents) : [];
  if (cloudEntries.some(({ animeId }) => !state.syncStatus.joinChoices?.[animeId])) {
    store.dispatch(connectionChanged({ type: 'conflict', cloudEntries }));
    return false;
  }

  if (isJoining && documents.length > 0) {
    void store.dispatch(createRestorePoint('join'));
    // Undoing an earlier import would remove its titles from the joined library too.
    store.dispatch(importSnapshotReplaced({}));
    store.dispatch(libraryJoined());
  }
  if (isJoining) store.dispatch(joinSharedTitles(documents));
  const pendingAnimeIds = Object.keys(selectPendingVersions(state)).map(Number);
  if (!isJoining)
    store.dispatch(missingTitlesQueued(pendingAnimeIds.filter((animeId) => !remoteAnimeIds.has(animeId))));
  store.dispatch(mergeRemoteDocuments(documents));
  store.dispatch(readCompleted({ cursor, readAt, purgedCount }));
  return true;
}

/** Accepts the offer to upload the titles that the cloud has lost. */
export function uploadMissingTitles(animeIds: number[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(missingTitlesQueued(animeIds.filter((animeId) => animeId in getState().library.entries)));
    dispatch(syncRetryRequested());
  };
}

/** The viewer confirms that another phone removed the missing titles. One that was edited since is kept. */
export function removeMissingTitles(animeIds: number[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const uneditedIds = animeIds.filter((animeId) => !isPending(state, animeId));
    void dispatch(createRestorePoint('bulkRemoval'));
    dispatch(purgeEntries(uneditedIds.flatMap((animeId) => state.library.entries[animeId] ?? [])));
    dispatch(syncRetryRequested());
  };
}
