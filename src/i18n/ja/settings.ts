import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: '設定',
  eviction: {
    title: 'ブラウザがライブラリを削除する場合があります',
    message:
      '空き容量が少ないときや長く使わないときに、記録が消えることがあります。バックアップかクラウド同期をしてから、ホーム画面に追加してください。追加したアプリが空のときは、バックアップか同期コードで引き継げます。',
    cloudMessage:
      'その場合もクラウドのデータは残ります。復元に必要な同期コードを、別の場所に控えてください。',
  },
  language: {
    title: '言語',
    titleLanguage: '作品名の表記',
    titleLanguages: { ja: '日本語', romaji: 'ローマ字', en: '英語' },
    appLanguage: 'アプリの言語',
    appLanguages: { system: '自動', ja: '日本語', en: 'English' },
    systemHint: '端末の言語に合わせます',
  },
  about: {
    title: 'このアプリについて',
    privacy: 'プライバシー',
    privacyStatement: '個人情報は収集しません。アカウント登録、利用解析、広告、追跡もありません。',
    version: 'バージョン',
  },
};
