import {
  type CollectionReference,
  limit,
  onSnapshot,
  query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';

import { convertToSyncError } from './convertToSyncError';
import {
  createCursorFilter,
  decodeEntryDocument,
  getCommittedTime,
  getServerTime,
  MAX_COMMIT_DELAY_MS,
} from './entryDocuments';
import type { LibraryKey } from '../encryption/syncKeys';
import type { RemoteChanges, SyncCursor } from '../SyncClient';

interface SubscriptionOptions {
  entries: CollectionReference;
  key: LibraryKey;
  readFromServer: (...constraints: QueryConstraint[]) => Promise<QuerySnapshot>;
  startCursor: SyncCursor;
  onChanges: (changes: RemoteChanges) => void;
  onError: (error: unknown) => void;
}

/** Returns the unsubscribe function. */
export function subscribeToEntries(options: SubscriptionOptions): () => void {
  const { entries, key, readFromServer, startCursor, onChanges, onError } = options;
  let cursor = startCursor;
  let newestServerTime = startCursor;
  let isComplete = false;
  let isSubscribed = true;
  let cursorAdvanceTimer: ReturnType<typeof setTimeout> | undefined;

  function unsubscribe() {
    isSubscribed = false;
    clearTimeout(cursorAdvanceTimer);
    removeListener();
  }

  function handleError(error: unknown) {
    if (!isSubscribed) return;
    unsubscribe();
    onError(convertToSyncError(error));
  }

  /** Shares the listener's stream, so it resolves only when the listener is up to date too. */
  function probeServer() {
    return readFromServer(createCursorFilter(newestServerTime), limit(1));
  }

  /** Moves the trailing cursor up to the newest document, so that the next launch reads none. */
  async function advanceCursor() {
    const serverTime = newestServerTime;
    await probeServer();
    if (!isSubscribed || !isComplete) return;
    cursor = Math.max(cursor, serverTime);
    onChanges({ documents: [], cursor });
  }

  function handleSnapshot(snapshot: QuerySnapshot) {
    // A removed document is a purged tombstone. One with pending writes is this phone's own version.
    const documents = snapshot
      .docChanges({ includeMetadataChanges: true })
      .filter(({ type, doc }) => type !== 'removed' && !doc.metadata.hasPendingWrites)
      .map(({ doc }) => doc);
    const decodedDocuments = documents.flatMap((document) => decodeEntryDocument(key, document) ?? []);
    for (const document of documents) newestServerTime = Math.max(newestServerTime, getServerTime(document));

    const { fromCache, hasPendingWrites } = snapshot.metadata;
    isComplete = !fromCache && !hasPendingWrites;
    clearTimeout(cursorAdvanceTimer);
    if (isComplete && cursor < newestServerTime) {
      cursor = Math.max(cursor, getCommittedTime(newestServerTime));
      cursorAdvanceTimer = setTimeout(() => void advanceCursor().catch(handleError), MAX_COMMIT_DELAY_MS);
    }
    // A listener that loses the server reports no error. It only marks its snapshots as cached.
    if (fromCache) probeServer().catch(handleError);
    onChanges({ documents: decodedDocuments, cursor: isComplete ? cursor : null });
  }

  const removeListener = onSnapshot(
    query(entries, createCursorFilter(startCursor)),
    { includeMetadataChanges: true },
    (snapshot) => {
      try {
        handleSnapshot(snapshot);
      } catch (error) {
        handleError(error);
      }
    },
    handleError,
  );
  return unsubscribe;
}
