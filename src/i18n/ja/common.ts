import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  appName: '観た帳',
  tabs: { library: 'ライブラリ', search: '検索', schedule: '番組表', stats: '統計' },
  actions: {
    back: '戻る',
    cancel: 'キャンセル',
    clear: 'クリア',
    close: '閉じる',
    dismiss: '非表示にする',
    done: '完了',
    retry: '再試行',
    save: '保存',
    undo: '元に戻す',
  },
  status: { want: '観たい', watching: '観てる', completed: '観た', favourite: 'お気に入り' },
  inactiveReason: { 'on-hold': '一時中断', dropped: '視聴中止' },
  season: { winter: '冬', spring: '春', summer: '夏', fall: '秋' },
  mediaType: {
    tv: 'TV',
    movie: '映画',
    ova: 'OVA',
    ona: '配信',
    special: 'スペシャル',
    music: 'MV',
    other: 'その他',
  },
  year: '{{year}}年',
  yearSeason: '{{year}}年{{season}}',
  titleCount_other: '{{count, number}}作品',
  episodeCount_other: '{{count, number}}話',
  communityScore: 'みんなの評価{{score}}',
  unknownTitle: '作品 #{{animeId}}',
  loading: '読み込み中…',
  retrying: '混雑中のため再試行しています…',
  image: {
    share: '画像を共有',
    download: '画像をダウンロード',
    failed: '画像を作成できませんでした。もう一度お試しください。',
  },
  requestError: {
    network: 'サーバーに接続できませんでした。通信環境をご確認ください。',
    rateLimited: '混み合っています。少し待ってからもう一度お試しください。',
    other: '現在サービスを利用できません。',
  },
  notFound: {
    title: 'ページが見つかりません',
    message: 'このリンクに対応するページはありません。',
    action: 'ライブラリを開く',
  },
  crash: {
    title: '問題が発生しました',
    message: 'この画面を表示できませんでした。ライブラリの内容は変わっていません。',
  },
  screenLoadFailed: '画面を読み込めませんでした',
};
