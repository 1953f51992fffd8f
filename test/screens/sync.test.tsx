import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Services } from '@/services/services';
import { editEntries } from '@/store/library/editEntries';
import { selectEntries } from '@/store/library/librarySelectors';
import { SyncError } from '@/sync/SyncClient';

import { advanceTime, pressButton, renderApp } from './support/renderApp';
import { buildEntry } from '../fakes/builders';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { createFakeSyncService } from '../fakes/createFakeSyncService';

async function pressText(text: string) {
  fireEvent.press(screen.getAllByText(text).at(-1)!);
  await advanceTime(500);
}

async function renderSetupSheet(services?: Partial<Services>) {
  const sync = createFakeSyncService();
  const networkMonitor = createFakeNetworkMonitor();
  const { store } = await renderApp({
    path: '/settings',
    entries: [buildEntry(1), buildEntry(2)],
    services: { sync, networkMonitor, ...services },
  });
  expect(await screen.findByTestId('storage-mode-local')).toBeChecked();
  await pressText('Cloud sync');
  return {
    sync,
    networkMonitor,
    store,
    getStatuses: () => selectEntries(store.getState()).map(({ status }) => status),
  };
}

const getStatusLabel = () => screen.getByTestId('sync-status');

it('loads no client before "Start syncing", then shows a code that can be copied and replaced', async () => {
  const { sync } = await renderSetupSheet();
  expect(sync.usage.loadCount).toBe(0);
  await pressText('Start syncing');
  expect(screen.getByTestId('sync-code')).toHaveTextContent('TEST-1K7M-0K7M-0K7M-0K7M');
  await pressText('Copy code');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await pressText('Replace code');
  await pressText('Replace code');
  expect(screen.getByTestId('sync-code')).toHaveTextContent(/^TEST-2/);
  await pressButton('Close');
  expect(getStatusLabel()).toHaveTextContent('Synced');
});

it('names the fault in a typed code, and keeps the further progress on joining', async () => {
  const { sync, getStatuses } = await renderSetupSheet();
  sync.server.writeEntries(sync.server.createAccount().signIn, [
    { entry: buildEntry(1, { status: 'completed' }), revision: 1 },
  ]);
  await pressText('I have a sync code');
  for (const [code, expectedText] of [
    ['TEST', /This one has 4/],
    ['A'.repeat(20), /No library has this code/],
    ['ｔｅｓｔ lk7m-Ok7m ok7m-0k7m', /Which version should be kept/],
  ] as const) {
    fireEvent.changeText(screen.getByTestId('sync-code-input'), code);
    fireEvent(screen.getByTestId('sync-code-input'), 'submitEditing');
    await advanceTime(500);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
  await pressText('Merge libraries');
  expect(getStatuses()).toEqual(['completed', 'want']);
  expect(getStatusLabel()).toHaveTextContent('Synced');
});

it('reports pending edits, an error with its reason, and a deleted account', async () => {
  const { sync, networkMonitor, store, getStatuses } = await renderSetupSheet();
  await pressText('Start syncing');
  await pressButton('Close');
  act(() => {
    networkMonitor.setOnline(false);
    store.dispatch(editEntries([{ animeId: 1 }, { animeId: 2 }], { type: 'status', status: 'watching' }));
  });
  expect(getStatusLabel()).toHaveTextContent('Pending 2');

  sync.hooks.beforeRequest = () => Promise.reject(new SyncError('unreachable'));
  act(() => networkMonitor.setOnline(true));
  expect(await screen.findByText('The sync service could not be reached.')).toBeOnTheScreen();
  sync.hooks.beforeRequest = undefined;
  await pressText('Try again');
  expect(getStatusLabel()).toHaveTextContent('Synced');

  sync.server.deleteCloudData(sync.server.redeemSyncCode('TEST1K7M0K7M0K7M0K7M'));
  await advanceTime(500);
  expect(getStatusLabel()).toHaveTextContent('Cloud unavailable — stored locally');
  await pressText('Reconnect');
  expect(screen.getByText('This phone has no working sync code')).toBeOnTheScreen();
  expect([sync.server.accounts.size, getStatuses()]).toEqual([0, ['watching', 'watching']]);
});

it('deletes the cloud data after a confirmation, and keeps the library', async () => {
  const { sync, getStatuses } = await renderSetupSheet();
  await pressText('Start syncing');
  await pressButton('Close');
  await pressText('Delete cloud data');
  expect(sync.server.accounts.size).toBe(1);
  await pressText('Delete cloud data');
  expect(screen.getByText('Cloud data deleted')).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByTestId('storage-mode-local')).toBeChecked();
  expect([sync.server.accounts.size, getStatuses()]).toEqual([0, ['want', 'want']]);
});

it('offers English titles after joining a library', async () => {
  const { sync } = await renderSetupSheet();
  sync.server.writeEntries(sync.server.createAccount().signIn, [{ entry: buildEntry(3), revision: 1 }]);
  await pressText('I have a sync code');
  fireEvent.changeText(screen.getByTestId('sync-code-input'), 'TEST-1K7M-0K7M-0K7M-0K7M');
  await pressText('Join');
  await pressButton('Back');
  expect(screen.getByTestId('title-language-offer')).toBeOnTheScreen();
});

it('says in Library that the rows may be outdated, until the cloud has been read', async () => {
  const { networkMonitor } = await renderSetupSheet();
  await pressText('Start syncing');
  await pressButton('Close');
  await advanceTime(500);
  await pressButton('Back');
  act(() => networkMonitor.setOnline(false));
  expect(screen.getByText('Offline, not synced')).toBeOnTheScreen();
  act(() => networkMonitor.setOnline(true));
  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
  await advanceTime(500);
  expect(screen.getByText('Recently updated ↓')).toBeOnTheScreen();
});

it('stops recommending sync in the eviction warning once sync is on', async () => {
  await renderSetupSheet({
    installation: { isStorageEvictable: () => Promise.resolve(true), removeOfflineFiles: jest.fn() },
  });
  await pressText('Start syncing');
  await pressButton('Close');
  expect(screen.getByTestId('eviction-banner')).toHaveTextContent(/The cloud copy would stay/);
});
