import { pick } from 'es-toolkit';

import {
  type EntryWrite,
  type RemoteDocument,
  type RemoteLibrary,
  type SyncCursor,
  SyncError,
} from '@/sync/SyncClient';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { DOCUMENT_SCHEMA_VERSION, TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

import { createFakeAccounts, type FakeSignIn } from './createFakeAccounts';

interface StoredDocument extends EntryWrite {
  schemaVersion: number;
  serverTime: SyncCursor;
  isUnreadable?: boolean;
}

function decodeDocument(document: StoredDocument): RemoteDocument {
  const { entry, isUnreadable } = document;
  return {
    ...pick(document, ['revision', 'schemaVersion']),
    animeId: entry.animeId,
    entry: isUnreadable ? null : entry,
  };
}

/** The sync functions and the Firestore rules, in memory. `getNowMs` is the server's clock. */
export function createFakeSyncServer(getNowMs = () => Date.now()) {
  const listeners = new Set<() => void>();
  /** Every write of these titles is refused. */
  const refusedAnimeIds = new Set<number>();
  let lastServerTime = 0;

  const notifyListeners = () => listeners.forEach((listener) => listener());
  const getNextServerTime = () => (lastServerTime = Math.max(lastServerTime + 1_000, getNowMs() * 1_000));
  const accountServer = createFakeAccounts<StoredDocument>(getNowMs, notifyListeners);
  const { accounts, getAccount } = accountServer;
  const getDocuments = (caller: FakeSignIn | null) => getAccount(caller, 'refused').account.documents;

  function isAllowed({ entry, revision }: EntryWrite, stored: StoredDocument | undefined): boolean {
    if (refusedAnimeIds.has(entry.animeId) || !libraryEntrySchema.safeParse(entry).success) return false;
    return (
      !stored ||
      (entry.updatedAt >= stored.entry.updatedAt &&
        revision === stored.revision + 1 &&
        stored.schemaVersion <= DOCUMENT_SCHEMA_VERSION)
    );
  }

  return {
    ...accountServer,
    refusedAnimeIds,
    getEntries: (uid: string) => [...(accounts.get(uid)?.documents.values() ?? [])].map(({ entry }) => entry),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    countTitles: (caller: FakeSignIn | null) =>
      [...getDocuments(caller).values()].filter(({ entry }) => !entry.deleted).length,
    readEntry(caller: FakeSignIn | null, entryId: string): RemoteDocument | null {
      const document = getDocuments(caller).get(entryId);
      return document ? decodeDocument(document) : null;
    },
    readEntries(caller: FakeSignIn | null, cursor: SyncCursor): RemoteLibrary {
      const documents = [...getDocuments(caller).values()].filter(({ serverTime }) => serverTime > cursor);
      return {
        documents: documents.map(decodeDocument),
        cursor: documents.reduce((newest, { serverTime }) => Math.max(newest, serverTime), cursor),
      };
    },
    writeEntries(caller: FakeSignIn | null, writes: EntryWrite[]) {
      const documents = getDocuments(caller);
      if (!writes.every((write) => isAllowed(write, documents.get(write.entry.id))))
        throw new SyncError('refused');
      const serverTime = getNextServerTime();
      for (const write of writes)
        documents.set(write.entry.id, { ...write, schemaVersion: DOCUMENT_SCHEMA_VERSION, serverTime });
      notifyListeners();
    },
    /** A write of release 1.0 by default. Returns false when the rules refuse it. */
    writeAsOtherRelease(
      uid: string,
      entry: LibraryEntry,
      { schemaVersion = 1, isUnreadable = false } = {},
    ): boolean {
      const documents = accounts.get(uid)?.documents;
      const stored = documents?.get(entry.id);
      if (
        !documents ||
        (stored && (stored.schemaVersion > schemaVersion || entry.updatedAt < stored.entry.updatedAt))
      )
        return false;
      const serverTime = getNextServerTime();
      const revision = schemaVersion === 1 ? serverTime / 1_000 : (stored?.revision ?? 0) + 1;
      documents.set(entry.id, { entry, revision, schemaVersion, serverTime, isUnreadable });
      notifyListeners();
      return true;
    },
    /** Returns the purged tombstones. */
    purgeTombstones(): LibraryEntry[] {
      const cutoff = (getNowMs() - TOMBSTONE_RETENTION_MS) * 1_000;
      return [...accounts.values()].flatMap((account) => {
        const expired = [...account.documents.values()].filter(
          ({ entry, serverTime }) => entry.deleted && serverTime <= cutoff,
        );
        for (const { entry, serverTime } of expired) {
          account.documents.delete(entry.id);
          account.purgedCount += 1;
          account.purgedCursor = Math.max(account.purgedCursor, serverTime);
        }
        return expired.map(({ entry }) => entry);
      });
    },
  };
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;
