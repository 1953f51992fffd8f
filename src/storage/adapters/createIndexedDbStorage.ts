import { createStore, delMany, get, getMany, keys, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStorage } from './KeyValueStorage';

export const DATABASE_NAME = 'mitacho';
export const OBJECT_STORE_NAME = 'items';

/** `channel` connects the tabs that share the database. */
export function createIndexedDbStorage(channel: BroadcastChannel): KeyValueStorage {
  const database = createStore(DATABASE_NAME, OBJECT_STORE_NAME);

  return {
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    getItems: async (itemKeys) =>
      (await getMany<string | undefined>([...itemKeys], database)).map((value) => value ?? null),
    setItem: (key, value) => set(key, value, database),
    // One transaction holds the comparison and every write, so no other tab sees a partial commit.
    compareAndSet: ({ key, expectedValue, value, referencedItems }) =>
      database('readwrite', async (objectStore) => {
        const request = objectStore.get(key);
        const hasExpectedValue = () => (request.result ?? null) === expectedValue;
        request.onsuccess = () => {
          if (!hasExpectedValue()) return;
          for (const [itemKey, itemValue] of referencedItems) objectStore.put(itemValue, itemKey);
          objectStore.put(value, key);
        };
        await promisifyRequest(objectStore.transaction);
        if (hasExpectedValue()) channel.postMessage([key]);
        return hasExpectedValue();
      }),
    async removeItems(itemKeys) {
      if (itemKeys.length === 0) return;
      await delMany([...itemKeys], database);
      channel.postMessage(itemKeys);
    },
    getAllKeys: () => keys<string>(database),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string[]>) => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
