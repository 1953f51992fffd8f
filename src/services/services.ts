import { deviceStorage } from '@/storage/adapters/deviceStorage';
import type { KeyValueStorage } from '@/storage/adapters/KeyValueStorage';
import { createSyncService, type SyncModuleImporter } from '@/sync/createSyncService';
import type { SyncService } from '@/sync/SyncClient';

import { type AnimeApi, createAnimeApi } from './animeApi';
import type { AppConfig } from './appConfig';
import { type AudioService, createAudioService } from './audio';
import { type CalendarService, createCalendarService } from './calendar';
import { type ClipboardService, deviceClipboard } from './clipboard';
import { deviceCoverFiles } from './coverFiles';
import { loadCover, observeCoverRequests } from './coverRequests';
import { type CoverStore, createCoverStore } from './covers';
import { deviceFiles, type FileService } from './files';
import { deviceHaptics, type HapticsService } from './haptics';
import { createImageCache, type ImageCache } from './imageCache';
import { deviceInstallation, type InstallationService } from './installation';
import { createLinkService, type LinkService } from './links';
import { createNetworkLog, type NetworkLog } from './networkLog';
import { deviceNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import type { NotificationService } from './NotificationService';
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
  /** Null where the platform has no event dialog that works without a permission. */
  calendar: CalendarService | null;
  /** Null where the platform cannot schedule local notifications. */
  notifications: NotificationService | null;
  viewCapture: ViewCapture;
  covers: CoverStore;
  imageCache: ImageCache;
  installation: InstallationService;
  clipboard: ClipboardService;
  secureStorage: SecureStorage;
  sync: SyncService;
  storage: KeyValueStorage;
}

export function createServices(
  config: AppConfig,
  importSyncModule: SyncModuleImporter,
  notifications: NotificationService | null,
): Services {
  const networkLog = createNetworkLog();
  const coverUrl = `${config.functionsUrl}/serveCoverImage`;
  const animeApi = createAnimeApi({
    apiUrl: `${config.functionsUrl}/serveApi`,
    coverUrl,
    headers: CONSTANT_HEADERS,
    networkLog,
  });
  const covers = createCoverStore(deviceCoverFiles, (animeId, size) =>
    loadCover(networkLog, animeApi.getCoverUrl(animeId, size), animeApi.getCoverUrl(animeId, 'large')),
  );
  observeCoverRequests(networkLog, coverUrl);
  return {
    animeApi,
    audio: createAudioService(networkLog),
    links: createLinkService(networkLog),
    haptics: deviceHaptics,
    networkLog,
    networkMonitor: deviceNetworkMonitor,
    files: deviceFiles,
    calendar: createCalendarService(),
    notifications,
    viewCapture: deviceViewCapture,
    covers,
    imageCache: createImageCache(covers),
    installation: deviceInstallation,
    clipboard: deviceClipboard,
    secureStorage: deviceSecureStorage,
    sync: createSyncService(importSyncModule, { config, networkLog, storage: deviceStorage }),
    storage: deviceStorage,
  };
}
