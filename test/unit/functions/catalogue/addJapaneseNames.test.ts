import { range } from 'es-toolkit';

import { addJapaneseNames, type NameSources } from '../../../../functions/src/catalogue/addJapaneseNames';
import {
  type CatalogueIndex,
  createCatalogueIndex,
} from '../../../../functions/src/catalogue/CatalogueIndex';
import { convertToAnimeCaches } from '../../../../functions/src/catalogue/convertToAnimeCache';
import { createTitleList } from '../../../../functions/src/catalogue/titleList';
import { fetchCalendarNames } from '../../../../functions/src/providers/syoboi/fetchCalendarNames';
import { searchCatalogue } from '../../../../functions/src/search/searchCatalogue';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';

jest.mock('firebase-functions/logger');

const ANIME_ID = 900_001;
const TITLES = [
  buildCatalogueTitle({
    animeId: ANIME_ID,
    titleJa: '星旅',
    airingStatus: 'airing',
    studios: [{ id: 2, name: 'Kyoto Animation' }],
  }),
];
const CALENDAR_XML = `<TitleLookupResponse><TitleItems><TitleItem><TID>900002</TID><Title>星旅</Title>
  <TitleYomi>ほしたび</TitleYomi><Keywords>銀河紀行,wikipedia:記事名</Keywords></TitleItem></TitleItems></TitleLookupResponse>`;
const WORK = { communityId: 900_003, animeId: ANIME_ID, calendarId: 900_002, title: '星旅' };
const SOURCES: NameSources = {
  listCommunityWorks: () => Promise.resolve([{ ...WORK, reading: 'せいりょ', aliases: ['夜空部'] }]),
  fetchCalendarNames: (calendarIds) =>
    fetchCalendarNames({ requestText: () => Promise.resolve(CALENDAR_XML) }, calendarIds),
  fetchStudioNames: () => Promise.resolve(new Map([[2, '京都アニメーション']])),
};

const buildIndex = async (sources: NameSources, previousIndex?: CatalogueIndex) =>
  createCatalogueIndex(await addJapaneseNames(TITLES, previousIndex, sources));

it.each([
  ['ほしたび', 1],
  ['銀河紀行', 1],
  ['せいりょ', 1],
  ['夜空部', 1],
  ['記事名', 0],
])('finds by %s %d titles', async (keyword, expectedCount) => {
  expect(searchCatalogue(await buildIndex(SOURCES), { keyword })).toHaveLength(expectedCount);
});

it('publishes the reading of the calendar and the studio name, and nothing of the community service', async () => {
  const index = await buildIndex(SOURCES);
  const { manifest, getPage } = createTitleList(index);
  for (const body of [convertToAnimeCaches(index.titles, ''), range(manifest.pageCount).map(getPage)]) {
    expect(JSON.stringify(body)).toContain('ほしたび');
    expect(JSON.stringify(body)).toContain('京都アニメーション');
    expect(JSON.stringify(body)).not.toMatch(/せいりょ|セイリョ|夜空部/);
  }
});

it.each(Object.keys(SOURCES))('keeps the previous names when %s fails', async (sourceName) => {
  const previousIndex = await buildIndex(SOURCES);
  const sources = { ...SOURCES, [sourceName]: () => Promise.reject(new Error('Source failed')) };
  expect((await buildIndex(sources, previousIndex)).titles).toEqual(previousIndex.titles);
});

it('ignores a stored search key of another version', () => {
  const titles = TITLES.map((title) => ({ ...title, searchData: { key: { version: 0, text: '' } } }));
  expect(searchCatalogue(createCatalogueIndex(titles), { keyword: '星旅' })).toHaveLength(1);
});

it.each([
  ['Fullmetal Alchemist', ['FMA', 'Hagaren', 'Hagane no Renkinjutsushi'], 'はがねのれんきんじゅつし'],
  ['Fullmetal Alchemist', ['Hagane no Renkinjutsushi: Brotherhood'], 'はがねのれんきんじゅつし'],
  ['Fullmetal Alchemist', ['Hagaren', 'Full Metal Alchemist', 'The Nominee Teenage Age'], undefined],
  ['Hagane no Renkinjutsushi', ['Kou no Renkinjutsushi'], undefined],
])('reads 鋼の錬金術師, named %s and %j, as %s', async (titleRomaji, synonyms, expectedReading) => {
  const titles = [buildCatalogueTitle({ animeId: ANIME_ID, titleJa: '鋼の錬金術師', titleRomaji, synonyms })];
  expect(await addJapaneseNames(titles, undefined, {})).toMatchObject([{ titleReading: expectedReading }]);
});
