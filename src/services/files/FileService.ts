import type { PickedFile } from '@mitacho/core/backup/parseImportFile';

export interface OutputFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array<ArrayBuffer>;
}

export interface FileService {
  /** Opens the share sheet on a phone and starts a download on web. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Offers every file type, since providers report MIME types unreliably. Resolves to null on cancel. */
  pickFile: () => Promise<PickedFile | null>;
  deleteTemporaryFiles: () => Promise<void>;
}
