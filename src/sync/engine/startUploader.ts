import { debounce } from 'es-toolkit/function/debounce';
import pLimit from 'p-limit';

import { writesStarted } from '@/store/sync/syncProgressSlice';
import { selectPendingVersions } from '@/store/sync/syncSelectors';
import { sessionRestarted } from '@/store/sync/syncStatusSlice';
import { MINUTE_MS } from '@mitacho/core/duration';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

import { getSyncErrorCode, SyncError } from '../SyncClient';
import type { ChangeBuffer, WriteResult } from './createChangeBuffer';
import { isPending } from './reconcileEntries';
import type { SyncSession } from './SyncSession';

/** Keeps the SDK's pipeline of 10 unacknowledged writes full. */
export const MAX_CONCURRENT_WRITES = 16;
/** The SDK retries some failures, such as an exhausted quota, forever and without reporting them. */
export const WRITE_TIMEOUT_MS = MINUTE_MS;

export const WRITE_BATCH_SIZE = 50;

/** Sends every pending entry until the session ends, with at most one write in flight per title. */
export function startUploader(
  { store, library, signal }: SyncSession,
  changeBuffer: ChangeBuffer,
  onError: (error: unknown) => void,
): void {
  const limitConcurrency = pLimit(MAX_CONCURRENT_WRITES);
  const queuedAnimeIds = new Set<number>();
  const restartTimeout = debounce(() => onError(new SyncError('unreachable')), WRITE_TIMEOUT_MS, { signal });
  let refusedCount = 0;
  let scannedVersions: object | undefined;

  /** Reads the entry when it is dequeued, so that several edits in the queue cost one write. */
  async function sendEntry(animeId: number): Promise<WriteResult | 'refused' | 'skipped'> {
    const state = store.getState();
    const sentEntry = state.library.entries[animeId];
    if (signal.aborted || !sentEntry || !isPending(state, animeId)) return 'skipped';
    store.dispatch(writesStarted([sentEntry]));
    try {
      const stored = await library.readEntry(sentEntry.id);
      if (stored?.entry === null) return 'refused';
      await library.writeEntry({
        entry: mergeEntries(stored?.entry, sentEntry),
        revision: (stored?.revision ?? 0) + 1,
      });
      return { sentEntry, newerEntry: null };
    } catch (error) {
      if (signal.aborted || getSyncErrorCode(error) !== 'refused') throw error;
      const newerEntry = (await library.readEntry(sentEntry.id))?.entry;
      return newerEntry && newerEntry.updatedAt > sentEntry.updatedAt ? { sentEntry, newerEntry } : 'refused';
    }
  }

  async function uploadEntry(animeId: number) {
    const result = await limitConcurrency(sendEntry, animeId);
    restartTimeout();
    if (typeof result === 'object') await changeBuffer.addWriteResult(result);
    // A refused entry stays queued and is reported last, so that it cannot block the others.
    if (result === 'refused') refusedCount += 1;
    else queuedAnimeIds.delete(animeId);
    // An edit made while the write was in flight has left the entry pending.
    enqueueEntry(animeId);
    if (queuedAnimeIds.size > refusedCount) return;
    restartTimeout.cancel();
    if (refusedCount > 0) throw new SyncError('refused');
  }

  function enqueueEntry(animeId: number) {
    const state = store.getState();
    const needsUpload = isPending(state, animeId) && animeId in state.library.entries;
    if (signal.aborted || !needsUpload || queuedAnimeIds.has(animeId)) return;
    if (queuedAnimeIds.size === 0) restartTimeout();
    queuedAnimeIds.add(animeId);
    uploadEntry(animeId).catch(onError);
  }

  function enqueuePendingEntries() {
    const pendingVersions = selectPendingVersions(store.getState());
    if (pendingVersions === scannedVersions) return;
    const newAnimeIds = Object.keys(pendingVersions)
      .map(Number)
      .filter((animeId) => !queuedAnimeIds.has(animeId));
    // A new session sends a bulk edit in batches. The first scan finds the entries of refused batches.
    const isBulkEdit = scannedVersions !== undefined && newAnimeIds.length >= WRITE_BATCH_SIZE;
    scannedVersions = pendingVersions;
    if (isBulkEdit) store.dispatch(sessionRestarted());
    else newAnimeIds.forEach(enqueueEntry);
  }

  signal.addEventListener('abort', store.subscribe(enqueuePendingEntries));
  enqueuePendingEntries();
}
