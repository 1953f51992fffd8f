import { range } from 'es-toolkit';

import { entriesReconciled } from '@/store/library/entriesSlice';
import { selectHasWriteFailed } from '@/store/storage/storageStatusSlice';
import { eraseStorage, flushStorage, tryFlushStorage } from '@/store/storage/storageThunks';

import storedVersion1 from './storedVersion1.json';
import { buildEntries, getEntries, openStore, saveEntries } from './support';
import { buildEntry } from '../../fakes/builders';
import { copyIosDisk, createIosStorage, type IosDisk } from '../../fakes/createIosStorage';
import { createStoredItems } from '../../fakes/createStoredItems';

const FAULTY_WRITE_COUNT = 7;

const readAtNextLaunch = async (disk: IosDisk) =>
  getEntries(await openStore(createIosStorage(copyIosDisk(disk))));

async function createDisk(items: Iterable<[string, string]>) {
  const disk = copyIosDisk();
  const storage = createIosStorage(disk);
  for (const [key, value] of items) await storage.setItem(key, value);
  return disk;
}

test.each<[string, () => Promise<Iterable<[string, string]>>]>([
  ['an empty library', () => createStoredItems({})],
  ['a library in files', () => createStoredItems({ entries: buildEntries(40) })],
  ['a library of version 1', () => Promise.resolve(Object.entries(storedVersion1.storedItems))],
])(
  '%s opens after every pattern of failed disk writes, with each edit reported as saved',
  async (_name, createItems) => {
    const originalDisk = await createDisk(await createItems());
    for (const failurePattern of range(2 ** FAULTY_WRITE_COUNT)) {
      const disk = copyIosDisk(originalDisk);
      const results = range(FAULTY_WRITE_COUNT).map((bitIndex) => ((failurePattern >> bitIndex) & 1) === 0);
      const store = await openStore(createIosStorage(disk, () => results.shift() ?? true));
      const oldEntries = getEntries(store);
      store.dispatch(entriesReconciled({ entries: [buildEntry(60_000)], purgedAnimeIds: [] }));
      do {
        await store.dispatch(tryFlushStorage());
        const expectedVersions = selectHasWriteFailed(store.getState())
          ? [oldEntries, getEntries(store)]
          : [getEntries(store)];
        expect(expectedVersions).toContainEqual(await readAtNextLaunch(disk));
      } while (selectHasWriteFailed(store.getState()));
    }
  },
  60_000,
);

test('an edit that is undone after its manifest write failed does not return', async () => {
  const disk = await createDisk(await createStoredItems({ entries: buildEntries(40) }));
  // The shard and the index are written, and the manifest is not.
  let remainingWriteCount = 2;
  const store = await openStore(createIosStorage(disk, () => remainingWriteCount-- > 0));
  await expect(saveEntries(store, [buildEntry(50)])).rejects.toThrow('key=library');

  remainingWriteCount = Infinity;
  store.dispatch(entriesReconciled({ entries: [], purgedAnimeIds: [50] }));
  await store.dispatch(flushStorage());
  expect(await readAtNextLaunch(disk)).toEqual(buildEntries(40));
});

test('a repeated erasure removes what a failed one left on the disk', async () => {
  const disk = await createDisk(await createStoredItems({ entries: buildEntries(1) }));
  let canWrite = false;
  const store = await openStore(createIosStorage(disk, () => canWrite));
  await expect(store.dispatch(eraseStorage())).rejects.toThrow('Disk write failed');
  canWrite = true;
  await store.dispatch(eraseStorage());
  expect(disk).toEqual(copyIosDisk());
});
