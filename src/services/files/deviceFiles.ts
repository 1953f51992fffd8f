import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './FileService';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies into this directory. A copy remains if the app is killed while reading it. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteIfPresent(item: Directory | File): void {
  if (item.exists) item.delete();
}

function deleteCacheDirectories(): void {
  deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
}

export const deviceFiles: FileService = {
  async shareFile({ name, mimeType, contents }) {
    // On Android the receiving app can read the file after `shareAsync` resolves, so the file is
    // deleted by the next export rather than by this one.
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteIfPresent(exportDirectory);
    exportDirectory.create();
    const file = new File(exportDirectory, name);
    file.create();
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readBytes: () => file.bytes(), release: () => deleteIfPresent(file) };
  },

  deleteTemporaryFiles: () => Promise.resolve().then(deleteCacheDirectories),
};
