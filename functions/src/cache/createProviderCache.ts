import { LRUCache } from 'lru-cache';

import { logWarning } from '../logger';
import { createCoalescer } from './createCoalescer';
import type { CacheEntry, CacheLookup, CacheRequest, CacheStore, ProviderCache } from './ProviderCache';
import { waitUnlessAborted } from './waitUnlessAborted';

const MAX_MEMORY_JSON_LENGTH = 16_000_000;
/** Firestore retries for a minute when it is unreachable. After this time a request continues without it. */
const STORE_TIMEOUT_MS = 2_000;

export function createProviderCache(store: CacheStore, getNowMs: () => number = Date.now): ProviderCache {
  const memory = new LRUCache<string, CacheEntry<unknown>>({
    maxSize: MAX_MEMORY_JSON_LENGTH,
    sizeCalculation: (entry) => JSON.stringify(entry).length,
  });
  const coalesceRefresh = createCoalescer<CacheEntry<unknown>>();

  function getMemoryEntry<Value>({ key }: CacheLookup<Value>) {
    return (memory.get(key) as CacheEntry<Value> | undefined) ?? null;
  }

  function isFresh<Value>({ value, fetchedAtMs }: CacheEntry<Value>, { maxAgeMs }: CacheRequest<Value>) {
    return getNowMs() - fetchedAtMs <= (typeof maxAgeMs === 'number' ? maxAgeMs : maxAgeMs(value));
  }

  /** Prefers the store to memory when another instance has written a newer entry. */
  async function getStored<Value>(lookup: CacheLookup<Value>): Promise<CacheEntry<Value> | null> {
    try {
      const entry = await waitUnlessAborted(
        store.readEntry(lookup.key),
        AbortSignal.timeout(STORE_TIMEOUT_MS),
      );
      if (entry && entry.fetchedAtMs > (getMemoryEntry(lookup)?.fetchedAtMs ?? -Infinity)) {
        const result = lookup.schema.safeParse(entry.value);
        if (result.success) memory.set(lookup.key, { ...entry, value: result.data });
      }
    } catch (error) {
      logWarning('Provider cache read failed', error);
    }
    return getMemoryEntry(lookup);
  }

  async function refreshEntry<Value>(
    request: CacheRequest<Value>,
    signal: AbortSignal,
  ): Promise<CacheEntry<Value>> {
    const storedEntry = await getStored(request);
    if (storedEntry && isFresh(storedEntry, request)) return storedEntry;

    signal.throwIfAborted();
    const entry = { value: await request.loadValue(signal), fetchedAtMs: getNowMs() };
    memory.set(request.key, entry);
    try {
      // The write is awaited because an instance gets almost no CPU time after its response.
      await waitUnlessAborted(store.writeEntry(request.key, entry), AbortSignal.timeout(STORE_TIMEOUT_MS));
    } catch (error) {
      logWarning('Provider cache write failed', error);
    }
    return entry;
  }

  function joinRefresh<Value>(request: CacheRequest<Value>): Promise<CacheEntry<Value>> {
    const loadKey = `${request.priority ?? 0} ${request.key}`;
    return coalesceRefresh(loadKey, (signal) => refreshEntry(request, signal), request.signal) as Promise<
      CacheEntry<Value>
    >;
  }

  return {
    getStored,

    async getOrLoad(request) {
      const entry = getMemoryEntry(request);
      if (entry && isFresh(entry, request)) return entry;
      try {
        return await joinRefresh(request);
      } catch (error) {
        const staleEntry = getMemoryEntry(request);
        if (!staleEntry) throw error;
        logWarning('Serving an expired provider cache entry', error);
        return staleEntry;
      }
    },

    async setValue(key, value) {
      const entry = { value, fetchedAtMs: getNowMs() };
      await store.writeEntry(key, entry, { isPermanent: true });
      memory.set(key, entry);
    },
  };
}
