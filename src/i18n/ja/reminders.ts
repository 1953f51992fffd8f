import type { reminders as english } from '../en/reminders';
import type { Translation } from '../Translation';

export const reminders: Translation<typeof english> = {
  section: '通知',
  title: '放送リマインダー',
  on: 'オン',
  off: 'オフ',
  unsupported:
    'スマートフォンのアプリで使えます。ブラウザでは、番組表の「カレンダーに追加」で通知を設定できます。',
  mainSwitch: '放送前に通知する',
  mainSwitchHint:
    '選んだチャンネルで放送されるライブラリの作品が対象です。端末内で設定され、外部には何も送信しません。',
  leadTime: 'タイミング',
  atStart: '開始時',
  minutesBefore: '{{minutes}}分前',
  titles: '作品',
  allTitles: 'ライブラリの全作品',
  allTitlesHint: 'あとから追加した作品も通知します。',
  empty: '放送予定のある作品がライブラリにありません。番組表から追加できます。',
  limitHint: '通知を更新するため、週に1回ほどアプリを開いてください。',
  openSettings: '設定を開く',
  titleSwitch: {
    label: 'この作品を通知',
    episode: '最新話の放送前にお知らせします',
    premiere: '初回から、毎話の放送前にお知らせします',
    unscheduled: '選んだチャンネルでの放送予定はまだありません',
  },
  denied: { title: '通知が許可されていません', message: '端末の設定で、観た帳の通知を許可してください。' },
  inexact: {
    title: '通知が遅れることがあります',
    message: '時間どおりに受け取るには「アラームとリマインダー」を許可してください。',
  },
  failed: {
    title: '通知を設定できませんでした',
    message: '一度オフにしてから、もう一度オンにしてください。',
  },
  notification: {
    premiere: '{{date}}スタート',
    startingNow: '放送開始',
    renewal: 'アプリを開くと次回以降の通知が設定されます',
  },
};
