import { createPrefixedStorage } from '@/storage/adapters/createPrefixedStorage';
import { deviceStorage } from '@/storage/adapters/deviceStorage';

import type { SecureStorage } from './secureStorage';

/** A browser has no keychain, so secrets are protected by the same-origin policy only. */
export const deviceSecureStorage: SecureStorage = createPrefixedStorage(deviceStorage, 'secret:');
