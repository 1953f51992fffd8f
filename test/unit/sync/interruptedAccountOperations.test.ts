import { selectHasCloudCopy } from '@/store/sync/syncSelectors';
import { PENDING_CODE_RETENTION_MS, readCandidateCodes, storeSyncCode } from '@/sync/engine/storedSyncCodes';
import {
  deleteCloudData,
  eraseSyncData,
  joinWithCode,
  pauseSync,
  reconnectAccount,
  replaceSyncCode,
  startSyncing,
  unlinkAccount,
} from '@/sync/engine/syncAccount';
import { SyncError } from '@/sync/SyncClient';

import { advanceTime, type FakePhone, installFakeClock, startLinkedPhones, startPhone } from './syncHelpers';
import { buildEntry } from '../../fakes/builders';
import type { SyncRequestName } from '../../fakes/createFakeSyncService';

installFakeClock();

const failRequest = (failedName: SyncRequestName) => (name: SyncRequestName) =>
  name === failedName && Promise.reject(new SyncError('unreachable'));
const getSignedInUid = async (phone: FakePhone) => (await phone.sync.loadClient()).getUid();

/** Returns a signal that is aborted when the server has handled the next request of `phone`. */
function abortBeforeResponse(phone: FakePhone): AbortSignal {
  const controller = new AbortController();
  phone.sync.hooks.beforeResponse = () => controller.abort();
  return controller.signal;
}

describe('replacing the code', () => {
  it.each(['beforeRequest', 'beforeResponse'] as const)(
    'keeps the valid code after a failure %s and a restart',
    async (hookName) => {
      const { server, phoneA } = await startLinkedPhones();
      const oldCode = await phoneA.getCode();
      phoneA.sync.hooks[hookName] = () => Promise.reject(new SyncError('unreachable'));
      await expect(phoneA.dispatch(replaceSyncCode())).rejects.toMatchObject({ code: 'unreachable' });
      await advanceTime();
      expect(await phoneA.dispatch(readCandidateCodes())).toHaveLength(2);

      phoneA.sync.hooks[hookName] = undefined;
      jest.setSystemTime(Date.now() + PENDING_CODE_RETENTION_MS);
      await phoneA.restartApp();
      await advanceTime();
      const validCode = server.accounts.get(phoneA.getUid())?.code;
      expect(validCode === oldCode).toBe(hookName === 'beforeRequest');
      expect(await phoneA.dispatch(readCandidateCodes())).toEqual([validCode]);
      expect(phoneA.getStatus()).toEqual({ type: 'synced' });
    },
  );

  it('takes the new code when its request reaches the server after the next session has started', async () => {
    const { server, phoneA } = await startLinkedPhones();
    phoneA.sync.hooks.beforeRequest = failRequest('replaceSyncCode');
    await expect(phoneA.dispatch(replaceSyncCode())).rejects.toMatchObject({ code: 'unreachable' });
    await advanceTime();
    const [, newCode] = await phoneA.dispatch(readCandidateCodes());
    server.accounts.get(phoneA.getUid())!.code = newCode!;
    await phoneA.restartApp();
    await advanceTime();
    expect(await phoneA.getCode()).toBe(newCode);
  });
});

it('asks a signed-in phone for its lost code, and then sends its edits', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
  await phoneB.dispatch(storeSyncCode(null));
  await phoneB.restartApp();
  phoneB.setStatus(1, 'watching');
  await advanceTime();
  expect(phoneB.getStatus()).toMatchObject({ errorCode: 'codeRequired', pendingCount: 1 });
  await expect(phoneB.dispatch(replaceSyncCode())).rejects.toMatchObject({ code: 'keyUnavailable' });
  expect(await phoneB.dispatch(readCandidateCodes())).toEqual([]);

  await phoneB.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  expect(phoneA.getLibrary()).toEqual({ 1: 'watching' });
});

describe('a cloud copy that is gone', () => {
  it('counts as deleted when the response to the deletion is lost', async () => {
    const { server, phoneA } = await startLinkedPhones();
    phoneA.sync.hooks.beforeResponse = failRequest('deleteCloudData');
    await phoneA.dispatch(deleteCloudData());
    expect([server.accounts.size, phoneA.getUid(), await phoneA.getCode()]).toEqual([0, '', '']);
  });

  it('can be deleted again by a phone in local mode', async () => {
    const { phoneA, phoneB } = await startLinkedPhones();
    phoneB.dispatch(pauseSync());
    await phoneA.dispatch(deleteCloudData());
    await phoneB.dispatch(eraseSyncData({ deleteCloudCopy: true }));
    expect([phoneB.getUid(), await phoneB.getCode()]).toEqual(['', '']);
  });

  it('is not assumed when the code was replaced', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones();
    await phoneA.dispatch(replaceSyncCode());
    await advanceTime();
    await expect(phoneB.dispatch(deleteCloudData())).rejects.toMatchObject({ code: 'signedOut' });
    expect([server.accounts.size, selectHasCloudCopy(phoneB.getState())]).toEqual([1, true]);
  });

  it('is noticed by the other phone, which keeps its library and can upload it', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
    await phoneA.dispatch(deleteCloudData());
    await advanceTime();
    expect([phoneB.getStatus().type, selectHasCloudCopy(phoneB.getState())]).toEqual(['signedOut', false]);
    await phoneB.dispatch(startSyncing());
    await advanceTime();
    expect(server.getEntries(phoneB.getUid())).toEqual([buildEntry(1)]);
  });

  it('can be reconnected after the operator has restored it', async () => {
    const { server, phoneA } = await startLinkedPhones([buildEntry(1)]);
    const uid = phoneA.getUid();
    const account = server.accounts.get(uid)!;
    server.accounts.clear();
    await phoneA.restartApp();
    await advanceTime();
    server.accounts.set(uid, account);
    await phoneA.dispatch(reconnectAccount());
    await advanceTime();
    expect([phoneA.getUid(), phoneA.getStatus().type, phoneA.getLibrary()]).toEqual([
      uid,
      'synced',
      { 1: 'want' },
    ]);
  });
});

describe('cancellation', () => {
  it('of Start syncing leaves no account and no sign-in', async () => {
    const { server } = await startLinkedPhones();
    const phone = await startPhone(server, [buildEntry(1)]);
    await phone.dispatch(startSyncing(abortBeforeResponse(phone)));
    expect([server.accounts.size, phone.getStatus().type, await getSignedInUid(phone)]).toEqual([
      1,
      'local',
      null,
    ]);
  });

  it('of Start syncing does not delete a library that is joined meanwhile', async () => {
    const { server, phoneA } = await startLinkedPhones([buildEntry(1)]);
    const [phone, code] = [await startPhone(server), await phoneA.getCode()];
    await Promise.all([
      phone.dispatch(startSyncing(abortBeforeResponse(phone))),
      phone.dispatch(joinWithCode(code)),
    ]);
    await advanceTime();
    expect([[...server.accounts.keys()], phone.getLibrary()]).toEqual([[phoneA.getUid()], { 1: 'want' }]);
  });

  it('of Join sends nothing to that library, and keeps the current account syncing', async () => {
    const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
    const otherAccount = server.createAccount();
    await phoneB.dispatch(joinWithCode(otherAccount.code, abortBeforeResponse(phoneB)));
    phoneB.setStatus(1, 'watching');
    await advanceTime();
    expect([server.getEntries(otherAccount.signIn.uid), phoneA.getLibrary()]).toEqual([
      [],
      { 1: 'watching' },
    ]);
  });
});

it('unlinks a phone offline, and keeps both libraries', async () => {
  const { server, phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
  phoneB.setOnline(false);
  await phoneB.dispatch(unlinkAccount());
  expect([phoneB.getStatus().type, await phoneB.getCode(), await getSignedInUid(phoneB)]).toEqual([
    'local',
    '',
    null,
  ]);
  expect([phoneB.getEntries(), server.getEntries(phoneA.getUid())]).toEqual([
    [buildEntry(1)],
    [buildEntry(1)],
  ]);
});
