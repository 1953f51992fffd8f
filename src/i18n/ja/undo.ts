import type { undo as english } from '../en/undo';
import type { Translation } from '../Translation';

export const undo: Translation<typeof english> = {
  title: '最近の変更',
  hint: 'この端末での直近{{limit, number}}件の変更です。元に戻しても、その後の変更は残ります。',
  emptyTitle: '元に戻せる変更はありません',
  emptyMessage: '作品を追加・編集・削除すると、ここに表示されます。',
  undoLabel: '元に戻す：{{change}}、{{subject}}',
  severalTitles: '{{title}} ほか{{otherCount, number}}作品',
  outcome: {
    reverted: '元に戻しました',
    partial: 'その後の変更を残して、一部を元に戻しました',
    superseded: 'その後の変更を残すため、元に戻しませんでした',
  },
  change: {
    episodeDate: '視聴日を変更しました',
    startDate: '視聴開始日を変更しました',
    rewatch: '再視聴を始めました',
    rewatchEnd: { finished: '再視聴を完了しました', abandoned: '再視聴を中止しました' },
    rewatchCount: '再視聴の回数を変更しました',
    score: '評価を{{score}}にしました',
    scoreCleared: '評価を消しました',
    topRank: 'トップ10を変更しました',
    note: 'メモを編集しました',
    tags: 'タグを変更しました',
    sync: {
      progress: '観た話数（{{watchedEpisodes, number}}話）がほかの端末で変更されました',
      status: 'ステータス（{{status}}）がほかの端末で変更されました',
      rewatch: '再視聴の記録がほかの端末で変更されました',
      watchDates: '視聴日がほかの端末で変更されました',
      tags: 'タグがほかの端末で変更されました',
    },
  },
};
