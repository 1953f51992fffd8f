import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import { createPrefixedStorage } from '@/storage/adapters/createPrefixedStorage';
import type { KeyValueStorage } from '@/storage/adapters/KeyValueStorage';

import { SIGN_IN_KEY_PREFIX } from '../removeStoredSignIn';

export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence(createPrefixedStorage(storage, SIGN_IN_KEY_PREFIX));
}
