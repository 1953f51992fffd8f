import type { entry as english } from '../en/entry';
import type { Translation } from '../Translation';

export const entry: Translation<typeof english> = {
  status: 'ステータス',
  addAs: '{{title}}を追加',
  changeStatus: '{{title}}のステータスを変更（現在：{{status}}）',
  edit: '{{title}}を編集',
  progress: {
    label: '観た話数',
    increase: '1話進める',
    decrease: '1話戻す',
    invalid: '「12」のように整数で入力してください。',
  },
  score: { label: '評価', value: '評価 {{score}}', clear: '評価を消す' },
  activity: { label: '視聴の状態', active: '視聴中' },
  rewatch: 'もう一度観る',
  remove: 'ライブラリから削除',
  completionPrompt: {
    title: '「観た」にしますか？',
    message: '『{{title}}』を最終話まで観ました。',
    confirm: '「観た」にする',
    cancel: 'あとで',
  },
  completionDate: {
    label: '視聴完了日',
    airedPerTitle: '作品ごとの最終放送日になります',
    unknownHint: '通算には数え、どのシーズンにも数えません',
  },
  date: {
    current: '現在の日付：{{date}}',
    today: '今日',
    yesterday: '昨日',
    aired: '放送当時',
    unknown: '不明',
    custom: '日付を指定',
    hint: '覚えていなければ、月や日は空欄のままで構いません。',
    year: '年',
    month: '月',
    day: '日',
    errors: {
      year: '年は西暦4桁で入力してください。',
      month: '月は1〜12で入力してください。',
      day: 'その月には存在しない日です。',
      future: '未来の日付は指定できません。',
      incomplete: '月と日も入力してください。',
    },
    beforePremiere: {
      title: '放送開始より前の日付です',
      message: '『{{title}}』の放送開始は{{premiere}}です。{{date}}で記録しますか？',
      confirm: 'この日付で記録',
    },
  },
  toast: {
    added: '「{{status}}」に追加しました',
    moved: '「{{status}}」に移動しました',
    removed: 'ライブラリから削除しました',
    completionDate: '観終えた日を変更しました',
    progress: '視聴済みを{{watchedEpisodes, number}}話に変更しました',
    changeDate: '日付を変更',
  },
  limit: {
    title: 'ライブラリがいっぱいです',
    message: '登録できるのは{{limit, number}}作品までです。追加するには、ほかの作品を削除してください。',
  },
};
