import type { CacheEntry, CacheStore } from '../../functions/src/cache/ProviderCache';

/** Keeps entries as JSON text, as the Firestore store does. */
export function createMemoryCacheStore(): CacheStore & { documents: Map<string, string> } {
  const documents = new Map<string, string>();
  return {
    documents,
    readEntry: (key) =>
      Promise.resolve(JSON.parse(documents.get(key) ?? 'null') as CacheEntry<unknown> | null),
    writeEntry(key, entry) {
      documents.set(key, JSON.stringify(entry));
      return Promise.resolve();
    },
  };
}
