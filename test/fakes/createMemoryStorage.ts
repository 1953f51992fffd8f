import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export function createMemoryStorage(values = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItems: (keys) => Promise.resolve(keys.forEach((key) => values.delete(key))),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
  return { ...storage, values };
}
