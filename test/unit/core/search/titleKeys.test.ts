import { createHash } from 'node:crypto';

import { keyBy, pick, range } from 'es-toolkit';

import { createAppStore } from '@/store/createAppStore';
import { metadataEvicted, metadataReceived } from '@/store/metadata/metadataSlice';
import { storeTitleKeys } from '@/store/metadata/storeTitleKeys';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { searchEntries } from '@mitacho/core/library/searchEntries';
import { KEY_VERSION } from '@mitacho/core/search/searchKey';
import { getSortKey, getTitleKeys } from '@mitacho/core/search/titleKeys';

import { loadSampleData } from '../../../../dev/fake-providers/samples/loadSampleData';
import { buildAnime, buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';

const WORKS = loadSampleData(Date.UTC(2027, 0, 8)).works.filter(({ reading }) => reading);
const ANIME_LIST = WORKS.map((work) =>
  buildAnime(work.animeId, {
    ...pick(work, ['titleJa', 'titleRomaji', 'titleEn']),
    titleReading: work.reading,
  }),
);
const buildTitle = ([titleJa, titleRomaji, titleReading]: string[], index = 0) =>
  buildAnime(index + 1, { titleJa, titleRomaji, titleEn: null, titleReading });
const SORTED_TITLES = [
  ['ONE PIECE', 'One Piece'],
  ['君の名は。', 'Kimi no Na wa.'],
  ['けいおん!', 'K-On!'],
  ['ご注文はうさぎですか？', 'Gochuumon wa Usagi desu ka?'],
  ['この素晴らしい世界に祝福を！', 'Kono Subarashii Sekai ni Shukufuku wo!'],
  ['鋼の錬金術師', 'Fullmetal Alchemist', 'はがねのれんきんじゅつし'],
  ['ヒナまつり', 'Hinamatsuri'],
  ['魔法少女まどか★マギカ', 'Mahou Shoujo Madoka★Magica'],
  ['ゆるキャン△', 'Yuru Camp△'],
].map(buildTitle);

function searchTitles(animeList: AnimeCache[], keyword: string) {
  const metadata = keyBy(animeList, ({ animeId }) => animeId);
  const entries = animeList.map(({ animeId }) => buildEntry(animeId));
  return searchEntries(entries, metadata, keyword, String).map(({ animeId }) => metadata[animeId]?.titleJa);
}

it('finds every sample title by its reading', () => {
  expect(WORKS.length).toBeGreaterThanOrEqual(31);
  for (const { reading, titleJa } of WORKS) expect(searchTitles(ANIME_LIST, reading)).toContain(titleJa);
});

it.each([
  ['きみのなは', ['君の名は。']],
  ['keion', ['けいおん!']],
  ['ワンピース', ['ONE PIECE']],
  ['まどマギ', ['魔法少女まどか★マギカ']],
  ['この', ['この素晴らしい世界に祝福を！']],
  ['qzxwv', []],
])('finds by %s, without its stored reading, %j', (keyword, expectedTitles) => {
  expect(searchTitles(SORTED_TITLES, keyword)).toEqual(expectedTitles);
});

it('lists no approximate match beside a direct one', () => {
  const animeList = [
    ['A', 'Monster'],
    ['B', 'Mobster'],
  ].map(buildTitle);
  expect(searchTitles(animeList, 'monste')).toEqual(['A']);
  expect(searchTitles(animeList.slice(1), 'monste')).toEqual(['B']);
});

it('matches names only as written until the keys of a large library are stored', () => {
  const animeList = [...SORTED_TITLES, ...range(100, 400).map((index) => buildTitle(['星', 'Hoshi'], index))];
  expect(searchTitles(animeList, '君の名 ＫＩＭＩ')).toEqual(['君の名は。']);
  expect(searchTitles(animeList, 'きみのなは')).toEqual([]);
  const keyedList = animeList.map((anime) => ({ ...anime, titleKeys: getTitleKeys(anime) }));
  expect(searchTitles(keyedList, 'きみのなは')).toEqual(['君の名は。']);
});

it('sorts titles as a Japanese dictionary does', () => {
  const keys = SORTED_TITLES.map((anime) => getSortKey(anime, 'ja'));
  expect([...keys].sort()).toEqual(keys);
});

it('has a new KEY_VERSION whenever the keys change', () => {
  const keys = JSON.stringify([...ANIME_LIST, ...SORTED_TITLES].map(getTitleKeys));
  expect([KEY_VERSION, createHash('sha256').update(keys).digest('hex').slice(0, 12)]).toEqual([
    1,
    'd0d2fd9aed7b',
  ]);
});

it('ignores stored keys of another version', () => {
  const anime = buildTitle(['星', 'Hoshi']);
  const titleKeys = { version: 0, search: '', ja: '', romaji: '', en: '' };
  expect(getTitleKeys({ ...anime, titleKeys })).toEqual(getTitleKeys(anime));
});

it('stores keys until a name changes, and does not restore an evicted record', async () => {
  const store = createAppStore(createFakeServices());
  const anime = buildTitle(['星', 'Hoshi']);
  const receiveAnime = (fields: Partial<AnimeCache>) =>
    store.dispatch(metadataReceived({ results: [{ ...anime, ...fields }], receivedAt: anime.fetchedAt }));
  receiveAnime({});
  await store.dispatch(storeTitleKeys());
  receiveAnime({ episodesTotal: 99 });
  expect(store.getState().metadata.byAnimeId[1]?.titleKeys).toEqual(getTitleKeys(anime));
  receiveAnime({ titleReading: 'すたー' });
  expect(store.getState().metadata.byAnimeId[1]).not.toHaveProperty('titleKeys');

  const pendingTask = store.dispatch(storeTitleKeys());
  store.dispatch(metadataEvicted([1]));
  await pendingTask;
  expect(store.getState().metadata.byAnimeId).toEqual({});
});
