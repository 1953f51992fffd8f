export { RestorePointsRow } from './components/RestorePointsRow';
export { StoreProvider } from './components/StoreProvider';
export { WriteFailureBanner } from './components/WriteFailureBanner';
