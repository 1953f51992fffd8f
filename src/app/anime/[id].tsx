export { DetailScreen as default } from '@/lazyScreens';
