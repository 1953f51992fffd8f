import { LRUCache } from 'lru-cache';

import { DAY_MS } from '@mitacho/core/duration';

import { type CoverImage, fetchCoverImage } from './fetchCoverImage';
import type { FunctionsConfig } from '../config';

/** About 6,000 small covers, and a quarter of the instance's memory. */
const MAX_CACHE_BYTES = 128_000_000;
const ENTRY_OVERHEAD_BYTES = 500;

/** Returns a `fetchCoverImage` whose concurrent calls share one fetch. It keeps a missing cover, but no failure. */
export function createCoverCache(config: FunctionsConfig) {
  const cache = new LRUCache<string, { image: CoverImage | undefined }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ image }) => (image?.bytes.length ?? 0) + ENTRY_OVERHEAD_BYTES,
    ttl: DAY_MS,
    // An eviction during the fetch must not fail the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (sourceUrl) => ({ image: await fetchCoverImage(sourceUrl, config) }),
  });
  return async (sourceUrl: string) => (await cache.forceFetch(sourceUrl)).image;
}
