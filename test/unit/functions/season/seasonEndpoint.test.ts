import { range } from 'es-toolkit';

import { seasonResponseSchema } from '@mitacho/core/catalogue/catalogueApi';
import { DAY_MS } from '@mitacho/core/duration';

import { createApp } from '../../../../functions/src/api/createApp';
import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../../../../functions/src/catalogue/CatalogueProvider';
import { jikanFullAnimeSchema } from '../../../../functions/src/providers/jikan/jikanAnimeSchema';
import { mapJikanFullAnime } from '../../../../functions/src/providers/jikan/mapJikanAnime';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import { createSeasonRouter } from '../../../../functions/src/season/createSeasonRouter';
import { getJapanSeason } from '../../../../functions/src/season/getJapanSeason';
import { MAX_REQUEST_COUNT, refreshPrequels } from '../../../../functions/src/season/refreshPrequels';
import { buildCatalogueTitle, buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';
import { startHttpServer } from '../../../fakes/startHttpServer';

jest.mock('firebase-functions/logger');
afterEach(() => jest.restoreAllMocks());

const buildFallTitles = (titleCount: number) =>
  range(1, titleCount + 1).map((animeId) => buildCatalogueTitle({ animeId, year: 2023, season: 'fall' }));

function buildFullTitle(animeId: number) {
  const relations = [
    { relation: 'Prequel', entry: [{ mal_id: animeId + 10_000, type: 'anime', name: 'Earlier' }] },
    { relation: 'Sequel', entry: [{ mal_id: animeId + 20_000, type: 'anime', name: 'Later' }] },
  ];
  return mapJikanFullAnime(jikanFullAnimeSchema.parse({ mal_id: animeId, title: 'Title', relations }));
}

function createSeasonBackend(titles: CatalogueTitle[]) {
  const index = createCatalogueIndex(titles);
  const getFullTitle = jest.fn((animeId: number) => Promise.resolve(buildFullTitle(animeId)));
  // Like Jikan, it returns only the first record.
  const getFullTitles = jest.fn(async ([firstId]: number[]) => [await getFullTitle(firstId!)]);
  const context = {
    config: buildFunctionsConfig(),
    cache: createProviderCache(createMemoryCacheStore()),
    catalogueProvider: { getFullTitle, getFullTitles },
    getCatalogueIndex: () => Promise.resolve(index),
  };
  async function requestSeason(path = '2023/fall') {
    const server = await startHttpServer(createApp([createSeasonRouter(context)]));
    const response = await fetch(`${server.url}/season/${path}`);
    const results = seasonResponseSchema.safeParse(await response.json()).data?.results;
    await server.close();
    return { status: response.status, results };
  }
  return { getFullTitle, getFullTitles, requestSeason, runJob: () => refreshPrequels(context) };
}

it('serves every title of a season with its prequels, without calling a provider', async () => {
  const { getFullTitle, requestSeason, runJob } = createSeasonBackend([
    ...buildFallTitles(257),
    buildCatalogueTitle({ animeId: 300, year: 2023, season: 'fall', isExplicit: true }),
    buildCatalogueTitle({ animeId: 301, year: 2023, season: 'summer' }),
  ]);
  await runJob();
  getFullTitle.mockClear();
  const { results } = await requestSeason();
  expect(results?.map(({ animeId, prequelIds }) => [animeId, prequelIds])).toEqual(
    range(1, 258).map((animeId) => [animeId, [animeId + 10_000]]),
  );
  expect(getFullTitle).not.toHaveBeenCalled();
});

it('requests 25 titles at a time from a catalogue with batch support', async () => {
  const { getFullTitle, getFullTitles, requestSeason, runJob } = createSeasonBackend(buildFallTitles(1_000));
  getFullTitles.mockImplementation((animeIds) => Promise.resolve(animeIds.map(buildFullTitle)));
  await runJob();
  expect([getFullTitles.mock.calls.length, getFullTitle.mock.calls.length]).toEqual([40, 0]);
  expect((await requestSeason()).results?.flatMap(({ prequelIds }) => prequelIds)).toEqual(
    range(10_001, 11_001),
  );
});

it.each(['2023/autumn', '23/fall', '2023.0/fall'])('refuses /season/%s', async (path) => {
  expect((await createSeasonBackend([]).requestSeason(path)).status).toBe(400);
});

it('starts with the current season, continues in the next run, and rechecks only unfinished titles', async () => {
  const upcomingTitle = buildCatalogueTitle({
    animeId: 5_000,
    ...getJapanSeason(Date.now()),
    airingStatus: 'upcoming',
  });
  const { getFullTitle, runJob } = createSeasonBackend([
    ...buildFallTitles(MAX_REQUEST_COUNT),
    upcomingTitle,
  ]);
  async function listRequestedIds() {
    getFullTitle.mockClear();
    await runJob();
    return getFullTitle.mock.calls.map(([animeId]) => animeId);
  }
  expect(await listRequestedIds()).toEqual([5_000, ...range(1, MAX_REQUEST_COUNT)]);
  expect(await listRequestedIds()).toEqual([MAX_REQUEST_COUNT]);
  const laterMs = Date.now() + 8 * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);
  expect(await listRequestedIds()).toEqual([5_000]);
});

it('stops during an outage and keeps what it has loaded', async () => {
  const { getFullTitle, requestSeason, runJob } = createSeasonBackend(buildFallTitles(20));
  getFullTitle
    .mockRejectedValue(new ProviderError('catalogue', 'invalid-response'))
    .mockResolvedValueOnce(buildFullTitle(1));
  await expect(runJob()).rejects.toBeInstanceOf(ProviderError);
  expect(getFullTitle).toHaveBeenCalledTimes(6);
  expect((await requestSeason()).results?.flatMap(({ prequelIds }) => prequelIds)).toEqual([10_001]);
});

it('marks a late-night premiere', async () => {
  const { requestSeason } = createSeasonBackend([
    ...buildFallTitles(1),
    buildCatalogueTitle({ animeId: 2, year: 2023, season: 'fall', isLateNightPremiere: true }),
  ]);
  expect((await requestSeason()).results?.filter((title) => title.isLateNightPremiere)).toMatchObject([
    { animeId: 2 },
  ]);
});
