import { readCachedDetail } from '@/storage/detailCache';

import storedVersion1 from './storedVersion1.json';
import { openStore, restartStore, saveEntries } from './support';
import { buildEntry } from '../../fakes/builders';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';

// Release 1.0 wrote `storedItems` from `state` and `cachedDetail`.
const { storedItems, state, cachedDetail } = storedVersion1;
const createStorage = () => createMemoryStorage(new Map(Object.entries(storedItems)));

test('every partition of release 1.0 opens whole, without a write', async () => {
  const storage = createStorage();
  const { library, ...otherSlices } = (await openStore(storage)).getState();
  const { library: expectedLibrary, ...expectedSlices } = state;
  const { uid, cursor, pendingVersions } = expectedLibrary.syncProgress;

  expect(otherSlices).toMatchObject(expectedSlices);
  expect(library.entries).toEqual(expectedLibrary.entries);
  expect(library.importSnapshot).toMatchObject(expectedLibrary.importSnapshot);
  expect(library.syncProgress).toMatchObject({ uid, cursor });
  expect(Object.keys(library.syncProgress.pendingVersions)).toEqual(Object.keys(pendingVersions));
  expect(await readCachedDetail(storage, 1)).toMatchObject(cachedDetail);
  expect(Object.fromEntries(storage.values)).toEqual(storedItems);
});

test('the first edit commits the migrated library as version 2', async () => {
  const storage = createStorage();
  const store = await openStore(storage);
  await saveEntries(store, [buildEntry(2)]);
  expect(JSON.parse(storage.values.get('library')!)).toMatchObject({ version: 2 });
  expect((await restartStore(storage)).getState().library).toEqual(store.getState().library);
});
