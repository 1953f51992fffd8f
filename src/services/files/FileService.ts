export interface OutputFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array<ArrayBuffer>;
}

/** Has no name, because the name of a MyAnimeList export contains the user id. */
export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Frees the picker's temporary copy. The viewer's own file is not touched. */
  release: () => void;
}

export interface FileService {
  /** Opens the share sheet on a phone and starts a download on web. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Offers every file type, since providers report MIME types unreliably. Resolves to null on cancel. */
  pickFile: () => Promise<PickedFile | null>;
  deleteTemporaryFiles: () => Promise<void>;
}
