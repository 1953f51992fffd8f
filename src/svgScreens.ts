// These screens form one chunk, because the bundler loads the code that two chunks share at launch.
export { default as DetailScreen } from '@/features/detail/screens/DetailScreen';
export { default as StatsScreen } from '@/features/stats/screens/StatsScreen';
export { default as StatsTitlesScreen } from '@/features/stats/screens/StatsTitlesScreen';
