export { default as NotFoundScreen } from './screens/NotFoundScreen';
