export { StatsScreen as default } from '@/lazyScreens';
