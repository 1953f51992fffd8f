import type { CatalogueTitle } from './CatalogueProvider';

/** One complete, immutable version of the catalogue. */
export interface CatalogueIndex {
  /** Every title, explicit ones included, from the most to the least popular. */
  titles: readonly CatalogueTitle[];
  builtAtMs: number;
  getTitle: (animeId: number) => CatalogueTitle | undefined;
}

/**
 * Resolves with the same object until a newer version has loaded.
 *
 * @param checkIntervalMs Replaces the usual time between checks for a newer version.
 * @throws HttpError with code `unavailable` until the first version has been built.
 */
export type GetCatalogueIndex = (checkIntervalMs?: number) => Promise<CatalogueIndex>;

export function createCatalogueIndex(
  titles: readonly CatalogueTitle[],
  builtAtMs = Date.now(),
): CatalogueIndex {
  const titlesById = new Map(titles.map((title) => [title.animeId, title]));
  return {
    titles: [...titlesById.values()].sort(
      (left, right) => right.memberCount - left.memberCount || left.animeId - right.animeId,
    ),
    builtAtMs,
    getTitle: (animeId) => titlesById.get(animeId),
  };
}

/** Runs `deriveValue` once per index version, and lets a replaced version be garbage-collected. */
export function memoizeByIndex<Value extends object>(
  deriveValue: (index: CatalogueIndex) => Value,
): (index: CatalogueIndex) => Value {
  const values = new WeakMap<CatalogueIndex, Value>();
  return (index) => {
    const value = values.get(index) ?? deriveValue(index);
    values.set(index, value);
    return value;
  };
}
