import type { KeyValueStorage } from './adapters/KeyValueStorage';

export const LIBRARY_KEY = 'library';

export const RESTORE_POINT_KEY_PREFIX = 'restorePoint:';

/** Any key with one of these prefixes can be removed at any time, without notice to its writer. */
export const DETAIL_CACHE_KEY_PREFIX = 'detail:';
export const SEASON_CACHE_KEY_PREFIX = 'season:';

/** The pages of the public title list. Any of them can be removed at any time. */
export const TITLE_LIST_KEY_PREFIX = 'titleList:';

export async function findKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.removeItems(await findKeysByPrefix(storage, prefix));
}

export async function removeEvictableKeys(storage: KeyValueStorage): Promise<void> {
  await removeKeysByPrefix(storage, DETAIL_CACHE_KEY_PREFIX);
  await removeKeysByPrefix(storage, SEASON_CACHE_KEY_PREFIX);
  await removeKeysByPrefix(storage, TITLE_LIST_KEY_PREFIX);
}
