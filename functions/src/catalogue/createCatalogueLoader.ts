import { MINUTE_MS } from '@mitacho/core/duration';

import type { CatalogueDatasets, CatalogueStore, DatasetName } from './CatalogueStore';
import { HttpError } from '../api/HttpError';
import { logWarning } from '../logger';

export const VERSION_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/**
 * Returns a function that resolves with `buildValue` of the newest dataset `name`. Only the first
 * load is awaited: later version checks run in the background, and a failed one keeps the loaded value.
 */
export function createCatalogueLoader<Name extends DatasetName, Value>(
  store: CatalogueStore,
  name: Name,
  buildValue: (rows: CatalogueDatasets[Name], builtAtMs: number) => Value,
): () => Promise<Value> {
  let loaded: { version: string; value: Value } | undefined;
  let pendingLoad: Promise<Value> | undefined;
  let checkedAtMs = 0;

  async function loadNewestVersion(): Promise<Value> {
    const manifest = await store.readManifest();
    if (!manifest)
      throw new HttpError('unavailable', 'The catalogue index has not been built; run refreshCatalogue');
    if (manifest.version !== loaded?.version)
      loaded = {
        version: manifest.version,
        value: buildValue(await store.readDataset(manifest, name), Date.parse(manifest.version)),
      };
    return loaded.value;
  }

  function startLoad(): Promise<Value> {
    checkedAtMs = Date.now();
    return (pendingLoad ??= loadNewestVersion().finally(() => (pendingLoad = undefined)));
  }

  return async () => {
    if (!loaded) return startLoad();
    if (Date.now() - checkedAtMs >= VERSION_CHECK_INTERVAL_MS)
      startLoad().catch((error: unknown) => logWarning('Catalogue version check failed', error));
    return loaded.value;
  };
}
