import type { history as english } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof english> = {
  title: '視聴履歴',
  episode: '第{{first}}話',
  episodeRange: '第{{first}}〜{{last}}話',
  undatedEpisodes_other: '{{count, number}}話分',
  withUndatedEpisodes: '{{episodes}}、ほか{{undatedCount, number}}話分',
  finished: '視聴完了',
  rewatch: '再視聴',
  totals: { episodes_other: '話数', finishes_other: '視聴完了', days_other: '日数' },
  moveToYesterday: '昨日に移動：{{record}}',
  moveToYesterdayShort: '昨日へ',
  changeDate: '日付を変更：{{record}}',
  dateSheet: {
    title: '別の日に移動',
    episodes: '移動するエピソード',
    allEpisodes: 'すべて',
    episode: '第{{number}}話',
    previousDay: '1日前',
    clear: '日付を消す',
    clearHint: '視聴済みのまま、視聴履歴から外します',
  },
  filter: { range: '{{from}}〜{{to}}', from: '{{from}}以降', to: '{{to}}まで', clear: 'すべて表示' },
  empty: {
    title: '視聴履歴はまだありません',
    message: '観たあとに「+1」を押すと、その日の記録としてここに並びます。',
    filtered: 'この期間の記録はありません',
    invalidFilter: 'リンクの日付が正しくありません',
  },
  undatedNote: '数字で入力した話数など、日付のないエピソードは視聴完了の日に数えます。',
};
