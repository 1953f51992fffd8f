import type { KeyValueStorage } from './KeyValueStorage';

/** Returns a single-item view of the keys of `storage` that start with `prefix`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string) {
  return {
    getItem: (key: string) => storage.getItem(prefix + key),
    setItem: (key: string, value: string) => storage.setItem(prefix + key, value),
    removeItem: (key: string) => storage.removeItems([prefix + key]),
  };
}
