import type { sync as english } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof english> = {
  title: '保存先',
  mode: {
    local: 'この端末のみ',
    localHint: 'ライブラリをこの端末に保存します。',
    cloud: 'クラウド同期',
    cloudHint: 'アカウント登録なしで、どの端末でも同じライブラリを使えます。',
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
    missing: 'クラウドに見つからない作品があります',
    missingHint_other:
      '{{count, number}}作品がクラウドにありません。この端末には残っています。アップロードすると同期を再開します。',
    mayBeRemovedHint_other:
      '{{count, number}}作品がクラウドにありません。30日以上前に、ほかの端末で削除した可能性があります。アップロードするか削除すると、同期を再開します。',
    removeMissing: 'この端末からも削除',
    upload: 'この端末からアップロード',
    incomplete: '同期できていない作品があります',
    moreTitles: 'ほか{{titleCount, number}}作品',
    review: '確認',
  },
  blocked: {
    refused_other:
      '{{count, number}}作品の変更が同期サービスに受け付けられませんでした。変更は端末に保存済みで、あとで再送信します。',
    unreadable_other:
      'クラウドの{{count, number}}作品は、このバージョンでは読み込めません。アプリを更新すると解決することがあります。',
    libraryFull_other:
      'ライブラリが上限に達したため、{{count, number}}作品はクラウドにのみ保存されています。',
    otherTitles: 'ほかの作品はすべて同期済みです。',
  },
  resume: {
    title: 'この端末での変更を送信しますか？',
    message: '次の変更はまだ送信されていません。クラウドとほかの端末にも反映されます。',
    removed_other: '{{count, number}}作品を削除',
    changed_other: '{{count, number}}作品を変更',
    added_other: '{{count, number}}作品を追加',
    action: '送信して同期',
  },
  setup: {
    stored: 'クラウドには、作品ごとのステータス、観た話数、評価、日付を保存します。',
    encrypted: 'メモ、タグ、視聴履歴は端末で暗号化します。同期コードがなければ読めません。',
    upload: 'ライブラリをアップロード',
    uploadHint: 'クラウドのデータは削除されたか、見つかりません。この端末の内容で作り直せます。',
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
    unconfirmed: 'コードの再発行が中断されました',
    unconfirmedHint:
      'すでに {{code}} に変わっている可能性があります。次に同期できるまで、両方を控えてください。',
    replace: 'コードを再発行',
    replaceTitle: '同期コードを再発行しますか？',
    replaceMessage:
      '今のコードは使えなくなり、ほかの端末の同期は解除されます。各端末のライブラリは残り、新しいコードでつなぎ直せます。',
  },
  conflict: {
    title: 'どちらの内容を残しますか？',
    summary_other: '{{count, number}}作品の内容が、この端末とクラウドで異なります。',
    hint: '片方にしかない評価、日付、タグ、メモは、どちらを選んでも残ります。作品が削除されることはありません。',
    cloud: 'クラウド',
    phone: 'この端末',
    selectAll: { label: 'まとめて選ぶ', further: '進んでいる方', phone: 'この端末', cloud: 'クラウド' },
    action: 'ライブラリを統合',
  },
  unlink: {
    action: 'この端末の同期を解除',
    rowHint: '同期コードを端末から消し、ライブラリは残します。',
    title: 'この端末の同期を解除しますか？',
    message:
      '同期を停止し、下の同期コードをこの端末から消します。先に控えてください。ライブラリは、この端末にもクラウドにも残ります。',
    confirm: '解除する',
    unsent_other: '{{count, number}}作品に未送信の変更があります',
    unsentHint: 'この端末には残りますが、ほかの端末には届きません。',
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
    codeRequired:
      'ライブラリを開くための同期コードが、この端末にありません。「同期コードを入力」から入力するか、「同期コード」から再発行してください。',
    keyUnavailable:
      'クラウドのデータは暗号化されているため、再発行には現在のコードが必要です。どの端末にもない場合は、クラウドのデータを削除して、この端末のライブラリで同期を始め直してください。',
    suspended:
      'クラウドのデータ量が上限を超えたため、同期を停止しています。クラウドのデータを削除して、同期を始め直してください。',
    invalidData: 'このバージョンでは読み込めないデータがクラウドにあります。アプリを更新してください。',
    unexpected: '同期中に問題が発生しました。ライブラリは変更されていません。',
  },
};
