import { type SyncClient, SyncError } from '@/sync/SyncClient';
import { SYNC_CODE_LENGTH } from '@mitacho/core/sync/syncCode';
import type { AccountStatus } from '@mitacho/core/sync/syncProtocol';

export interface FakeSignIn {
  uid: string;
}

interface FakeAccount<Document> {
  code: string;
  /** False for an account of release 1.0 that no updated phone has opened. */
  hasKey: boolean;
  signIns: Set<FakeSignIn>;
  documents: Map<string, Document>;
  purgedCount: number;
  purgedCursor: number;
}

/** The sync functions, in memory. `onAccessChanged` runs when sign-ins are revoked. */
export function createFakeAccounts<Document>(getNowMs: () => number, onAccessChanged: () => void) {
  const accounts = new Map<string, FakeAccount<Document>>();
  let sequenceNumber = 0;

  const generateSyncCode = () => `TEST${++sequenceNumber}`.padEnd(SYNC_CODE_LENGTH, 'K7M0');

  function getAccount(signIn: FakeSignIn | null, errorCode: 'signedOut' | 'refused') {
    const account = signIn && accounts.get(signIn.uid);
    if (!signIn || !account?.signIns.has(signIn)) throw new SyncError(errorCode);
    return { account, signIn };
  }

  function verifySession(caller: FakeSignIn | null): AccountStatus {
    const { purgedCount, purgedCursor } = getAccount(caller, 'signedOut').account;
    return { serverTimeMs: getNowMs(), purgedCount, purgedCursor };
  }

  return {
    accounts,
    getAccount,
    generateSyncCode,
    verifySession,
    createAccount() {
      const code = generateSyncCode();
      const signIn = { uid: `uid-${sequenceNumber}` };
      accounts.set(signIn.uid, {
        code,
        hasKey: true,
        signIns: new Set([signIn]),
        documents: new Map(),
        purgedCount: 0,
        purgedCursor: 0,
      });
      return { signIn, code };
    },
    redeemSyncCode(code: string): FakeSignIn {
      const [uid, account] = [...accounts].find(([, candidate]) => candidate.code === code) ?? [];
      if (!uid || !account) throw new SyncError('unknownCode');
      const signIn = { uid };
      account.signIns.add(signIn);
      return signIn;
    },
    unlockLibrary(caller: FakeSignIn | null, codes: string[]) {
      const { account } = getAccount(caller, 'signedOut');
      if (!codes.includes(account.code)) throw new SyncError('codeRequired');
      account.hasKey = true;
      return { code: account.code, status: verifySession(caller) };
    },
    replaceSyncCode(caller: FakeSignIn | null, currentCode: string | null, newCode: string) {
      const { account, signIn } = getAccount(caller, 'signedOut');
      if (account.code === newCode) return;
      if (account.hasKey && account.code !== currentCode) throw new SyncError('keyUnavailable');
      Object.assign(account, { code: newCode, hasKey: true, signIns: new Set([signIn]) });
      onAccessChanged();
    },
    deleteCloudData(caller: FakeSignIn | null) {
      accounts.delete(getAccount(caller, 'signedOut').signIn.uid);
      onAccessChanged();
    },
  };
}

/** The account operations of one phone. `sendRequest` carries each one to `server`. */
export function createFakeAccountClient(
  server: ReturnType<typeof createFakeAccounts<unknown>>,
  sendRequest: <Result>(name: keyof SyncClient, handleRequest: () => Result) => Promise<Result>,
) {
  let signIn: FakeSignIn | null = null;
  const accountClient: Omit<SyncClient, 'openLibrary' | 'readStoredDocument'> = {
    getUid: () => Promise.resolve(signIn?.uid ?? null),
    generateSyncCode: server.generateSyncCode,
    async createAccount() {
      const account = await sendRequest('createAccount', () => server.createAccount());
      signIn = account.signIn;
      return { uid: signIn.uid, code: account.code };
    },
    async redeemSyncCode(code) {
      signIn = await sendRequest('redeemSyncCode', () => server.redeemSyncCode(code));
      return signIn.uid;
    },
    unlockLibrary: (codes) => sendRequest('unlockLibrary', () => server.unlockLibrary(signIn, codes)),
    replaceSyncCode: (...codes) =>
      sendRequest('replaceSyncCode', () => server.replaceSyncCode(signIn, ...codes)),
    verifySession: () => sendRequest('verifySession', () => server.verifySession(signIn)),
    hasCloudCopy: (uid) => sendRequest('hasCloudCopy', () => server.accounts.has(uid)),
    deleteCloudData: () => sendRequest('deleteCloudData', () => server.deleteCloudData(signIn)),
    signOut() {
      signIn = null;
      return Promise.resolve();
    },
  };
  return { accountClient, getSignIn: () => signIn };
}
