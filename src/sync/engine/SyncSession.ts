import type { AppDispatch, RootState } from '@/store/storeTypes';

import type { CloudLibrary, SyncClient } from '../SyncClient';

export interface SyncStore {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
}

/** One connection attempt. Nothing in a session may dispatch once `signal` is aborted. */
export interface SyncSession {
  store: SyncStore;
  client: SyncClient;
  library: CloudLibrary;
  signal: AbortSignal;
  /** How many tombstones the server had purged when the session started. */
  purgedCount: number;
}
