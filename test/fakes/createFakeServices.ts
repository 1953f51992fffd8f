import { createNetworkLog } from '@/services/network/NetworkLog';
import type { Services } from '@/services/Services';

import { createFakeSyncService } from './createFakeSyncService';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createFakeFiles } from './createFakeFiles';
import { createFakeAnimeApi } from './createFakeAnimeApi';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createMemoryStorage } from './createMemoryStorage';

/** Uses no Jest global, so that browser tests and benchmarks can build a store too. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    animeApi: createFakeAnimeApi(),
    haptics: { playImpact: () => undefined },
    networkLog: createNetworkLog(),
    networkMonitor: createFakeNetworkMonitor(),
    files: createFakeFiles(),
    viewCapture: createFakeViewCapture(),
    imageCache: { clearImages: () => Promise.resolve() },
    clipboard: createFakeClipboard(),
    secureStorage: createFakeSecureStorage(),
    sync: createFakeSyncService(),
    storage: createMemoryStorage(),
    ...overrides,
  };
}
