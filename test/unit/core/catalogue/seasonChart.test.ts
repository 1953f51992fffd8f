import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { buildSeasonChart, type ChartGroup } from '@mitacho/core/catalogue/seasonChart';
import { buildTasteProfile } from '@mitacho/core/catalogue/tasteProfile';

import { buildAnime, buildEntry } from '../../../fakes/builders';

const MADHOUSE = { id: 11, name: 'Madhouse' };
const BONES = { id: 4, name: 'Bones' };
const SPACE = { id: 29, name: 'Space' };

const buildTitle = (animeId: number, overrides: Partial<AnimeCache> = {}, prequelIds: number[] = []) => ({
  ...buildAnime(animeId, { genres: [], studios: [], ...overrides }),
  prequelIds,
});
const listIds = (groups: ChartGroup[]) =>
  groups.map(({ key, items }) => [key, ...items.map(({ anime }) => anime.animeId)]);

it('lists the sequels of finished titles first, and every other title under its format', () => {
  const titles = [
    buildTitle(1, { mediaType: undefined }),
    buildTitle(2, {}, [102]),
    buildTitle(3, { mediaType: 'movie' }, [103]),
    buildTitle(4, { mediaType: 'movie' }, [102, 104]),
  ];
  const entries = {
    102: buildEntry(102, { status: 'watching' }),
    103: buildEntry(103, { status: 'completed', deleted: true }),
    104: buildEntry(104, { status: 'favourite' }),
  };
  const groups = buildSeasonChart(titles, entries, { key: 'popularity' });
  expect(listIds(groups)).toEqual([
    ['sequels', 4],
    ['tv', 2],
    ['movie', 3],
    ['other', 1],
  ]);
  expect(groups[0]?.items[0]?.finishedPrequelId).toBe(104);
});

it('sorts by premiere, with ties by popularity and unknown dates last', () => {
  const titles = [undefined, '2023-10-05', '2023-09-29', '2023-10-05'].map((airedFrom, index) =>
    buildTitle(index + 1, { airedFrom }),
  );
  expect(listIds(buildSeasonChart(titles, {}, { key: 'premiere' }))).toEqual([['tv', 3, 2, 4, 1]]);
});

it('ranks by taste, counts the titles behind each reason, and gives a disliked studio none', () => {
  const entries = [
    buildEntry(101, { status: 'completed', userScore: 10 }),
    buildEntry(102, { status: 'completed', userScore: 9 }),
    buildEntry(103, { status: 'completed', userScore: 8 }),
    buildEntry(104, { status: 'completed', userScore: 3 }),
    buildEntry(105, { status: 'completed' }),
    buildEntry(106, { status: 'want' }),
  ];
  const metadata = [
    ...[101, 102, 103].map((animeId) => buildTitle(animeId, { studios: [MADHOUSE] })),
    buildTitle(104, { studios: [BONES] }),
    ...[105, 106].map((animeId) => buildTitle(animeId, { themes: [SPACE] })),
  ];
  const profile = buildTasteProfile(
    entries,
    Object.fromEntries(metadata.map((anime) => [anime.animeId, anime])),
  );
  const titles = [
    buildTitle(1, { studios: [BONES] }),
    buildTitle(2),
    buildTitle(3, { themes: [SPACE] }),
    buildTitle(4, { studios: [MADHOUSE] }),
  ];
  const [group] = buildSeasonChart(titles, {}, { key: 'forYou', profile });
  expect(group?.items.map(({ anime, reason }) => [anime.animeId, reason])).toEqual([
    [4, { kind: 'studio', resource: MADHOUSE, basis: 'highScore', titleCount: 2 }],
    [3, { kind: 'genre', resource: SPACE, basis: 'finished', titleCount: 1 }],
    [2, undefined],
    [1, undefined],
  ]);
});
