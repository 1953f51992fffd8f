import fc from 'fast-check';

import type { SearchRequest } from '@mitacho/core/catalogue/catalogueApi';

import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../../../../functions/src/catalogue/CatalogueProvider';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import { createNgramFilter } from '../../../../functions/src/search/createNgramFilter';
import {
  FALLBACK_TIMEOUT_MS,
  type FallbackProvider,
  searchCatalogue,
} from '../../../../functions/src/search/searchCatalogue';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';

jest.mock('firebase-functions/logger');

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
];
const index = createCatalogueIndex(
  TITLES.map((title, position) =>
    buildCatalogueTitle({ ...title, animeId: position + 1, memberCount: 100 - position }),
  ),
);

async function searchNames(request: SearchRequest, provider?: FallbackProvider) {
  return (await searchCatalogue(index, request, provider)).titles.map(({ titleRomaji }) => titleRomaji);
}

function createProvider(animeIds: (number | null)[]) {
  const works = animeIds.map((animeId) => ({ animeId, communityId: 1, calendarId: null, title: '' }));
  return { searchWorks: jest.fn(() => Promise.resolve(works)) };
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
  ])('finds a title by %s', async (keyword) =>
    expect(await searchNames({ keyword })).toEqual(['Sousou no Frieren']),
  );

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
    ['巨人shingekino', []],
  ])('orders the matches of %s', async (keyword, expectedNames) => {
    expect(await searchNames({ keyword })).toEqual(expectedNames);
  });

  it.each(['K', 'K-On!!', 'K-On!'])('lists the title %s first when it is typed exactly', async (keyword) => {
    expect((await searchNames({ keyword }))[0]).toBe(keyword);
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
    ['narto', ['Lunar Tower', 'Naruto']],
    ['fraeran', []],
  ])('corrects at most one letter of %s', async (keyword, expectedNames) => {
    expect(await searchNames({ keyword })).toEqual(expectedNames);
  });

  it('accepts any text as a keyword', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }), async (keyword) => {
        expect(await searchNames({ keyword: `${keyword}\ud800` })).not.toContain('Explicit Frieren');
      }),
    );
  });
});

describe('filters', () => {
  it.each<[SearchRequest, string[]]>([
    [FALL_2023, ['Sousou no Frieren', 'Monster Musume']],
    [{ year: 2023 }, ['Sousou no Frieren', 'Monster Musume', 'Monster']],
    [{ genreIds: [FANTASY.id, DRAMA.id] }, ['Sousou no Frieren']],
    [{ studioId: 11 }, ['Sousou no Frieren']],
    [{ keyword: 'monster', ...FALL_2023 }, ['Monster Musume']],
    [{ keyword: 'frieran', year: 1999 }, []],
  ])('applies %j', async (request, expectedNames) => {
    expect(await searchNames(request)).toEqual(expectedNames);
  });
});

describe('community fallback', () => {
  it('merges by id after the matches of the index, without explicit or unknown titles', async () => {
    expect(await searchNames({ keyword: 'ふりーれん' }, createProvider([1, 2, 3, null, 999, 1]))).toEqual([
      'Sousou no Frieren',
      'Shingeki no Kyojin',
    ]);
  });

  it('obeys the filters', async () => {
    expect(await searchNames({ keyword: 'よみがな', studioId: 11 }, createProvider([1, 2]))).toEqual([
      'Sousou no Frieren',
    ]);
  });

  it('is not used for a Latin keyword', async () => {
    const provider = createProvider([1]);
    expect(await searchNames({ keyword: 'zzzzz' }, provider)).toEqual([]);
    expect(provider.searchWorks).not.toHaveBeenCalled();
  });

  it('keeps the matches of the index when it fails, and reports the failure', async () => {
    const provider = { searchWorks: () => Promise.reject(new ProviderError('community', 'rate-limited')) };
    expect(await searchCatalogue(index, { keyword: 'フリーレン' }, provider)).toEqual({
      titles: [index.getTitle(2)],
      isPartial: true,
    });
  });

  it('is cancelled when it is slow', async () => {
    jest.useFakeTimers();
    const searchWorks = jest.fn(
      (_keyword: string, _signal?: AbortSignal) => new Promise<never>(() => undefined),
    );
    const result = searchCatalogue(index, { keyword: 'フリーレン' }, { searchWorks });
    await jest.advanceTimersByTimeAsync(FALLBACK_TIMEOUT_MS);
    jest.useRealTimers();
    expect(await result).toEqual({ titles: [index.getTitle(2)], isPartial: true });
    expect(searchWorks.mock.calls[0]?.[1]?.aborted).toBe(true);
  });
});

describe('createNgramFilter', () => {
  it('keeps every text that contains the substrings, in order', () => {
    const createText = (maxLength: number) =>
      fc.string({ unit: fc.constantFrom(...'abcアイ葬𠮷'), maxLength });
    fc.assert(
      fc.property(
        fc.array(createText(12), { maxLength: 100, size: 'max' }),
        fc.array(createText(3), { maxLength: 2 }),
        (texts, substrings) => {
          const containsAll = (text: string) => substrings.every((substring) => text.includes(substring));
          const candidates = createNgramFilter(texts, (text) => [text])([substrings]);
          expect(candidates.filter(containsAll)).toEqual(texts.filter(containsAll));
        },
      ),
    );
  });
});
