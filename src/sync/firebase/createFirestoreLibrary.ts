import {
  collection,
  doc,
  type Firestore,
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
  writeBatch,
} from 'firebase/firestore';

import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { ENTRIES_COLLECTION, LIBRARIES_COLLECTION } from '@mitacho/core/sync/syncProtocol';

import { withSyncErrors } from './convertToSyncError';
import { createCursorFilter, getCommittedTime, getServerTime, parseEntryDocument } from './entryDocuments';
import { subscribeToEntries } from './subscribeToEntries';
import type { CloudLibrary, SyncCursor } from '../SyncClient';

/** The SDK decodes a page in one task, during which the UI cannot respond. */
const PAGE_SIZE = 250;

interface RequestRecorder {
  recordRead: () => void;
  recordWrite: (body: string) => void;
}

const convertToDocument = (entry: LibraryEntry) => ({ ...entry, serverUpdatedAt: serverTimestamp() });

export function createFirestoreLibrary(
  firestore: Firestore,
  uid: string,
  { recordRead, recordWrite }: RequestRecorder,
): CloudLibrary {
  const entries = collection(firestore, LIBRARIES_COLLECTION, uid, ENTRIES_COLLECTION);
  let unsubscribe: (() => void) | undefined;

  /** Without a connection getDocs resolves to an empty result, whereas this rejects. */
  async function readFromServer(...constraints: QueryConstraint[]) {
    recordRead();
    return getDocsFromServer(query(entries, ...constraints));
  }

  return {
    readAllEntries: withSyncErrors(async (cursor: SyncCursor = 0) => {
      // A document that is written during the read moves to a later page and replaces its first copy.
      const entriesById = new Map<string, LibraryEntry>();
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
          entriesById.set(document.id, parseEntryDocument(document));
          newestServerTime = getServerTime(document);
        }
        pageEnd = docs[PAGE_SIZE - 1];
      } while (pageEnd);
      return {
        entries: [...entriesById.values()],
        cursor: Math.max(cursor, getCommittedTime(newestServerTime)),
      };
    }),
    readEntry: withSyncErrors(async (entryId: string) => {
      recordRead();
      const snapshot = await getDocFromServer(doc(entries, entryId));
      return snapshot.exists() ? parseEntryDocument(snapshot) : null;
    }),
    writeEntry: withSyncErrors(async (entry: LibraryEntry) => {
      recordWrite(JSON.stringify(entry));
      await setDoc(doc(entries, entry.id), convertToDocument(entry));
    }),

    writeEntries: withSyncErrors(async (batchEntries: LibraryEntry[]) => {
      recordWrite(JSON.stringify(batchEntries));
      const batch = writeBatch(firestore);
      for (const entry of batchEntries) batch.set(doc(entries, entry.id), convertToDocument(entry));
      await batch.commit();
    }),
    subscribe(startCursor, onChanges, onError) {
      recordRead();
      unsubscribe = subscribeToEntries({ entries, readFromServer, startCursor, onChanges, onError });
    },
    close() {
      unsubscribe?.();
      // The cache is in memory, so termination also discards the writes that the SDK has queued.
      void terminate(firestore);
    },
  };
}
