import { deviceStorage } from '@/storage/adapters/deviceStorage';
import type { KeyValueStorage } from '@/storage/adapters/KeyValueStorage';
import { createSyncService, type SyncModuleImporter } from '@/sync/createSyncService';
import type { SyncService } from '@/sync/SyncClient';

import { type AnimeApi, createAnimeApi } from './animeApi';
import type { AppConfig } from './appConfig';
import { type AudioService, createAudioService } from './audio';
import { type ClipboardService, deviceClipboard } from './clipboard';
import { deviceFiles, type FileService } from './files';
import { deviceHaptics, type HapticsService } from './haptics';
import { deviceImageCache, type ImageCache } from './imageCache';
import { createLinkService, type LinkService } from './links';
import { createNetworkLog, type NetworkLog } from './networkLog';
import { deviceNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { CONSTANT_HEADERS } from './requestPolicy';
import { deviceSecureStorage, type SecureStorage } from './secureStorage';
import { deviceViewCapture, type ViewCapture } from './viewCapture';

/** Everything with a side effect outside the process. The entry point injects it. */
export interface Services {
  animeApi: AnimeApi;
  audio: AudioService;
  links: LinkService;
  haptics: HapticsService;
  networkLog: NetworkLog;
  networkMonitor: NetworkMonitor;
  files: FileService;
  viewCapture: ViewCapture;
  imageCache: ImageCache;
  clipboard: ClipboardService;
  secureStorage: SecureStorage;
  sync: SyncService;
  storage: KeyValueStorage;
}

export function createServices(config: AppConfig, importSyncModule: SyncModuleImporter): Services {
  const networkLog = createNetworkLog();
  return {
    animeApi: createAnimeApi({
      apiUrl: `${config.functionsUrl}/serveApi`,
      coverUrl: `${config.functionsUrl}/serveCoverImage`,
      headers: CONSTANT_HEADERS,
      networkLog,
    }),
    audio: createAudioService(networkLog),
    links: createLinkService(networkLog),
    haptics: deviceHaptics,
    networkLog,
    networkMonitor: deviceNetworkMonitor,
    files: deviceFiles,
    viewCapture: deviceViewCapture,
    imageCache: deviceImageCache,
    clipboard: deviceClipboard,
    secureStorage: deviceSecureStorage,
    sync: createSyncService(importSyncModule, { config, networkLog, storage: deviceStorage }),
    storage: deviceStorage,
  };
}
