import type { search as english } from '../en/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof english> = {
  keyword: {
    label: 'アニメを検索',
    placeholder: '作品名・よみがなで検索',
    tooLong: 'キーワードは{{limit}}文字以内で入力してください。',
  },
  filter: {
    season: 'シーズン',
    genre: 'ジャンル',
    studio: '制作会社',
    format: '形式',
    sort: '並べ替え',
    year: '放送年',
    any: 'すべて',
    selection: '{{name}}：{{value}}',
    clearAll: '絞り込みを解除',
    genreHint: '選んだ条件すべてに当てはまる作品を表示します。',
    studioKeyword: '制作会社を検索',
    noStudio: '制作会社が見つかりません',
    noStudioHint: '名前を短くするか、英字の表記でお試しください。',
    loadFailed: '絞り込み条件を読み込めませんでした',
  },
  genreGroup: { genres: 'ジャンル', themes: 'テーマ', demographics: '対象層' },
  sort: { relevance: '関連度順', popularity: '人気順', score: '評価が高い順', date: '新しい順' },
  results: {
    truncatedCount: '{{totalCount, number}}件中{{shownCount, number}}件',
    truncatedHint: '条件を追加して絞り込めます',
  },
  noMatches: {
    title: '見つかりませんでした',
    keywordHint: 'キーワードを短くするか、別の表記でお試しください。',
    filterHint: 'すべての条件に合う作品はありません。条件を減らしてみてください。',
  },
  offline: {
    title: '検索には通信が必要です',
    emptyTitle: 'オフラインです',
    message: 'ライブラリと統計はそのまま使えます。接続が戻ると検索を再開します。',
  },
  failed: '検索できませんでした',
  recent: { title: '最近の検索', clear: '最近の検索をクリア' },
  popular: {
    thisSeason: '今期の人気作',
    allTime: '歴代の人気作',
    showMore: 'もっと見る',
    showLess: '折りたたむ',
    loadFailed: '人気作を読み込めませんでした',
  },
};
