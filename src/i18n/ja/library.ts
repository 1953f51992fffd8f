import type { library as english } from '../en/library';
import type { Translation } from '../Translation';

export const library: Translation<typeof english> = {
  segmentLabel: '{{status}}、{{titleCount}}',
  filteredCount: '{{totalCount, number}}件中{{matchCount, number}}件',
  addEpisode: '{{title}}を+1話',
  pickRandom: 'おまかせで選ぶ',
  search: {
    open: 'ライブラリ内を検索',
    close: 'ライブラリ内の検索を閉じる',
    label: 'ライブラリ内のタイトル',
  },
  layout: { list: 'リストで表示', grid: 'ポスターで表示' },
  sort: {
    title: '並べ替え',
    button: '並べ替え：{{key}}',
    direction: '順序',
    directions: { asc: '昇順', desc: '降順' },
    keys: {
      updated: '更新日',
      added: '追加日',
      title: 'タイトル',
      season: '放送時期',
      progress: '進み具合',
      score: '評価',
      completed: '観終えた日',
      nextAiring: '次回の放送',
    },
  },
  filter: {
    title: '絞り込み',
    activeButton: '絞り込み（{{filterCount}}件適用中）',
    clear: '条件をクリア',
    apply: '{{titleCount}}を表示',
    showAll: '{{optionCount, number}}件すべて表示',
    facets: { genre: 'ジャンル', year: '放送年', season: '季節', mediaType: '形式', studio: '制作会社' },
  },
  selection: {
    start: '作品を選択',
    count: '{{selectedCount, number}}件選択中',
    selectAll: 'すべて選択',
    deselectAll: 'すべて解除',
    remove: '削除',
  },
  empty: {
    title: 'まだ作品がありません',
    action: '作品を探す',
    messages: {
      want: '気になる作品を登録しておきましょう。',
      watching: '1話観るたびに、ワンタップで記録できます。',
      completed: '観終えた作品は統計に反映されます。',
      favourite: '特に好きな作品をここに残せます。',
    },
  },
  noMatches: {
    title: '該当する作品がありません',
    message: '上の数字は、ステータスごとの該当数です。',
    action: '検索と絞り込みを解除',
  },
  metadata: {
    loading: '作品情報を読み込み中：{{percent, number}}%',
    failed: '一部の作品情報を取得できませんでした',
  },
};
