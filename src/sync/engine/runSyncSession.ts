import { connectionChanged, sessionRestarted } from '@/store/sync/syncStatusSlice';

import type { RemoteChanges, SyncService } from '../SyncClient';
import { diagnoseSessionError, unlockLinkedLibrary } from './accountSession';
import { createChangeBuffer } from './createChangeBuffer';
import { needsWholeRead, readWholeLibrary } from './readWholeLibrary';
import { startUploader } from './startUploader';
import type { SyncSession, SyncStore } from './SyncSession';
import { uploadInBatches } from './uploadInBatches';

/** Settles only on failure. */
function exchangeChanges(session: SyncSession): Promise<never> {
  const { store, library } = session;
  const changeBuffer = createChangeBuffer(session);
  let isConnected = false;
  return new Promise((_resolve, reject) => {
    function handleChanges(changes: RemoteChanges) {
      // A suspended app keeps its listener for weeks, and misses purged tombstones like a closed one.
      if (needsWholeRead(store.getState())) {
        store.dispatch(sessionRestarted());
        return;
      }
      changeBuffer.addRemoteChanges(changes);
      if (isConnected || changes.cursor === null) return;
      // Writes start after the first complete read, which clears the superseded pending versions.
      isConnected = true;
      startUploader(session, changeBuffer, reject);
      store.dispatch(connectionChanged({ type: 'connected' }));
    }
    library.subscribe(store.getState().library.syncProgress.cursor, handleChanges, reject);
  });
}

/** Syncs the linked account until `signal` is aborted. Rejects on the first failure. */
export async function runSyncSession(
  store: SyncStore,
  sync: SyncService,
  signal: AbortSignal,
): Promise<void> {
  const client = await sync.loadClient();
  const { uid } = store.getState().library.syncProgress;
  if (signal.aborted || uid === null) return;
  try {
    await store.dispatch(unlockLinkedLibrary(client));
    if (signal.aborted) return;
    const session = { store, client, signal, library: client.openLibrary(uid) };
    signal.addEventListener('abort', session.library.close);
    if (needsWholeRead(store.getState()) && !(await readWholeLibrary(session))) return;
    await uploadInBatches(session);
    if (!signal.aborted) await exchangeChanges(session);
  } catch (error) {
    throw await store.dispatch(diagnoseSessionError(client, error, signal));
  }
}
