import fc from 'fast-check';

import type { SearchRequest } from '@mitacho/core/catalogue/catalogueApi';
import { createScannedCorpus } from '@mitacho/core/search/findMatches';

import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../../../../functions/src/catalogue/CatalogueProvider';
import { createIndexedCorpus } from '../../../../functions/src/search/createIndexedCorpus';
import { searchCatalogue } from '../../../../functions/src/search/searchCatalogue';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';

const FANTASY = { id: 10, name: 'Fantasy' };
const DRAMA = { id: 8, name: 'Drama' };
const FALL_2023 = { season: 'fall', year: 2023 } as const;

// From the most to the least popular; `animeId` is the position, starting at 1.
const TITLES: Partial<CatalogueTitle>[] = [
  {
    titleRomaji: 'Shingeki no Kyojin',
    titleJa: '進撃の巨人',
    titleEn: 'Attack on Titan',
    synonyms: ['AoT'],
    genres: [DRAMA],
  },
  {
    titleRomaji: 'Sousou no Frieren',
    titleJa: '葬送のフリーレン',
    titleEn: "Frieren: Beyond Journey's End",
    ...FALL_2023,
    genres: [DRAMA, FANTASY],
    studios: [{ id: 11, name: 'Madhouse' }],
  },
  { titleRomaji: 'Explicit Frieren', ...FALL_2023, genres: [FANTASY], isExplicit: true },
  { titleRomaji: 'K-On!', titleJa: 'けいおん!' },
  { titleRomaji: 'K-On!!', titleJa: 'けいおん!!' },
  { titleRomaji: 'Pocket Monsters', titleEn: 'Pokémon' },
  { titleRomaji: 'Monster Musume', ...FALL_2023, genres: [FANTASY] },
  { titleRomaji: 'Monster', season: 'spring', year: 2023, genres: [FANTASY] },
  { titleRomaji: 'K' },
  { titleRomaji: 'Lunar Tower' },
  { titleRomaji: 'Naruto' },
  { titleRomaji: 'Akira' },
  { titleRomaji: 'Baki', titleJa: 'バキ' },
  { titleRomaji: 'Yoshinoya', titleJa: '𠮷野家の物語' },
  { titleRomaji: 'One Piece', titleJa: 'ONE PIECE' },
  { titleRomaji: 'Tensei shitara Slime Datta Ken', titleJa: '転生したらスライムだった件' },
  { titleRomaji: 'Gochuumon wa Usagi desu ka?', titleJa: 'ご注文はうさぎですか？' },
  { titleRomaji: 'Overlord', titleJa: 'オーバーロード' },
  { titleRomaji: 'Overlord II', titleJa: 'オーバーロードⅡ' },
  { titleRomaji: 'Dororo to Hyakkimaru', titleJa: 'どろろ', year: 1969 },
  { titleRomaji: 'Dororo', titleJa: 'どろろ', year: 2019 },
  { titleRomaji: 'Shinseiki Evangelion', titleJa: '新世紀エヴァンゲリオン' },
];
const index = createCatalogueIndex(
  TITLES.map((title, position) =>
    buildCatalogueTitle({ ...title, animeId: position + 1, memberCount: 100 - position }),
  ),
);

function searchNames(request: SearchRequest) {
  return searchCatalogue(index, request).map(({ titleRomaji }) => titleRomaji);
}

describe('keyword matching', () => {
  it.each([
    'フリーレン',
    'ﾌﾘｰﾚﾝ',
    'ふりーれん',
    'ＦＲＩＥＲＥＮ',
    'frieren sousou',
    'フリーレン\u3000葬送',
    'journey’s end',
  ])('finds a title by %s', (keyword) => expect(searchNames({ keyword })).toEqual(['Sousou no Frieren']));

  it.each([
    ['monster', ['Monster', 'Monster Musume', 'Pocket Monsters']],
    ['けいおん', ['K-On!', 'K-On!!']],
    ['けいおん！！', ['K-On!!', 'K-On!']],
    ['ｹｲｵﾝ!!', ['K-On!!', 'K-On!']],
    ['!!', ['K-On!!']],
    ['！', ['K-On!', 'K-On!!']],
    ['.*', []],
    ['pokemon', ['Pocket Monsters']],
    ['しんげきのきょじん', ['Shingeki no Kyojin']],
    ['なると', ['Naruto']],
    ['aot', ['Shingeki no Kyojin']],
    ['ﾊﾞｷ', ['Baki']],
    ['ハキ', []],
    ['巨人shingekino', ['Shingeki no Kyojin']],
    ['qwertyuiop', []],
    ['ぬぺそ', []],
    ['はなぱせ', []],
    ['zsrimdtq', []],
    ['あいうえおかきくけこ', []],
  ])('orders the matches of %s', (keyword, expectedNames) => {
    expect(searchNames({ keyword })).toEqual(expectedNames);
  });

  it.each([
    ['ワンピース', 'One Piece'],
    ['転スラ', 'Tensei shitara Slime Datta Ken'],
    ['ごちうさ', 'Gochuumon wa Usagi desu ka?'],
    ['SnK', 'Shingeki no Kyojin'],
    ['Overlord season 2', 'Overlord II'],
    ['オバロ 二期', 'Overlord II'],
    ['どろろ 2019', 'Dororo'],
    ['エバンゲリオン', 'Shinseiki Evangelion'],
    ['進撃のきょじん', 'Shingeki no Kyojin'],
    ['Sōsō no Frieren', 'Sousou no Frieren'],
    ['frieren anime', 'Sousou no Frieren'],
    ['keion', 'K-On!'],
  ])('lists the title that people call %s first', (keyword, expectedName) => {
    expect(searchNames({ keyword })[0]).toBe(expectedName);
  });

  it.each(['K', 'K-On!!', 'K-On!'])('lists the title %s first when it is typed exactly', (keyword) => {
    expect(searchNames({ keyword })[0]).toBe(keyword);
  });

  it.each([
    ['frieran', ['Sousou no Frieren']],
    ['freiren', ['Sousou no Frieren']],
    ['friren', ['Sousou no Frieren']],
    ['frierren', ['Sousou no Frieren']],
    ['titan atack', ['Shingeki no Kyojin']],
    ['進撃の巨入', ['Shingeki no Kyojin']],
    ['吉野家の物語', ['Yoshinoya']],
    ['akra', ['Akira']],
    ['narto', ['Naruto', 'Lunar Tower']],
    ['ckoqt', []],
    ['titen', ['Shingeki no Kyojin']],
    ['fraeran', []],
  ])('corrects at most one letter of %s', (keyword, expectedNames) => {
    expect(searchNames({ keyword })).toEqual(expectedNames);
  });

  it('accepts any text as a keyword', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }), (keyword) => {
        expect(searchNames({ keyword: `${keyword}\ud800` })).not.toContain('Explicit Frieren');
      }),
    );
  });
});

describe('filters', () => {
  it.each<[SearchRequest, string[]]>([
    [FALL_2023, ['Sousou no Frieren', 'Monster Musume']],
    [{ year: 2023 }, ['Sousou no Frieren', 'Monster Musume', 'Monster']],
    [{ genreIds: [FANTASY.id, DRAMA.id] }, ['Sousou no Frieren']],
    [{ genreIds: [DRAMA.id, DRAMA.id], year: 2023 }, ['Sousou no Frieren']],
    [{ studioId: DRAMA.id }, []],
    [{ studioId: 11 }, ['Sousou no Frieren']],
    [{ keyword: 'monster', ...FALL_2023 }, ['Monster Musume']],
    [{ keyword: 'frieran', year: 1999 }, []],
  ])('applies %j', (request, expectedNames) => {
    expect(searchNames(request)).toEqual(expectedNames);
  });
});

it('never counts fewer substrings in the index than a scan does', () => {
  const createText = (maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...'abcアイ葬𠮷'), minLength: 1, maxLength });
  fc.assert(
    fc.property(
      fc.array(createText(12), { maxLength: 100, size: 'max' }),
      fc.array(createText(5), { maxLength: 3 }),
      (keys, substrings) => {
        const counts = createIndexedCorpus(keys).countSubstrings(substrings, 0);
        createScannedCorpus(keys)
          .countSubstrings(substrings, 0)
          .forEach((count, keyIndex) => expect(counts[keyIndex]).toBeGreaterThanOrEqual(count));
      },
    ),
  );
});

it.each<[SearchRequest, number[]]>([
  [{ genreIds: [62, 27] }, [2]],
  [{ mediaType: 'movie' }, [3]],
  [{ keyword: 'star' }, [3, 1, 2]],
  [{ keyword: 'star', sort: 'popularity' }, [1, 2, 3]],
  [{ keyword: 'star', sort: 'score' }, [2, 3, 1]],
  [{ keyword: 'star', sort: 'date' }, [2, 1, 3]],
])('filters and sorts by %j', (request, expectedIds) => {
  const fields: Partial<CatalogueTitle>[] = [
    { titleRomaji: 'Star Road', airedFrom: '2023-07-01' },
    {
      titleRomaji: 'Star Sea',
      ...FALL_2023,
      communityScore: 9,
      themes: [{ id: 62, name: 'Isekai' }],
      demographics: [{ id: 27, name: 'Shounen' }],
    },
    { titleRomaji: 'Star', year: null, communityScore: 7, mediaType: 'movie' },
  ];
  const titles = fields.map((title, position) =>
    buildCatalogueTitle({ animeId: position + 1, memberCount: 9 - position, ...title }),
  );
  expect(searchCatalogue(createCatalogueIndex(titles), request).map(({ animeId }) => animeId)).toEqual(
    expectedIds,
  );
});

it.each([
  ['One Piece Recap', [1, 2]],
  ['Wanpiisu: The Dress', [2, 1]],
])('orders ONE PIECE and a title named ワンピース that is romanized as %s', (titleRomaji, expectedIds) => {
  const titles = [
    buildCatalogueTitle({ animeId: 1, titleJa: 'ONE PIECE', titleRomaji: 'One Piece', memberCount: 900 }),
    buildCatalogueTitle({ animeId: 2, titleJa: 'ワンピース', titleRomaji, memberCount: 9 }),
  ];
  const results = searchCatalogue(createCatalogueIndex(titles), { keyword: 'ワンピース' });
  expect(results.map(({ animeId }) => animeId)).toEqual(expectedIds);
});
