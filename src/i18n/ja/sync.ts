import type { sync as english } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof english> = {
  title: '保存先',
  mode: {
    local: 'この端末のみ',
    localHint: 'ライブラリをこの端末に保存します。',
    cloud: 'クラウド同期',
    cloudHint: '会員登録なしで、どの端末でも同じライブラリを使えます。',
  },
  status: {
    connecting: '接続中…',
    synced: '同期済み',
    lastSynced: '最終同期 {{time}}',
    offline: 'オフライン',
    pending: '同期待ち {{pendingCount, number}}件',
    sending: '変更を送信しています…',
    waiting: 'オンラインに戻ると変更を送信します。',
    error: '同期エラー',
    unsent_other: '{{count, number}}件の変更は端末に保存済みで、あとで送信されます。',
    signedOut: 'クラウドを利用できません — 端末に保存中',
    signedOutHint: 'この端末の同期が解除されました。ライブラリは端末に残っています。',
    reconnect: '再接続',
    conflict: '残す内容を選ぶと同期が始まります',
    choose: '残す内容を選ぶ',
  },
  setup: {
    stored: 'クラウドには、作品ごとのステータス、視聴話数、評価、日付を保存します。',
    notStored: '名前、メールアドレス、パスワードは不要です。端末どうしは同期コードでつなぎます。',
    start: '同期を始める',
    join: '同期コードを持っている',
    codeRevoked: 'この端末に有効な同期コードがありません',
    codeRevokedHint:
      'コードが再発行されたか、クラウドのデータが削除されました。新しいコードを入力するか、この端末のライブラリで同期を始め直してください。',
  },
  join: {
    title: '同期コードを入力',
    rowHint: 'ほかの端末のライブラリにつなぎます。',
    message:
      'コードは、もう一方の端末の「設定 → 同期コード」で確認できます。この端末の作品は、そのライブラリに追加されます。',
    existingCloudCopy: 'この端末のデータはすでにクラウドにあります',
    existingCloudCopyHint:
      '別のコードを使っても、今のデータはクラウドに残ります。ほかの端末で使っていなければ、先に削除してください。',
    action: '接続する',
    invalidCharacter: '同期コードに「{{character}}」は使われていません。',
    invalidLength: '同期コードは英数字{{expectedLength}}文字です（現在{{length}}文字）。',
  },
  code: {
    title: '同期コード',
    rowHint: '端末の追加や、紛失時の復元に使います。',
    usage: 'もう一方の端末で「クラウド同期」を選び、「同期コードを持っている」に進んでください。',
    securityHint:
      '端末をなくしたときの復元に必要なので、安全な場所に控えてください。コードを知っている人は、ライブラリを閲覧・変更できます。',
    copy: 'コードをコピー',
    copied: 'コピーしました',
    copyFailed: 'コピーできませんでした。コードを選択するか、書き写してください。',
    missing: 'この端末には現在のコードがありません。ほかの端末で確認するか、再発行してください。',
    replace: 'コードを再発行',
    replaceTitle: '同期コードを再発行しますか？',
    replaceMessage:
      '今のコードは使えなくなり、ほかの端末の同期は解除されます。各端末のライブラリは残り、新しいコードでつなぎ直せます。',
  },
  conflict: {
    title: 'どちらの内容を残しますか？',
    summary_other: '{{count, number}}作品の内容が、この端末とクラウドで異なります。',
    otherTitles: 'それ以外の作品は、どちらのものもすべて残ります。',
    cloud: 'クラウドの内容を残す',
    cloudHint: 'ほかの端末での記録や削除を、この端末に反映します。',
    phone: 'この端末の内容を残す',
    phoneHint: 'この端末での記録を、ほかの端末に反映します。',
    action: 'ライブラリを統合',
  },
  deletion: {
    action: 'クラウドのデータを削除',
    pausedHint: '以前に同期したデータがクラウドに残っています。',
    title: 'クラウドのデータを削除しますか？',
    message:
      'クラウドのデータと同期コードを完全に削除し、すべての端末で同期を停止します。各端末のライブラリは残ります。',
    done: 'クラウドのデータを削除しました',
    doneHint: 'ライブラリはこの端末に残っています。',
  },
  errors: {
    offline: 'インターネット接続が必要です。オンラインでもう一度お試しください。',
    unreachable: '同期サービスに接続できませんでした。',
    busy: '同期サービスが混み合っています。しばらくしてからお試しください。',
    refused: '同期サービスがリクエストを受け付けませんでした。',
    signedOut:
      'この端末からはアクセスできません。クラウドのデータが削除されたか、同期コードが再発行されています。',
    unknownCode:
      'このコードのライブラリは見つかりません。入力に誤りがないか、再発行されていないかをご確認ください。',
    invalidData: 'このバージョンでは読み込めないデータがクラウドにあります。アプリを更新してください。',
    unexpected: '同期中に問題が発生しました。ライブラリは変更されていません。',
  },
};
