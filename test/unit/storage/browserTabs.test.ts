import { IDBFactory } from 'fake-indexeddb';

import { createIndexedDbStorage } from '@/storage/adapters/createIndexedDbStorage';
import type { AppStore } from '@/store/createAppStore';
import { entriesReconciled } from '@/store/library/entriesSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { eraseStorage, flushStorage } from '@/store/storage/storageThunks';
import { accountLinked } from '@/store/sync/syncProgressSlice';
import { selectRecentChanges } from '@/store/undo/recentChangesSlice';
import { recordSyncChanges } from '@/store/undo/recordChange';

import { buildEntries, getEntries, LATER_TIMESTAMP, openStore, saveEntries } from './support';
import { buildEntry } from '../../fakes/builders';

const channels: BroadcastChannel[] = [];

/** Tabs with different channel names share the database but receive none of each other's notifications. */
async function openTab(channelName = `channel-${channels.length}`) {
  const channel = new BroadcastChannel(channelName);
  channels.push(channel);
  const storage = createIndexedDbStorage(channel);
  return { ...(await openStore(storage)), storage };
}

function waitForEntryCount(store: AppStore, entryCount: number): Promise<void> {
  return new Promise((resolve) => {
    const checkCount = () => getEntries(store).length === entryCount && resolve();
    store.subscribe(checkCount);
    checkCount();
  });
}

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
});
afterAll(() => channels.forEach((channel) => channel.close()));

test('simultaneous edits in two tabs are all kept', async () => {
  const tabs = [await openTab(), await openTab()];
  const entries = buildEntries(12);
  await Promise.all(
    tabs.map(async (tab, tabIndex) => {
      for (const entry of entries.filter(({ animeId }) => animeId % 2 === tabIndex))
        await saveEntries(tab, [entry]);
    }),
  );
  const nextTab = await openTab();
  expect(getEntries(nextTab)).toEqual(entries);
  expect(await nextTab.storage.getAllKeys()).toEqual(['library', expect.stringMatching(/^library:/)]);
});

test('the newer edit of each field group wins, whichever tab writes last', async () => {
  const [firstTab, secondTab] = [await openTab(), await openTab()];
  await saveEntries(firstTab, [buildEntry(1, { status: 'watching', updatedAt: LATER_TIMESTAMP })]);
  await saveEntries(secondTab, [buildEntry(1, { userScore: 3 })]);
  expect(getEntries(secondTab)).toMatchObject([
    { status: 'watching', updatedAt: LATER_TIMESTAMP, userScore: 3 },
  ]);
  expect(getEntries(await openTab())).toEqual(getEntries(secondTab));
});

test('a stale tab does not bring back a purged entry or an old preference', async () => {
  const firstTab = await openTab();
  await saveEntries(firstTab, buildEntries(2));
  const staleTab = await openTab();
  firstTab.dispatch(entriesReconciled({ entries: [], purgedAnimeIds: [1] }));
  firstTab.dispatch(settingsChanged({ titleLang: 'en' }));
  await firstTab.dispatch(flushStorage());

  staleTab.dispatch(settingsChanged({ appLanguage: 'ja' }));
  await saveEntries(staleTab, [buildEntry(3)]);
  const nextTab = await openTab();
  expect(getEntries(nextTab)).toEqual([buildEntry(2), buildEntry(3)]);
  expect(nextTab.getState().settings).toMatchObject({ titleLang: 'en', appLanguage: 'ja' });
});

test("a tab shows another tab's edit without writing it again", async () => {
  const [firstTab, secondTab] = [await openTab('edit'), await openTab('edit')];
  const compareAndSet = jest.spyOn(secondTab.storage, 'compareAndSet');
  await saveEntries(firstTab, buildEntries(3));
  await waitForEntryCount(secondTab, 3);
  await secondTab.dispatch(flushStorage());
  expect(getEntries(secondTab)).toEqual(buildEntries(3));
  expect(compareAndSet).not.toHaveBeenCalled();
});

test('erasing in one tab empties the other', async () => {
  const [firstTab, secondTab] = [await openTab('erase'), await openTab('erase')];
  await saveEntries(secondTab, buildEntries(3));
  await firstTab.dispatch(eraseStorage());
  await waitForEntryCount(secondTab, 0);
  await secondTab.dispatch(flushStorage());
  expect(await secondTab.storage.getAllKeys()).toEqual([]);
});

test('the pending edits of both tabs stay pending', async () => {
  const firstTab = await openTab();
  firstTab.dispatch(accountLinked({ uid: 'uid', entries: [] }));
  await firstTab.dispatch(flushStorage());
  const secondTab = await openTab();

  await saveEntries(firstTab, [buildEntry(1, { updatedAt: LATER_TIMESTAMP }), buildEntry(2)]);
  await saveEntries(secondTab, [buildEntry(1), buildEntry(3)]);
  const { entries, syncProgress } = (await openTab()).getState().library;
  expect(Object.keys(syncProgress.pendingVersions)).toEqual(['1', '2', '3']);
  expect(entries[1]?.updatedAt).toBe(LATER_TIMESTAMP);
});

test('merges that two tabs record in the same second are both kept', async () => {
  const tabs = [await openTab(), await openTab()];
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(LATER_TIMESTAMP));
  for (const [tabIndex, tab] of tabs.entries()) {
    const entry = buildEntry(tabIndex + 1, { updatedAt: LATER_TIMESTAMP });
    const previousEntry = buildEntry(tabIndex + 1, { watchedEpisodes: 6 });
    tab.dispatch(recordSyncChanges([{ previousEntry, entry }]));
  }
  nowSpy.mockRestore();
  for (const tab of tabs) await tab.dispatch(flushStorage());
  const recentChanges = selectRecentChanges((await openTab()).getState());
  const animeIds = recentChanges.flatMap(({ changes }) => changes.map(({ entry }) => entry.animeId));
  expect(animeIds.sort()).toEqual([1, 2]);
});
