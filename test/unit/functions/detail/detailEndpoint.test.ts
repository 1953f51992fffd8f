import { range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { DETAIL_SECTIONS, type DetailSection } from '@mitacho/core/catalogue/animeDetail';
import { DAY_MS } from '@mitacho/core/duration';

import { type Resource, startDetailBackend } from './startDetailBackend';
import { PREFETCH_OPTIONS } from '../../../../functions/src/providers/ProviderTransport';
import { ANIME_ID, buildEpisodePage, PROVIDER_BODIES, SEQUEL_ID } from '../providers/providerBodies';

jest.mock('firebase-functions/logger');

const ALL_SOURCES: Resource[] = [
  'WorkDetail',
  'api.php',
  'characters',
  'db.php',
  'episodes',
  'full',
  'staff',
];
const CATALOGUE_ONLY = { COMMUNITY_BASE_URL: '', BROADCAST_BASE_URL: '', ENCYCLOPEDIA_BASE_URL: '' };

it("puts Japanese first in every section and keeps the catalogue's air dates", async () => {
  const backend = await startDetailBackend();
  expect(await backend.getDetail()).toMatchObject({
    anime: {
      synopsisJa: '少女が旅に出る。',
      synopsisEn: 'A journey begins.',
      synopsisSource: { title: '星の旅', url: 'https://encyclopedia.invalid/wiki/1', scope: 'title' },
      officialSiteUrl: 'https://hoshi.example/',
      xUrl: 'https://x.com/hoshi_pr',
    },
    episodes: [
      { number: 1, title: '旅立ち', airedAt: '2023-10-01T00:00:00.000Z' },
      { number: 2, title: '砂の街', airedAt: '2023-10-02T00:00:00.000Z' },
      { number: 3, title: 'Episode 3', airedAt: '2023-10-03T00:00:00.000Z' },
    ],
    credits: [
      { kind: 'cast', character: 'ミラ', name: '青木花' },
      { kind: 'staff', role: '監督', name: '山田一' },
      { kind: 'staff', role: '色彩設計', name: '川野二' },
    ],
    relations: [
      { relatedId: SEQUEL_ID, titleJa: '星の旅 第2期', imageUrl: `https://covers.invalid/${SEQUEL_ID}` },
    ],
    themeSongs: [
      { kind: 'OP', order: 1, song: '夜明け', artist: '青木花', previewCheckedAt: null },
      { kind: 'ED', order: 1, song: 'Good Night', artist: 'LUNA' },
    ],
    failedSections: [],
    degradedSections: [],
  });
});

it('uses the catalogue alone when no other source is configured', async () => {
  const backend = await startDetailBackend({ environment: CATALOGUE_ONLY });
  expect(await backend.getDetail()).toMatchObject({
    anime: { synopsisJa: null, synopsisEn: 'A journey begins.' },
    credits: [
      { kind: 'cast', character: 'Mira', name: 'Aoki Hana' },
      { role: 'Director', name: 'Yamada Hajime' },
      { role: 'Producer', name: 'Mori Ken' },
    ],
    failedSections: [],
    degradedSections: [],
  });
});

it('reads every page of a long episode list', async () => {
  const backend = await startDetailBackend({ environment: CATALOGUE_ONLY });
  backend.responders.episodes = (response, { query }) =>
    response.json(buildEpisodePage(range(Number(query.page) * 100 - 99, Number(query.page) * 100 + 1), 11));
  expect((await backend.getDetail()).episodes.map(({ number }) => number)).toEqual(range(1, 1_101));
});

it('causes one set of provider calls for 100 concurrent requests, and none afterwards', async () => {
  const backend = await startDetailBackend();
  const details = await Promise.all(range(100).map(() => backend.getDetail()));
  expect(backend.takeRequestedResources()).toEqual(ALL_SOURCES);
  expect(details).toEqual(Array(100).fill(await backend.getDetail()));
  expect(backend.takeRequestedResources()).toEqual([]);
});

it.each<[Resource[], DetailSection[], DetailSection[]]>([
  [['api.php'], [], ['synopsis']],
  [['episodes'], [], ['episodes']],
  [['characters', 'staff'], [], []],
  [['WorkDetail'], [], ['episodes', 'cast', 'staff']],
  [['db.php'], [], ['episodes', 'themeSongs']],
  [['full'], ['relations'], ['synopsis', 'themeSongs']],
  [['WorkDetail', 'characters', 'db.php'], ['cast'], ['episodes', 'staff', 'themeSongs']],
])(
  'isolates a failure of %j and requests only that again',
  async (resources, failedSections, degradedSections) => {
    const backend = await startDetailBackend();
    backend.setFailingResources(resources);
    expect(await backend.getDetail()).toMatchObject({ failedSections, degradedSections });
    expect(backend.takeRequestedResources()).toEqual(ALL_SOURCES);

    backend.setFailingResources([]);
    expect(await backend.getDetail()).toMatchObject({ failedSections: [], degradedSections: [] });
    expect(backend.takeRequestedResources()).toEqual(resources);
  },
);

it('treats an error body with status 200 as a failure', async () => {
  const backend = await startDetailBackend({ environment: CATALOGUE_ONLY });
  backend.responders.episodes = (response) => response.json({ status: 500, type: 'UpstreamException' });
  expect((await backend.getDetail()).failedSections).toEqual(['episodes']);
});

it('refreshes after 7 days, and serves the expired copy when every source fails', async () => {
  const backend = await startDetailBackend();
  const detail = await backend.getDetail();
  backend.takeRequestedResources();
  backend.setFailingResources(ALL_SOURCES);

  backend.clock.offsetMs = 6.9 * DAY_MS;
  await backend.getDetail();
  expect(backend.takeRequestedResources()).toEqual([]);
  backend.clock.offsetMs = 7.1 * DAY_MS;
  expect(await backend.getDetail()).toEqual(detail);
  expect(backend.takeRequestedResources()).toEqual(ALL_SOURCES);
});

it('answers an outage with status 502, not with an empty detail', async () => {
  const backend = await startDetailBackend();
  backend.setFailingResources(ALL_SOURCES);
  expect((await backend.sendRequest(`/detail/${ANIME_ID}`)).status).toBe(502);
});

it('marks every section as failed, with a time to retry, when all quotas are exhausted', async () => {
  const backend = await startDetailBackend();
  backend.setFailingResources(ALL_SOURCES, 429);
  const { failedSections, retryAfterSeconds } = await backend.getDetail();
  expect(failedSections).toEqual(DETAIL_SECTIONS);
  expect(retryAfterSeconds).toBeGreaterThan(0);
});

it.each([403, 500])('asks for no automatic retry after status %i of the catalogue', async (status) => {
  const backend = await startDetailBackend();
  backend.setFailingResources(['full'], status);
  const { failedSections, retryAfterSeconds } = await backend.getDetail();
  expect([failedSections, retryAfterSeconds]).toEqual([['relations'], undefined]);
});

it.each([
  [{}, PREFETCH_OPTIONS],
  [CATALOGUE_ONLY, undefined],
])("with the variables %j, requests the catalogue's cast with %j", async (environment, expectedOptions) => {
  const backend = await startDetailBackend({ environment });
  const getCast = jest.spyOn(backend.sources.catalogueDetailProvider, 'getCast');
  await backend.getDetail();
  expect(getCast.mock.calls).toEqual([
    [ANIME_ID, { ...expectedOptions, signal: expect.any(AbortSignal) as unknown }],
  ]);
});

it('serves a title before the index has been built', async () => {
  const backend = await startDetailBackend();
  backend.sources.getCatalogueIndex.mockRejectedValue(new Error('No index'));
  const { anime, relations } = await backend.getDetail();
  expect([anime.titleRomaji, relations[0]?.title]).toEqual(['Hoshi no Tabi', 'Hoshi no Tabi 2']);
});

it('answers 404 for an unknown id without a provider call, and stores nothing', async () => {
  const backend = await startDetailBackend();
  expect((await backend.sendRequest('/detail/99999999')).status).toBe(404);
  expect([backend.takeRequestedResources(), backend.store.documents.size]).toEqual([[], 0]);
});

it.each(['0', '1.5', 'abc', '9999999999', '1%2Ffull'])(
  'rejects the id %s without a provider call',
  async (animeId) => {
    const backend = await startDetailBackend();
    expect((await backend.sendRequest(`/detail/${animeId}`)).status).toBe(400);
    expect(backend.requests).toEqual([]);
  },
);

it('forwards no client header, and logs no title or id on failure', async () => {
  const backend = await startDetailBackend();
  backend.setFailingResources(['episodes', 'api.php']);
  backend.responders.WorkDetail = (response) => response.destroy();
  backend.responders.staff = (response) => response.json(PROVIDER_BODIES.full);
  await backend.getDetail();
  expect(JSON.stringify(backend.requests.map(({ request }) => request.headers))).not.toContain(
    'client-marker',
  );
  expect(logger.write).toHaveBeenCalled();
  expect(JSON.stringify(jest.mocked(logger.write).mock.calls)).not.toMatch(
    /52991|99999999|星の旅|127\.0\.0\.1/,
  );
});
