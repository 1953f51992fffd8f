import { z } from 'zod';

import type { KeyValueStorage } from './adapters/KeyValueStorage';
import { readCachedValue } from './readCachedValue';
import { findKeysByPrefix } from './storageKeys';

/** Android cannot read a value of about 2 MB. */
const MAX_VALUE_BYTES = 1_000_000;

/** The key and the byte count of each cached value, most recently written first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

interface CacheLimits {
  keyPrefix: string;
  maxValueCount: number;
  maxByteCount: number;
}

/** Evicts the least recently written values beyond the limits, and any that the index does not list. */
export async function writeCachedValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
  { keyPrefix, maxValueCount, maxByteCount }: CacheLimits,
): Promise<void> {
  const indexKey = `${keyPrefix}index`;
  const text = JSON.stringify(value);
  let totalByteCount = new TextEncoder().encode(text).length;
  if (totalByteCount > MAX_VALUE_BYTES) return;

  const byteCountByKey = new Map([[key, totalByteCount]]);
  for (const [otherKey, byteCount] of (await readCachedValue(storage, indexKey, indexSchema)) ?? []) {
    if (otherKey === key) continue;
    totalByteCount += byteCount;
    if (totalByteCount > maxByteCount || byteCountByKey.size === maxValueCount) break;
    byteCountByKey.set(otherKey, byteCount);
  }
  const storedKeys = await findKeysByPrefix(storage, keyPrefix);
  await storage.removeItems(
    storedKeys.filter((storedKey) => storedKey !== indexKey && !byteCountByKey.has(storedKey)),
  );
  await storage.setItem(indexKey, JSON.stringify([...byteCountByKey]));
  await storage.setItem(key, text);
}
