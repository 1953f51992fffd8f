import { initializeFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import type { RequestPurpose } from '@/services/networkLog';
import { MINUTE_MS } from '@mitacho/core/duration';
import type { SyncFunctionName } from '@mitacho/core/sync/syncProtocol';

import { createFirebaseAccount } from './createFirebaseAccount';
import { createFirebaseSession, type FirebaseSessionOptions } from './createFirebaseSession';
import { createFirestoreLibrary } from './createFirestoreLibrary';
import { type SyncClient, SyncError } from '../SyncClient';

const DEFAULT_TIMEOUT_MS = 30_000;

const FUNCTION_OPTIONS: Record<SyncFunctionName, { purpose: RequestPurpose; timeoutMs?: number }> = {
  createSyncCode: { purpose: 'syncCode' },
  redeemSyncCode: { purpose: 'syncCode' },
  createLibraryKey: { purpose: 'syncCode' },
  verifySyncSession: { purpose: 'syncSignIn' },
  findCloudCopy: { purpose: 'syncSignIn' },
  deleteCloudData: { purpose: 'syncDeletion', timeoutMs: 2 * MINUTE_MS },
};

export function createFirebaseSyncClient(
  options: FirebaseSessionOptions & { functionsUrl: string },
): SyncClient {
  const { app, connection, functionsUrl, networkLog } = options;
  const session = createFirebaseSession(options);
  // Failures are shown in the sync status. The SDK's own log lines can quote a path with the uid.
  setLogLevel('silent');

  /** Does not record `requestData`, which holds credentials or the uid. */
  async function callFunction(name: SyncFunctionName, requestData?: object): Promise<unknown> {
    const { purpose, timeoutMs = DEFAULT_TIMEOUT_MS } = FUNCTION_OPTIONS[name];
    const url = `${functionsUrl}/${name}`;
    networkLog.recordRequest({ purpose, method: 'POST', url });
    return (await httpsCallableFromURL(getFunctions(app), url, { timeout: timeoutMs })(requestData)).data;
  }

  const { getLibraryKey, ...account } = createFirebaseAccount(session, callFunction);
  let library: ReturnType<typeof createFirestoreLibrary> | undefined;
  return {
    ...account,
    readStoredDocument: (entryId) =>
      library?.readStoredDocument(entryId) ?? Promise.reject(new SyncError('unreachable')),
    openLibrary(uid) {
      const key = getLibraryKey(uid);
      // Closing a library terminates its instance, so each library starts a new one.
      const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
      connection.configureFirestore?.(firestore);
      const serviceUrl = `${connection.firestoreUrl}/google.firestore.v1.Firestore`;
      library = createFirestoreLibrary(firestore, key, {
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
      return library;
    },
  };
}
