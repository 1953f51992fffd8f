import type { SecureStorage } from './SecureStorage';
import { createPrefixedStorage } from '../storage/createPrefixedStorage';
import { deviceStorage } from '../storage/deviceStorage';

/** A browser has no keychain, so secrets are protected by the same-origin policy only. */
export const deviceSecureStorage: SecureStorage = createPrefixedStorage(deviceStorage, 'secret:');
