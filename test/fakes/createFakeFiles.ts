import type { FileService, OutputFile } from '@/services/files';

export function createFakeFiles() {
  /** Every file shared since `deleteTemporaryFiles` was last called. */
  const sharedFiles: OutputFile[] = [];
  /** The contents that successive picks return. An empty queue is a cancelled picker. */
  const pickQueue: (string | Uint8Array)[] = [];

  const files: FileService = {
    shareFile: (file) => Promise.resolve(void sharedFiles.push(file)),
    confirmFileSaved: () => Promise.resolve(true),
    pickFile() {
      const contents = pickQueue.shift();
      if (contents === undefined) return Promise.resolve(null);
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      return Promise.resolve({
        byteCount: bytes.length,
        readBytes: () => Promise.resolve(bytes),
        release: () => undefined,
      });
    },
    deleteTemporaryFiles: () => Promise.resolve(void sharedFiles.splice(0)),
  };
  return { ...files, sharedFiles, pickQueue };
}
