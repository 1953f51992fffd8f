import type { RemoteLibrary, SyncCursor } from '@/sync/SyncClient';
import { SyncError } from '@/sync/SyncClient';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { SYNC_CODE_LENGTH } from '@mitacho/core/sync/syncCode';
import { TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

export interface FakeSignIn {
  uid: string;
}

interface FakeAccount {
  code: string;
  signIns: Set<FakeSignIn>;
  documents: Map<string, { entry: LibraryEntry; serverTime: SyncCursor }>;
}

/** The sync functions and the Firestore rules, in memory. `getNowMs` is the server's clock. */
export function createFakeSyncServer(getNowMs = () => Date.now()) {
  const accounts = new Map<string, FakeAccount>();
  const listeners = new Set<() => void>();
  let sequenceNumber = 0;
  let lastServerTime = 0;

  const notifyListeners = () => listeners.forEach((listener) => listener());
  const generateCode = () => `TEST${++sequenceNumber}`.padEnd(SYNC_CODE_LENGTH, 'K7M0');

  function getAccount(signIn: FakeSignIn | null, errorCode: 'signedOut' | 'refused') {
    const account = signIn && accounts.get(signIn.uid);
    if (!signIn || !account?.signIns.has(signIn)) throw new SyncError(errorCode);
    return { account, signIn };
  }

  return {
    accounts,
    getEntries: (uid: string) => [...(accounts.get(uid)?.documents.values() ?? [])].map(({ entry }) => entry),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createAccount() {
      const code = generateCode();
      const signIn = { uid: `uid-${sequenceNumber}` };
      accounts.set(signIn.uid, { code, signIns: new Set([signIn]), documents: new Map() });
      return { signIn, code };
    },
    redeemSyncCode(code: string): FakeSignIn {
      const [uid, account] = [...accounts].find(([, candidate]) => candidate.code === code) ?? [];
      if (!uid || !account) throw new SyncError('unknownCode');
      const signIn = { uid };
      account.signIns.add(signIn);
      return signIn;
    },
    replaceSyncCode(caller: FakeSignIn | null) {
      const { account, signIn } = getAccount(caller, 'signedOut');
      account.code = generateCode();
      account.signIns = new Set([signIn]);
      notifyListeners();
      return account.code;
    },
    verifySession: (caller: FakeSignIn | null) => void getAccount(caller, 'signedOut'),
    deleteCloudData(caller: FakeSignIn | null) {
      accounts.delete(getAccount(caller, 'signedOut').signIn.uid);
      notifyListeners();
    },
    readEntries(caller: FakeSignIn | null, cursor: SyncCursor): RemoteLibrary {
      const documents = [...getAccount(caller, 'refused').account.documents.values()].filter(
        ({ serverTime }) => serverTime > cursor,
      );
      return {
        entries: documents.map(({ entry }) => entry),
        cursor: documents.reduce((newest, { serverTime }) => Math.max(newest, serverTime), cursor),
      };
    },
    writeEntries(caller: FakeSignIn | null, sentEntries: LibraryEntry[]) {
      const { documents } = getAccount(caller, 'refused').account;
      const entries = sentEntries.map((sentEntry) => {
        const { data: entry } = libraryEntrySchema.safeParse(sentEntry);
        const storedEntry = documents.get(sentEntry.id)?.entry;
        if (!entry || (storedEntry && entry.updatedAt < storedEntry.updatedAt))
          throw new SyncError('refused');
        return entry;
      });
      lastServerTime = Math.max(lastServerTime + 1, getNowMs() * 1_000);
      for (const entry of entries) documents.set(entry.id, { entry, serverTime: lastServerTime });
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
