export { PrivacyScreen as default } from '@/lazyScreens';
