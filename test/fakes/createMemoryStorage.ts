import { createAsyncStorageAdapter } from '@/storage/adapters/createAsyncStorageAdapter';

/** Each hook runs before its operation on one key. It throws to fail it, or returns a promise to delay it. */
export interface StorageHooks {
  beforeRead?: (key: string) => unknown;
  beforeWrite?: (key: string, value: string) => unknown;
  beforeRemove?: (key: string) => unknown;
}

/** The phone's storage adapter over a Map. As on iOS, a write of several keys can fail partway. */
export function createMemoryStorage(values = new Map<string, string>()) {
  const hooks: StorageHooks = {};
  const storage = createAsyncStorageAdapter({
    async getItem(key) {
      await hooks.beforeRead?.(key);
      return values.get(key) ?? null;
    },
    async multiSet(items) {
      for (const [key, value] of items) {
        await hooks.beforeWrite?.(key, value);
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await hooks.beforeRemove?.(key);
        values.delete(key);
      }
    },
    getAllKeys: () => Promise.resolve([...values.keys()]),
  });

  function setDiskFull(isFull: boolean) {
    hooks.beforeWrite = isFull ? () => Promise.reject(new Error('database or disk is full')) : undefined;
  }

  return { ...storage, values, hooks, setDiskFull };
}
