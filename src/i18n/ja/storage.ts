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
    recoverable_other: '{{count, number}}作品中{{entryCount, number}}作品を復旧できます',
    recoverableOfUnknown_other: '{{count, number}}作品を復旧できます（元の作品数は不明）',
    unverified_other: 'うち{{count, number}}作品は、最新の変更や一部の記録が含まれていない可能性があります。',
    recover: 'この内容で復旧',
    recoverMessage:
      '壊れたライブラリをこの内容で置き換えます。元データも残す場合は、先に保存してください。同期を使っている場合は、復旧後に同期コードを入力し直してください。',
    confirmRecover: '復旧して開く',
    recoverFailed: '復旧できませんでした',
    chooseRestorePoint: '復元ポイントを選ぶ',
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
  restorePoints: {
    title: '復元ポイント',
    description: '自動保存されたライブラリに戻します',
    hint: '変更があった直近{{dayCount}}日分と、読み込み・同期への参加・一括削除の直前の状態を自動で保存します。保存先はこの端末のみで、容量は最大{{megabytes}} MBです。',
    reason: {
      daily: '毎日の自動保存',
      import: '読み込みの前',
      join: '同期に参加する前',
      bulkRemoval: '一括削除の前',
      restore: '復元の前',
    },
    empty: '復元ポイントはまだありません',
    listFailed: '復元ポイントを読み込めませんでした',
    confirmTitle_other: '{{count, number}}作品を復元しますか？',
    confirmMessage:
      'ライブラリを{{time}}の状態に戻します。現在の状態も復元ポイントに残るので、あとから戻せます。',
    syncWarning: '同期しているほかの端末にも反映されます。',
    confirm: '復元する',
    restored: 'ライブラリを復元しました',
    restoredMessage: '取り消すには「復元の前」を選んでください。',
    failed: '復元できませんでした',
    failedMessage:
      '復元ポイントが壊れているか、空き容量が足りません。容量を空けるか、別の復元ポイントを選んでください。',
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
