import { createLazyScreen } from '@/features/navigation/components/createLazyScreen';

// Each screen except Library is a separate chunk on web. They are declared together because the
// router evaluates a route file only when it is opened, which is too late to preload it.
export const SearchScreen = createLazyScreen(() => import('@/features/search/screens/SearchScreen'));
export const ScheduleScreen = createLazyScreen(() => import('@/features/schedule/screens/ScheduleScreen'));
export const DetailScreen = createLazyScreen(() => import('@/features/detail/screens/DetailScreen'));
export const SettingsScreen = createLazyScreen(() => import('@/features/settings/screens/SettingsScreen'));
export const PrivacyScreen = createLazyScreen(() => import('@/features/privacy/screens/PrivacyScreen'));

// One chunk for both screens: the bundler loads the code that two chunks share at launch.
const importStats = () => import('@/features/stats');
export const StatsScreen = createLazyScreen(async () => ({ default: (await importStats()).StatsScreen }));
export const StatsTitlesScreen = createLazyScreen(async () => ({
  default: (await importStats()).StatsTitlesScreen,
}));
