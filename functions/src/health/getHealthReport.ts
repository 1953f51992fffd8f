import { DAY_MS, HOUR_MS } from '@mitacho/core/duration';

import type { ProviderCache } from '../cache/ProviderCache';
import type { GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import type { FunctionsConfig } from '../config';
import type { ProviderGateway } from '../gateway/ProviderGateway';
import { ID_TABLE_LOOKUP } from '../idMapping/idTableSource';
import { logWarning } from '../logger';
import { getCheckpointLookup } from '../preload/runPreloadPass';
import { SCHEDULE_CACHE_LOOKUP } from '../schedule/scheduleSnapshot';

// Each age allows one failed run of its job.
const DAILY_DATA_MAX_AGE_MS = 2 * DAY_MS + HOUR_MS;
const SCHEDULE_MAX_AGE_MS = 7 * HOUR_MS;

export interface HealthContext {
  config: FunctionsConfig;
  cache: ProviderCache;
  getCatalogueIndex: GetCatalogueIndex;
  gateway: Pick<ProviderGateway, 'getHealth'>;
}

function describeAge(updatedAtMs: number | undefined, maxAgeMs: number) {
  if (updatedAtMs === undefined) return { ageSeconds: null, isStale: true };
  const ageMs = Date.now() - updatedAtMs;
  return { ageSeconds: Math.floor(ageMs / 1_000), isStale: ageMs > maxAgeMs };
}

/** Sends no request to a provider. A dataset is null when its source is not configured. */
export async function getHealthReport({ config, cache, getCatalogueIndex, gateway }: HealthContext) {
  const [index, schedule, idTable, detailCheckpoint, previewCheckpoint, providers] = await Promise.all([
    getCatalogueIndex().catch(() => undefined),
    cache.getStored(SCHEDULE_CACHE_LOOKUP),
    cache.getStored(ID_TABLE_LOOKUP),
    cache.getStored(getCheckpointLookup('details')),
    cache.getStored(getCheckpointLookup('previews')),
    gateway.getHealth().catch((error: unknown) => void logWarning('Gateway health request failed', error)),
  ]);
  const datasets = {
    index: describeAge(index?.builtAtMs, DAILY_DATA_MAX_AGE_MS),
    schedule: config.providers.broadcast ? describeAge(schedule?.fetchedAtMs, SCHEDULE_MAX_AGE_MS) : null,
    idMapping: config.idTableUrl ? describeAge(idTable?.fetchedAtMs, DAILY_DATA_MAX_AGE_MS) : null,
  };
  return {
    // One failed provider request needs no operator, and a lasting outage makes a dataset stale.
    isHealthy: providers !== undefined && !Object.values(datasets).some((dataset) => dataset?.isStale),
    ...datasets,
    preload: {
      pendingDetailCount: detailCheckpoint?.value.pendingIds.length ?? null,
      pendingPreviewCount: previewCheckpoint?.value.pendingIds.length ?? null,
    },
    providers: providers ?? null,
  };
}

export type HealthReport = Awaited<ReturnType<typeof getHealthReport>>;
