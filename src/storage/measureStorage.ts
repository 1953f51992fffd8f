import { chunk } from 'es-toolkit/array/chunk';

import type { CoverStore } from '@/services/covers';

import type { KeyValueStorage } from './adapters/KeyValueStorage';
import { DETAIL_CACHE_KEY_PREFIX } from './storageKeys';

export const STORAGE_CATEGORIES = [
  'library',
  'metadata',
  'covers',
  'details',
  'schedule',
  'preferences',
] as const;

export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

export interface StorageUsage {
  byteCounts: Record<StorageCategory, number>;
  totalByteCount: number;
  detailCount: number;
  coverCount: number;
}

/** Bounds the memory that the values take while they are measured. */
const READ_BATCH_SIZE = 20;
const DETAIL_KEY_PATTERN = new RegExp(`^${DETAIL_CACHE_KEY_PREFIX}\\d+$`);
const CATEGORY_BY_PARTITION_KEY: Record<string, StorageCategory> = {
  library: 'library',
  restorePoint: 'library',
  recentChanges: 'library',
  metadata: 'metadata',
  titleList: 'metadata',
  scheduleCache: 'schedule',
  season: 'schedule',
};

function getCategory(key: string): StorageCategory {
  if (key.startsWith(DETAIL_CACHE_KEY_PREFIX)) return 'details';
  const [partitionKey = ''] = key.split(':');
  return CATEGORY_BY_PARTITION_KEY[partitionKey] ?? 'preferences';
}

/** Adds up the UTF-8 size of every stored value. */
export async function measureStorage(storage: KeyValueStorage, covers: CoverStore): Promise<StorageUsage> {
  const coverUsage = await covers.measureCovers();
  const allKeys = await storage.getAllKeys();
  const encoder = new TextEncoder();
  const usage: StorageUsage = {
    byteCounts: {
      library: 0,
      metadata: 0,
      covers: coverUsage.byteCount,
      details: 0,
      schedule: 0,
      preferences: 0,
    },
    totalByteCount: 0,
    coverCount: coverUsage.titleCount,
    detailCount: allKeys.filter((key) => DETAIL_KEY_PATTERN.test(key)).length,
  };
  for (const keys of chunk(allKeys, READ_BATCH_SIZE)) {
    const values = await storage.getItems(keys);
    keys.forEach((key, index) => {
      const byteCount = encoder.encode(values[index] ?? '').length;
      usage.byteCounts[getCategory(key)] += byteCount;
      usage.totalByteCount += byteCount;
    });
  }
  return usage;
}
