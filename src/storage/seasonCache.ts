import type { z } from 'zod';

import { seasonResponseSchema } from '@mitacho/core/catalogue/catalogueApi';
import type { YearSeason } from '@mitacho/core/catalogue/season';
import { timestampSchema } from '@mitacho/core/primitives';

import type { KeyValueStorage } from './adapters/KeyValueStorage';
import { readCachedValue } from './readCachedValue';
import { SEASON_CACHE_KEY_PREFIX } from './storageKeys';
import { writeCachedValue } from './writeCachedValue';

const LIMITS = { keyPrefix: SEASON_CACHE_KEY_PREFIX, maxValueCount: 12, maxByteCount: 4_000_000 };

const cachedSeasonSchema = seasonResponseSchema.extend({ receivedAt: timestampSchema });

export type CachedSeason = z.infer<typeof cachedSeasonSchema>;

const getKey = ({ year, season }: YearSeason) => `${SEASON_CACHE_KEY_PREFIX}${year}-${season}`;

export function readCachedSeason(
  storage: KeyValueStorage,
  yearSeason: YearSeason,
): Promise<CachedSeason | null> {
  return readCachedValue(storage, getKey(yearSeason), cachedSeasonSchema);
}

export function writeCachedSeason(
  storage: KeyValueStorage,
  yearSeason: YearSeason,
  copy: CachedSeason,
): Promise<void> {
  return writeCachedValue(storage, getKey(yearSeason), copy, LIMITS);
}
