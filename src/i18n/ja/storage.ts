import type { storage as english } from '../en/storage';
import type { Translation } from '../Translation';

export const storage: Translation<typeof english> = {
  loading: 'ライブラリを開いています…',
  recovery: {
    title: 'ライブラリを開けません',
    reason: {
      unreadable: '端末のストレージを読み込めませんでした。再試行するか、端末を再起動してください。',
      corrupt: '保存されているライブラリの一部が壊れています。',
      newerVersion: '新しいバージョンの観た帳で保存されたデータです。アプリを更新してください。',
    },
    unchanged: 'データの削除や上書きはしていません。',
    saveRawData: '元データを保存',
    saved: 'ファイルを作成しました',
    savedEntries_other: '読み取れた{{count, number}}作品は、設定の「JSONを読み込む」で復元できます。',
    savedWithoutEntries:
      '保存データをそのまま書き出しました。このバージョンで読み取れる作品はありませんでした。',
    saveFailed: '元データを保存できませんでした',
    retryFailed: 'まだライブラリを開けません',
    discardFailed: 'ライブラリを初期化できませんでした',
    startEmpty: '空のライブラリで始める',
    confirmTitle: '空のライブラリで始めますか？',
    confirmMessage:
      'この端末に保存されているライブラリを削除します。元には戻せません。必要なら先に元データを保存してください。',
    confirm: '削除して始める',
  },
  confirmSave: {
    title: 'ファイルを保存しましたか？',
    message: '保存または送信していない場合、バックアップは残りません。',
    saved: '保存した',
    notSaved: '保存していない',
  },
  writeFailure: {
    title: '最新の変更を保存できていません',
    message: '空き容量が足りない可能性があります。アプリを終了せずに容量を空けると、自動で保存されます。',
  },
};
