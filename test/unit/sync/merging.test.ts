import { importEntries, undoImport } from '@/store/backup/importEntries';
import { selectPendingChanges, selectPendingCount } from '@/store/sync/syncSelectors';
import { joinChoicesMade } from '@/store/sync/syncStatusSlice';
import { joinWithCode, pauseSync, resumeSync } from '@/sync/engine/syncAccount';
import { SyncError } from '@/sync/SyncClient';
import { OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import {
  advanceTime,
  type FakePhone,
  installFakeClock,
  reconnectPhone,
  startLinkedPhones,
  startPhone,
  WATCHING_ENTRY,
} from './syncHelpers';
import { buildEntry } from '../../fakes/builders';
import { undoLastEdit } from '../../fakes/undoLastEdit';

const importTrackerFile = () =>
  importEntries({ format: 'mal', entries: [buildEntry(1, { updatedAt: OLDEST_EDIT_TIME })] }, 'merge');

installFakeClock();

describe('a title that one phone completed stays completed when an offline phone', () => {
  it.each<[string, LibraryEntry[], (phone: FakePhone) => unknown, Partial<LibraryEntry>]>([
    ['merges an old tracker file', [], (phone) => phone.dispatch(importTrackerFile()), {}],
    [
      'adds it and undoes that',
      [],
      (phone) => [phone.setStatus(1, 'want'), phone.dispatch(undoLastEdit())],
      {},
    ],
    [
      'sets only its score',
      [WATCHING_ENTRY],
      (phone) => phone.editEntry(1, { type: 'score', userScore: 9 }),
      { userScore: 9 },
    ],
  ])('%s', async (_name, entries, editOffline, expectedFields) => {
    const { phoneA, phoneB } = await startLinkedPhones(entries);
    phoneB.setOnline(false);
    phoneA.setStatus(1, 'completed');
    await advanceTime();
    editOffline(phoneB);
    await reconnectPhone(phoneB);
    expect(phoneA.getEntries()).toMatchObject([{ status: 'completed', ...expectedFields }]);
    expect(phoneB.getEntries()).toEqual(phoneA.getEntries());
  });
});

it('keeps both of two simultaneous writes to different groups, and both notes', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
  phoneA.editEntry(1, { type: 'score', userScore: 9 });
  phoneA.editEntry(1, { type: 'note', note: 'from A' });
  phoneB.editEntry(1, { type: 'tags', addedTags: ['泣ける'], removedTags: [] });
  phoneB.editEntry(1, { type: 'note', note: 'from B' });
  await advanceTime();
  expect(phoneA.getEntries()).toMatchObject([
    { userScore: 9, tags: ['泣ける'], note: 'from A\n\n---\n\nfrom B' },
  ]);
  expect(phoneB.getEntries()).toEqual(phoneA.getEntries());
});

it('keeps an unknown field through an edit', async () => {
  const { server, phoneA, phoneB } = await startLinkedPhones([
    Object.assign({ mood: 'calm' }, WATCHING_ENTRY),
  ]);
  phoneB.editEntry(1, { type: 'progress', watchedEpisodes: 4 });
  await advanceTime();
  expect(server.getEntries(phoneA.getUid())).toMatchObject([{ watchedEpisodes: 4, mood: 'calm' }]);
});

describe('undo', () => {
  it('of changes in Local only restores the exact state, and sends nothing', async () => {
    const { phoneA } = await startLinkedPhones([WATCHING_ENTRY, buildEntry(2)]);
    phoneA.dispatch(pauseSync());
    const { library } = phoneA.getState();
    phoneA.setStatus(1, 'completed');
    phoneA.editEntry(2, { type: 'remove' });
    phoneA.setStatus(3, 'want');
    expect(selectPendingChanges(phoneA.getState())).toEqual({ changed: [1], removed: [2], added: [3] });
    await phoneA.restartApp();
    for (let index = 0; index < 3; index += 1) phoneA.dispatch(undoLastEdit());
    expect(phoneA.getState().library).toEqual(library);

    phoneA.sync.usage.requestNames = [];
    phoneA.dispatch(resumeSync());
    await advanceTime();
    expect(phoneA.sync.usage.requestNames).toEqual(['unlockLibrary', 'subscribe']);
  });

  it('supersedes a write whose response was lost', async () => {
    const { phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
    phoneA.sync.hooks.beforeRequest = (name) =>
      name !== 'writeEntry' && Promise.reject(new SyncError('unreachable'));
    phoneA.sync.hooks.beforeResponse = () => Promise.reject(new SyncError('unreachable'));
    phoneA.setStatus(1, 'completed');
    await advanceTime();
    expect([phoneB.getLibrary(), selectPendingCount(phoneA.getState())]).toEqual([{ 1: 'completed' }, 1]);

    phoneA.dispatch(undoLastEdit());
    phoneA.sync.hooks.beforeRequest = phoneA.sync.hooks.beforeResponse = undefined;
    await advanceTime(2_000);
    expect(phoneB.getEntries()).toMatchObject([{ status: 'watching', watchedEpisodes: 3 }]);
  });

  it('of a synced import does not block the same import after a restart', async () => {
    const { phoneA, phoneB } = await startLinkedPhones();
    for (const thunk of [importTrackerFile(), undoImport(), importTrackerFile()]) {
      await phoneA.restartApp();
      phoneA.dispatch(thunk);
      await advanceTime();
    }
    expect([phoneA.getLibrary(), phoneB.getLibrary()]).toEqual([{ 1: 'want' }, { 1: 'want' }]);
  });
});

it.each(['removal', 'note'])(
  'keeps a title with a note written after its removal, when the %s was made offline',
  async (offlineEdit) => {
    const { phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
    const offlinePhone = offlineEdit === 'removal' ? phoneA : phoneB;
    offlinePhone.setOnline(false);
    phoneA.editEntry(1, { type: 'remove' });
    await advanceTime();
    phoneB.editEntry(1, { type: 'note', note: 'later' });
    await reconnectPhone(offlinePhone);
    for (const phone of [phoneA, phoneB])
      expect(phone.getEntries()).toMatchObject([{ watchedEpisodes: 3, note: 'later' }]);
  },
);

describe('an offline completion survives a later change that was sent and then reverted', () => {
  const replaceLibrary = (entries: LibraryEntry[]) => importEntries({ format: 'json', entries }, 'replace');

  it.each<[string, LibraryEntry[], (phone: FakePhone) => unknown]>([
    ['by undoing a move', [WATCHING_ENTRY], (phone) => phone.dispatch(undoLastEdit())],
    ['by undoing an addition', [], (phone) => phone.dispatch(undoLastEdit())],
    [
      'by a Replace with the title',
      [WATCHING_ENTRY],
      (phone) => phone.dispatch(replaceLibrary([WATCHING_ENTRY])),
    ],
    ['by a Replace without the title', [WATCHING_ENTRY], (phone) => phone.dispatch(replaceLibrary([]))],
  ])('%s', async (_name, entries, revertChange) => {
    const { phoneA, phoneB } = await startLinkedPhones(entries);
    phoneB.setOnline(false);
    phoneB.setStatus(1, 'completed');
    await advanceTime();
    phoneA.setStatus(1, 'want');
    await advanceTime();
    revertChange(phoneA);
    await reconnectPhone(phoneB);
    expect([phoneA.getLibrary(), phoneB.getLibrary()]).toEqual([{ 1: 'completed' }, { 1: 'completed' }]);
  });
});

it('undoes on both phones a Replace that removed an old title, after it was sent and both restarted', async () => {
  const content = { userScore: 8, note: 'kept', tags: ['tag'] };
  const oldEntry = buildEntry(1, { ...content, updatedAt: '2025-01-01T00:00:00.000Z' });
  const { phoneA, phoneB } = await startLinkedPhones([oldEntry]);
  phoneA.dispatch(importEntries({ format: 'json', entries: [buildEntry(2)] }, 'replace'));
  await advanceTime();
  for (const phone of [phoneA, phoneB]) await phone.restartApp();
  await advanceTime();
  expect(phoneB.getLibrary()).toEqual({ 2: 'want' });
  phoneA.dispatch(undoImport());
  await advanceTime();
  for (const phone of [phoneA, phoneB])
    expect(phone.getEntries()).toMatchObject([{ animeId: 1, ...content }]);
});

it('keeps the version chosen in joining against an offline edit that the cloud version had replaced', async () => {
  const { server, phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
  phoneB.setOnline(false);
  phoneB.setStatus(1, 'want');
  await advanceTime();
  phoneA.setStatus(1, 'completed');
  await advanceTime();
  const phoneC = await startPhone(server, [buildEntry(1, { status: 'favourite' })]);
  await phoneC.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  phoneC.dispatch(joinChoicesMade({ 1: 'phone' }));
  await reconnectPhone(phoneB);
  for (const phone of [phoneA, phoneB, phoneC]) expect(phone.getLibrary()).toEqual({ 1: 'favourite' });
});
