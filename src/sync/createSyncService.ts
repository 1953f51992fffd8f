import type { AppConfig } from '@/services/appConfig';
import type { NetworkLog } from '@/services/networkLog';
import type { KeyValueStorage } from '@/storage/adapters/KeyValueStorage';

import { removeStoredSignIn } from './removeStoredSignIn';
import type { SyncClient, SyncService } from './SyncClient';
import { SyncError } from './SyncClient';

export interface SyncClientOptions {
  config: AppConfig;
  networkLog: NetworkLog;
  storage: KeyValueStorage;
}

/**
 * The entry point's dynamic import of Firebase. It must be the only one in the bundle:
 * Metro loads a module at start when two lazy chunks share it.
 */
export type SyncModuleImporter = () => Promise<{
  createSyncClient: (options: SyncClientOptions) => SyncClient;
}>;

export function createSyncService(
  importSyncModule: SyncModuleImporter,
  options: SyncClientOptions,
): SyncService {
  let client: SyncClient | undefined;
  return {
    async loadClient() {
      // On the web the import is a download, which fails without a connection and succeeds on retry.
      const { createSyncClient } = await importSyncModule().catch((error: unknown) =>
        Promise.reject(new SyncError('unreachable', error)),
      );
      client ??= createSyncClient(options);
      return client;
    },
    async removeSignIn() {
      await client?.signOut();
      await removeStoredSignIn(options.storage);
    },
  };
}
