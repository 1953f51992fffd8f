import type { Services } from '@/services/services';
import type { AppStore } from '@/store/createAppStore';
import type { EntriesByAnimeId } from '@mitacho/core/library/libraryEntry';

import { openAppStore } from './openAppStore';
import { removePartition } from './openPartition';
import { replaceLibrary } from './recovery/replaceLibrary';
import { LIBRARY_PARTITION } from './rootPartitions';
import { type ReadFailureReason, StorageReadError } from '../storageErrors';

export type LoadState =
  { phase: 'loading' } | { phase: 'failed'; reason: ReadFailureReason } | { phase: 'ready'; store: AppStore };

export interface StoreLoader {
  getState: () => LoadState;
  subscribe: (listener: () => void) => () => void;
  /** Settles with the latest attempt. */
  waitForStore: () => Promise<AppStore>;
  retryLoad: () => Promise<AppStore>;
  /** Replaces the stored library with `entries` and opens the store. */
  replaceLibrary: (entries: EntriesByAnimeId) => Promise<AppStore>;
  /** Removes the stored library and opens the store without it. */
  discardLibrary: () => Promise<AppStore>;
}

/** Starts reading at once, so that storage works while the rest of the app loads. */
export function createStoreLoader(services: Services): StoreLoader {
  const { storage } = services;
  const listeners = new Set<() => void>();
  let state: LoadState = { phase: 'loading' };

  function setState(nextState: LoadState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function startAttempt() {
    const storePromise = openAppStore(services);
    storePromise.then(
      (store) => setState({ phase: 'ready', store }),
      (error) =>
        setState({
          phase: 'failed',
          reason: error instanceof StorageReadError ? error.reason : 'unreadable',
        }),
    );
    return storePromise;
  }

  let latestAttempt = startAttempt();
  const retryLoad = () => (latestAttempt = startAttempt());

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitForStore: () => latestAttempt,
    retryLoad,
    replaceLibrary: (entries) => replaceLibrary(storage, entries).then(retryLoad),
    discardLibrary: () => removePartition(storage, LIBRARY_PARTITION).then(retryLoad),
  };
}
