import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import pLimit from 'p-limit';

import { readCompleted, writesStarted } from '@/store/sync/syncProgressSlice';
import { selectPendingVersions } from '@/store/sync/syncSelectors';
import { formatTimestamp } from '@mitacho/core/primitives';

import { getSyncErrorCode, SyncError } from '../SyncClient';
import { mergeRemoteEntries, versionsSettled } from './reconcileEntries';
import { WRITE_BATCH_SIZE, WRITE_TIMEOUT_MS } from './startUploader';
import type { SyncSession } from './SyncSession';

const MAX_CONCURRENT_BATCHES = 3;

/**
 * Sends a large backlog before the listener starts, which would otherwise compute a snapshot for each write.
 * One stale entry makes the server refuse its whole batch, which then stays pending for `startUploader`.
 */
export async function uploadInBatches({ store, library, signal }: SyncSession): Promise<void> {
  const animeIds = Object.keys(selectPendingVersions(store.getState())).map(Number);
  if (animeIds.length < WRITE_BATCH_SIZE) return;

  await pLimit(MAX_CONCURRENT_BATCHES).map(chunk(animeIds, WRITE_BATCH_SIZE), async (batchIds) => {
    if (signal.aborted) return;
    const entries = batchIds.flatMap((animeId) => store.getState().library.entries[animeId] ?? []);
    store.dispatch(writesStarted(entries));
    const timeoutController = new AbortController();
    try {
      await Promise.race([
        library.writeEntries(entries.map((entry) => ({ entry, revision: 1 }))),
        delay(WRITE_TIMEOUT_MS, timeoutController).then(() => Promise.reject(new SyncError('unreachable'))),
      ]);
      if (!signal.aborted) store.dispatch(versionsSettled(entries));
    } catch (error) {
      if (getSyncErrorCode(error) !== 'refused') throw error;
    } finally {
      timeoutController.abort();
    }
  });

  // The listener would receive all of these documents again in one snapshot, which blocks the UI.
  if (signal.aborted) return;
  const readAt = formatTimestamp(Date.now());
  const { documents, cursor } = await library.readAllEntries(store.getState().library.syncProgress.cursor);
  if (signal.aborted) return;
  store.dispatch(mergeRemoteEntries(documents.flatMap(({ entry }) => entry ?? [])));
  store.dispatch(readCompleted({ purgedCount: 0, cursor, readAt }));
}
