import { delay, range } from 'es-toolkit';

import { entriesEdited } from '@/store/library/entriesSlice';
import { FIRST_REFUSAL_DELAY_MS, syncRetryRequested } from '@/store/sync/syncStatusSlice';
import { uploadMissingTitles } from '@/sync/engine/readWholeLibrary';
import { SyncError } from '@/sync/SyncClient';
import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import { MAX_SYNCED_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { advanceTime, installFakeClock, startLinkedPhones } from './syncHelpers';
import { buildEntry } from '../../fakes/builders';

jest.mock('@mitacho/core/library/libraryEntry', () => ({
  ...jest.requireActual<object>('@mitacho/core/library/libraryEntry'),
  MAX_SYNCED_ENTRY_COUNT: 100,
}));

const buildEntries = (animeIds: number[]) => animeIds.map((animeId) => buildEntry(animeId));

installFakeClock();

describe('a lost cloud library', () => {
  it.each([1, 28])(
    'removes nothing from a phone that was away for %i days, and can be uploaded',
    async (dayCount) => {
      const animeIds = range(1, 21);
      const { server, phoneA, phoneB } = await startLinkedPhones(buildEntries(animeIds));
      phoneA.stopApp();
      server.accounts.get(phoneA.getUid())?.documents.clear();
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      for (let launchIndex = 0; launchIndex < 2; launchIndex += 1) {
        await phoneB.restartApp();
        await advanceTime();
        expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds, mayBeRemoved: false });
        expect(phoneB.getEntries()).toHaveLength(20);
      }

      phoneB.dispatch(uploadMissingTitles(animeIds));
      await advanceTime();
      expect(phoneB.getStatus()).toEqual({ type: 'synced' });
      expect(server.getEntries(phoneB.getUid())).toEqual(buildEntries(animeIds));
    },
  );

  it('is not mistaken for removals when one title was removed and purged', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones(buildEntries([1, 2, 3]));
    phoneB.setOnline(false);
    phoneA.editEntry(1, { type: 'remove' });
    await advanceTime();
    jest.setSystemTime(Date.now() + 40 * DAY_MS);
    server.purgeTombstones();
    server.accounts.get(phoneA.getUid())?.documents.clear();
    phoneB.setOnline(true);
    await advanceTime();
    expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [1, 2, 3], mayBeRemoved: false });
  });

  it('loses no title when as many tombstones of other titles were purged', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones(buildEntries([1]));
    phoneB.setOnline(false);
    phoneA.setStatus(2, 'want');
    phoneA.editEntry(2, { type: 'remove' });
    await advanceTime();
    jest.setSystemTime(Date.now() + 40 * DAY_MS);
    expect(server.purgeTombstones()).toHaveLength(1);
    server.accounts.get(phoneA.getUid())?.documents.clear();
    phoneB.setOnline(true);
    await advanceTime();
    expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [1], mayBeRemoved: true });
    expect(phoneB.getLibrary()).toEqual({ 1: 'want' });
  });
});

describe("the next day's first session", () => {
  /** Both phones add and remove titles while `phoneB` is offline for a day. */
  async function reconnectAfterEdits(lostAnimeIds: number[]) {
    const { server, phoneA, phoneB } = await startLinkedPhones(buildEntries(range(1, 21)));
    phoneA.editEntry(1, { type: 'remove' });
    await advanceTime();
    phoneB.setOnline(false);
    phoneA.editEntry(2, { type: 'remove' });
    for (const animeId of [21, 22]) phoneA.setStatus(animeId, 'want');
    for (const animeId of [3, 4]) phoneB.editEntry(animeId, { type: 'remove' });
    for (const animeId of [5, 23]) phoneB.setStatus(animeId, 'watching');
    await advanceTime();
    phoneA.stopApp();
    for (const { id } of buildEntries(lostAnimeIds))
      server.accounts.get(phoneB.getUid())?.documents.delete(id);
    jest.setSystemTime(Date.now() + DAY_MS);
    phoneB.sync.usage.readDocumentCount = 0;
    phoneB.setOnline(true);
    await advanceTime();
    return { server, phoneB };
  }

  it('reads only the changed documents when none is lost', async () => {
    const { phoneB } = await reconnectAfterEdits([]);
    expect(phoneB.getStatus()).toEqual({ type: 'synced' });
    // The count and the listener each read the three of `phoneA`. The listener also reads the four of `phoneB`.
    expect(phoneB.sync.usage.readDocumentCount).toBe(10);
  });

  it('finds one lost document, although another phone added as many', async () => {
    const { phoneB } = await reconnectAfterEdits([12]);
    expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [12], mayBeRemoved: false });
  });

  it('uploads a lost title that has an unsent edit', async () => {
    const { server, phoneB } = await reconnectAfterEdits([5]);
    expect(phoneB.getStatus()).toEqual({ type: 'synced' });
    expect(server.getEntries(phoneB.getUid())).toContainEqual(phoneB.getState().library.entries[5]);
  });
});

it('finds one lost document over a slow connection', async () => {
  const { server, phoneB } = await startLinkedPhones(buildEntries([1, 2]));
  phoneB.setOnline(false);
  phoneB.sync.hooks.beforeRequest = () => delay(4_000);
  server.accounts.get(phoneB.getUid())?.documents.delete(buildEntry(2).id);
  jest.setSystemTime(Date.now() + DAY_MS);
  phoneB.setOnline(true);
  await advanceTime(30_000);
  expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [2], mayBeRemoved: false });
});

describe.each<[string, () => Promise<never>]>([
  ['has no index', () => Promise.reject(new SyncError('unexpected'))],
  ['is refused', () => Promise.reject(new SyncError('refused'))],
  ['never responds', () => new Promise(() => undefined)],
])('when the daily count %s', (_name, failCount) => {
  async function startNextDay() {
    const phones = await startLinkedPhones(buildEntries([1, 2]));
    phones.phoneB.setOnline(false);
    phones.phoneB.sync.hooks.beforeRequest = (name) => name === 'countTitles' && failCount();
    jest.setSystemTime(Date.now() + DAY_MS);
    return phones;
  }

  it('edits are still sent and received', async () => {
    const { phoneA, phoneB } = await startNextDay();
    phoneA.setStatus(1, 'watching');
    phoneB.setStatus(2, 'completed');
    phoneB.setOnline(true);
    await advanceTime(4_000);
    expect(phoneB.getStatus()).toEqual({ type: 'synced' });
    for (const phone of [phoneA, phoneB])
      expect(phone.getLibrary()).toEqual({ 1: 'watching', 2: 'completed' });
  });

  it('a lost cloud library is still found', async () => {
    const { server, phoneB } = await startNextDay();
    server.accounts.get(phoneB.getUid())?.documents.clear();
    phoneB.setOnline(true);
    await advanceTime(4_000);
    expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [1, 2], mayBeRemoved: false });
  });
});

describe('refused documents', () => {
  const refusedAnimeIds = range(2, 62);

  async function startWithRefusals() {
    const phones = await startLinkedPhones();
    for (const animeId of refusedAnimeIds) phones.server.refusedAnimeIds.add(animeId);
    phones.phoneA.dispatch(entriesEdited(buildEntries([1, ...refusedAnimeIds])));
    await advanceTime();
    return phones;
  }

  it('are reported, delay no other edit, and are retried twice in the first hour', async () => {
    const { phoneA, phoneB } = await startWithRefusals();
    const blockedTitles = refusedAnimeIds.map((animeId) => ({ animeId, reason: 'refused' }));
    expect(phoneA.getStatus()).toEqual({ type: 'incomplete', blockedTitles });
    expect(phoneA.getState().settings.syncState).toBe('error');

    phoneA.sync.usage.requestNames = [];
    for (let minute = 0; minute < 60; minute += 1) {
      jest.advanceTimersByTime(MINUTE_MS);
      await advanceTime(300);
    }
    expect(phoneA.sync.usage.requestNames.filter((name) => name.startsWith('write'))).toHaveLength(
      2 * refusedAnimeIds.length,
    );
    phoneA.setStatus(1, 'completed');
    await advanceTime(200);
    expect(phoneB.getLibrary()).toEqual({ 1: 'completed' });
  });

  it.each(['backoff', 'request'])('are sent again on %s', async (trigger) => {
    const { server, phoneA, phoneB } = await startWithRefusals();
    server.refusedAnimeIds.clear();
    if (trigger === 'request') phoneA.dispatch(syncRetryRequested());
    else jest.advanceTimersByTime(FIRST_REFUSAL_DELAY_MS);
    await advanceTime();
    expect([phoneA.getStatus().type, phoneB.getEntries().length]).toEqual(['synced', 61]);
  });
});

it('never overwrites an unreadable document, syncs the others, and merges it after an update', async () => {
  const { server, phoneA, phoneB } = await startLinkedPhones(buildEntries([1, 2]));
  const newerEntry = buildEntry(1, { status: 'favourite', updatedAt: new Date().toISOString() });
  server.writeAsOtherRelease(phoneA.getUid(), newerEntry, { schemaVersion: 2, isUnreadable: true });
  phoneA.editEntry(1, { type: 'score', userScore: 8 });
  phoneA.setStatus(2, 'watching');
  await advanceTime();
  await phoneA.restartApp();
  await advanceTime();
  expect(phoneA.getStatus()).toEqual({
    type: 'incomplete',
    blockedTitles: [{ animeId: 1, reason: 'unreadable' }],
  });
  expect(server.getEntries(phoneA.getUid())[0]).toEqual(newerEntry);
  expect(phoneB.getLibrary()).toEqual({ 1: 'want', 2: 'watching' });

  for (const document of server.accounts.get(phoneA.getUid())?.documents.values() ?? [])
    document.isUnreadable = false;
  await phoneA.restartApp();
  await advanceTime();
  expect(phoneB.getEntries()[0]).toMatchObject({ status: 'favourite', userScore: 8 });
  expect([phoneA.getStatus().type, phoneB.getStatus().type]).toEqual(['synced', 'synced']);
});

it('leaves in the cloud the titles that a backup could not hold, until there is room', async () => {
  const { phoneA, phoneB } = await startLinkedPhones(buildEntries(range(1, MAX_SYNCED_ENTRY_COUNT + 1)));
  phoneA.setStatus(500, 'want');
  await advanceTime();
  expect(phoneB.getStatus()).toEqual({
    type: 'incomplete',
    blockedTitles: [{ animeId: 500, reason: 'libraryFull' }],
  });

  phoneB.editEntry(1, { type: 'remove' });
  phoneB.dispatch(syncRetryRequested());
  await advanceTime();
  expect(phoneB.getEntries()).toEqual(phoneA.getEntries());
});
