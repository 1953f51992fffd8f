import {
  type CodeRegistration,
  createLibraryKeyResponseSchema,
  findCloudCopyResponseSchema,
  redeemSyncCodeResponseSchema,
  type SyncFunctionName,
  verifySyncSessionResponseSchema,
} from '@mitacho/core/sync/syncProtocol';

import { withSyncErrors } from './convertToSyncError';
import type { createFirebaseSession } from './createFirebaseSession';
import {
  createKeyRegistration,
  deriveCredentials,
  generateLibraryKey,
  generateSyncCode,
  type LibraryKey,
  unwrapLibraryKey,
} from '../encryption/syncKeys';
import { type SyncClient, SyncError } from '../SyncClient';

type FirebaseAccount = Omit<SyncClient, 'openLibrary' | 'readStoredDocument'> & {
  getLibraryKey: (uid: string) => LibraryKey;
};

/** The account operations of `SyncClient`. It holds the library key of the signed-in account. */
export function createFirebaseAccount(
  session: ReturnType<typeof createFirebaseSession>,
  callFunction: (name: SyncFunctionName, requestData?: object) => Promise<unknown>,
): FirebaseAccount {
  let libraryKey: LibraryKey | null = null;

  const registerCode = (registration: CodeRegistration) => callFunction('createSyncCode', registration);

  async function readAccount() {
    const uid = await session.getUid();
    if (uid === null) throw new SyncError('signedOut');
    const account = verifySyncSessionResponseSchema.parse(await callFunction('verifySyncSession'));
    // A key created after the sign-in changed would be stored in the wrong account.
    if ((await session.getUid()) !== uid) throw new SyncError('signedOut');
    return { ...account, uid };
  }

  /** Resolves to the stored key, which is another phone's if that phone was first. */
  async function createWrappedKey(uid: string, code: string): Promise<string> {
    const registration = createKeyRegistration(code, generateLibraryKey(uid));
    return createLibraryKeyResponseSchema.parse(await callFunction('createLibraryKey', registration))
      .wrappedKey;
  }

  return {
    getUid: withSyncErrors(session.getUid),
    generateSyncCode,
    createAccount: withSyncErrors(async () => {
      const code = generateSyncCode();
      const user = await session.createUser();
      try {
        await registerCode({
          ...createKeyRegistration(code, generateLibraryKey(user.uid)),
          previousWrappedKey: null,
        });
        return { uid: user.uid, code };
      } catch (error) {
        // An account without a code cannot be used. The first error is the one to report.
        await session.deleteUser(user).catch(session.signOut);
        throw error;
      }
    }),
    redeemSyncCode: withSyncErrors(async (code: string) => {
      const response = await callFunction('redeemSyncCode', deriveCredentials(code));
      return (await session.signIn(redeemSyncCodeResponseSchema.parse(response).customToken)).uid;
    }),
    unlockLibrary: withSyncErrors(async (codes: string[]) => {
      const { uid, wrappedKey, status } = await readAccount();
      for (const code of codes) {
        const key = unwrapLibraryKey(code, uid, wrappedKey ?? (await createWrappedKey(uid, code)));
        if (!key) continue;
        libraryKey = key;
        return { code, status };
      }
      throw new SyncError('codeRequired');
    }),
    replaceSyncCode: withSyncErrors(async (currentCode: string | null, newCode: string) => {
      const { uid, wrappedKey } = await readAccount();
      if (wrappedKey && unwrapLibraryKey(newCode, uid, wrappedKey)) return;
      const key = wrappedKey
        ? currentCode && unwrapLibraryKey(currentCode, uid, wrappedKey)
        : generateLibraryKey(uid);
      // A new key would make every encrypted document unreadable.
      if (!key) throw new SyncError('keyUnavailable');
      await registerCode({ ...createKeyRegistration(newCode, key), previousWrappedKey: wrappedKey });
    }),
    verifySession: withSyncErrors(async () => (await readAccount()).status),
    hasCloudCopy: withSyncErrors(
      async (uid: string) =>
        findCloudCopyResponseSchema.parse(await callFunction('findCloudCopy', { uid })).exists,
    ),
    deleteCloudData: withSyncErrors(async () => void (await callFunction('deleteCloudData'))),
    signOut: withSyncErrors(() => {
      libraryKey = null;
      return session.signOut();
    }),
    getLibraryKey(uid) {
      if (libraryKey?.uid !== uid) throw new SyncError('codeRequired');
      return libraryKey;
    },
  };
}
