import { MINUTE_MS } from '@mitacho/core/duration';

import type { CatalogueDatasets, CatalogueStore, DatasetName } from './CatalogueStore';
import { HttpError } from '../api/HttpError';
import { waitUnlessAborted } from '../cache/waitUnlessAborted';
import { logWarning } from '../logger';

export const VERSION_CHECK_INTERVAL_MS = 10 * MINUTE_MS;
const VERSION_CHECK_TIMEOUT_MS = 5_000;

/**
 * Returns a function that resolves with `buildValue` of the newest dataset `name`. The call that starts
 * a version check awaits it, because an instance gets almost no CPU time between requests. The other calls, and
 * a failed check, use the loaded value.
 */
export function createCatalogueLoader<Name extends DatasetName, Value>(
  store: CatalogueStore,
  name: Name,
  buildValue: (rows: CatalogueDatasets[Name], builtAtMs: number) => Value,
): (checkIntervalMs?: number) => Promise<Value> {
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

  return async (checkIntervalMs) => {
    if (!loaded) return startLoad();
    const isCheckDue = Date.now() - checkedAtMs >= (checkIntervalMs ?? VERSION_CHECK_INTERVAL_MS);
    if (isCheckDue || (checkIntervalMs !== undefined && pendingLoad))
      await waitUnlessAborted(startLoad(), AbortSignal.timeout(VERSION_CHECK_TIMEOUT_MS)).catch(
        (error: unknown) => logWarning('Catalogue version check failed', error),
      );
    return loaded.value;
  };
}
