import { createNetworkLog } from '@/services/networkLog';
import type { Services } from '@/services/services';

import { createFakeAnimeApi } from './createFakeAnimeApi';
import { createFakeAudio } from './createFakeAudio';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeFiles } from './createFakeFiles';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeSyncService } from './createFakeSyncService';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createMemoryStorage } from './createMemoryStorage';

/** Uses no Jest global, so that browser tests and benchmarks can build a store too. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    animeApi: createFakeAnimeApi(),
    audio: createFakeAudio(),
    links: { openLink: () => Promise.resolve() },
    haptics: { playImpact: () => undefined },
    networkLog: createNetworkLog(),
    networkMonitor: createFakeNetworkMonitor(),
    files: createFakeFiles(),
    calendar: { openEventDialog: () => Promise.resolve() },
    notifications: createFakeNotifications(),
    viewCapture: createFakeViewCapture(),
    covers: {
      getOpenedCover: (animeId) => `file:///covers/${animeId}`,
      findStoredCover: (animeId) => Promise.resolve(`file:///covers/${animeId}`),
      storeCover: (animeId) => Promise.resolve(`file:///covers/${animeId}`),
      retainCovers: () => Promise.resolve(),
      measureCovers: () => Promise.resolve({ titleCount: 0, byteCount: 0 }),
    },
    imageCache: { clearImages: () => Promise.resolve() },
    installation: {
      isStorageEvictable: () => Promise.resolve(false),
      removeOfflineFiles: () => Promise.resolve(),
    },
    clipboard: createFakeClipboard(),
    secureStorage: createFakeSecureStorage(),
    sync: createFakeSyncService(),
    storage: createMemoryStorage(),
    ...overrides,
  };
}
