import { keyBy } from 'es-toolkit';

import { buildListItems } from '@/features/library/utils/buildListItems';
import { type LibraryFilter, matchesFilter } from '@mitacho/core/library/libraryFilter';
import { sortEntries } from '@mitacho/core/library/sortEntries';
import type { SortKey } from '@mitacho/core/library/sortOrder';
import { createKeywordMatcher } from '@mitacho/core/search/keywordMatcher';

import { buildAnime, buildEntry } from '../../../fakes/builders';

const ANIME_LIST = [
  buildAnime(1, {
    titleJa: '葬送のフリーレン',
    titleRomaji: 'Sousou no Frieren',
    titleEn: "Frieren: Beyond Journey's End",
    episodesTotal: 28,
  }),
  buildAnime(2, {
    titleJa: 'けいおん!!',
    titleRomaji: 'K-On!!',
    titleEn: null,
    year: 2010,
    season: 'spring',
    genres: [],
    studios: [],
  }),
  buildAnime(3, {
    titleJa: 'ワンピース',
    titleRomaji: 'One Piece',
    titleEn: null,
    season: 'winter',
    episodesTotal: null,
    mediaType: 'ona',
  }),
];
const getIds = (items: { animeId: number }[]) => items.map(({ animeId }) => animeId);

it.each([
  ['ﾌﾘｰﾚﾝ', [1]],
  ['ふりーれん 葬送', [1]],
  ['そうそう', [1]],
  ['ＪＯＵＲＮＥＹＳ', [1]],
  ['ケイオン', [2]],
  ['！！', [2]],
  ['レンsousou', []],
  ['null', []],
  [' ', [1, 2, 3]],
])('keyword %j matches %j', (keyword, expectedIds) => {
  expect(getIds(ANIME_LIST.filter(createKeywordMatcher(keyword)))).toEqual(expectedIds);
});

it.each<[Partial<LibraryFilter>, number[]]>([
  [{ genreIds: [10] }, [1, 3]],
  [{ genreIds: [10, 8] }, []],
  [{ year: 2023, season: 'fall' }, [1]],
  [{ studioId: 11, mediaType: 'ona' }, [3]],
])('filter %j matches %j', (filter, expectedIds) => {
  expect(getIds(ANIME_LIST.filter((anime) => matchesFilter(anime, { genreIds: [], ...filter })))).toEqual(
    expectedIds,
  );
});

it.each<[SortKey, number[], number[]]>([
  ['title', [2, 1, 3, 4], [3, 1, 2, 4]],
  ['season', [2, 3, 1, 4], [1, 3, 2, 4]],
  ['progress', [1, 2, 3, 4], [2, 1, 3, 4]],
  ['score', [4, 3, 1, 2], [3, 4, 1, 2]],
  ['updated', [2, 1, 3, 4], [1, 3, 4, 2]],
  ['added', [3, 1, 2, 4], [1, 2, 4, 3]],
  ['completed', [4, 1, 2, 3], [4, 1, 2, 3]],
  ['nextAiring', [3, 2, 1, 4], [2, 3, 1, 4]],
])('sorts by %s with missing values last', (key, ascendingIds, descendingIds) => {
  const earlier = '2020-01-01T00:00:00.000Z';
  const entries = [
    buildEntry(1, { watchedEpisodes: 7 }),
    buildEntry(2, { watchedEpisodes: 6, updatedAt: earlier }),
    buildEntry(3, { userScore: 10, addedAt: earlier }),
    buildEntry(4, { userScore: 9, completedAt: earlier }),
  ];
  const context = {
    metadata: keyBy(ANIME_LIST, (anime) => anime.animeId),
    titleLanguage: 'ja' as const,
    nextAiringMsByAnimeId: new Map([
      [2, 20],
      [3, 10],
    ]),
  };
  expect(getIds(sortEntries(entries, { key, direction: 'asc' }, context))).toEqual(ascendingIds);
  expect(getIds(sortEntries(entries, { key, direction: 'desc' }, context))).toEqual(descendingIds);
});

it('lists on-hold and dropped titles under headings after the active ones', () => {
  const entries = [
    buildEntry(1, { inactiveReason: 'dropped' }),
    buildEntry(2, { inactiveReason: 'on-hold' }),
    buildEntry(3),
  ];
  expect(buildListItems(entries)).toEqual([3, 'on-hold', 2, 'dropped', 1]);
});
