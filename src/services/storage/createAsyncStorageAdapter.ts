import type { KeyValueStorage, StorageItem } from './KeyValueStorage';

/** The part of AsyncStorage's API that the app uses. */
export interface AsyncStorageApi {
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (items: StorageItem[]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** AsyncStorage rejects an empty array of keys or items, so none is passed to it. */
export function createAsyncStorageAdapter(asyncStorage: AsyncStorageApi): KeyValueStorage {
  async function getItems(keys: readonly string[]) {
    const valuesByKey = new Map(keys.length > 0 ? await asyncStorage.multiGet(keys) : []);
    return keys.map((key) => valuesByKey.get(key) ?? null);
  }

  async function getItem(key: string) {
    const [value = null] = await getItems([key]);
    return value;
  }

  return {
    getItem,
    getItems,
    setItem: (key, value) => asyncStorage.multiSet([[key, value]]),
    // A phone runs one instance of the app, so no other writer can run between these steps.
    async compareAndSet({ key, expectedValue, value, referencedItems }) {
      if ((await getItem(key)) !== expectedValue) return false;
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
