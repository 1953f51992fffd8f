import { createPrefixedStorage } from '@/storage/adapters/createPrefixedStorage';

import { createMemoryStorage } from './createMemoryStorage';

export function createFakeSecureStorage() {
  const storage = createMemoryStorage();
  return { ...createPrefixedStorage(storage, ''), values: storage.values };
}
