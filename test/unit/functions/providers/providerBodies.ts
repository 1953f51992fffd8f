// The ids are those of one title in the bundled id table. All text is invented.
export const ANIME_ID = 52991;
export const COMMUNITY_ID = 10079;
export const CALENDAR_ID = 6776;
export const SEQUEL_ID = 59978;

export const FULL_RECORD = {
  mal_id: ANIME_ID,
  title: 'Hoshi no Tabi',
  title_japanese: '星の旅',
  episodes: 3,
  season: 'fall',
  year: 2023,
  synopsis: 'A journey begins.\n\n[Written by MAL Rewrite]',
  relations: [{ relation: 'Sequel', entry: [{ mal_id: SEQUEL_ID, type: 'anime', name: 'Hoshi no Tabi 2' }] }],
  theme: {
    openings: ['1: "Yoake (夜明け)" by Hana Aoki (eps 1-3)'],
    endings: ['"Good Night" by LUNA'],
  },
  external: [
    { name: 'Official Site', url: 'hoshi.example/' },
    { name: '@hoshi_en', url: 'https://twitter.com/hoshi_en' },
    { name: '@hoshi_pr', url: 'https://twitter.com/hoshi_pr?lang=ja' },
    { name: 'Wikipedia', url: `https://ja.wikipedia.org/wiki/${encodeURIComponent('星の旅')}#anime` },
  ],
};

export function buildEpisodePage(numbers: number[], pageCount = 1) {
  return {
    pagination: { last_visible_page: pageCount },
    data: numbers.map((number) => ({
      mal_id: number,
      title: `Episode ${number}`,
      title_japanese: null,
      aired: number < 10 ? `2023-10-0${number}T00:00:00+09:00` : null,
    })),
  };
}

export function buildWorksResponse(nodes: unknown[], endCursor: string | null = null) {
  return { data: { searchWorks: { nodes, pageInfo: { hasNextPage: endCursor !== null, endCursor } } } };
}

export const COMMUNITY_WORK = {
  annictId: COMMUNITY_ID,
  title: '星の旅',
  malAnimeId: String(ANIME_ID),
  syobocalTid: CALENDAR_ID,
  officialSiteUrl: '',
  twitterUsername: null,
  wikipediaUrl: 'http://ja.m.wikipedia.org/wiki/星の旅',
  episodes: {
    nodes: [
      { number: 1, numberText: '第1.5話', title: '総集編' },
      { number: 1, numberText: '第1話', title: '旅立ち' },
      null,
      { number: null, numberText: '第２話', title: null },
      { number: null, numberText: '特別編', title: '外伝' },
    ],
  },
  casts: { nodes: [{ name: '青木花', character: { name: 'ミラ' } }] },
  staffs: {
    nodes: [
      { annictId: 1, name: '山田一', roleText: '監督' },
      { annictId: 2, name: '川野二', roleText: 'その他' },
    ],
  },
  otherRoles: { nodes: [null, { annictId: 2, roleOther: '色彩設計' }] },
};

const CALENDAR_TITLE_XML = `<?xml version="1.0" encoding="UTF-8"?>
<TitleLookupResponse><Result><Code>200</Code></Result><TitleItems><TitleItem id="${CALENDAR_ID}">
<TID>${CALENDAR_ID}</TID><Title>星の旅</Title><Cat>10</Cat><Keywords>wikipedia:星の旅</Keywords>
<Comment>*スタッフ
:監督:山田はじめ
*オープニングテーマ「夜明け」
:歌:青木花
*キャスト
:ミラ:青木はな</Comment>
<SubTitles>*01*たびだち
*02*砂の街</SubTitles>
</TitleItem></TitleItems></TitleLookupResponse>`;

export const TRACK_ROW = {
  trackId: 7,
  trackName: '夜明け',
  artistName: '青木 花',
  previewUrl: 'https://audio.invalid/7.m4a',
  trackViewUrl: 'https://store.invalid/7',
};

/** By the last segment of the request path, or by the GraphQL operation. */
export const PROVIDER_BODIES = {
  full: { data: FULL_RECORD },
  episodes: buildEpisodePage([1, 2, 3]),
  characters: {
    data: [
      { character: { name: 'Guard' }, role: 'Supporting', voice_actors: [] },
      {
        character: { name: 'Mira' },
        role: 'Main',
        voice_actors: [
          { person: { name: 'Smith, Ann' }, language: 'English' },
          { person: { name: 'Aoki, Hana' }, language: 'Japanese' },
        ],
      },
    ],
  },
  staff: {
    data: [
      { person: { name: 'Mori, Ken' }, positions: ['Producer'] },
      { person: { name: 'Yamada, Hajime' }, positions: ['Director'] },
    ],
  },
  WorkNames: buildWorksResponse([COMMUNITY_WORK]),
  SeasonWorks: buildWorksResponse([COMMUNITY_WORK]),
  WorkDetail: {
    ...buildWorksResponse([COMMUNITY_WORK]),
    errors: [{ message: 'Cannot return null for non-nullable field Staff.roleOther' }],
  },
  'db.php': CALENDAR_TITLE_XML,
  'api.php': {
    query: {
      pages: {
        1: {
          title: '星の旅',
          fullurl: 'https://encyclopedia.invalid/wiki/1',
          extract: '作品の紹介。\n\n== あらすじ ==\n少女が旅に出る。\n\n== 登場人物 ==\nミラ',
        },
      },
    },
  },
  search: `\n\n${JSON.stringify({ results: [{ ...TRACK_ROW, trackId: 1, previewUrl: undefined }, TRACK_ROW] })}`,
};
