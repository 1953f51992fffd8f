import { range } from 'es-toolkit';

import { entriesEdited } from '@/store/library/entriesSlice';
import { selectStoppedSyncType } from '@/store/sync/syncSelectors';
import { syncRetryRequested } from '@/store/sync/syncStatusSlice';
import { WRITE_TIMEOUT_MS } from '@/sync/engine/pendingWrites';
import { removeMissingTitles } from '@/sync/engine/readWholeLibrary';
import { MAX_CONCURRENT_WRITES } from '@/sync/engine/startUploader';
import { deleteCloudData, pauseSync, resumeSync } from '@/sync/engine/syncAccount';
import { SyncError } from '@/sync/SyncClient';
import { DAY_MS } from '@mitacho/core/duration';

import { advanceTime, installFakeClock, START_TIME_MS, startLinkedPhones, startPhone } from './syncHelpers';
import { buildEntry } from '../../fakes/builders';
import { createFakeSyncServer } from '../../fakes/createFakeSyncServer';

const createPendingPromise = () => new Promise(() => undefined);
const advanceDays = (dayCount: number) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);

installFakeClock();

describe('local mode', () => {
  it('never loads the client, and purges tombstones after 30 days', async () => {
    const phone = await startPhone(createFakeSyncServer(), [buildEntry(1), buildEntry(2)]);
    phone.editEntry(1, { type: 'remove' });
    advanceDays(29);
    await phone.restartApp();
    expect(Object.keys(phone.getState().library.entries)).toEqual(['1', '2']);

    advanceDays(1);
    await phone.restartApp();
    expect(Object.keys(phone.getState().library.entries)).toEqual(['2']);
    expect(phone.sync.usage.loadCount).toBe(0);
  });

  it('stops queued writes, and sends them with later edits and old removals on resumption', async () => {
    const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
    phoneA.sync.hooks.beforeRequest = () => new Promise((resolve) => setTimeout(resolve, 200));
    phoneA.setStatus(1, 'watching');
    await advanceTime(100);
    phoneA.dispatch(pauseSync());
    phoneA.sync.usage.requestNames = [];
    phoneA.editEntry(2, { type: 'remove' });
    advanceDays(45);
    await phoneA.restartApp();
    await advanceTime();
    expect(phoneA.sync.usage.requestNames).toEqual([]);
    expect(phoneB.getLibrary()).toEqual({ 1: 'want', 2: 'want' });

    phoneA.dispatch(resumeSync());
    await advanceTime(2_000);
    expect(phoneB.getLibrary()).toEqual({ 1: 'watching' });
  });
});

describe('status', () => {
  it('counts pending titles offline, and records the time once they are sent', async () => {
    const { phoneA } = await startLinkedPhones();
    phoneA.setOnline(false);
    phoneA.setStatus(1, 'want');
    phoneA.setStatus(2, 'want');
    phoneA.setStatus(2, 'watching');
    expect(phoneA.getStatus()).toEqual({ type: 'pending', pendingCount: 2, isOnline: false });
    expect(phoneA.getState().settings.syncState).toBe('pending');

    jest.setSystemTime(START_TIME_MS + DAY_MS);
    phoneA.setOnline(true);
    await advanceTime();
    expect(phoneA.getStatus()).toEqual({ type: 'synced' });
    expect(phoneA.getState().settings.syncState).toBe('idle');
    expect(phoneA.getState().settings.lastSyncAt).toMatch(/^2026-06-02T00:00:00/);
  });

  it('retries after 1, 2, 4 and 8 seconds, and at once on request', async () => {
    const { phoneA, phoneB } = await startLinkedPhones();
    const startMs = Date.now();
    const attemptTimesMs: number[] = [];
    phoneA.sync.hooks.beforeRequest = () => {
      attemptTimesMs.push(Date.now() - startMs);
      throw new SyncError('unreachable');
    };
    phoneA.setStatus(1, 'want');
    await advanceTime(2_000);
    expect(selectStoppedSyncType(phoneA.getState())).toBeUndefined();
    await advanceTime(18_000);
    expect(selectStoppedSyncType(phoneA.getState())).toBe('error');
    expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 7_000, 15_000]);
    expect(phoneA.getStatus()).toEqual({ type: 'error', errorCode: 'unreachable', pendingCount: 1 });
    expect(phoneA.getState().settings.syncState).toBe('error');

    phoneA.sync.hooks.beforeRequest = undefined;
    phoneA.dispatch(syncRetryRequested());
    await advanceTime();
    expect(phoneB.getLibrary()).toEqual({ 1: 'want' });
  });

  it('limits concurrent writes, stays pending while they are slow, and fails when they time out', async () => {
    const { phoneA } = await startLinkedPhones();
    phoneA.sync.usage.requestNames = [];
    phoneA.sync.hooks.beforeRequest = createPendingPromise;
    phoneA.dispatch(entriesEdited(range(1, 41).map((animeId) => buildEntry(animeId))));
    await advanceTime(WRITE_TIMEOUT_MS - 100);
    expect(phoneA.sync.usage.requestNames).toHaveLength(MAX_CONCURRENT_WRITES);
    expect(phoneA.getStatus()).toEqual({ type: 'pending', pendingCount: 40, isOnline: true });

    await advanceTime(100);
    expect(phoneA.getStatus()).toEqual({ type: 'error', errorCode: 'unreachable', pendingCount: 40 });
  });
});

describe('a bulk edit', () => {
  const entries = range(1, 121).map((animeId) => buildEntry(animeId));

  it('is sent in batches while no listener is open', async () => {
    const { phoneA, phoneB } = await startLinkedPhones();
    phoneA.sync.usage.requestNames = [];
    phoneA.dispatch(entriesEdited(entries));
    await advanceTime();
    expect(phoneA.sync.usage.requestNames).toEqual([
      'unlockLibrary',
      'writeEntries',
      'writeEntries',
      'writeEntries',
      'readAllEntries',
      'subscribe',
    ]);
    expect(phoneA.getStatus()).toEqual({ type: 'synced' });
    expect(phoneB.getEntries()).toEqual(entries);
  });

  it('keeps a newer remote entry and an edit made in flight, and sends the rest of a refused batch', async () => {
    const { phoneA, phoneB } = await startLinkedPhones();
    phoneA.sync.hooks.beforeRequest = () => new Promise((resolve) => setTimeout(resolve, 200));
    phoneA.dispatch(entriesEdited(entries));
    phoneB.setStatus(1, 'completed');
    await advanceTime(100);
    phoneA.setStatus(120, 'favourite');
    await advanceTime(5_000);
    expect(phoneA.getStatus()).toEqual({ type: 'synced' });
    expect(phoneA.getLibrary()).toMatchObject({ 1: 'completed', 2: 'want', 120: 'favourite' });
    expect(phoneB.getEntries()).toEqual(phoneA.getEntries());
  });

  it('fails when a batch times out', async () => {
    const { phoneA } = await startLinkedPhones();
    phoneA.sync.hooks.beforeRequest = (name) => name === 'writeEntries' && createPendingPromise();
    phoneA.dispatch(entriesEdited(entries));
    await advanceTime(WRITE_TIMEOUT_MS);
    expect(phoneA.getStatus()).toEqual({ type: 'error', errorCode: 'unreachable', pendingCount: 120 });
  });
});

describe('merging', () => {
  it('settles two versions with an equal updatedAt on the same one', async () => {
    const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
    phoneA.setStatus(1, 'watching');
    phoneB.setStatus(1, 'completed');
    expect(phoneA.getEntries()[0]?.updatedAt).toBe(phoneB.getEntries()[0]?.updatedAt);
    await advanceTime();
    expect([phoneA.getLibrary(), phoneB.getLibrary()]).toEqual([{ 1: 'completed' }, { 1: 'completed' }]);
  });

  it('offers to remove a title whose tombstone was purged while the listener was suspended', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
    phoneB.sync.hooks.beforeRequest = () => new Promise((resolve) => setTimeout(resolve, 2_000));
    phoneA.editEntry(1, { type: 'remove' });
    await advanceTime();
    advanceDays(40);
    expect(server.purgeTombstones()).toHaveLength(1);
    phoneB.sync.hooks.beforeRequest = undefined;
    await advanceTime(2_000);
    expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [1], mayBeRemoved: true });
    phoneB.dispatch(removeMissingTitles([1]));
    await advanceTime();
    expect([phoneB.getStatus().type, phoneB.getLibrary()]).toEqual(['synced', { 2: 'want' }]);
  });

  it('drops nothing when the whole read overlapped the deletion of the account', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
    phoneB.stopApp();
    advanceDays(40);
    server.accounts.get(phoneA.getUid())?.documents.clear();
    phoneB.sync.hooks.beforeResponse = (name) =>
      name === 'readAllEntries' && phoneA.dispatch(deleteCloudData());
    await phoneB.restartApp();
    await advanceTime();
    expect(phoneB.getStatus()).toEqual({ type: 'signedOut' });
    expect(phoneB.getLibrary()).toEqual({ 1: 'want', 2: 'want' });
  });
});
