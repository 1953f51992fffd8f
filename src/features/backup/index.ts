export { BackupSuggestion } from './components/BackupSuggestion';
export { DataSection } from './components/DataSection';
export { useLibraryExport } from './hooks/useLibraryExport';
