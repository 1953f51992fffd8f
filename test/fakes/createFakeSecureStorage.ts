import { createPrefixedStorage } from '@/services/storage/createPrefixedStorage';

import { createMemoryStorage } from './createMemoryStorage';

export function createFakeSecureStorage() {
  const storage = createMemoryStorage();
  return { ...createPrefixedStorage(storage, ''), values: storage.values };
}
