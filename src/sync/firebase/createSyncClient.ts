import { initializeApp } from 'firebase/app';

import { createAuthPersistence } from './createAuthPersistence';
import { createFirebaseSyncClient } from './createFirebaseSyncClient';
import { DEFAULT_CONNECTION } from './FirebaseConnection';
import type { SyncClientOptions } from '../createSyncService';
import type { SyncClient } from '../SyncClient';

/** The root of the lazy Firebase chunk. No `appId` is configured, so the SDK sends none. */
export function createSyncClient(
  { config, networkLog, storage }: SyncClientOptions,
  connection = DEFAULT_CONNECTION,
): SyncClient {
  return createFirebaseSyncClient({
    app: initializeApp(
      { apiKey: config.firebaseApiKey, projectId: config.firebaseProjectId },
      { automaticDataCollectionEnabled: false },
    ),
    persistence: createAuthPersistence(storage),
    functionsUrl: config.functionsUrl,
    connection,
    networkLog,
  });
}
