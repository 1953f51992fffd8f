import { range } from 'es-toolkit';

import type {
  CatalogueProvider,
  CatalogueTitlePage,
} from '../../../../functions/src/catalogue/CatalogueProvider';
import type { CatalogueStore } from '../../../../functions/src/catalogue/CatalogueStore';
import {
  createCatalogueLoader,
  VERSION_CHECK_INTERVAL_MS,
} from '../../../../functions/src/catalogue/createCatalogueLoader';
import { refreshCatalogue } from '../../../../functions/src/catalogue/refreshCatalogue';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { createMemoryCatalogueStore } from '../../../fakes/createMemoryCatalogueStore';

jest.mock('firebase-functions/logger');

const buildTitles = (animeIds: number[]) => animeIds.map((animeId) => buildCatalogueTitle({ animeId }));
const buildDatasets = (animeIds: number[]) => ({ titles: buildTitles(animeIds), covers: [] });
const buildPage = (animeIds: number[], pageCount: number, invalidRecordCount = 0) => ({
  titles: buildTitles(animeIds),
  pageCount,
  invalidRecordCount,
});
const createIdLoader = (store: CatalogueStore) =>
  createCatalogueLoader(store, 'titles', (titles) => titles.map(({ animeId }) => animeId));

/** Answers the page requests with `responses` in order, and repeats the last one. */
async function runRefresh(store: CatalogueStore, responses: (CatalogueTitlePage | ProviderError)[]) {
  const requests: { pageNumber: number; timeMs: number }[] = [];
  const provider: CatalogueProvider = {
    getFullTitle: jest.fn(),
    getFullTitles: jest.fn(),
    getTitlePage(pageNumber) {
      const response = responses[Math.min(requests.length, responses.length - 1)]!;
      requests.push({ pageNumber, timeMs: Date.now() });
      return response instanceof ProviderError ? Promise.reject(response) : Promise.resolve(response);
    },
  };
  const outcome = refreshCatalogue(provider, store).catch((error: Error) => error);
  await jest.runAllTimersAsync();
  return { requests, error: await outcome, storedIds: await createIdLoader(store)().catch(() => undefined) };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('refreshCatalogue', () => {
  it('stores every page, with each id once', async () => {
    const { storedIds } = await runRefresh(createMemoryCatalogueStore(), [
      buildPage([1, 2, 2], 2),
      buildPage([2, 3], 2),
    ]);
    expect(storedIds).toEqual([1, 2, 3]);
  });

  it('retries a failed or empty page, and waits for Retry-After', async () => {
    const { requests, storedIds } = await runRefresh(createMemoryCatalogueStore(), [
      new ProviderError('catalogue', 'rate-limited', { status: 429, retryAfterSeconds: 60 }),
      buildPage([], 2),
      buildPage([1], 2),
      new ProviderError('catalogue', 'http-error', { status: 504 }),
      buildPage([2], 2),
    ]);
    expect(requests.map(({ pageNumber }) => pageNumber)).toEqual([1, 1, 1, 2, 2]);
    expect(requests[1]?.timeMs).toBeGreaterThanOrEqual(60_000);
    expect(storedIds).toEqual([1, 2]);
  });

  it('does not retry when the provider blocks the IP address', async () => {
    const blockError = new ProviderError('catalogue', 'rate-limited', { status: 403 });
    const { requests, error } = await runRefresh(createMemoryCatalogueStore(), [blockError]);
    expect([requests.length, error]).toEqual([1, blockError]);
  });

  it.each([
    [
      'a page keeps failing',
      [buildPage(range(21, 41), 2), new ProviderError('catalogue', 'timeout')],
      'kind=timeout',
    ],
    ['the catalogue has shrunk', [buildPage([1, 2], 1)], 'titleCount=2, expectedTitleCount=10'],
    ['many records are invalid', [buildPage(range(21, 31), 1, 10)], 'titleCount=10, expectedTitleCount=20'],
  ])('keeps the current version when %s', async (_name, responses, expectedMessage) => {
    const { error, storedIds } = await runRefresh(
      createMemoryCatalogueStore(buildDatasets(range(1, 11))),
      responses,
    );
    expect(error?.message).toContain(expectedMessage);
    expect(storedIds).toEqual(range(1, 11));
  });
});

describe('createCatalogueLoader', () => {
  it('is unavailable until the first version exists', async () => {
    const store = createMemoryCatalogueStore();
    const getIds = createIdLoader(store);
    await expect(getIds()).rejects.toMatchObject({ code: 'unavailable', status: 503 });
    await store.writeVersion(buildDatasets([1]));
    expect(await getIds()).toEqual([1]);
  });

  it('reads a version once, also for concurrent requests', async () => {
    const store = createMemoryCatalogueStore(buildDatasets([1]));
    const readDataset = jest.spyOn(store, 'readDataset');
    const getIds = createIdLoader(store);
    await Promise.all(range(100).map(getIds));
    await jest.advanceTimersByTimeAsync(VERSION_CHECK_INTERVAL_MS);
    await getIds();
    await jest.runAllTimersAsync();
    expect(readDataset).toHaveBeenCalledTimes(1);
  });

  it('loads a newer version within the call that asks for an earlier check', async () => {
    const store = createMemoryCatalogueStore(buildDatasets([1]));
    const getTitleCount = createCatalogueLoader(store, 'titles', (titles) => titles.length);
    await getTitleCount();
    await jest.advanceTimersByTimeAsync(1_000);
    await store.writeVersion(buildDatasets([1, 2]));
    expect(await Promise.all([getTitleCount(), getTitleCount(1_000), getTitleCount(1_000)])).toEqual([
      1, 2, 2,
    ]);
  });

  it('keeps its version when a check fails, and switches after a later one', async () => {
    const store = createMemoryCatalogueStore(buildDatasets([1]));
    const getIds = createIdLoader(store);
    async function getIdsAfterCheck() {
      await jest.advanceTimersByTimeAsync(VERSION_CHECK_INTERVAL_MS);
      await getIds();
      await jest.runAllTimersAsync();
      return getIds();
    }
    await getIds();
    await store.writeVersion(buildDatasets([1, 2]));
    jest.spyOn(store, 'readManifest').mockRejectedValueOnce(new Error('Firestore is unavailable'));
    expect(await getIdsAfterCheck()).toEqual([1]);
    expect(await getIdsAfterCheck()).toEqual([1, 2]);
  });
});
