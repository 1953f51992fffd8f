// The contents of the lazy chunk. Import this module only through `fileTransferModule`.
export { ImportDialog } from './components/ImportDialog';
export { formatMalXml } from './utils/formatMalXml';
export { readImportFile } from './utils/parseImportFile';
