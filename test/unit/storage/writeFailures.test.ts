import { sum } from 'es-toolkit';

import { StorageWriteError } from '@/storage/storageErrors';
import { importSnapshotReplaced } from '@/store/backup/importSnapshotSlice';
import { entriesEdited } from '@/store/library/entriesSlice';
import { metadataReceived } from '@/store/metadata/metadataSlice';
import { selectHasWriteFailed } from '@/store/storage/storageStatusSlice';
import { flushStorage } from '@/store/storage/storageThunks';

import {
  buildEntries,
  createSeededStorage,
  findKeys,
  getEntries,
  LATER_TIMESTAMP,
  openSeededStore,
  openStore,
  restartStore,
  saveEntries,
} from './support';
import { buildAnime, buildEntry } from '../../fakes/builders';

const entries = buildEntries(1_200);

test('a full disk keeps the last commit, is reported, and loses nothing once there is space', async () => {
  const { storage, store } = await openSeededStore({ entries });
  storage.setDiskFull(true);

  await expect(saveEntries(store, [buildEntry(5_000)])).rejects.toBeInstanceOf(StorageWriteError);
  expect(selectHasWriteFailed(store.getState())).toBe(true);
  expect(getEntries(await restartStore(storage))).toEqual(entries);

  storage.setDiskFull(false);
  await store.dispatch(flushStorage());
  expect(selectHasWriteFailed(store.getState())).toBe(false);
  expect(getEntries(await restartStore(storage))).toEqual([...entries, buildEntry(5_000)]);
});

test('the detail cache is evicted to make room for the library', async () => {
  const storage = await createSeededStorage({ entries });
  storage.values.set('detail:1', 'x'.repeat(200_000));
  const getUsedLength = () => sum([...storage.values.values()].map((value) => value.length));
  const capacity = getUsedLength();
  storage.hooks.beforeWrite = (_key, value) => {
    if (getUsedLength() + value.length > capacity) throw new Error('database or disk is full');
  };

  await saveEntries(await openStore(storage), [buildEntry(5_000)]);
  expect(findKeys(storage, 'detail:')).toEqual([]);
  expect(getEntries(await restartStore(storage))).toHaveLength(1_201);
});

test('a failed write of a cache is not reported and does not block the library', async () => {
  const { storage, store } = await openSeededStore({});
  storage.hooks.beforeWrite = (key) => key.startsWith('metadata') && Promise.reject(new Error('I/O error'));

  store.dispatch(metadataReceived({ results: [buildAnime(1)], receivedAt: LATER_TIMESTAMP }));
  await saveEntries(store, [buildEntry(1)]);
  expect(selectHasWriteFailed(store.getState())).toBe(false);
  expect(getEntries(await restartStore(storage))).toEqual([buildEntry(1)]);
});

test('an invalid entry never replaces a valid commit', async () => {
  const { storage, store } = await openSeededStore({ entries });
  await expect(saveEntries(store, [buildEntry(1, { watchedEpisodes: NaN })])).rejects.toBeInstanceOf(
    StorageWriteError,
  );
  expect(getEntries(await restartStore(storage))).toEqual(entries);
});

test.each([
  ['the first commit', []],
  ['a later commit', entries],
])('ending the process at any step of %s leaves the old or the new state', async (_name, storedEntries) => {
  const { storage, store } = await openSeededStore({ entries: storedEntries });
  const oldLibrary = store.getState().library;
  const snapshots: Map<string, string>[] = [];
  const takeSnapshot = () => snapshots.push(new Map(storage.values));
  Object.assign(storage.hooks, { beforeWrite: takeSnapshot, beforeRemove: takeSnapshot });

  store.dispatch(entriesEdited(entries.map((entry) => ({ ...entry, status: 'watching' }))));
  // A flush in the middle of a turn does not separate the turn's actions.
  const flushPromise = store.dispatch(flushStorage());
  store.dispatch(
    importSnapshotReplaced({ 1: { previousEntry: buildEntry(1), importedUpdatedAt: LATER_TIMESTAMP } }),
  );
  await flushPromise;
  takeSnapshot();

  const newLibrary = store.getState().library;
  const libraries = await Promise.all(
    snapshots.map(async (values) => (await restartStore({ values })).getState().library),
  );
  expect(libraries.length).toBeGreaterThan(5);
  for (const library of libraries) expect([oldLibrary, newLibrary]).toContainEqual(library);
  expect(libraries.at(-1)).toEqual(newLibrary);
});

test('the shards of an interrupted commit are removed at the next launch', async () => {
  const storage = await createSeededStorage({ entries });
  const committedValues = new Map(storage.values);
  storage.values.set('library:orphan', '{}');
  const store = await openStore(storage);
  await store.dispatch(flushStorage());
  expect(storage.values).toEqual(committedValues);
});

test('a manifest write that is rejected after it took effect loses nothing', async () => {
  const { storage, store } = await openSeededStore({ entries });
  storage.hooks.beforeWrite = (key, value) => {
    if (key !== 'library') return;
    storage.hooks.beforeWrite = undefined;
    storage.values.set(key, value);
    throw new Error('I/O error');
  };
  await saveEntries(store, [buildEntry(5_000)]);
  expect(getEntries(await restartStore(storage))).toEqual([...entries, buildEntry(5_000)]);
});

test('a library that vanishes from storage while the app runs is written again in full', async () => {
  const { storage, store } = await openSeededStore({ entries });
  storage.values.clear();
  await saveEntries(store, [buildEntry(5_000)]);
  expect(getEntries(await restartStore(storage))).toEqual([...entries, buildEntry(5_000)]);
});
