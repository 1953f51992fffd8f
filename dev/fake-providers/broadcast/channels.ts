const DAY_MINUTES = 1_440;

/** The calendar's own channel and group ids. */
export const CHANNELS = {
  nhk: { ChID: 1, ChName: 'NHK総合', ChGID: 11 },
  nhkEducational: { ChID: 2, ChName: 'NHK Eテレ', ChGID: 11 },
  fuji: { ChID: 3, ChName: 'フジテレビ', ChGID: 1 },
  ntv: { ChID: 4, ChName: '日本テレビ', ChGID: 1 },
  tbs: { ChID: 5, ChName: 'TBS', ChGID: 1 },
  asahi: { ChID: 6, ChName: 'テレビ朝日', ChGID: 1 },
  tvTokyo: { ChID: 7, ChName: 'テレビ東京', ChGID: 1 },
  tokyoMx: { ChID: 19, ChName: 'TOKYO MX', ChGID: 1 },
  tvOsaka: { ChID: 28, ChName: 'テレビ大阪', ChGID: 8 },
  mbs: { ChID: 48, ChName: 'MBS毎日放送', ChGID: 8 },
  yomiuri: { ChID: 54, ChName: '読売テレビ', ChGID: 8 },
  kbsKyoto: { ChID: 66, ChName: 'KBS京都', ChGID: 8 },
  abc: { ChID: 67, ChName: 'ABCテレビ', ChGID: 8 },
  kansaiTv: { ChID: 70, ChName: '関西テレビ', ChGID: 8 },
  tvAichi: { ChID: 59, ChName: 'テレビ愛知', ChGID: 13 },
  cbc: { ChID: 79, ChName: 'CBCテレビ', ChGID: 13 },
  tvHokkaido: { ChID: 90, ChName: 'TVhテレビ北海道', ChGID: 18 },
  hiroshimaTv: { ChID: 103, ChName: '広島テレビ', ChGID: 14 },
  bsFuji: { ChID: 17, ChName: 'BSフジ', ChGID: 2 },
  bsAsahi: { ChID: 18, ChName: 'BS朝日', ChGID: 2 },
  bs11: { ChID: 128, ChName: 'BS11イレブン', ChGID: 2 },
  atX: { ChID: 20, ChName: 'AT-X', ChGID: 6 },
  abema: { ChID: 239, ChName: 'Abemaアニメ', ChGID: 23 },
  nhkFm: { ChID: 106, ChName: 'NHK-FM', ChGID: 10 },
};

export type ChannelName = keyof typeof CHANNELS;

/** For each network, its channels and the minutes by which each follows a show's first airing. */
export const NETWORKS = {
  nhk: [
    ['nhk', 0],
    ['nhkFm', DAY_MINUTES - 120],
  ],
  nhkEducational: [['nhkEducational', 0]],
  fuji: [
    ['fuji', 0],
    ['kansaiTv', 60],
    ['bsFuji', 3 * DAY_MINUTES + 30],
  ],
  ntv: [
    ['ntv', 0],
    ['yomiuri', 0],
    ['hiroshimaTv', 0],
    ['abema', DAY_MINUTES + 60],
  ],
  tbs: [
    ['tbs', 0],
    ['mbs', 0],
    ['cbc', 30],
    ['atX', 2 * DAY_MINUTES],
  ],
  asahi: [
    ['asahi', 0],
    ['abc', 30],
    ['bsAsahi', 2 * DAY_MINUTES - 30],
  ],
  tvTokyo: [
    ['tvTokyo', 0],
    ['tvOsaka', 0],
    ['tvAichi', 0],
    ['tvHokkaido', 35],
  ],
  independent: [
    ['tokyoMx', 0],
    ['bs11', 30],
    ['kbsKyoto', 90],
    ['atX', DAY_MINUTES - 60],
  ],
  streaming: [
    ['abema', 0],
    ['tokyoMx', 60],
    ['bs11', DAY_MINUTES + 60],
  ],
} satisfies Record<string, [ChannelName, number][]>;

export type NetworkName = keyof typeof NETWORKS;
