import { delay, range } from 'es-toolkit';

import { ApiError, createAnimeApi } from '@/services/animeApi';
import { createNetworkLog } from '@/services/networkLog';
import { openAppStore } from '@/storage/persistence/openAppStore';
import { eraseAllData } from '@/storage/persistence/removeLocalData';
import { entriesEdited } from '@/store/library/entriesSlice';
import { mapAnilistIds } from '@/store/metadata/mapAnilistIds';
import { refreshMetadata, selectMetadataRefresh } from '@/store/metadata/refreshMetadata';
import { storeLibraryMetadata } from '@/store/metadata/storeLibraryMetadata';
import { flushStorage } from '@/store/storage/storageThunks';
import { TITLE_PAGE_COUNT } from '@mitacho/core/catalogue/titlePage';
import { DAY_MS } from '@mitacho/core/duration';

import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { buildAnime, buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';
import { createMemoryStorage } from '../../../fakes/createMemoryStorage';
import { startTitleListServer, type TitleListServer } from '../../../fakes/startTitleListServer';

const START_MS = Date.parse('2027-01-01T00:00:00Z');
const ALL_PAGE_INDEXES = range(TITLE_PAGE_COUNT);
const THEMES = [{ id: 62, name: 'Isekai' }];
let server: TitleListServer;
let nowMs: number;

function buildCatalogue(episodeTotals: Record<number, number> = {}) {
  const animeIds = new Set([...range(1, 5_000, 50), ...Object.keys(episodeTotals).map(Number)]);
  return [...animeIds].map((animeId) =>
    buildCatalogueTitle({
      animeId,
      themes: THEMES,
      anilistId: animeId + 100_000,
      episodesTotal: episodeTotals[animeId] ?? null,
    }),
  );
}

function publishOnDay(dayIndex: number, episodeTotals: Record<number, number>) {
  nowMs = START_MS + dayIndex * DAY_MS;
  server.publishTitles(buildCatalogue(episodeTotals));
}

function getPageIndexes(paths: string[]): number[] {
  return paths.flatMap((path) => /^\/catalogue\/\d+\/(\d+)$/.exec(path)?.[1] ?? []).map(Number);
}

async function launchApp(storage = createMemoryStorage()) {
  const animeApi = createAnimeApi({
    apiUrl: server.url,
    coverUrl: server.url,
    headers: undefined,
    networkLog: createNetworkLog(),
  });
  const store = await openAppStore(createFakeServices({ animeApi, storage }));
  return {
    store,
    storage,
    animeApi,
    addEntries: (...animeIds: number[]) =>
      store.dispatch(entriesEdited(animeIds.map((animeId) => buildEntry(animeId)))),
    getMetadata: (animeId: number) => store.getState().metadata.byAnimeId[animeId],
    /** Resolves with the requested paths. */
    async runRefresh() {
      await store.dispatch(refreshMetadata());
      return server.requestedPaths.splice(0);
    },
  };
}

beforeEach(async () => {
  nowMs = START_MS;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  server = await startTitleListServer(buildCatalogue());
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

it('sends identical requests for different libraries on each of 40 days', async () => {
  const [small, large] = [await launchApp(), await launchApp()];
  small.addEntries(1);
  large.addEntries(...range(51, 5_000, 50), 7);
  for (const dayIndex of range(41)) {
    publishOnDay(dayIndex, { 51: dayIndex + 1 });
    const paths = await small.runRefresh();
    expect(await large.runRefresh()).toEqual(paths);
    expect(paths).toHaveLength(dayIndex === 0 ? 1 + TITLE_PAGE_COUNT : 2);
    expect(large.getMetadata(51)?.episodesTotal).toBe(dayIndex + 1);
  }
  expect(Object.keys(small.store.getState().metadata.byAnimeId)).toEqual(['1']);
});

it('sends nothing for a later title or an unknown id, which a change file can still supply', async () => {
  const app = await launchApp();
  expect(await app.runRefresh()).toEqual([]);
  app.addEntries(1);
  await app.runRefresh();
  app.addEntries(4_001, 7);
  const { entries } = app.store.getState().library;
  expect([...(await app.runRefresh()), ...(await app.runRefresh())]).toEqual([]);
  expect(app.getMetadata(4_001)?.themes).toEqual(THEMES);

  publishOnDay(1, { 7: 12, 101: 24 });
  expect(await app.runRefresh()).toEqual(['/catalogue/manifest', '/catalogue-changes/2027-01-02']);
  expect(app.store.getState().library.entries).toBe(entries);
  app.addEntries(101);
  expect(await app.runRefresh()).toEqual([]);
  expect([7, 101].map((animeId) => app.getMetadata(animeId)?.episodesTotal)).toEqual([12, 24]);
});

it('downloads no page for titles that have their data, and corrects one from an outdated detail', async () => {
  const app = await launchApp();
  function addWithMetadata(animeId: number) {
    nowMs += 1;
    app.addEntries(animeId);
    app.store.dispatch(
      storeLibraryMetadata([buildAnime(animeId, { airingStatus: 'airing', episodesTotal: null })]),
    );
  }
  addWithMetadata(1);
  const paths = await app.runRefresh();
  publishOnDay(1, { 51: 13 });
  paths.push(...(await app.runRefresh()));
  addWithMetadata(51);
  publishOnDay(2, { 1: 26, 51: 13 });
  paths.push(...(await app.runRefresh()));
  expect(getPageIndexes(paths)).toEqual([]);
  expect([1, 51].map((animeId) => app.getMetadata(animeId)?.episodesTotal)).toEqual([26, 13]);
});

it('adds the new facts to metadata of release 1.0', async () => {
  const app = await launchApp();
  app.addEntries(1);
  app.store.dispatch(storeLibraryMetadata([buildAnime(1, { airingStatus: undefined })]));
  await app.runRefresh();
  expect(app.getMetadata(1)).toMatchObject({ themes: THEMES, anilistId: 100_001, airingStatus: 'finished' });
});

it('resumes after a relaunch and a new version, although every library title was found', async () => {
  const app = await launchApp();
  app.addEntries(1);
  const { getTitlePage } = app.animeApi;
  jest
    .spyOn(app.animeApi, 'getTitlePage')
    .mockImplementationOnce(getTitlePage)
    .mockRejectedValue(new ApiError('network'));
  await app.runRefresh();
  expect(selectMetadataRefresh(app.store.getState()).type).toBe('failed');
  await app.store.dispatch(flushStorage());

  publishOnDay(1, { 1: 12 });
  const relaunchedApp = await launchApp(app.storage);
  expect(getPageIndexes(await relaunchedApp.runRefresh())).toEqual(ALL_PAGE_INDEXES.slice(1));
  expect(relaunchedApp.getMetadata(1)?.episodesTotal).toBe(12);
});

it.each([
  [35, []],
  [36, ALL_PAGE_INDEXES],
])('is current after an absence of %d days', async (dayCount, expectedPageIndexes) => {
  const app = await launchApp();
  app.addEntries(1);
  await app.runRefresh();
  publishOnDay(1, { 1: 12 });
  publishOnDay(dayCount, { 1: 12 });
  expect(getPageIndexes(await app.runRefresh())).toEqual(expectedPageIndexes);
  expect(app.getMetadata(1)?.episodesTotal).toBe(12);
});

it('maps AniList ids with progress, across a cancellation and a replaced version', async () => {
  const { store } = await launchApp();
  const controller = new AbortController();
  const anilistIds = [100_001, 104_001, 5];
  await expect(
    store.dispatch(
      mapAnilistIds(anilistIds, { signal: controller.signal, onProgress: () => controller.abort() }),
    ),
  ).rejects.toMatchObject({ code: 'cancelled' });

  const onProgress = jest.fn().mockImplementationOnce(() => publishOnDay(1, {}));
  expect([...(await store.dispatch(mapAnilistIds(anilistIds, { onProgress })))]).toEqual([
    [100_001, 1],
    [104_001, 4_001],
  ]);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(getPageIndexes(server.requestedPaths)).toEqual(ALL_PAGE_INDEXES);
});

it('stops the download and keeps no page when all data is erased', async () => {
  const app = await launchApp();
  app.addEntries(1);
  const { getTitlePage } = app.animeApi;
  const getTitlePageSpy = jest.spyOn(app.animeApi, 'getTitlePage').mockImplementationOnce(getTitlePage);
  getTitlePageSpy.mockImplementationOnce(async (version, pageIndex) => {
    const page = await getTitlePage(version, pageIndex);
    await app.store.dispatch(eraseAllData({ deleteCloudCopy: false }));
    return page;
  });
  await app.runRefresh();
  await delay(50);
  expect(getTitlePageSpy).toHaveBeenCalledTimes(2);
  expect(await app.storage.getAllKeys()).toEqual([]);
});

it('fills in the library with a full disk, and does not repeat the download', async () => {
  const app = await launchApp();
  app.storage.setDiskFull(true);
  app.addEntries(4_001, 7);
  expect(getPageIndexes([...(await app.runRefresh()), ...(await app.runRefresh())])).toEqual(
    ALL_PAGE_INDEXES,
  );
  expect(app.getMetadata(4_001)?.themes).toEqual(THEMES);
  app.storage.setDiskFull(false);
  await app.store.dispatch(flushStorage());
});
