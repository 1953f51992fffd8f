import { isEqual, range } from 'es-toolkit';
import fc from 'fast-check';

import { importSnapshotReplaced } from '@/store/backup/importSnapshotSlice';
import { editEntries } from '@/store/library/editEntries';
import { entriesEdited, entriesReconciled } from '@/store/library/entriesSlice';
import { metadataReceived } from '@/store/metadata/metadataSlice';
import { initialRootState } from '@/store/rootReducer';
import { scheduleReceived } from '@/store/schedule/scheduleCacheSlice';
import { eraseStorage, flushStorage } from '@/store/storage/storageThunks';
import { accountLinked } from '@/store/sync/syncProgressSlice';
import {
  type LibraryEntry,
  MAX_LIBRARY_ENTRY_COUNT,
  MAX_MERGED_NOTE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WATCH_RECORD_COUNT,
  type WatchRecord,
} from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';

import {
  buildEntries,
  findKeys,
  getEntries,
  LATER_TIMESTAMP,
  openSeededStore,
  openStore,
  restartStore,
  saveEntries,
} from './support';
import { buildAnime, buildEntry } from '../../fakes/builders';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';

test('a launch without an edit writes nothing', async () => {
  const storage = createMemoryStorage();
  await (await openStore(storage)).dispatch(flushStorage());
  expect(storage.values.size).toBe(0);
});

test('an edit is written without a flush', async () => {
  jest.useFakeTimers();
  const storage = createMemoryStorage();
  (await openStore(storage)).dispatch(entriesEdited([buildEntry(1)]));
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(getEntries(await restartStore(storage))).toEqual([buildEntry(1)]);
});

test('one edit in a library of 10,000 entries writes one shard and the manifest', async () => {
  const { storage, store } = await openSeededStore({ entries: buildEntries(10_000) });
  const keyCount = findKeys(storage, 'library').length;
  const writtenKeys: string[] = [];
  storage.hooks.beforeWrite = (key) => writtenKeys.push(key);

  await saveEntries(store, [buildEntry(4_321, { watchedEpisodes: 1 })]);
  expect(writtenKeys).toEqual([expect.stringMatching(/^library:/), 'library']);
  expect([keyCount, findKeys(storage, 'library').length]).toEqual([21, 21]);
});

test('a full library survives a storage that cannot read a value over 2 MB, and none exceeds 1 MB', async () => {
  const storage = createMemoryStorage();
  const getByteCount = (key: string) => Buffer.byteLength(storage.values.get(key) ?? '');
  storage.hooks.beforeRead = (key) =>
    getByteCount(key) > 2_000_000 && Promise.reject(new Error('Row too big to fit into CursorWindow'));
  // Multiples of a power of two would all fall into one shard if shards were chosen by remainder.
  const entries = range(1, MAX_LIBRARY_ENTRY_COUNT + 1).map((index) =>
    buildEntry(index * 1_024, { updatedAt: formatTimestamp(index) }),
  );
  const createLongTitle = (index: number) => `${'長'.repeat(index % 40 === 0 ? 20_000 : 20)}${index}`;

  const store = await openStore(storage);
  store.dispatch(entriesEdited(entries));
  store.dispatch(accountLinked({ uid: 'uid', entries }));
  store.dispatch(
    importSnapshotReplaced(
      Object.fromEntries(
        entries.map((entry) => [entry.animeId, { previousEntry: entry, importedUpdatedAt: LATER_TIMESTAMP }]),
      ),
    ),
  );
  const results = range(1, 1_001).map((animeId) =>
    buildAnime(animeId, { titleJa: createLongTitle(animeId), titleEn: createLongTitle(animeId) }),
  );
  store.dispatch(metadataReceived({ results, receivedAt: LATER_TIMESTAMP }));
  const slots = range(5_000).map((index) => ({
    animeId: null,
    title: `${'番'.repeat(150)}${index}`,
    weekday: index % 7,
    startMinutes: index % 1_800,
    channel: 'TOKYO MX',
    weekStart: '2026-06-01',
  }));
  store.dispatch(scheduleReceived({ slots, fetchedAt: LATER_TIMESTAMP }));
  await store.dispatch(flushStorage());

  expect(Math.max(...[...storage.values.keys()].map(getByteCount))).toBeLessThan(1_000_000);
  const restartedState = (await openStore(storage)).getState();
  expect(Object.keys(restartedState.library.syncProgress.pendingVersions)).toHaveLength(20_000);
  // Jest's own comparison takes seconds at this size.
  expect(isEqual(restartedState, store.getState())).toBe(true);
});

test('any sequence of additions, edits and removals is read back as it was written', async () => {
  const idRangeArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 2_000 }), fc.nat(900))
    .map(([start, length]) => range(start, start + length));
  const stepArbitrary = fc.record({
    editedIds: idRangeArbitrary,
    purgedAnimeIds: idRangeArbitrary,
    fields: fc.record(
      { userScore: fc.integer({ min: 1, max: 10 }), deleted: fc.boolean() },
      { requiredKeys: [] },
    ),
    titleJa: fc.option(fc.string({ unit: 'binary' })),
  });
  const entries = buildEntries(3_000);
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2, maxLength: 5 }), async (steps) => {
      const storage = createMemoryStorage();
      const store = await openStore(storage);
      for (const [index, { editedIds, purgedAnimeIds, fields, titleJa }] of steps.entries()) {
        store.dispatch(
          entriesReconciled({
            entries: editedIds.map((id) => ({ ...entries[id - 1]!, ...fields })),
            purgedAnimeIds,
          }),
        );
        store.dispatch(
          metadataReceived({ results: [buildAnime(index + 1, { titleJa })], receivedAt: LATER_TIMESTAMP }),
        );
        await store.dispatch(flushStorage());
      }
      expect((await restartStore(storage)).getState()).toEqual(store.getState());
    }),
    { numRuns: 15 },
  );
});

test('erasing removes every key, and an edit that was not yet written does not return', async () => {
  const { storage, store } = await openSeededStore({ entries: buildEntries(3), metadata: [buildAnime(1)] });
  storage.values.set('detail:1', '{}');
  store.dispatch(entriesEdited([buildEntry(4)]));
  await store.dispatch(eraseStorage());
  await store.dispatch(flushStorage());
  expect(storage.values.size).toBe(0);
  const api = {
    ...initialRootState.api,
    config: { ...initialRootState.api.config, middlewareRegistered: true },
  };
  expect(store.getState()).toEqual(expect.objectContaining({ ...initialRootState, api }));
});

function addJsonFields(entry: LibraryEntry, fieldsJson: string): LibraryEntry {
  return JSON.parse(`{${fieldsJson},${JSON.stringify(entry).slice(1)}`) as LibraryEntry;
}

test('no value exceeds 1 MB or splits a character, whatever the size of the rows', async () => {
  const buildLog = (recordCount: number) =>
    range(1, recordCount + 1).map((index): WatchRecord => ['2026-05-01', index * 2, index * 2]);
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  await saveEntries(store, [
    ...range(1, 501).map((animeId) =>
      buildEntry(animeId, {
        note: String(animeId).padEnd(MAX_NOTE_LENGTH, '長'),
        watchedEpisodes: 2_000,
        watchLog: buildLog(animeId),
      }),
    ),
    buildEntry(501, {
      note: '\u0001'.repeat(MAX_MERGED_NOTE_LENGTH),
      watchedEpisodes: 20_000,
      watchLog: buildLog(MAX_WATCH_RECORD_COUNT),
    }),
    addJsonFields(buildEntry(502), `"laterField":"${'😀a'.repeat(400_000)}"`),
  ]);
  store.dispatch(editEntries([{ animeId: 501 }, { animeId: 502 }], { type: 'score', userScore: 9 }));
  await store.dispatch(flushStorage());

  const values = [...storage.values.values()];
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  expect(values.every((value) => Buffer.from(value).toString() === value)).toBe(true);
  expect(isEqual((await restartStore(storage)).getState(), store.getState())).toBe(true);
}, 60_000);

test.each(['laterField', '__proto__', 'constructor', ''])(
  'an unknown field named "%s" survives storage and an edit',
  async (name) => {
    const { storage, store } = await openSeededStore({
      entries: [addJsonFields(buildEntry(1), `"${name}":{"note":"kept"}`), buildEntry(2)],
    });
    store.dispatch(editEntries([{ animeId: 1 }], { type: 'progress', watchedEpisodes: 1 }));
    await store.dispatch(flushStorage());

    const [entry, otherEntry] = getEntries(await restartStore(storage));
    expect(Object.entries(entry!)).toContainEqual([name, { note: 'kept' }]);
    expect([entry?.watchedEpisodes, entry?.note]).toEqual([1, undefined]);
    expect(Object.keys(otherEntry!).sort()).toEqual(Object.keys(buildEntry(2)).sort());
  },
);
