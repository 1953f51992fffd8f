import { z } from 'zod';

import { animeDetailSchema } from '@mitacho/core/catalogue/animeDetail';
import { timestampSchema } from '@mitacho/core/primitives';

import type { KeyValueStorage } from './adapters/KeyValueStorage';
import { readCachedValue } from './readCachedValue';
import { DETAIL_CACHE_KEY_PREFIX, findKeysByPrefix } from './storageKeys';

export const MAX_CACHED_DETAIL_COUNT = 500;
export const MAX_DETAIL_CACHE_BYTES = 20_000_000;
/** Android cannot read a value of about 2 MB. */
const MAX_VALUE_BYTES = 1_000_000;
const INDEX_KEY = `${DETAIL_CACHE_KEY_PREFIX}index`;

const cachedDetailSchema = z.object({ receivedAt: timestampSchema, detail: animeDetailSchema });
/** The key and the byte count of each cached detail, most recently written first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export type CachedDetail = z.infer<typeof cachedDetailSchema>;

const getKey = (animeId: number) => `${DETAIL_CACHE_KEY_PREFIX}${animeId}`;

export function readCachedDetail(storage: KeyValueStorage, animeId: number): Promise<CachedDetail | null> {
  return readCachedValue(storage, getKey(animeId), cachedDetailSchema);
}

/** Evicts the least recently written details beyond the limits, and any that the index does not list. */
export async function writeCachedDetail(storage: KeyValueStorage, cachedDetail: CachedDetail): Promise<void> {
  const key = getKey(cachedDetail.detail.anime.animeId);
  const value = JSON.stringify(cachedDetail);
  let totalByteCount = new TextEncoder().encode(value).length;
  if (totalByteCount > MAX_VALUE_BYTES) return;

  const byteCountByKey = new Map([[key, totalByteCount]]);
  for (const [otherKey, byteCount] of (await readCachedValue(storage, INDEX_KEY, indexSchema)) ?? []) {
    if (otherKey === key) continue;
    totalByteCount += byteCount;
    if (totalByteCount > MAX_DETAIL_CACHE_BYTES || byteCountByKey.size === MAX_CACHED_DETAIL_COUNT) break;
    byteCountByKey.set(otherKey, byteCount);
  }
  const storedKeys = await findKeysByPrefix(storage, DETAIL_CACHE_KEY_PREFIX);
  await storage.removeItems(
    storedKeys.filter((storedKey) => storedKey !== INDEX_KEY && !byteCountByKey.has(storedKey)),
  );
  await storage.setItem(INDEX_KEY, JSON.stringify([...byteCountByKey]));
  await storage.setItem(key, value);
}
