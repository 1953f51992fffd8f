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
  storage: KeyValueStorage;
}
