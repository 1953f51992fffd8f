import type { comparison as english } from '../en/comparison';
import type { Translation } from '../Translation';

export const comparison: Translation<typeof english> = {
  absent: 'ライブラリにありません',
  progress: '{{watchedEpisodes, number}} / {{episodesTotal}}話',
  score: '評価 {{score}}',
  topRank: 'トップ10の{{rank}}位',
  started: '視聴開始 {{date}}',
  finished: '視聴完了 {{date}}',
  stopped: '視聴中止 {{date}}',
  rewatchCount_other: '再視聴 {{count, number}}回',
  tags: 'タグ：{{tags}}',
  note: 'メモ：{{note}}',
  edited: '更新 {{time}}',
};
