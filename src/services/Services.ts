import type { SyncService } from './sync/SyncClient';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { ClipboardService } from './clipboard/ClipboardService';
import type { ImageCache } from './images/ImageCache';
import type { ViewCapture } from './capture/ViewCapture';
import type { FileService } from './files/FileService';
import type { AnimeApi } from './api/AnimeApi';
import type { HapticsService } from './haptics/HapticsService';
import type { NetworkLog } from './network/NetworkLog';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything with a side effect outside the process. The entry point hands it in. */
export interface Services {
  animeApi: AnimeApi;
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
