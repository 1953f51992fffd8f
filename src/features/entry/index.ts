export { DateSheet } from './components/dates/DateSheet';
export { EntryOverlays } from './components/EntryOverlays';
export { LibraryStatusTag } from './components/LibraryStatusTag';
export { ProgressStepper } from './components/ProgressStepper';
export { QuickAddButton } from './components/QuickAddButton';
export { StatusSelector } from './components/StatusSelector';
export { StatusSheet } from './components/StatusSheet';
export { useEntryEditor } from './hooks/useEntryEditor';
