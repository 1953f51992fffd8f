import { createAnimeApi } from './api/createAnimeApi';
import type { AppConfig } from './appConfig';
import { createAudioService } from './audio/createAudioService';
import { deviceViewCapture } from './capture/deviceViewCapture';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { deviceFiles } from './files/deviceFiles';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceImageCache } from './images/deviceImageCache';
import { createLinkService } from './links/createLinkService';
import { CONSTANT_HEADERS } from './network/constantHeaders';
import { deviceNetworkMonitor } from './network/deviceNetworkMonitor';
import { createNetworkLog } from './network/NetworkLog';
import { deviceSecureStorage } from './secureStorage/deviceSecureStorage';
import type { Services } from './Services';
import { deviceStorage } from './storage/deviceStorage';
import { createSyncService, type SyncModuleImporter } from './sync/createSyncService';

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
