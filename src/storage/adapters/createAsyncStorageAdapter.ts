import type { KeyValueStorage, StorageItem } from './KeyValueStorage';

/** The part of AsyncStorage's API that the app uses. */
export interface AsyncStorageApi {
  getItem: (key: string) => Promise<string | null>;
  multiSet: (items: StorageItem[]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** AsyncStorage rejects an empty array of keys or items, so none is passed to it. */
export function createAsyncStorageAdapter(asyncStorage: AsyncStorageApi): KeyValueStorage {
  return {
    getItem: (key) => asyncStorage.getItem(key),
    // multiGet batches concurrent calls and fails them together, so one unreadable cache would fail the library.
    getItems: (keys) => Promise.all(keys.map((key) => asyncStorage.getItem(key))),
    setItem: (key, value) => asyncStorage.multiSet([[key, value]]),
    // A phone runs one instance of the app, so no other writer can run between these steps.
    async compareAndSet({ key, expectedValue, value, referencedItems }) {
      if ((await asyncStorage.getItem(key)) !== expectedValue) return false;
      if (referencedItems.length > 0) await asyncStorage.multiSet(referencedItems);
      await asyncStorage.multiSet([[key, value]]);
      return true;
    },
    async removeItems(keys) {
      if (keys.length > 0) await asyncStorage.multiRemove(keys);
    },
    getAllKeys: () => asyncStorage.getAllKeys(),
    subscribe: () => () => undefined,
  };
}
