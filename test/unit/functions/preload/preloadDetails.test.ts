import { range } from 'es-toolkit';

import { DAY_MS } from '@mitacho/core/duration';

import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import { listPreloadIds, preloadDetails } from '../../../../functions/src/preload/preloadDetails';
import { runPreloadPass } from '../../../../functions/src/preload/runPreloadPass';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';
import { startDetailBackend } from '../detail/startDetailBackend';
import { FULL_RECORD, SEQUEL_ID } from '../providers/providerBodies';

jest.mock('firebase-functions/logger');
afterEach(() => jest.useRealTimers());

/** Returns a function that runs the job as a new instance, and resolves with the ids that it visited. */
function createJobRunner() {
  const store = createMemoryCacheStore();
  return async ({ lastId = Infinity, isComplete = true } = {}) => {
    const controller = new AbortController();
    const visitedIds: number[] = [];
    const createTitleLoader = () => (animeId: number) => {
      visitedIds.push(animeId);
      if (animeId === lastId) controller.abort();
      return Promise.resolve(isComplete);
    };
    await runPreloadPass(
      createProviderCache(store),
      { name: 'details', animeIds: range(1, 61), createTitleLoader },
      controller.signal,
    );
    return visitedIds;
  };
}

it('lists airing and upcoming titles, then the 5,000 most popular', () => {
  const index = createCatalogueIndex([
    ...range(1, 5_100).map((animeId) => buildCatalogueTitle({ animeId, memberCount: 10_000 - animeId })),
    buildCatalogueTitle({ animeId: 6_000, airingStatus: 'airing' }),
    buildCatalogueTitle({ animeId: 6_001, airingStatus: 'upcoming' }),
  ]);
  expect(listPreloadIds(index)).toEqual([6_000, 6_001, ...range(1, 5_001)]);
});

it('continues from its checkpoint, and starts a new pass after a day', async () => {
  const runJob = createJobRunner();
  expect(await runJob({ lastId: 30 })).toEqual(range(1, 31));
  expect(await runJob()).toEqual(range(31, 61));
  expect(await runJob()).toEqual([]);
  jest.useFakeTimers({ now: Date.now() + DAY_MS });
  expect(await runJob()).toEqual(range(1, 61));
});

it('ends a run during an outage, and does not stay at the failing titles', async () => {
  const runJob = createJobRunner();
  expect(await runJob({ isComplete: false })).toEqual(range(1, 7));
  expect(await runJob()).toEqual(range(7, 61));
});

it.each([
  ['with', 1],
  ['without', 2],
])('%s batch support, sends %i record requests and leaves none to viewers', async (support, requestCount) => {
  const backend = await startDetailBackend();
  backend.responders.full = (response, { path }) =>
    response.json({
      data: { ...FULL_RECORD, mal_id: Number(path.split('/')[2]) },
      included: support === 'with' ? [{ ...FULL_RECORD, mal_id: SEQUEL_ID }] : undefined,
    });
  await preloadDetails(backend.sources, new AbortController().signal);
  expect(backend.takeRequestedResources().filter((resource) => resource === 'full')).toHaveLength(
    requestCount,
  );

  const { themeSongs, failedSections } = await backend.getDetail(SEQUEL_ID);
  const { status } = await backend.sendRequest('/preview', themeSongs[0]);
  expect([failedSections, status, backend.takeRequestedResources()]).toEqual([[], 200, []]);
});
