export { SearchScreen as default } from '@/lazyScreens';
