import type { KeyValueStorage } from '@/storage/adapters/KeyValueStorage';
import { removeKeysByPrefix } from '@/storage/storageKeys';

export const SIGN_IN_KEY_PREFIX = 'signIn:';

export function removeStoredSignIn(storage: KeyValueStorage): Promise<void> {
  return removeKeysByPrefix(storage, SIGN_IN_KEY_PREFIX);
}
