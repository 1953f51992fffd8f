// The contents of the lazy chunk. Import this module only through `fileTransferModule`.
export { ImportDialog } from './components/ImportDialog';
export { formatMalXml } from '@mitacho/core/backup/formatMalXml';
export { readImportFile } from '@mitacho/core/backup/parseImportFile';
