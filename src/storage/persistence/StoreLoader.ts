import type { Services } from '@/services/services';
import type { AppStore } from '@/store/createAppStore';

import { openAppStore } from './openAppStore';
import { findPartitionKeys, removePartition } from './openPartition';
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
  /** Resolves to the library's stored values by key, as they are. A key that cannot be read has null. */
  readRawLibrary: () => Promise<Record<string, string | null>>;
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
    async readRawLibrary() {
      const keys = await findPartitionKeys(storage, LIBRARY_PARTITION);
      const readItem = async (key: string) => [key, await storage.getItem(key).catch(() => null)] as const;
      const items = await Promise.all(keys.map(readItem));
      // A file without any value would be mistaken for a copy of the library.
      if (items.every(([, value]) => value === null))
        throw new StorageReadError('unreadable', LIBRARY_PARTITION.key);
      return Object.fromEntries(items);
    },
    discardLibrary: () => removePartition(storage, LIBRARY_PARTITION).then(retryLoad),
  };
}
