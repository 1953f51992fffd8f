import { skippedTitleRemoved } from '@/store/sync/syncProgressSlice';
import { connectionChanged, sessionRestarted, skippedTitlesChecked } from '@/store/sync/syncStatusSlice';
import { createEntryId } from '@mitacho/core/library/entryId';

import type { RemoteChanges, SyncService } from '../SyncClient';
import { diagnoseSessionError, unlockLinkedLibrary } from './accountSession';
import { correctClock } from './correctClock';
import { createChangeBuffer } from './createChangeBuffer';
import { isCursorExpired, needsWholeRead, readWholeLibrary } from './readWholeLibrary';
import { mergeRemoteDocuments } from './reconcileEntries';
import { startUploader } from './startUploader';
import type { SyncSession, SyncStore } from './SyncSession';
import { uploadInBatches } from './uploadInBatches';

/** Once per launch, because an update of the app, or a smaller library, makes a skipped document acceptable. */
async function readSkippedTitles({ store, library, signal }: SyncSession): Promise<void> {
  const getSkippedTitles = () => store.getState().library.syncProgress.skippedTitles;
  if (store.getState().syncStatus.hasCheckedSkippedTitles) return;
  for (const animeId of Object.keys(getSkippedTitles()).map(Number)) {
    const document = await library.readEntry(createEntryId(animeId));
    if (signal.aborted) return;
    if (animeId in getSkippedTitles())
      store.dispatch(document ? mergeRemoteDocuments([document]) : skippedTitleRemoved(animeId));
  }
  store.dispatch(skippedTitlesChecked());
}

/** Settles only on failure. */
function exchangeChanges(session: SyncSession): Promise<never> {
  const { store, library } = session;
  const changeBuffer = createChangeBuffer(session);
  let isConnected = false;
  return new Promise((_resolve, reject) => {
    function handleChanges(changes: RemoteChanges) {
      // A suspended app keeps its listener for weeks, and misses purged tombstones like a closed one.
      if (isCursorExpired(store.getState())) {
        store.dispatch(sessionRestarted());
        return;
      }
      changeBuffer.addRemoteChanges(changes);
      if (isConnected || changes.cursor === null) return;
      // Writes start after the first complete read, which supplies the current revisions.
      isConnected = true;
      startUploader(session, changeBuffer, reject);
      store.dispatch(connectionChanged({ type: 'connected' }));
      readSkippedTitles(session).catch(reject);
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
  if (signal.aborted) return;
  try {
    const requestTimeMs = Date.now();
    const { serverTimeMs, purgedCount } = await store.dispatch(unlockLinkedLibrary(client));
    const { uid } = store.getState().library.syncProgress;
    if (signal.aborted || uid === null) return;
    store.dispatch(correctClock(serverTimeMs, requestTimeMs));

    const session = { store, client, signal, purgedCount, library: client.openLibrary(uid) };
    signal.addEventListener('abort', session.library.close);
    if ((await needsWholeRead(session)) && !(await readWholeLibrary(session))) return;
    await uploadInBatches(session);
    if (!signal.aborted) await exchangeChanges(session);
  } catch (error) {
    throw await store.dispatch(diagnoseSessionError(client, error, signal));
  }
}
