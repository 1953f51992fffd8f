import { once } from 'es-toolkit/function/once';

import { createIndexedDbStorage, DATABASE_NAME } from './createIndexedDbStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import { LIBRARY_KEY } from '../storageKeys';

// AsyncStorage uses localStorage on web, whose 5 MB cannot hold a large library.
const indexedDbStorage = createIndexedDbStorage(new BroadcastChannel(DATABASE_NAME));

/**
 * Asks the browser not to evict the data when disk space is low. Firefox asks the viewer, so the request
 * waits for the first library entry. `navigator.storage` exists only in a secure context.
 */
const requestPersistence = once(() => void navigator.storage?.persist().catch(() => undefined));

export const deviceStorage: KeyValueStorage = {
  ...indexedDbStorage,
  compareAndSet(write) {
    if (write.key === LIBRARY_KEY) requestPersistence();
    return indexedDbStorage.compareAndSet(write);
  },
};
