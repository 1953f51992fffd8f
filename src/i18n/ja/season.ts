import type { season as english } from '../en/season';
import type { Translation } from '../Translation';

export const season: Translation<typeof english> = {
  current: '今期',
  next: '来期',
  choose: 'シーズンを選ぶ',
  earlier: '前のシーズン',
  later: '次のシーズン',
  sort: { label: '並べ替え', popularity: '人気順', premiere: '開始日順', forYou: 'おすすめ順' },
  formats: { label: '形式', all: 'すべて' },
  sequels: '視聴完了した作品の続編',
  sequelOf: '『{{title}}』の続編',
  premiere: '{{date}}（{{weekday}}）',
  lateNightPremiere: '{{date}}（{{weekday}}）深夜',
  noPremiere: '開始日未定',
  add: '『{{title}}』を「観たい」に追加',
  reason: {
    highScore_other: '{{name}}：{{score}}点以上をつけた{{count, number}}作品と共通',
    favourite_other: '{{name}}：お気に入りの{{count, number}}作品と共通',
    finished_other: '{{name}}：視聴完了した{{count, number}}作品と共通',
  },
  forYouHint: '評価と視聴完了した作品をもとに、この端末で並べています。',
  noTasteHint: '作品を評価したり視聴完了にしたりすると、好みに合わせて並びます。',
  loadFailed: 'シーズン一覧を読み込めませんでした',
  offline: { title: 'オフラインです', message: '接続が戻ると読み込みます。' },
  empty: { title: '作品がありません', message: '放送時期が発表されると、ここに表示されます。' },
};
