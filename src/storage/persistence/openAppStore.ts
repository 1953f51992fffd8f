import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Services } from '@/services/services';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { rootReducer } from '@/store/rootReducer';
import type { RootState } from '@/store/storeTypes';

import { createStateWriter, type StateWriter } from './createStateWriter';
import { openPartition } from './openPartition';
import { PARTITIONS } from './rootPartitions';

/** Resolves to a rehydrated store. Rejects with a `StorageReadError` when the library cannot be read. */
export async function openAppStore(services: Services): Promise<AppStore> {
  const { storage } = services;
  // redux-persist answers a failed or slow read by writing the initial state, so reading comes first.
  const partitions = await Promise.all(PARTITIONS.map((partition) => openPartition(storage, partition)));
  // Not before the library is read: on iOS any write also stores that a key whose read failed is absent.
  await Promise.all(partitions.map((partition) => partition.removeInvalidCache()));

  const persistConfig = {
    key: 'root',
    whitelist: partitions.map(({ key }) => key),
    timeout: 0,
    // The storage engine serializes only the shards that changed.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: () =>
        Promise.resolve(
          Object.fromEntries(partitions.map(({ key, getStoredState }) => [key, getStoredState()])),
        ),
      // The writer takes the state when the write starts, because a merge with another tab can supersede
      // the value passed here. It reports a failure through the `storageStatus` slice.
      setItem: () => writer.writeChanges().catch(() => undefined),
      removeItem: () => writer.eraseStorage(),
    },
  };

  const reducer = persistReducer<RootState>(persistConfig, rootReducer) as unknown as Reducer<RootState>;
  const store = createAppStore(services, reducer, {
    flushWrites: () => writer.writeChanges(),
    saveRestorePoint: (entries, reason) => writer.saveRestorePoint(entries, reason),
    eraseStorage: () => writer.eraseStorage(),
  });
  const writer: StateWriter = createStateWriter(storage, partitions, store);

  await new Promise<void>((resolve) => {
    const persistor = persistStore(store, null, () => {
      // Rehydration queues every slice, one per timer tick, which would delay the first write.
      void persistor.flush();
      resolve();
    });
  });
  storage.subscribe((keys) => void writer.mergeChangedKeys(keys));
  void writer.removeOrphanedShards();
  return store;
}
