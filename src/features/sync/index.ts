export { StorageSection } from './components/StorageSection';
