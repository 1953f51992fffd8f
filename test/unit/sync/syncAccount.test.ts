import { eraseStorage } from '@/store/storage/storageThunks';
import {
  deleteCloudData,
  eraseSyncData,
  joinWithCode,
  pauseSync,
  reconnectAccount,
  replaceSyncCode,
  startSyncing,
} from '@/sync/engine/syncAccount';
import { SyncError } from '@/sync/SyncClient';

import { advanceTime, installFakeClock, startLinkedPhones, startPhone } from './syncHelpers';
import { buildEntry } from '../../fakes/builders';

installFakeClock();

describe('joining', () => {
  it('keeps syncing with the current account after an unknown code', async () => {
    const { phoneA, phoneB } = await startLinkedPhones();
    await expect(phoneB.dispatch(joinWithCode('0'.repeat(20)))).rejects.toMatchObject({
      code: 'unknownCode',
    });
    phoneB.setStatus(1, 'want');
    await advanceTime();
    expect(phoneA.getLibrary()).toEqual({ 1: 'want' });
  });

  it('moves its whole library to another account, and leaves the first account unchanged', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
    const otherPhone = await startPhone(server, [buildEntry(2)]);
    await otherPhone.dispatch(startSyncing());
    await phoneB.dispatch(joinWithCode(await otherPhone.getCode()));
    await advanceTime();
    expect(otherPhone.getLibrary()).toEqual({ 1: 'want', 2: 'want' });
    expect(phoneA.getLibrary()).toEqual({ 1: 'want' });
  });
});

describe('a lost sign-in', () => {
  it('starts no new account, and resumes with the stored code', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
    await phoneB.sync.removeSignIn();
    phoneB.editEntry(1, { type: 'remove' });
    await advanceTime(10_000);
    expect(phoneB.getStatus()).toEqual({ type: 'signedOut' });
    expect(server.accounts.size).toBe(1);

    await phoneB.dispatch(reconnectAccount());
    await advanceTime();
    expect(phoneA.getLibrary()).toEqual({ 2: 'want' });
  });

  it('needs the new code after a replacement, and then only resumes', async () => {
    const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
    await phoneA.dispatch(replaceSyncCode());
    phoneB.setStatus(1, 'watching');
    await advanceTime();
    expect([phoneA.getStatus().type, phoneB.getStatus().type]).toEqual(['synced', 'signedOut']);
    await expect(phoneB.dispatch(reconnectAccount())).rejects.toMatchObject({ code: 'signedOut' });

    await phoneB.dispatch(joinWithCode(await phoneA.getCode()));
    await advanceTime();
    expect(phoneA.getLibrary()).toEqual({ 1: 'watching' });
  });

  it('does not follow from a lost response to a replacement, and the new code is kept', async () => {
    const { server, phoneA } = await startLinkedPhones();
    phoneA.sync.hooks.beforeResponse = (name) =>
      name === 'replaceSyncCode' && Promise.reject(new SyncError('unreachable'));
    await expect(phoneA.dispatch(replaceSyncCode())).rejects.toMatchObject({ code: 'unreachable' });
    await advanceTime();
    expect(phoneA.getStatus()).toEqual({ type: 'synced' });
    expect(await phoneA.getCode()).toBe(server.accounts.get(phoneA.getUid())?.code);
  });
});

describe('deletion', () => {
  it('works in local mode, and a later start uploads the whole library again', async () => {
    const { server, phoneA } = await startLinkedPhones([buildEntry(1)]);
    phoneA.dispatch(pauseSync());
    await phoneA.dispatch(deleteCloudData());
    expect(server.accounts.size).toBe(0);

    await phoneA.dispatch(startSyncing());
    await advanceTime();
    expect(server.getEntries(phoneA.getUid())).toEqual([buildEntry(1)]);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('erases a phone with deleteCloudCopy=%s and sends no removal', async (deleteCloudCopy, accountCount) => {
    const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
    phoneA.sync.usage.requestNames = [];
    await phoneA.dispatch(eraseSyncData({ deleteCloudCopy }));
    await phoneA.dispatch(eraseStorage());
    await advanceTime();

    expect(phoneA.sync.usage.requestNames).toEqual(deleteCloudCopy ? ['deleteCloudData'] : []);
    expect(await phoneA.getCode()).toBe('');
    expect(await (await phoneA.sync.loadClient()).getUid()).toBeNull();
    expect(phoneA.getLibrary()).toEqual({});
    expect(server.accounts.size).toBe(accountCount);
    expect(phoneB.getLibrary()).toEqual({ 1: 'want' });
  });

  it('keeps the code when the cloud copy cannot be deleted', async () => {
    const { phoneA, phoneB } = await startLinkedPhones();
    phoneA.setOnline(false);
    await expect(phoneA.dispatch(eraseSyncData({ deleteCloudCopy: true }))).rejects.toMatchObject({
      code: 'offline',
    });
    expect(await phoneA.getCode()).toBe(await phoneB.getCode());
    expect(phoneA.getUid()).toBe(phoneB.getUid());
  });
});
