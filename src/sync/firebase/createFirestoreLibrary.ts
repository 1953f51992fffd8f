import {
  collection,
  doc,
  type Firestore,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  serverTimestamp,
  setDoc,
  startAfter,
  terminate,
  where,
  writeBatch,
} from 'firebase/firestore';

import { ENTRIES_COLLECTION, LIBRARIES_COLLECTION } from '@mitacho/core/sync/syncProtocol';

import { withSyncErrors } from './convertToSyncError';
import {
  convertToStoredDocument,
  createCursorFilter,
  decodeEntryDocument,
  encodeEntryDocument,
  getCommittedTime,
  getServerTime,
} from './entryDocuments';
import { subscribeToEntries } from './subscribeToEntries';
import type { LibraryKey } from '../encryption/syncKeys';
import {
  type CloudLibrary,
  type EntryWrite,
  type RemoteDocument,
  type SyncClient,
  type SyncCursor,
  SyncError,
} from '../SyncClient';

/** The SDK decodes a page in one task, during which the UI cannot respond. */
const PAGE_SIZE = 250;
/** Below Firestore's limit of 10 MiB for a request. */
const MAX_REQUEST_LENGTH = 8_000_000;

interface RequestRecorder {
  recordRead: () => void;
  recordWrite: (body: string) => void;
}

export function createFirestoreLibrary(
  firestore: Firestore,
  key: LibraryKey,
  { recordRead, recordWrite }: RequestRecorder,
): CloudLibrary & Pick<SyncClient, 'readStoredDocument'> {
  const entries = collection(firestore, LIBRARIES_COLLECTION, key.uid, ENTRIES_COLLECTION);
  let unsubscribe: (() => void) | undefined;
  let isClosed = false;

  /** Without a connection getDocs resolves to an empty result, whereas this rejects. */
  async function readFromServer(...constraints: QueryConstraint[]) {
    recordRead();
    return getDocsFromServer(query(entries, ...constraints));
  }

  /** Returns the reference and the data of each document, and records the request as it is sent. */
  function prepareWrites(writes: EntryWrite[]) {
    const documents = writes.map((write) => ({ id: write.entry.id, ...encodeEntryDocument(key, write) }));
    const body = JSON.stringify(
      documents.map((data) => ({ ...data, encryptedFields: data.encryptedFields.toBase64() })),
    );
    if (body.length > MAX_REQUEST_LENGTH) throw new SyncError('refused');
    recordWrite(body);
    return documents.map((data) => ({
      reference: doc(entries, data.id),
      data: { ...data, serverUpdatedAt: serverTimestamp() },
    }));
  }

  return {
    readAllEntries: withSyncErrors(async (cursor: SyncCursor = 0) => {
      // A document that is written during the read moves to a later page and replaces its first copy.
      const documentsById = new Map<string, RemoteDocument>();
      let newestServerTime = 0;
      let pageEnd: QueryDocumentSnapshot | undefined;
      do {
        const startConstraints: QueryConstraint[] = pageEnd ? [startAfter(pageEnd)] : [];
        const { docs } = await readFromServer(
          createCursorFilter(cursor),
          orderBy('serverUpdatedAt'),
          ...startConstraints,
          limit(PAGE_SIZE),
        );
        for (const document of docs) {
          const decodedDocument = decodeEntryDocument(key, document);
          if (decodedDocument) documentsById.set(document.id, decodedDocument);
          newestServerTime = getServerTime(document);
        }
        pageEnd = docs[PAGE_SIZE - 1];
      } while (pageEnd);
      return {
        documents: [...documentsById.values()],
        cursor: Math.max(cursor, getCommittedTime(newestServerTime)),
      };
    }),
    countTitles: withSyncErrors(async () => {
      recordRead();
      return (await getCountFromServer(query(entries, where('deleted', '==', false)))).data().count;
    }),
    readEntry: withSyncErrors(async (entryId: string) => {
      recordRead();
      return decodeEntryDocument(key, await getDocFromServer(doc(entries, entryId)));
    }),
    readStoredDocument: withSyncErrors(async (entryId: string) => {
      if (isClosed) throw new SyncError('unreachable');
      recordRead();
      return convertToStoredDocument(await getDocFromServer(doc(entries, entryId)));
    }),
    writeEntry: withSyncErrors(async (write: EntryWrite) => {
      for (const { reference, data } of prepareWrites([write])) await setDoc(reference, data);
    }),
    writeEntries: withSyncErrors(async (writes: EntryWrite[]) => {
      const batch = writeBatch(firestore);
      for (const { reference, data } of prepareWrites(writes)) batch.set(reference, data);
      await batch.commit();
    }),
    subscribe(startCursor, onChanges, onError) {
      recordRead();
      unsubscribe = subscribeToEntries({ entries, key, readFromServer, startCursor, onChanges, onError });
    },
    close() {
      isClosed = true;
      unsubscribe?.();
      // The cache is in memory, so termination also discards the writes that the SDK has queued.
      void terminate(firestore);
    },
  };
}
