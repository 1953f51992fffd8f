import { HOUR_MS } from '@mitacho/core/duration';

import { startDetailBackend } from './startDetailBackend';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { ANIME_ID, PROVIDER_BODIES } from '../providers/providerBodies';

jest.mock('firebase-functions/logger');

it('adds the trailer, web links of streaming services, episode marks and English text', async () => {
  const backend = await startDetailBackend();
  const record = {
    mal_id: ANIME_ID,
    title: 'Hoshi no Tabi',
    trailer: { youtube_id: null, embed_url: 'https://www.youtube-nocookie.com/embed/abcDEF123_-?autoplay=1' },
    streaming: [
      { name: 'Stream', url: 'http://stream.example/1' },
      { name: 'Script', url: 'javascript:void(0)' },
    ],
  };
  backend.responders.full = (response) => response.json({ data: record });
  backend.responders.episodes = (response) =>
    response.json({
      data: [{ mal_id: 1, title: 'Departure', filler: true, recap: true }],
      pagination: { last_visible_page: 1 },
    });
  const detail = await backend.getDetail();
  expect(detail.trailerUrl).toBe('https://www.youtube.com/watch?v=abcDEF123_-');
  expect(detail.streamingServices).toEqual([{ name: 'Stream', url: 'https://stream.example/1' }]);
  expect(detail.episodes[0]).toMatchObject({
    title: '旅立ち',
    titleEn: 'Departure',
    isFiller: true,
    isRecap: true,
  });
  expect(new Set(detail.creditsEn?.map(({ kind }) => kind))).toEqual(new Set(['cast', 'staff']));
});

it('lists related titles in release order, with undated ones last', async () => {
  const backend = await startDetailBackend({
    titles: [
      buildCatalogueTitle({ animeId: ANIME_ID }),
      buildCatalogueTitle({ animeId: 902, year: 2020, season: 'fall', airedFrom: '2020-12-01' }),
      buildCatalogueTitle({ animeId: 903, year: 2020, season: 'fall', airedFrom: '2020-10-01' }),
      buildCatalogueTitle({ animeId: 904, year: 2019 }),
    ],
  });
  const entry = [901, 902, 903, 904].map((animeId) => ({ mal_id: animeId, type: 'anime', name: 'Related' }));
  backend.responders.full = (response) =>
    response.json({ data: { mal_id: ANIME_ID, title: 'Title', relations: [{ relation: 'Other', entry }] } });
  expect((await backend.getDetail()).relations.map(({ relatedId }) => relatedId)).toEqual([
    904, 903, 902, 901,
  ]);
});

it.each([
  ['airing', 'Currently Airing', ['WorkDetail', 'db.php', 'episodes']],
  ['finished', 'Finished Airing', []],
] as const)(
  'after 7 hours, a title that is %s (%s) requests %j again',
  async (airingStatus, status, expectedResources) => {
    const backend = await startDetailBackend({
      titles: [buildCatalogueTitle({ animeId: ANIME_ID, titleJa: '星の旅', episodesTotal: 3, airingStatus })],
    });
    backend.responders.full = (response) => response.json({ data: { ...PROVIDER_BODIES.full.data, status } });
    await backend.getDetail();
    backend.takeRequestedResources();
    backend.clock.offsetMs = 7 * HOUR_MS;
    await backend.getDetail();
    expect(backend.takeRequestedResources()).toEqual(expectedResources);
  },
);
