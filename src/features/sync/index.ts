export { StorageSection } from './components/StorageSection';
export { SyncCodeCard } from './components/SyncCodeCard';
export { UnsentChangesWarning } from './components/UnsentChangesWarning';
