import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mitacho/core/duration';

import { createCrawlCheckpoint } from '../../../../functions/src/catalogue/createCrawlCheckpoint';
import { refreshCatalogue } from '../../../../functions/src/catalogue/refreshCatalogue';
import type { Environment } from '../../../../functions/src/config';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import { buildCatalogueTitle, buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';
import { createMemoryCatalogueStore } from '../../../fakes/createMemoryCatalogueStore';

jest.mock('firebase-functions/logger');

const PAGE_COUNT = 1_207;
const PAGE_SIZE = 2;
const PAGE_DURATION_MS = 1_500;

function createCrawlFixture() {
  const store = createMemoryCatalogueStore();
  const cacheStore = createMemoryCacheStore();
  const server = { animeIds: range(1, PAGE_COUNT * PAGE_SIZE + 1), blockedPageNumber: 0 };
  const getTitlePage = jest.fn((pageNumber: number) => {
    jest.setSystemTime(Date.now() + PAGE_DURATION_MS);
    if (pageNumber === server.blockedPageNumber)
      return Promise.reject(new ProviderError('catalogue', 'rate-limited', { status: 403 }));
    const titles = server.animeIds
      .slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE)
      .map((animeId) => buildCatalogueTitle({ animeId }));
    return Promise.resolve({ titles, pageCount: PAGE_COUNT, invalidRecordCount: 0 });
  });

  /** Resolves with the first requested page number. */
  async function runJob(environment?: Environment) {
    getTitlePage.mockClear();
    await refreshCatalogue({ getTitlePage, getFullTitle: jest.fn(), getFullTitles: jest.fn() }, store, {
      checkpoint: createCrawlCheckpoint(cacheStore, buildFunctionsConfig(environment)),
      deadlineMs: Date.now() + 18 * MINUTE_MS,
      minVersionAgeMs: 3 * HOUR_MS,
    });
    return getTitlePage.mock.calls[0]?.[0];
  }

  async function readStoredIds() {
    const manifest = await store.readManifest();
    return manifest && (await store.readDataset(manifest, 'titles')).map(({ animeId }) => animeId);
  }
  return { server, cacheStore, runJob, readStoredIds };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('finishes a long crawl in the second run, without skipping a title that a deletion shifted', async () => {
  const { server, runJob, readStoredIds } = createCrawlFixture();
  await runJob();
  expect(Date.now()).toBeLessThan(19 * MINUTE_MS);
  expect(await readStoredIds()).toBeUndefined();

  const expectedIds = [...server.animeIds];
  server.animeIds.shift();
  expect(await runJob()).toBe(740);
  expect(await readStoredIds()).toEqual(expectedIds);

  expect(await runJob()).toBeUndefined();
  jest.setSystemTime(DAY_MS);
  expect(await runJob()).toBe(1);
});

it('replaces a recent index that release 1.0 or another server produced', async () => {
  const { cacheStore, runJob } = createCrawlFixture();
  const runTwoJobs = async (environment?: Environment) => [
    await runJob(environment),
    await runJob(environment),
  ];
  await runTwoJobs();
  // Release 1.0 stored no checkpoint.
  cacheStore.documents.clear();
  expect(await runTwoJobs()).toEqual([1, 740]);
  expect(await runJob()).toBeUndefined();
  expect(await runTwoJobs({ CATALOGUE_BASE_URL: 'https://other.example' })).toEqual([1, 740]);
});

it.each([
  ['continues after a failure', HOUR_MS, {}, 100],
  ['restarts when the checkpoint is old', 4 * DAY_MS, {}, 1],
  ['restarts when the page size has changed', HOUR_MS, { CATALOGUE_PAGE_SIZE: '25' }, 1],
])('%s', async (_description, nextRunMs, environment, expectedPageNumber) => {
  const { server, runJob } = createCrawlFixture();
  server.blockedPageNumber = 110;
  await expect(runJob()).rejects.toMatchObject({ status: 403 });
  server.blockedPageNumber = 0;
  jest.setSystemTime(nextRunMs);
  expect(await runJob(environment)).toBe(expectedPageNumber);
});
