import type { z } from 'zod';

export interface CacheEntry<Value> {
  value: Value;
  fetchedAtMs: number;
}

export interface CacheLookup<Value> {
  /** Names a title or a shared list. It must never contain a keyword or other request data. */
  key: string;
  /** A stored value that fails this schema is a miss, so a changed format needs no migration. */
  schema: z.ZodType<Value>;
}

export interface CacheRequest<Value> extends CacheLookup<Value> {
  /** A function gives a maximum age that depends on the value. */
  maxAgeMs: number | ((value: Value) => number);
  /** Must resolve to a JSON value. A rejection is never cached. `signal` aborts when no caller waits. */
  loadValue(signal: AbortSignal): Promise<Value>;
  /** Ends the caller's wait like a failure of `loadValue`. */
  signal?: AbortSignal;
  /** The priority of the requests of `loadValue`. Only calls with the same value share a load. */
  priority?: number;
}

export interface ProviderCache {
  /**
   * Returns the stored entry, or loads it when it is missing or expired. Concurrent calls for a key
   * share one load. When the load fails, returns the expired entry, or rejects if there is none.
   */
  getOrLoad<Value>(request: CacheRequest<Value>): Promise<CacheEntry<Value>>;
  /** Returns the stored entry of any age, without loading. */
  getStored<Value>(lookup: CacheLookup<Value>): Promise<CacheEntry<Value> | null>;
  /**
   * Replaces the entry, for scheduled jobs. It is never deleted, because no request could load it again, so
   * `key` must come from a bounded set. Rejects when it cannot be stored.
   */
  setValue<Value>(key: string, value: Value): Promise<void>;
}

/** The storage that all instances share. */
export interface CacheStore {
  readEntry(key: string): Promise<CacheEntry<unknown> | null>;
  writeEntry(key: string, entry: CacheEntry<unknown>, options?: { isPermanent: boolean }): Promise<void>;
}
