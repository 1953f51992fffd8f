import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from './files';

/** No event marks the end of a download, and revoking the URL at once cancels it in Safari. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const deviceFiles: FileService = {
  shareFile({ name, mimeType, contents }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    return Promise.resolve();
  },

  confirmFileSaved: () => Promise.resolve(true),

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const [asset] = assets ?? [];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  // A download is written by the browser, outside the app's storage.
  deleteTemporaryFiles: () => Promise.resolve(),
};
