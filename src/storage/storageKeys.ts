import type { KeyValueStorage } from './adapters/KeyValueStorage';

export const LIBRARY_KEY = 'library';

export const RESTORE_POINT_KEY_PREFIX = 'restorePoint:';

/** Any key with this prefix can be removed at any time, without notice to its writer. */
export const DETAIL_CACHE_KEY_PREFIX = 'detail:';

export async function findKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.removeItems(await findKeysByPrefix(storage, prefix));
}
