import type { Page } from '@playwright/test';
import { zip } from 'es-toolkit/array/zip';

import { DATABASE_NAME, OBJECT_STORE_NAME } from '@/storage/adapters/createIndexedDbStorage';
import { openAppStore } from '@/storage/persistence/openAppStore';

import { createFakeServices } from '../../fakes/createFakeServices';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';
import { createStoredItems, type LibrarySeed } from '../../fakes/createStoredItems';

const BLANK_PAGE_PATH = '/blank-page-for-seeding';
const DATABASE = { databaseName: DATABASE_NAME, storeName: OBJECT_STORE_NAME };

/**
 * Replaces the contents of the app's IndexedDB with `seed`. Call it before `page.goto`. It writes once,
 * so later edits survive a reload. `origin` is needed only when the context has no `baseURL`.
 */
export async function seedLibrary(page: Page, seed: LibrarySeed, origin = ''): Promise<void> {
  await seedStoredItems(page, await createStoredItems(seed), origin);
}

export async function seedStoredItems(
  page: Page,
  valuesByKey: Map<string, string>,
  origin = '',
): Promise<void> {
  // IndexedDB is reachable only from a document of the app's origin.
  await page.route(
    `**${BLANK_PAGE_PATH}`,
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto(origin + BLANK_PAGE_PATH);
  await page.evaluate(
    ({ databaseName, storeName, items }) =>
      new Promise<void>((resolve, reject) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(storeName);
        request.onerror = () => reject(new Error(`Opening IndexedDB failed: ${request.error?.message}`));
        request.onsuccess = () => {
          const transaction = request.result.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).clear();
          for (const [key, value] of items) transaction.objectStore(storeName).put(value, key);
          transaction.oncomplete = () => resolve();
          transaction.onabort = () => reject(new Error(`Seeding failed: ${transaction.error?.message}`));
          request.result.close();
        };
      }),
    { ...DATABASE, items: [...valuesByKey] },
  );
  // Leaves no history entry of the app's origin for a back navigation to reach.
  await Promise.all([page.waitForURL('about:blank'), page.evaluate(() => location.replace('about:blank'))]);
}

/** Returns the contents of the IndexedDB of the app that `page` has loaded. */
export function readStoredItems(page: Page) {
  return page.evaluate(
    ({ databaseName, storeName }) =>
      new Promise<{ keys: string[]; values: string[] }>((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onsuccess = () => {
          const objectStore = request.result.transaction(storeName).objectStore(storeName);
          const keysRequest = objectStore.getAllKeys();
          const valuesRequest = objectStore.getAll();
          valuesRequest.onsuccess = () =>
            resolve({ keys: keysRequest.result as string[], values: valuesRequest.result as string[] });
          request.result.close();
        };
      }),
    DATABASE,
  );
}

export async function readStoredKeys(page: Page): Promise<string[]> {
  return (await readStoredItems(page)).keys;
}

/** Returns the stored entries by `animeId`, as the app would read them on its next launch. */
export async function readStoredEntries(page: Page) {
  const { keys, values } = await readStoredItems(page);
  const storage = createMemoryStorage(new Map(zip(keys, values)));
  const store = await openAppStore(createFakeServices({ storage }));
  return store.getState().library.entries;
}
