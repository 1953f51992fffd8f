import type { AnimeApi } from './api/AnimeApi';
import type { AudioService } from './audio/AudioService';
import type { ViewCapture } from './capture/ViewCapture';
import type { ClipboardService } from './clipboard/ClipboardService';
import type { FileService } from './files/FileService';
import type { HapticsService } from './haptics/HapticsService';
import type { ImageCache } from './images/ImageCache';
import type { LinkService } from './links/LinkService';
import type { NetworkLog } from './network/NetworkLog';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SyncService } from './sync/SyncClient';

/** Everything with a side effect outside the process. The entry point hands it in. */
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
