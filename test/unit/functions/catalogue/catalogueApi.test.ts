import { range } from 'es-toolkit';

import { apiErrorResponseSchema } from '@mitacho/core/catalogue/apiError';
import { popularAnimeSchema, searchResponseSchema } from '@mitacho/core/catalogue/catalogueApi';

import { createApp, MAX_BODY_BYTES } from '../../../../functions/src/api/createApp';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import { createCatalogueRouter } from '../../../../functions/src/catalogue/createCatalogueRouter';
import { getPopularTitles } from '../../../../functions/src/catalogue/getPopularTitles';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import { createSearchRouter } from '../../../../functions/src/search/createSearchRouter';
import { buildCatalogueTitle, buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';

jest.mock('firebase-functions/logger');

const EXPLICIT_ANIME_ID = 100;
const DRAMA = { id: 8, name: 'Drama' };
const FANTASY = { id: 10, name: 'Fantasy' };
const MADHOUSE = { id: 11, name: 'Madhouse' };
const coverSources = { small: 'https://images.invalid/s.jpg', large: 'https://images.invalid/l.jpg' };
const index = createCatalogueIndex([
  buildCatalogueTitle({
    animeId: 1,
    season: 'winter',
    year: 2027,
    genres: [DRAMA],
    studios: [MADHOUSE],
    coverSources,
  }),
  ...range(2, 61).map((animeId) =>
    buildCatalogueTitle({ animeId, season: 'fall', year: 2026, genres: [FANTASY], memberCount: animeId }),
  ),
  buildCatalogueTitle({
    animeId: EXPLICIT_ANIME_ID,
    year: 1999,
    genres: [{ id: 12, name: 'Hentai' }],
    memberCount: 999,
    isExplicit: true,
  }),
]);
const getCatalogueIndex = jest.fn(() => Promise.resolve(index));
let server: HttpServer;

async function sendRequest(path: string, body?: object | string) {
  const response = await fetch(server.url + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'Content-Type': 'application/json', Origin: 'https://app.invalid' },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return { status: response.status, headers: response.headers, body: (await response.json()) as unknown };
}

beforeAll(async () => {
  const context = { config: buildFunctionsConfig(), getCatalogueIndex };
  server = await startHttpServer(
    createApp([createCatalogueRouter(context), createSearchRouter(context)], ['https://app.invalid']),
  );
});
afterAll(() => server.close());

it('returns 50 search results and the number of all matches', async () => {
  const { results, totalCount } = searchResponseSchema.parse(
    (await sendRequest('/search', { keyword: ' title ' })).body,
  );
  expect([results.length, results[0]?.animeId, totalCount]).toEqual([50, 60, 60]);
});

it('resolves metadata by id, explicit titles included, with no provider address', async () => {
  const body = [
    (await sendRequest('/anime/1')).body,
    (await sendRequest(`/anime/${EXPLICIT_ANIME_ID}`)).body,
  ];
  expect(body).toMatchObject([
    { animeId: 1, imageUrl: 'https://covers.invalid/1' },
    { animeId: EXPLICIT_ANIME_ID, imageUrl: '' },
  ]);
  expect(JSON.stringify(body)).not.toContain('images.invalid');
});

it('lists the facets of searchable titles, the most frequent or recent first', async () => {
  expect((await sendRequest('/search-facets')).body).toEqual({
    genres: [FANTASY, DRAMA],
    themes: [],
    demographics: [],
    studios: [MADHOUSE],
    years: [2027, 2026],
  });
});

it('lists popular titles without explicit ones', async () => {
  const { allTime } = popularAnimeSchema.parse((await sendRequest('/popular-anime')).body);
  expect(allTime.map(({ animeId }) => animeId)).toEqual(range(60, 36, -1));
});

it('starts a season of popular titles at midnight in Japan', () => {
  const getFirstId = (time: string) => getPopularTitles(index, Date.parse(time)).thisSeason[0]?.animeId;
  expect([getFirstId('2026-12-31T14:59:59Z'), getFirstId('2026-12-31T15:00:00Z')]).toEqual([60, 1]);
});

it.each<[string, object | string | undefined, number, RegExp]>([
  ['/search', { keyword: ' \u3000', genreIds: [] }, 400, /^keyword: /],
  ['/search', { keyword: 'a'.repeat(201) }, 400, /^keyword: .*200/],
  ['/search', { season: 'autumn' }, 400, /^season: /],
  ['/search', { genreIds: ['10'] }, 400, /^genreIds\.0: /],
  ['/search', { keyword: 'a', genreId: 10 }, 400, /genreId/],
  ['/search', '{"keyword":', 400, /JSON/],
  ['/search', { keyword: 'a'.repeat(MAX_BODY_BYTES) }, 413, /^body: /],
  ['/anime/404', undefined, 404, /^animeId /],
  ['/search', undefined, 404, /endpoint/],
])('refuses request %# to %s', async (path, requestBody, expectedStatus, expectedMessage) => {
  const { status, body } = await sendRequest(path, requestBody);
  expect(status).toBe(expectedStatus);
  expect(apiErrorResponseSchema.parse(body).error.message).toMatch(expectedMessage);
});

it.each([
  [new Error('Firestore is unavailable'), 503, 'unavailable', null],
  [new ProviderError('catalogue', 'timeout'), 502, 'provider-failed', null],
  [new ProviderError('catalogue', 'rate-limited', { retryAfterSeconds: 30 }), 429, 'rate-limited', '30'],
])('reports %s as an error, not as an empty result', async (error, expectedStatus, code, retryAfter) => {
  getCatalogueIndex.mockRejectedValueOnce(error);
  const { status, headers, body } = await sendRequest('/search', { keyword: 'title' });
  expect([status, headers.get('Retry-After')]).toEqual([expectedStatus, retryAfter]);
  expect(body).toMatchObject({ error: { code } });
});

it('allows every origin, without credentials, cookies or validators', async () => {
  const { headers } = await sendRequest('/search-facets');
  expect(headers.get('Access-Control-Allow-Origin')).toBe('https://app.invalid');
  expect(
    ['Access-Control-Allow-Credentials', 'Set-Cookie', 'ETag'].filter((name) => headers.has(name)),
  ).toEqual([]);
});
