export { StatsTitlesScreen as default } from '@/lazyScreens';
