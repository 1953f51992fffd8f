// Every screen except Library. On web they form one lazy chunk, because Metro loads the code that two
// chunks share at launch. A route gets its screen through `getScreen`.
export { default as BrowseScreen } from '@/features/search/screens/BrowseScreen';
export { default as DetailScreen } from '@/features/detail/screens/DetailScreen';
export { default as HistoryScreen } from '@/features/history/screens/HistoryScreen';
export { default as PrivacyScreen } from '@/features/privacy/screens/PrivacyScreen';
export { default as ScheduleScreen } from '@/features/schedule/screens/ScheduleScreen';
export { default as SearchScreen } from '@/features/search/screens/SearchScreen';
export { default as SeasonScreen } from '@/features/season/screens/SeasonScreen';
export { default as SettingsScreen } from '@/features/settings/screens/SettingsScreen';
export { default as StatsScreen } from '@/features/stats/screens/StatsScreen';
export { default as StatsTitlesScreen } from '@/features/stats/screens/StatsTitlesScreen';
export { default as TopTenScreen } from '@/features/topTen/screens/TopTenScreen';
