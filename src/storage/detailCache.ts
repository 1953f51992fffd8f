import { z } from 'zod';

import { animeDetailSchema } from '@mitacho/core/catalogue/animeDetail';
import { timestampSchema } from '@mitacho/core/primitives';

import type { KeyValueStorage } from './adapters/KeyValueStorage';
import { readCachedValue } from './readCachedValue';
import { DETAIL_CACHE_KEY_PREFIX } from './storageKeys';
import { writeCachedValue } from './writeCachedValue';

export const MAX_CACHED_DETAIL_COUNT = 500;
export const MAX_DETAIL_CACHE_BYTES = 20_000_000;

const cachedDetailSchema = z.object({ receivedAt: timestampSchema, detail: animeDetailSchema });

export type CachedDetail = z.infer<typeof cachedDetailSchema>;

const getKey = (animeId: number) => `${DETAIL_CACHE_KEY_PREFIX}${animeId}`;

export function readCachedDetail(storage: KeyValueStorage, animeId: number): Promise<CachedDetail | null> {
  return readCachedValue(storage, getKey(animeId), cachedDetailSchema);
}

export function writeCachedDetail(storage: KeyValueStorage, cachedDetail: CachedDetail): Promise<void> {
  return writeCachedValue(storage, getKey(cachedDetail.detail.anime.animeId), cachedDetail, {
    keyPrefix: DETAIL_CACHE_KEY_PREFIX,
    maxValueCount: MAX_CACHED_DETAIL_COUNT,
    maxByteCount: MAX_DETAIL_CACHE_BYTES,
  });
}
