import { initializeFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import type { RequestPurpose } from '@/services/networkLog';
import { MINUTE_MS } from '@mitacho/core/duration';
import {
  redeemSyncCodeResponseSchema,
  syncCodeMessageSchema,
  type SyncFunctionName,
} from '@mitacho/core/sync/syncProtocol';

import { withSyncErrors } from './convertToSyncError';
import { createFirebaseSession, type FirebaseSessionOptions } from './createFirebaseSession';
import { createFirestoreLibrary } from './createFirestoreLibrary';
import type { SyncClient } from '../SyncClient';

const DEFAULT_TIMEOUT_MS = 30_000;

const FUNCTION_OPTIONS: Record<SyncFunctionName, { purpose: RequestPurpose; timeoutMs?: number }> = {
  createSyncCode: { purpose: 'syncCode' },
  redeemSyncCode: { purpose: 'syncCode' },
  verifySyncSession: { purpose: 'syncSignIn' },
  deleteCloudData: { purpose: 'syncDeletion', timeoutMs: 2 * MINUTE_MS },
};

export function createFirebaseSyncClient(
  options: FirebaseSessionOptions & { functionsUrl: string },
): SyncClient {
  const { app, connection, functionsUrl, networkLog } = options;
  const session = createFirebaseSession(options);
  // Failures are shown in the sync status. The SDK's own log lines can quote a path with the uid.
  setLogLevel('silent');

  /** Does not record `requestData`, which is the sync code. */
  async function callFunction(name: SyncFunctionName, requestData?: object): Promise<unknown> {
    const { purpose, timeoutMs = DEFAULT_TIMEOUT_MS } = FUNCTION_OPTIONS[name];
    const url = `${functionsUrl}/${name}`;
    networkLog.recordRequest({ purpose, method: 'POST', url });
    return (await httpsCallableFromURL(getFunctions(app), url, { timeout: timeoutMs })(requestData)).data;
  }

  async function createSyncCode() {
    return syncCodeMessageSchema.parse(await callFunction('createSyncCode')).code;
  }

  return {
    getUid: withSyncErrors(session.getUid),
    createAccount: withSyncErrors(async () => {
      const user = await session.createUser();
      try {
        return { uid: user.uid, code: await createSyncCode() };
      } catch (error) {
        // An account without a code can be neither used nor deleted. The first error is the one to report.
        await session.deleteUser(user).catch(session.signOut);
        throw error;
      }
    }),
    redeemSyncCode: withSyncErrors(async (code: string) => {
      const response = await callFunction('redeemSyncCode', { code });
      return (await session.signIn(redeemSyncCodeResponseSchema.parse(response).customToken)).uid;
    }),
    replaceSyncCode: withSyncErrors(createSyncCode),
    verifySession: withSyncErrors(async () => void (await callFunction('verifySyncSession'))),
    deleteCloudData: withSyncErrors(async () => void (await callFunction('deleteCloudData'))),
    signOut: withSyncErrors(session.signOut),
    openLibrary(uid) {
      // Closing a library terminates its instance, so each library starts a new one.
      const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
      connection.configureFirestore?.(firestore);
      const serviceUrl = `${connection.firestoreUrl}/google.firestore.v1.Firestore`;
      return createFirestoreLibrary(firestore, uid, {
        recordRead: () =>
          networkLog.recordRequest({
            purpose: 'syncRead',
            method: 'POST',
            url: `${serviceUrl}/Listen/channel`,
          }),
        recordWrite: (body) =>
          networkLog.recordRequest({
            purpose: 'syncWrite',
            method: 'POST',
            url: `${serviceUrl}/Write/channel`,
            body,
          }),
      });
    },
  };
}
