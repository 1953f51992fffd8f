import { DAY_MS, HOUR_MS } from '@mitacho/core/duration';

import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import { createLocalGateway } from '../../../../functions/src/gateway/ProviderGateway';
import { getHealthReport } from '../../../../functions/src/health/getHealthReport';
import { ID_TABLE_LOOKUP } from '../../../../functions/src/idMapping/idTableSource';
import { buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';

jest.mock('firebase-functions/logger');
jest.useFakeTimers();

function createContext(indexAgeMs: number, variables = {}) {
  const config = buildFunctionsConfig(variables);
  return {
    config,
    cache: createProviderCache(createMemoryCacheStore(), () => Date.now() - HOUR_MS),
    getCatalogueIndex: () => Promise.resolve(createCatalogueIndex([], Date.now() - indexAgeMs)),
    gateway: createLocalGateway(config),
  };
}

it('reports the ages and the provider states, and nothing else', async () => {
  const context = createContext(DAY_MS, { ID_TABLE_URL: 'https://ids.invalid/' });
  await context.cache.setValue(ID_TABLE_LOOKUP.key, []);
  expect(await getHealthReport(context)).toEqual({
    isHealthy: true,
    index: { ageSeconds: 86_400, isStale: false },
    schedule: null,
    idMapping: { ageSeconds: 3_600, isStale: false },
    preload: { pendingDetailCount: null, pendingPreviewCount: null },
    providers: { catalogue: { state: 'unknown' } },
  });
});

it('is unhealthy with an old index and without a configured schedule', async () => {
  const context = createContext(3 * DAY_MS, { BROADCAST_BASE_URL: 'https://calendar.invalid' });
  expect(await getHealthReport(context)).toMatchObject({
    isHealthy: false,
    index: { isStale: true },
    schedule: { ageSeconds: null, isStale: true },
  });
});

it('is unhealthy when the gateway fails', async () => {
  const gateway = { getHealth: () => Promise.reject(new Error('Gateway unreachable')) };
  expect(await getHealthReport({ ...createContext(0), gateway })).toMatchObject({
    isHealthy: false,
    providers: null,
  });
});
