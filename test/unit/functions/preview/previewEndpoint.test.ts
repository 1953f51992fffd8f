import { delay, range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { themeSongSchema } from '@mitacho/core/catalogue/animeDetail';
import { DAY_MS } from '@mitacho/core/duration';

import { PREFETCH_OPTIONS } from '../../../../functions/src/providers/ProviderTransport';
import { startDetailBackend } from '../detail/startDetailBackend';
import { ANIME_ID, FULL_RECORD, TRACK_ROW } from '../providers/providerBodies';

jest.mock('firebase-functions/logger');

const OPENING = { animeId: ANIME_ID, kind: 'OP', order: 1, song: '夜明け' };

async function startPreviewBackend() {
  const backend = await startDetailBackend();
  return {
    ...backend,
    getPreview: async (request = OPENING) =>
      themeSongSchema.parse(await (await backend.sendRequest('/preview', request)).json()),
    listSearches: () =>
      backend.requests.filter(({ resource }) => resource === 'search').map(({ request }) => request.query),
    countCachedPreviews: () =>
      [...backend.store.documents.keys()].filter((key) => key.startsWith('preview')).length,
  };
}

it('searches the Japanese store once, with the Japanese names, for concurrent requests', async () => {
  const backend = await startPreviewBackend();
  const [preview] = await Promise.all(range(20).map(() => backend.getPreview()));
  expect(preview).toMatchObject({
    ...OPENING,
    previewUrl: TRACK_ROW.previewUrl,
    musicStoreUrl: TRACK_ROW.trackViewUrl,
  });
  expect(backend.listSearches()).toEqual([
    { term: '夜明け 青木花', country: 'JP', media: 'music', entity: 'song', lang: 'ja_jp', limit: '50' },
  ]);
});

it('tries the romanised names before it reports a miss, and caches the miss for a day', async () => {
  const backend = await startPreviewBackend();
  backend.responders.search = (response) => response.json({ results: [] });
  const miss = await backend.getPreview();
  expect(miss.previewUrl).toBeNull();
  expect(miss.previewCheckedAt).not.toBeNull();

  delete backend.responders.search;
  expect(await backend.getPreview()).toEqual(miss);
  expect(backend.listSearches().map(({ term }) => term)).toEqual(['夜明け 青木花', 'Yoake Hana Aoki']);
  backend.clock.offsetMs = 1.1 * DAY_MS;
  expect((await backend.getPreview()).previewUrl).toBe(TRACK_ROW.previewUrl);
});

it.each([
  [403, 429],
  [429, 429],
  [500, 502],
])("reports the store's status %i as %i, and never as a miss", async (providerStatus, status) => {
  const backend = await startPreviewBackend();
  backend.responders.search = (response) => response.set('Retry-After', '600').sendStatus(providerStatus);
  expect((await backend.sendRequest('/preview', OPENING)).status).toBe(status);
  expect(backend.countCachedPreviews()).toBe(0);
});

it.each([{ song: 'request-marker' }, { order: 2 }, { kind: 'ED' }])(
  'answers 404 for %j, which reaches no provider, log or cache entry',
  async (change) => {
    const backend = await startPreviewBackend();
    expect((await backend.sendRequest('/preview', { ...OPENING, ...change })).status).toBe(404);
    expect([backend.listSearches(), backend.countCachedPreviews()]).toEqual([[], 0]);
    expect(
      JSON.stringify([[...backend.store.documents], jest.mocked(logger.write).mock.calls]),
    ).not.toContain('marker');
  },
);

it('does not deny a song while a source that could list it is failing', async () => {
  const backend = await startPreviewBackend();
  backend.setFailingResources(['full']);
  expect((await backend.sendRequest('/preview', { ...OPENING, kind: 'ED', song: 'Good Night' })).status).toBe(
    502,
  );
});

it('reports no miss while the source of the Japanese names is failing', async () => {
  const backend = await startPreviewBackend();
  backend.setFailingResources(['db.php']);
  backend.responders.search = (response) => response.json({ results: [] });
  expect((await backend.sendRequest('/preview', OPENING)).status).toBe(502);
});

it('accepts a song as it was listed during an outage of the calendar', async () => {
  const backend = await startPreviewBackend();
  backend.setFailingResources(['db.php']);
  backend.responders.full = (response) =>
    response.json({ data: { ...FULL_RECORD, theme: { openings: ['"Yoake" by Hana Aoki'] } } });
  const { themeSongs } = await backend.getDetail();
  backend.setFailingResources([]);
  expect(await backend.getPreview(themeSongs[0])).toMatchObject({ song: 'Yoake', order: 1 });
});

it('answers 400 for an invalid body and 503 without a music provider', async () => {
  const backend = await startDetailBackend({ environment: { MUSIC_BASE_URL: '' } });
  expect((await backend.sendRequest('/preview', { ...OPENING, kind: 'IN' })).status).toBe(400);
  const response = await backend.sendRequest('/preview', OPENING);
  expect([response.status, await response.json()]).toMatchObject([
    503,
    { error: { code: 'provider-not-configured' } },
  ]);
});

it('refuses a prefetch once the spare quota is used, and still looks up a tapped song', async () => {
  const backend = await startDetailBackend({ environment: { MUSIC_REQUESTS_PER_MINUTE: '2' } });
  const ending = { ...OPENING, kind: 'ED', song: 'Good Night' };
  const statuses: number[] = [];
  for (const request of [{ ...OPENING, isPrefetch: true }, { ...ending, isPrefetch: true }, ending])
    statuses.push((await backend.sendRequest('/preview', request)).status);
  expect(statuses).toEqual([200, 429, 200]);
});

it('looks up a tapped song while its own prefetch waits for spare quota', async () => {
  const backend = await startDetailBackend({ environment: { MUSIC_REQUESTS_PER_MINUTE: '2' } });
  const ending = { ...OPENING, kind: 'ED', song: 'Good Night' };
  await backend.sendRequest('/preview', { ...OPENING, isPrefetch: true });
  const prefetch = backend.sendRequest('/preview', { ...ending, isPrefetch: true });
  await delay(PREFETCH_OPTIONS.maxQueueWaitMs / 4);
  expect((await backend.sendRequest('/preview', ending)).status).toBe(200);
  await prefetch;
});

it("refuses a tapped song only when the store's short pause has ended, so the next attempt succeeds", async () => {
  const backend = await startPreviewBackend();
  backend.responders.search = (response) => response.set('Retry-After', '1').sendStatus(403);
  expect((await backend.sendRequest('/preview', OPENING)).status).toBe(429);
  delete backend.responders.search;
  expect((await backend.getPreview()).previewUrl).toBe(TRACK_ROW.previewUrl);
});

it('answers 404 for an unknown id without a provider call', async () => {
  const backend = await startDetailBackend();
  const { status } = await backend.sendRequest('/preview', { ...OPENING, animeId: 99_999_999 });
  expect([status, backend.requests]).toEqual([404, []]);
});
