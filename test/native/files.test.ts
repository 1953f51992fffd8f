import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from '@/services/files';

// The preset backs expo-file-system with an in-memory file system. The two system dialogs are mocked here.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKER_DIRECTORY = new Directory(Paths.cache, 'DocumentPicker');

async function shareFile(name: string, contents: string | Uint8Array<ArrayBuffer> = '{}'): Promise<File> {
  await deviceFiles.shareFile({ name, mimeType: 'application/json', contents });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

/** Follows DocumentPickerModule, whose copy on Android is outside the cache that Expo Go gives a project. */
function selectDocument(bytes: Uint8Array): File {
  const document = createFile(new File('content://documents/list.xml.gz'), bytes);
  jest.mocked(getDocumentAsync).mockImplementation((options) => {
    const createCopy = () =>
      Platform.OS === 'ios'
        ? createFile(new File(PICKER_DIRECTORY, 'copy.gz'), bytes)
        : new File('file:///unreadable/DocumentPicker/copy.gz');
    const { uri } = options?.copyToCacheDirectory === false ? document : createCopy();
    return Promise.resolve({
      canceled: false,
      assets: [{ uri, name: 'list.xml.gz', mimeType: 'application/octet-stream', lastModified: 0 }],
    });
  });
  return document;
}

function createFile(file: File, bytes: Uint8Array): File {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

afterEach(() => deviceFiles.deleteTemporaryFiles());

test('an export is written to the cache under its name and handed to the share sheet', async () => {
  const file = await shareFile('backup.json', '{"title":"観た帳"}');
  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}exports/backup.json`, {
    mimeType: 'application/json',
  });
  expect(await file.text()).toBe('{"title":"観た帳"}');
});

test('an export replaces the previous one, also under the same name', async () => {
  const firstFile = await shareFile('first.json');
  await shareFile('second.json');
  const lastFile = await shareFile('second.json', Uint8Array.of(0, 255));
  expect(firstFile.exists).toBe(false);
  expect([...(await lastFile.bytes())]).toEqual([0, 255]);
});

test('a failure of the share sheet rejects', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is being processed'));
  await expect(shareFile('backup.json')).rejects.toThrow('Another share request');
});

test('a picked file of any MIME type is read as bytes, and only its copy is deleted on release', async () => {
  const document = selectDocument(Uint8Array.of(0x1f, 0x8b, 0x08));
  const pickedFile = await deviceFiles.pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
  expect(pickedFile?.byteCount).toBe(3);
  expect([...((await pickedFile?.readBytes()) ?? [])]).toEqual([0x1f, 0x8b, 0x08]);
  expect(PICKER_DIRECTORY.list()).toHaveLength(1);
  pickedFile?.release();
  expect(PICKER_DIRECTORY.list()).toEqual([]);
  expect(document.exists).toBe(true);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('deleteTemporaryFiles removes exports and unreleased picker copies only', async () => {
  const otherFile = new File(Paths.cache, 'other.txt');
  otherFile.create();
  selectDocument(Uint8Array.of(1));
  await deviceFiles.pickFile();
  const files = [await shareFile('backup.json'), ...PICKER_DIRECTORY.list(), otherFile];
  await deviceFiles.deleteTemporaryFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
