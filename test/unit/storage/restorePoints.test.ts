import { omit, pick, range } from 'es-toolkit';

import { createRecoveryFile } from '@/storage/persistence/recovery/createRecoveryFile';
import { salvageLibrary } from '@/storage/persistence/recovery/salvageLibrary';
import { createStoreLoader } from '@/storage/persistence/StoreLoader';
import { selectKeptPoints } from '@/storage/restorePoints/pruneRestorePoints';
import { listRestorePoints, readRestorePoint } from '@/storage/restorePoints/readRestorePoints';
import { editEntries } from '@/store/library/editEntries';
import { selectEntries } from '@/store/library/librarySelectors';
import { applyRestorePoint, createRestorePoint } from '@/store/storage/restorePoints';
import { eraseStorage, flushStorage } from '@/store/storage/storageThunks';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import {
  buildEntries,
  createSeededStorage,
  findKeys,
  getEntries,
  LATER_TIMESTAMP,
  openSeededStore,
  restartStore,
  saveEntries,
} from './support';
import { buildEntry } from '../../fakes/builders';
import { createFakeServices } from '../../fakes/createFakeServices';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 1, 12) }));
afterEach(() => jest.useRealTimers());

async function openLibrary(entryCount: number) {
  const entries = buildEntries(entryCount);
  const { storage, store } = await openSeededStore({ entries });
  function removeByte(key = findKeys(storage, 'library:')[0]!) {
    storage.values.set(key, storage.values.get(key)!.slice(1));
  }
  return { entries, storage, removeByte, store };
}

describe('restore points', () => {
  test('the last state of each of the last seven days with a change is kept', async () => {
    const { storage, store } = await openLibrary(0);
    for (const day of range(1, 21)) {
      jest.setSystemTime(new Date(2027, 0, day, 12));
      for (const animeId of [day, day + 1]) {
        if (day % 2 === 1) await saveEntries(store, [buildEntry(animeId)]);
        await store.dispatch(createRestorePoint('daily'));
      }
    }
    expect((await listRestorePoints(storage)).map(({ entryCount }) => entryCount)).toEqual([
      20, 18, 16, 14, 12, 10, 8,
    ]);
    expect(findKeys(storage, 'restorePoint:')).toHaveLength(14);
  });

  test('the oldest points beyond the size limit are dropped', () => {
    const points = (['import', 'join', 'import', 'daily', 'daily'] as const).map((reason, index) => ({
      key: String(index),
      reason,
      createdAt: LATER_TIMESTAMP,
      entryCount: 1,
      byteCount: 16_000_000,
    }));
    expect(selectKeptPoints(points).map(({ key }) => key)).toEqual(['0', '1', '3']);
  });

  test('a bulk removal is restored, and the restoration is reversed', async () => {
    const { entries, storage, store } = await openLibrary(5);
    store.dispatch(editEntries(entries.slice(1), { type: 'remove' }));
    await saveEntries(store, [buildEntry(9)]);
    jest.setSystemTime(new Date(2027, 0, 1, 13));
    await store.dispatch(applyRestorePoint((await listRestorePoints(storage))[0]!.key));
    expect(getEntries(await restartStore(storage))).toEqual(entries);

    const points = await listRestorePoints(storage);
    expect(points).toMatchObject([
      { reason: 'restore', entryCount: 2 },
      { reason: 'bulkRemoval', entryCount: 5 },
    ]);
    await store.dispatch(applyRestorePoint(points[0]!.key));
    expect(selectEntries(store.getState())).toEqual([buildEntry(1), buildEntry(9)]);
  });

  test('nothing is restored when the current library cannot be copied', async () => {
    const { storage, store } = await openLibrary(1);
    await store.dispatch(createRestorePoint('import'));
    await saveEntries(store, [buildEntry(2)]);
    storage.setDiskFull(true);
    expect(await store.dispatch(createRestorePoint('join'))).toBe(false);
    await expect(
      store.dispatch(applyRestorePoint((await listRestorePoints(storage))[0]!.key)),
    ).rejects.toThrow('full');
    expect(getEntries(store)).toHaveLength(2);
  });

  test("a point neither copies a damaged shard nor depends on the library's keys", async () => {
    const { entries, storage, store, removeByte } = await openLibrary(600);
    removeByte();
    await store.dispatch(createRestorePoint('daily'));
    await storage.removeItems(findKeys(storage, 'library'));
    expect(
      Object.values(await readRestorePoint(storage, (await listRestorePoints(storage))[0]!.key)),
    ).toEqual(entries);
  });

  test('erasing removes every point, also one that is requested meanwhile', async () => {
    const { storage, store } = await openLibrary(3);
    await store.dispatch(createRestorePoint('import'));
    await Promise.all([store.dispatch(eraseStorage()), store.dispatch(createRestorePoint('daily'))]);
    await store.dispatch(flushStorage());
    expect(storage.values.size).toBe(0);
  });
});

describe('a library with one lost byte', () => {
  test('is recovered in full from the daily point', async () => {
    const { entries, storage, store, removeByte } = await openLibrary(466);
    await store.dispatch(createRestorePoint('daily'));
    removeByte();
    const loader = createStoreLoader(createFakeServices({ storage }));
    await expect(loader.waitForStore()).rejects.toMatchObject({ reason: 'corrupt' });

    const library = await salvageLibrary(storage);
    expect(library).toMatchObject({ entryCount: 466, totalCount: 466, unverifiedCount: 0 });
    expect(getEntries(await loader.replaceLibrary(library.entries))).toEqual(entries);
  });

  test('is repaired in full without a point', async () => {
    const { entries, storage, removeByte } = await openLibrary(1_000);
    removeByte();
    const library = await salvageLibrary(storage);
    expect(library).toMatchObject({ entryCount: 1_000, totalCount: 1_000, unverifiedCount: 0 });
    expect(Object.values(library.entries)).toEqual(entries);
  });

  test('in the manifest loses no entry', async () => {
    const { entries, storage, removeByte } = await openLibrary(600);
    removeByte('library');
    const library = await salvageLibrary(storage);
    expect([Object.values(library.entries), library.totalCount]).toEqual([entries, null]);
  });
});

describe('a library with a shard beyond repair', () => {
  test('takes only the damaged range from an older point', async () => {
    const { storage, store, removeByte } = await openLibrary(1_000);
    await store.dispatch(createRestorePoint('daily'));
    await saveEntries(
      store,
      [1, 900].map((animeId) => buildEntry(animeId, { userScore: 9 })),
    );
    range(2).forEach(() => removeByte());
    const { entries, ...counts } = await salvageLibrary(storage);
    expect(counts).toMatchObject({ entryCount: 1_000, totalCount: 1_000, unverifiedCount: 500 });
    expect([entries[1]?.userScore, entries[900]?.userScore]).toEqual([undefined, 9]);
  });

  test.each<[string, (text: string) => string, (keyof LibraryEntry)[]]>([
    ['overwritten ids', (text) => '\0'.repeat(4_096) + text.slice(4_096), []],
    ['overwritten notes', (text) => text.replace(/メモ 7.{200}/, '\0'.repeat(200)), ['note']],
    ['a lost run of notes', (text) => text.replace('"メモ 7","メモ 8",', '').slice(2), ['note']],
    ['a truncation', (text) => text.slice(0, text.indexOf('メモ 7')), ['note', 'tags']],
  ])(
    'without a point, %s cost no title and only the damaged fields',
    async (_name, damageText, lostFields) => {
      const entries = range(1, 501).map((animeId) =>
        buildEntry(animeId, {
          status: animeId % 3 ? 'watching' : 'completed',
          userScore: 1 + (animeId % 10),
          note: `メモ ${animeId}`,
          tags: ['"note":{"values":['],
        }),
      );
      const storage = await createSeededStorage({ entries });
      const [key = ''] = findKeys(storage, 'library:');
      storage.values.set(key, damageText(storage.values.get(key)!));
      const library = await salvageLibrary(storage);
      expect(library).toMatchObject({ totalCount: 500, unverifiedCount: 500 });
      expect(Object.values(library.entries)).toEqual(entries.map((entry) => omit(entry, lostFields)));
    },
  );

  test('without a point or a column, reports the total and saves the raw values with every intact shard', async () => {
    const { entries, storage } = await openLibrary(1_000);
    storage.values.set(findKeys(storage, 'library:')[0]!, '{"ids":[1,2');
    const library = await salvageLibrary(storage);
    expect(library).toMatchObject({ entryCount: 500, totalCount: 1_000 });
    expect(JSON.parse(createRecoveryFile(library, 0).contents as string)).toMatchObject({
      entries: entries.slice(500),
      storedItems: pick(Object.fromEntries(storage.values), findKeys(storage, 'library')),
    });
  });
});

test('nothing is salvaged when not one value can be read', async () => {
  const { storage } = await openLibrary(1);
  storage.hooks.beforeRead = () => Promise.reject(new Error('I/O error'));
  await expect(salvageLibrary(storage)).rejects.toMatchObject({ reason: 'unreadable' });
});
