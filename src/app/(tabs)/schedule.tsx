export { ScheduleScreen as default } from '@/lazyScreens';
