import { keyBy } from 'es-toolkit';

import { buildListItems } from '@/features/library/utils/buildListItems';
import type { LibraryContext } from '@mitacho/core/library/libraryContext';
import { EMPTY_FILTER, type LibraryFilter, matchesFilter } from '@mitacho/core/library/libraryFilter';
import { searchEntries } from '@mitacho/core/library/searchEntries';
import { sortEntries } from '@mitacho/core/library/sortEntries';
import type { SortKey, SortOrder } from '@mitacho/core/library/sortOrder';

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
const getIds = (items: readonly { animeId: number }[]) => items.map(({ animeId }) => animeId);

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
  const entries = ANIME_LIST.map(({ animeId }) => buildEntry(animeId));
  expect(getIds(searchEntries(entries, CONTEXT.metadata, keyword, String))).toEqual(expectedIds);
});

const CONTEXT: LibraryContext = {
  metadata: keyBy(ANIME_LIST, (anime) => anime.animeId),
  titleLanguage: 'ja',
  nextAiringMsByAnimeId: new Map([
    [2, 20],
    [3, 10],
  ]),
  airedEpisodeCountByAnimeId: new Map([
    [1, 10],
    [2, 8],
    [3, 5],
  ]),
};
/** Titles 4 and 999999 have no metadata. */
const ENTRIES = [
  buildEntry(1, { status: 'watching', watchedEpisodes: 7, userScore: 9, tags: ['Cozy', '泣ける'] }),
  buildEntry(2, { status: 'watching', inactiveReason: 'dropped', userScore: 6, note: 'ライブ回が最高 🎸' }),
  buildEntry(3, { status: 'watching', inactiveReason: 'on-hold', watchedEpisodes: 4, tags: ['cozy'] }),
  buildEntry(4, {
    fallbackTitle: 'Imported Name',
    userScore: 8,
    ratingUpdatedAt: '2026-06-01T00:00:00.000Z',
  }),
  buildEntry(999999),
];

it.each([
  ['ＣＯＺＹ', [1, 3]],
  ['#泣ける', [1]],
  ['らいぶ', [2]],
  ['🎸', [2]],
  ['frieren cozy', [1]],
  ['frieren - beyond', [1]],
  ['cozy泣ける', []],
  ['imported', [4]],
  ['999999', [999999]],
  ['Title ＃９９９９９９', [999999]],
  ['undefined', []],
])('library keyword %j matches %j', (keyword, expectedIds) => {
  expect(getIds(searchEntries(ENTRIES, CONTEXT.metadata, keyword, (animeId) => `Title #${animeId}`))).toEqual(
    expectedIds,
  );
});

it.each<[Partial<LibraryFilter>, number[]]>([
  [{ genreIds: [10] }, [1, 3]],
  [{ genreIds: [10, 8] }, []],
  [{ year: 2023, season: 'fall' }, [1]],
  [{ studioId: 11, mediaType: 'ona' }, [3]],
  [{ viewingState: 'behind' }, [1, 3]],
  [{ viewingState: 'airing' }, [2, 3]],
  [{ viewingState: 'on-hold' }, [3]],
  [{ viewingState: 'dropped' }, [2]],
  [{ score: 8 }, [1, 4]],
  [{ score: 'unscored' }, [3, 999999]],
  [{ lengthClass: 'short' }, [2]],
  [{ lengthClass: 'long' }, [1]],
  [{ tags: ['COZY'] }, [1, 3]],
  [{ tags: ['cozy', '泣ける'] }, [1]],
])('filter %j matches %j', (filter, expectedIds) => {
  const matches = ENTRIES.filter((entry) => matchesFilter(entry, { ...EMPTY_FILTER, ...filter }, CONTEXT));
  expect(getIds(matches)).toEqual(expectedIds);
});

it.each<[string, SortOrder, number[]]>([
  [
    'counts no episodes behind for a dropped title',
    { key: 'episodesBehind', direction: 'desc' },
    [1, 3, 2, 4, 999999],
  ],
  ['gives a dropped title no time left', { key: 'timeLeft', direction: 'asc' }, [1, 2, 3, 4, 999999]],
  ['counts a score as an update', { key: 'updated', direction: 'desc' }, [4, 1, 2, 3, 999999]],
  [
    'uses the imported name of a title without metadata',
    { key: 'title', direction: 'asc' },
    [4, 2, 1, 3, 999999],
  ],
])('sorting %s', (_name, sortOrder, expectedIds) => {
  expect(getIds(sortEntries(ENTRIES, sortOrder, CONTEXT))).toEqual(expectedIds);
});

it.each<[SortKey, number[], number[]]>([
  ['title', [2, 1, 3, 4], [3, 1, 2, 4]],
  ['season', [2, 3, 1, 4], [1, 3, 2, 4]],
  ['progress', [1, 2, 3, 4], [2, 1, 3, 4]],
  ['score', [4, 3, 1, 2], [3, 4, 1, 2]],
  ['updated', [2, 1, 3, 4], [1, 3, 4, 2]],
  ['added', [3, 1, 2, 4], [1, 2, 4, 3]],
  ['completed', [4, 1, 2, 3], [4, 1, 2, 3]],
  ['timeLeft', [2, 1, 3, 4], [1, 2, 3, 4]],
  ['nextAiring', [3, 2, 1, 4], [2, 3, 1, 4]],
])('sorts by %s with missing values last', (key, ascendingIds, descendingIds) => {
  const earlier = '2020-01-01T00:00:00.000Z';
  const entries = [
    buildEntry(1, { watchedEpisodes: 7 }),
    buildEntry(2, { watchedEpisodes: 6, updatedAt: earlier }),
    buildEntry(3, { userScore: 10, addedAt: earlier }),
    buildEntry(4, { userScore: 9, completedAt: earlier }),
  ];
  expect(getIds(sortEntries(entries, { key, direction: 'asc' }, CONTEXT))).toEqual(ascendingIds);
  expect(getIds(sortEntries(entries, { key, direction: 'desc' }, CONTEXT))).toEqual(descendingIds);
});

it('lists rewatched, on-hold and dropped titles under headings after the active ones', () => {
  const entries = [
    buildEntry(1, { status: 'watching', inactiveReason: 'dropped' }),
    buildEntry(2, { status: 'watching', inactiveReason: 'on-hold' }),
    buildEntry(3, { status: 'favourite', rewatches: [{ state: 'active', watchedEpisodes: 1 }] }),
    buildEntry(4, { status: 'watching' }),
  ];
  expect(buildListItems(entries, 'watching')).toEqual([4, 'rewatching', 3, 'on-hold', 2, 'dropped', 1]);
});
