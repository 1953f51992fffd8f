import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/files';

// The preset backs expo-file-system with an in-memory file system. The two system dialogs are mocked here.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(name: string, contents: string | Uint8Array<ArrayBuffer> = '{}'): Promise<File> {
  await deviceFiles.shareFile({ name, mimeType: 'application/json', contents });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

function createPickerCopy(bytes: Uint8Array): File {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.gz');
  copy.create({ intermediates: true });
  copy.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'list.xml.gz', mimeType: 'application/octet-stream', lastModified: 0 }],
  });
  return copy;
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

test('a picked file of any MIME type is read as bytes, and its copy is deleted on release', async () => {
  const copy = createPickerCopy(Uint8Array.of(0x1f, 0x8b, 0x08));
  const pickedFile = await deviceFiles.pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
  expect(pickedFile?.byteCount).toBe(3);
  expect([...((await pickedFile?.readBytes()) ?? [])]).toEqual([0x1f, 0x8b, 0x08]);
  pickedFile?.release();
  expect(copy.exists).toBe(false);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('deleteTemporaryFiles removes exports and unreleased picker copies only', async () => {
  const otherFile = new File(Paths.cache, 'other.txt');
  otherFile.create();
  const files = [await shareFile('backup.json'), createPickerCopy(Uint8Array.of(1)), otherFile];
  await deviceFiles.deleteTemporaryFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
