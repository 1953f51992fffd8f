export { SettingsScreen as default } from '@/lazyScreens';
