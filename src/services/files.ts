import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TFunction } from 'i18next';
import { Alert, Platform } from 'react-native';

import type { PickedFile } from '@mitacho/core/backup/parseImportFile';

export interface OutputFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array<ArrayBuffer>;
}

export interface FileService {
  /** Opens the share sheet on a phone and starts a download on web. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Resolves to whether the file just shared was saved. `shareFile` also resolves after a cancellation. */
  confirmFileSaved: (t: TFunction) => Promise<boolean>;
  /** Offers every file type, since providers report MIME types unreliably. Resolves to null on cancel. */
  pickFile: () => Promise<PickedFile | null>;
  deleteTemporaryFiles: () => Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';
/** On iOS, expo-document-picker copies into it. A copy remains if the app is killed while reading it. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteIfPresent(item: Directory | File): void {
  if (item.exists) item.delete();
}

function deleteCacheDirectories(): void {
  deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
}

async function copyToCache(source: File): Promise<File> {
  const copy = new File(Paths.cache, PICKER_DIRECTORY_NAME, 'import');
  copy.parentDirectory.create({ idempotent: true });
  await source.copy(copy, { overwrite: true });
  return copy;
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

  // expo-sharing discards the outcome on iOS, and Android's chooser has none, so only the viewer knows it.
  confirmFileSaved: (t) =>
    new Promise((resolve) =>
      Alert.alert(t('storage.confirmSave.title'), t('storage.confirmSave.message'), [
        { text: t('storage.confirmSave.notSaved'), style: 'cancel', onPress: () => resolve(false) },
        { text: t('storage.confirmSave.saved'), onPress: () => resolve(true) },
      ]),
    ),

  async pickFile() {
    // In Expo Go on Android, the picker's own copy is outside the directories that the app may read.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({ copyToCacheDirectory });
    if (!assets?.[0]) return null;
    const source = new File(assets[0].uri);
    const file = copyToCacheDirectory ? source : await copyToCache(source);
    return { byteCount: file.size, readBytes: () => file.bytes(), release: () => deleteIfPresent(file) };
  },

  deleteTemporaryFiles: () => Promise.resolve().then(deleteCacheDirectories),
};
