import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import pLimit from 'p-limit';

import { readCompleted } from '@/store/sync/syncProgressSlice';
import { formatTimestamp } from '@mitacho/core/primitives';

import { getSyncErrorCode, SyncError } from '../SyncClient';
import {
  getWrittenDocument,
  listDueAnimeIds,
  prepareWrites,
  WRITE_BATCH_SIZE,
  WRITE_TIMEOUT_MS,
} from './pendingWrites';
import { isCursorExpired } from './readWholeLibrary';
import { mergeRemoteDocuments } from './reconcileEntries';
import type { SyncSession } from './SyncSession';

const MAX_CONCURRENT_BATCHES = 3;

/**
 * Sends a large backlog before the listener starts, which would otherwise compute a snapshot for each write.
 * One stale entry makes the server refuse its whole batch, which then stays pending for `startUploader`.
 */
export async function uploadInBatches(session: SyncSession): Promise<void> {
  const { store, library, signal, purgedCount } = session;
  const { refusals } = store.getState().syncStatus;
  const animeIds = listDueAnimeIds(store.getState()).filter((animeId) => !(animeId in refusals));
  if (animeIds.length < WRITE_BATCH_SIZE) return;

  await pLimit(MAX_CONCURRENT_BATCHES).map(chunk(animeIds, WRITE_BATCH_SIZE), async (batchIds) => {
    const writes = await prepareWrites(session, batchIds);
    if (writes.length === 0) return;
    const timeoutController = new AbortController();
    try {
      await Promise.race([
        library.writeEntries(writes),
        delay(WRITE_TIMEOUT_MS, timeoutController).then(() => Promise.reject(new SyncError('unreachable'))),
      ]);
      if (!signal.aborted) store.dispatch(mergeRemoteDocuments(writes.map(getWrittenDocument)));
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
  // After a suspension of weeks, the listener restarts the session.
  if (signal.aborted || isCursorExpired(store.getState())) return;
  store.dispatch(mergeRemoteDocuments(documents));
  store.dispatch(readCompleted({ cursor, readAt, purgedCount }));
}
