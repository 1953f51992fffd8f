export { DataSection } from './components/DataSection';
export { ImportSourcesSheet } from './components/ImportSourcesSheet';
