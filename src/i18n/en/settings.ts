export const settings = {
  title: 'Settings',
  language: {
    title: 'Language',
    titleLanguage: 'Title language',
    titleLanguages: { ja: 'Japanese', romaji: 'Romaji', en: 'English' },
    appLanguage: 'App language',
    appLanguages: { system: 'Automatic', ja: '日本語', en: 'English' },
    systemHint: 'Follows the device language',
  },
  about: {
    title: 'About',
    privacy: 'Privacy',
    privacyStatement:
      'No personal data is collected. There is no account, analytics, advertising or tracking.',
    version: 'Version',
  },
} as const;
