import { debounce } from 'es-toolkit/function/debounce';
import pLimit from 'p-limit';

import { selectPendingVersions } from '@/store/sync/syncSelectors';
import { sessionRestarted } from '@/store/sync/syncStatusSlice';

import { getSyncErrorCode, SyncError } from '../SyncClient';
import type { ChangeBuffer, WriteResult } from './createChangeBuffer';
import {
  getWrittenDocument,
  isWriteDue,
  listDueAnimeIds,
  prepareWrites,
  WRITE_BATCH_SIZE,
  WRITE_TIMEOUT_MS,
} from './pendingWrites';
import type { SyncSession } from './SyncSession';

/** Keeps the SDK's pipeline of 10 unacknowledged writes full. */
export const MAX_CONCURRENT_WRITES = 16;

/** Sends every pending entry until the session ends, with at most one write in flight per title. */
export function startUploader(
  session: SyncSession,
  changeBuffer: ChangeBuffer,
  onError: (error: unknown) => void,
): void {
  const { store, library, signal } = session;
  const limitConcurrency = pLimit(MAX_CONCURRENT_WRITES);
  // Retries of refused titles have their own queue, so that they cannot delay an edit.
  const limitRetryConcurrency = pLimit(1);
  const queuedAnimeIds = new Set<number>();
  const restartTimeout = debounce(() => onError(new SyncError('unreachable')), WRITE_TIMEOUT_MS, { signal });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let scannedState = store.getState();

  const wasRefused = (animeId: number) => animeId in store.getState().syncStatus.refusals;

  /** Reads the entry when it is dequeued, so that several edits in the queue cost one write. */
  async function sendEntry(animeId: number): Promise<WriteResult | null> {
    const [write] = await prepareWrites(session, [animeId]);
    if (!write) return null;
    try {
      await library.writeEntry(write);
      return { write, document: getWrittenDocument(write) };
    } catch (error) {
      if (signal.aborted || getSyncErrorCode(error) !== 'refused') throw error;
      return { write, document: await library.readEntry(write.entry.id) };
    }
  }

  async function uploadEntry(animeId: number) {
    const result = await (wasRefused(animeId) ? limitRetryConcurrency : limitConcurrency)(sendEntry, animeId);
    restartTimeout();
    if (result) await changeBuffer.addWriteResult(result);
    queuedAnimeIds.delete(animeId);
    // A stale revision, or an edit made while the write was in flight, has left the entry pending.
    enqueueEntry(animeId);
    if (queuedAnimeIds.size === 0) restartTimeout.cancel();
  }

  function enqueueEntry(animeId: number) {
    if (signal.aborted || queuedAnimeIds.has(animeId) || !isWriteDue(store.getState(), animeId)) return;
    if (queuedAnimeIds.size === 0) restartTimeout();
    queuedAnimeIds.add(animeId);
    uploadEntry(animeId).catch(onError);
  }

  function enqueueDueEntries() {
    listDueAnimeIds(store.getState()).forEach(enqueueEntry);
    clearTimeout(retryTimer);
    const nowMs = Date.now();
    const nextRetryAtMs = Object.values(store.getState().syncStatus.refusals).reduce(
      (earliestMs, { retryAtMs }) => (retryAtMs > nowMs ? Math.min(earliestMs, retryAtMs) : earliestMs),
      Infinity,
    );
    if (nextRetryAtMs < Infinity) retryTimer = setTimeout(enqueueDueEntries, nextRetryAtMs - nowMs);
  }

  function handleStateChange() {
    const state = store.getState();
    const hasChanged =
      selectPendingVersions(state) !== selectPendingVersions(scannedState) ||
      state.syncStatus.refusals !== scannedState.syncStatus.refusals;
    scannedState = state;
    if (signal.aborted || !hasChanged) return;
    const newAnimeIds = listDueAnimeIds(state).filter(
      (animeId) => !queuedAnimeIds.has(animeId) && !wasRefused(animeId),
    );
    // A new session sends a bulk edit in batches.
    if (newAnimeIds.length >= WRITE_BATCH_SIZE) store.dispatch(sessionRestarted());
    else enqueueDueEntries();
  }

  const unsubscribe = store.subscribe(handleStateChange);
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(retryTimer);
  });
  enqueueDueEntries();
}
