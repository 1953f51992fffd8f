export { DataSection } from './components/DataSection';
