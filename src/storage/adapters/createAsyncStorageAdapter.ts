import type { KeyValueStorage, StorageItem } from './KeyValueStorage';

/** The part of AsyncStorage's API that the app uses. */
export interface AsyncStorageApi {
  getItem: (key: string) => Promise<string | null>;
  multiSet: (items: StorageItem[]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** Writing a short value makes iOS write its index of all keys again, which a long value alone may not. */
const INDEX_FLUSH_ITEM: StorageItem = ['indexFlush', ''];

/**
 * On iOS, AsyncStorage changes its in-memory copy even when the disk write fails (`RNCAsyncStorage.mm`). This
 * adapter repeats such a write before it returns the value, so that a read proves that the value is stored.
 * AsyncStorage rejects an empty array of keys or items, so none is passed to it.
 */
export function createAsyncStorageAdapter(asyncStorage: AsyncStorageApi): KeyValueStorage {
  const unconfirmedValues = new Map<string, string>();
  let hasUnconfirmedRemoval = false;

  async function rewriteItems(items: StorageItem[]) {
    await asyncStorage.multiSet([...items, INDEX_FLUSH_ITEM]);
    await asyncStorage.multiRemove([INDEX_FLUSH_ITEM[0]]);
  }

  async function getItem(key: string) {
    const value = await asyncStorage.getItem(key);
    if (value === unconfirmedValues.get(key)) {
      await rewriteItems([[key, value]]);
      unconfirmedValues.delete(key);
    }
    return value;
  }

  return {
    getItem,
    // multiGet batches concurrent calls and fails them together, so one unreadable cache would fail the library.
    getItems: (keys) => Promise.all(keys.map(getItem)),
    setItem: (key, value) => asyncStorage.multiSet([[key, value]]),
    // A phone runs one instance of the app, so no other writer can run between these steps.
    async compareAndSet({ key, expectedValue, value, referencedItems }) {
      if ((await getItem(key)) !== expectedValue) return false;
      if (referencedItems.length > 0) await asyncStorage.multiSet(referencedItems);
      try {
        await asyncStorage.multiSet([[key, value]]);
      } catch (error) {
        unconfirmedValues.set(key, value);
        throw error;
      }
      return true;
    },
    async removeItems(keys) {
      try {
        if (keys.length > 0) await asyncStorage.multiRemove(keys);
        // After a failed removal iOS no longer lists the keys, so a repeated erasure would pass none.
        else if (hasUnconfirmedRemoval) await rewriteItems([]);
        hasUnconfirmedRemoval = false;
      } catch (error) {
        hasUnconfirmedRemoval = true;
        throw error;
      }
    },
    getAllKeys: () => asyncStorage.getAllKeys(),
    subscribe: () => () => undefined,
  };
}
