import { range } from 'es-toolkit';

import { openAppStore } from '@/storage/persistence/openAppStore';
import { listRestorePoints } from '@/storage/restorePoints/readRestorePoints';
import { selectImportUndo } from '@/store/backup/backupSelectors';
import { importEntries, undoImport } from '@/store/backup/importEntries';
import type { AppStore } from '@/store/createAppStore';
import { entriesEdited } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import { flushStorage } from '@/store/storage/storageThunks';

import { buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';
import { createMemoryStorage } from '../../../fakes/createMemoryStorage';

const INITIAL_ANIME_IDS = range(1, 601);
const IMPORTED_ANIME_IDS = range(1001, 2201);

const getAnimeIds = (store: AppStore) => selectEntries(store.getState()).map((entry) => entry.animeId);

function restartApp(values: Map<string, string>) {
  return openAppStore(createFakeServices({ storage: createMemoryStorage(new Map(values)) }));
}

/** Returns the storage contents before each write or removal of an import, and after the last one. */
async function recordImportWrites() {
  const storage = createMemoryStorage();
  const store = await openAppStore(createFakeServices({ storage }));
  store.dispatch(entriesEdited(INITIAL_ANIME_IDS.map((animeId) => buildEntry(animeId))));
  await store.dispatch(flushStorage());

  const intermediateValues: Map<string, string>[] = [];
  const recordValues = () => intermediateValues.push(new Map(storage.values));
  Object.assign(storage.hooks, { beforeWrite: recordValues, beforeRemove: recordValues });
  const entries = IMPORTED_ANIME_IDS.map((animeId) => buildEntry(animeId));
  store.dispatch(importEntries({ format: 'json', entries }, 'replace'));
  await store.dispatch(flushStorage());
  return { intermediateValues, finalValues: storage.values };
}

test('an app killed at any write restarts with all of the import or none of it', async () => {
  const { intermediateValues, finalValues } = await recordImportWrites();
  const undoCounts = new Set<number>();
  for (const values of [...intermediateValues, finalValues]) {
    const store = await restartApp(values);
    const undoCount = selectImportUndo(store.getState()).changes.length;
    undoCounts.add(undoCount);
    expect(getAnimeIds(store)).toEqual(undoCount === 0 ? INITIAL_ANIME_IDS : IMPORTED_ANIME_IDS);
  }
  expect([...undoCounts]).toEqual([0, INITIAL_ANIME_IDS.length + IMPORTED_ANIME_IDS.length]);
});

test('the last import can be undone after a restart', async () => {
  const store = await restartApp((await recordImportWrites()).finalValues);
  store.dispatch(undoImport());
  await store.dispatch(flushStorage());
  expect(getAnimeIds(store)).toEqual(INITIAL_ANIME_IDS);
});

test('a restore point holds the library from before the import', async () => {
  const restorePoints = await listRestorePoints(
    createMemoryStorage((await recordImportWrites()).finalValues),
  );
  expect(restorePoints.filter(({ reason }) => reason === 'import')).toMatchObject([
    { entryCount: INITIAL_ANIME_IDS.length },
  ]);
});
