export interface OutputFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the share sheet on a phone and starts a download on web. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Resolves to null when the viewer cancels the picker. */
  pickFile: () => Promise<PickedFile | null>;
  deleteTemporaryFiles: () => Promise<void>;
}
