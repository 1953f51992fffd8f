export { default as StatsScreen } from './screens/StatsScreen';
export { default as StatsTitlesScreen } from './screens/StatsTitlesScreen';
