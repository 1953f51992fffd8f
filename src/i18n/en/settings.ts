export const settings = {
  title: 'Settings',
  eviction: {
    title: 'This browser may delete your library',
    message:
      'It has not agreed to keep Mitacho’s data when space runs low or you stay away. Keep a backup or use cloud sync, then add Mitacho to your home screen. If it opens empty there, use the backup or sync code.',
    cloudMessage:
      'The cloud copy would stay. Keep your sync code somewhere else, so that you can get it back.',
  },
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
