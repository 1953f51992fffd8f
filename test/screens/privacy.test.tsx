import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { entriesEdited } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import { searchRecorded } from '@/store/search/recentSearchesSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { accountLinked } from '@/store/sync/syncProgressSlice';
import { SyncError } from '@/sync/SyncClient';

import { advanceTime, pressText, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createMemoryStorage } from '../fakes/createMemoryStorage';

async function renderPrivacy({ isLinked = false } = {}) {
  const services = {
    storage: createMemoryStorage(new Map([['detail:1', 'あ'.repeat(1_000)]])),
    files: createFakeFiles(),
    imageCache: { clearImages: jest.fn(() => Promise.resolve()) },
    sync: {
      loadClient: jest.fn(() => Promise.reject(new SyncError('unreachable'))),
      removeSignIn: jest.fn(() => Promise.resolve()),
    },
  };
  const { store } = await renderApp({
    path: '/settings/privacy',
    services,
    entries: [
      buildEntry(1),
      buildEntry(2),
      buildEntry(3, { deleted: true, updatedAt: new Date().toISOString() }),
    ],
    metadata: [buildAnime(1), buildAnime(2)],
    prepareStore(dispatch) {
      dispatch(searchRecorded('frieren'));
      if (isLinked) dispatch(accountLinked({ uid: 'uid', entries: [] }));
    },
  });
  await screen.findByTestId('stored-total-size');
  return { store, ...services };
}

test('shows what is stored, and what the current mode sends', async () => {
  const { store } = await renderPrivacy();
  expect(screen.getByTestId('stored-library')).toHaveTextContent(/2 titles/);
  expect(screen.getByTestId('stored-details')).toHaveTextContent(/1 title3 kB$/);
  expect(screen.getByTestId('stored-preferences')).toHaveTextContent(/1 recent search/);
  expect(screen.getByText(/does not sign in or upload your library/)).toBeOnTheScreen();
  expect(screen.getByText(/sees your IP address/)).toBeOnTheScreen();

  act(() => void store.dispatch(settingsChanged({ storageMode: 'cloud' })));
  await advanceTime(0);
  expect(screen.getByText(/^A random id/)).toBeOnTheScreen();
});

test('"Clear cached data" reports a failure, and removes only caches', async () => {
  const { storage, imageCache } = await renderPrivacy();
  const expectedValues = new Map([...storage.values].filter(([key]) => key !== 'detail:1'));
  imageCache.clearImages.mockRejectedValueOnce(new Error('I/O error'));
  await pressText('Clear cached data');
  expect(screen.getByText('Some cached data could not be cleared')).toBeOnTheScreen();

  await pressText('Clear cached data');
  expect(screen.getByText('Cached data cleared')).toBeOnTheScreen();
  expect(screen.getByTestId('stored-details')).toHaveTextContent(/0 titles0 B$/);
  expect(storage.values).toEqual(expectedValues);
});

test('"Erase everything" asks first, offers an export, and leaves no key, file or image', async () => {
  const { store, storage, files, imageCache, sync } = await renderPrivacy();
  await pressText('Erase everything');
  await pressText('Cancel');
  expect(selectEntries(store.getState())).toHaveLength(2);

  await pressText('Erase everything');
  expect(screen.queryByText('And the cloud copy?')).toBeNull();
  await pressText('Export a backup first');
  expect(files.sharedFiles).toHaveLength(1);
  await pressText('Erase');
  await advanceTime(60_000);
  expect(screen.getByText('Everything was erased')).toBeOnTheScreen();
  expect([...storage.values.keys()]).toEqual([]);
  expect(files.sharedFiles).toEqual([]);
  expect(imageCache.clearImages).toHaveBeenCalledTimes(1);
  expect(sync.loadClient).not.toHaveBeenCalled();
});

test('nothing is erased when the cloud copy cannot be deleted, until the viewer chooses to keep it', async () => {
  const { storage, sync } = await renderPrivacy({ isLinked: true });
  const originalValues = new Map(storage.values);
  await pressText('Erase everything');
  await pressText('Delete the cloud copy too');
  await pressText('Erase');
  expect(screen.getByText(/^The cloud copy could not be deleted/)).toBeOnTheScreen();
  expect(storage.values).toEqual(originalValues);

  await pressText('Keep the cloud copy');
  await pressText('Erase');
  expect(sync.removeSignIn).toHaveBeenCalledTimes(1);
  expect([...storage.values.keys()]).toEqual([]);
});

test('an edit is written when the app enters the background, where timers stop', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { store, storage } = await renderPrivacy();
  const originalManifest = storage.values.get('library');
  const manifestWritten = new Promise((resolve) => {
    storage.hooks.beforeRemove = resolve;
  });
  await act(async () => {
    store.dispatch(entriesEdited([buildEntry(4)]));
    for (const [, listener] of addEventListener.mock.calls) listener('background');
    await manifestWritten;
  });
  expect(storage.values.get('library')).not.toBe(originalManifest);
});
