import type { EntryWrite, RemoteLibrary, SyncCursor } from '@/sync/SyncClient';
import { SyncError } from '@/sync/SyncClient';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

import { createFakeAccounts, type FakeSignIn } from './createFakeAccounts';

/** The sync functions and the Firestore rules, in memory. `getNowMs` is the server's clock. */
export function createFakeSyncServer(getNowMs = () => Date.now()) {
  const listeners = new Set<() => void>();
  let lastServerTime = 0;

  const notifyListeners = () => listeners.forEach((listener) => listener());
  const accountServer = createFakeAccounts<EntryWrite & { serverTime: SyncCursor }>(
    getNowMs,
    notifyListeners,
  );
  const { accounts, getAccount } = accountServer;

  return {
    ...accountServer,
    getEntries: (uid: string) => [...(accounts.get(uid)?.documents.values() ?? [])].map(({ entry }) => entry),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    readEntries(caller: FakeSignIn | null, cursor: SyncCursor): RemoteLibrary {
      const documents = [...getAccount(caller, 'refused').account.documents.values()].filter(
        ({ serverTime }) => serverTime > cursor,
      );
      return {
        documents: documents.map(({ entry, revision }) => ({
          animeId: entry.animeId,
          entry,
          revision,
          schemaVersion: 2,
        })),
        cursor: documents.reduce((newest, { serverTime }) => Math.max(newest, serverTime), cursor),
      };
    },
    writeEntries(caller: FakeSignIn | null, writes: EntryWrite[]) {
      const { documents } = getAccount(caller, 'refused').account;
      const entries = writes.map(({ entry: sentEntry, revision }) => {
        const { data: entry } = libraryEntrySchema.safeParse(sentEntry);
        const stored = documents.get(sentEntry.id);
        if (
          !entry ||
          (stored && (entry.updatedAt < stored.entry.updatedAt || revision !== stored.revision + 1))
        )
          throw new SyncError('refused');
        return { entry, revision };
      });
      lastServerTime = Math.max(lastServerTime + 1, getNowMs() * 1_000);
      for (const write of entries) documents.set(write.entry.id, { ...write, serverTime: lastServerTime });
      notifyListeners();
    },
    /** Returns the purged tombstones. */
    purgeTombstones(): LibraryEntry[] {
      const cutoff = (getNowMs() - TOMBSTONE_RETENTION_MS) * 1_000;
      return [...accounts.values()].flatMap(({ documents }) => {
        const expired = [...documents.values()].filter(
          ({ entry, serverTime }) => entry.deleted && serverTime <= cutoff,
        );
        for (const { entry } of expired) documents.delete(entry.id);
        return expired.map(({ entry }) => entry);
      });
    },
  };
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;
