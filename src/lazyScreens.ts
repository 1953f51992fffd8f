import { createLazyScreen } from '@/shell/components/createLazyScreen';

// On web, each screen except Library loads on demand. They are declared together because the
// router evaluates a route file only when it is opened, which is too late to preload it.
export const SearchScreen = createLazyScreen(() => import('@/features/search/screens/SearchScreen'));
export const ScheduleScreen = createLazyScreen(() => import('@/features/schedule/screens/ScheduleScreen'));
export const SettingsScreen = createLazyScreen(() => import('@/features/settings/screens/SettingsScreen'));
export const PrivacyScreen = createLazyScreen(() => import('@/features/privacy/screens/PrivacyScreen'));

function createSvgScreen(name: keyof typeof import('./svgScreens')) {
  return createLazyScreen(async () => ({ default: (await import('./svgScreens'))[name] }));
}

export const DetailScreen = createSvgScreen('DetailScreen');
export const StatsScreen = createSvgScreen('StatsScreen');
export const StatsTitlesScreen = createSvgScreen('StatsTitlesScreen');
