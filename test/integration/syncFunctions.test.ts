import { createHash, randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { getAuth } from 'firebase/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { deriveCredentials, generateSyncCode } from '@/sync/encryption/syncKeys';
import { DAY_MS } from '@mitacho/core/duration';

import { installSyncEmulator, postToFunction } from './support/syncEmulator';
import { finishDeletions } from '../../functions/src/sync/deleteCloudData';
import { expireUnusedAccounts } from '../../functions/src/sync/expireUnusedAccounts';
import { purgeLibraryTombstones, purgeTombstones } from '../../functions/src/sync/purgeTombstones';
import { LIBRARY_LIMITS, updateSuspensions } from '../../functions/src/sync/updateSuspensions';
import { buildEntry } from '../fakes/builders';

const { server, createClient, openUnlockedLibrary, readCloudEntries } = installSyncEmulator();

const getLibraryReference = (uid: string) => server.firestore.doc(`libraries/${uid}`);
const getTimestampDaysAgo = (dayCount: number) => Timestamp.fromMillis(Date.now() - dayCount * DAY_MS);
const readAnimeIds = async (uid: string) => (await readCloudEntries(uid)).map(({ animeId }) => animeId);
const hashText = (text: string) => createHash('sha256').update(text).digest('hex');
const buildWrite = (animeId: number) => ({ entry: buildEntry(animeId, { note: 'メモ' }), revision: 1 });
const hasUser = async (uid: string) => (await server.auth.getUsers([{ uid }])).users.length > 0;

async function seedEntry(uid: string, animeId: number, { deleted = true, ageDays = 31 } = {}) {
  const entry = buildEntry(animeId, { deleted });
  const reference = getLibraryReference(uid).collection('entries').doc(entry.id);
  await reference.set({ ...entry, serverUpdatedAt: getTimestampDaysAgo(ageDays) });
}

describe('sync codes', () => {
  it('stores no credential, and redeems the code for the same uid', async () => {
    const { uid, code } = await createClient().client.createAccount();
    expect((await getLibraryReference(uid).get()).data()).toEqual({
      verifierHash: hashText(hashText(code)),
      proofHash: hashText(deriveCredentials(code).proof),
      wrappedKey: expect.stringMatching(/^[0-9a-f]{144}$/) as string,
      codeVersion: 0,
      issuerSessionId: 'anonymous',
    });
    expect(await createClient().client.redeemSyncCode(code)).toBe(uid);
  });

  it('revokes the old code and every other session, also across token refreshes, and keeps the key', async () => {
    const [first, issuer, latest] = [createClient(), createClient(), createClient()];
    const { uid, code: oldCode } = await first.client.createAccount();
    const firstLibrary = await openUnlockedLibrary(first.client, { uid, code: oldCode });
    await firstLibrary.writeEntry(buildWrite(1));
    await issuer.client.redeemSyncCode(oldCode);
    const newCode = generateSyncCode();
    await issuer.client.replaceSyncCode(oldCode, newCode);
    await expect(latest.client.redeemSyncCode(oldCode)).rejects.toMatchObject({ code: 'unknownCode' });
    await latest.client.redeemSyncCode(newCode);
    // A retry after a lost response must not revoke the phone that has joined meanwhile.
    await issuer.client.replaceSyncCode(oldCode, newCode);
    for (const { app } of [first, issuer, latest]) await getAuth(app).currentUser?.getIdToken(true);

    for (const operation of [
      first.client.verifySession,
      () => first.client.replaceSyncCode(oldCode, generateSyncCode()),
      first.client.deleteCloudData,
    ]) {
      await expect(operation()).rejects.toMatchObject({ code: 'signedOut' });
    }
    await expect(firstLibrary.readAllEntries()).rejects.toMatchObject({ code: 'refused' });
    expect(await issuer.client.unlockLibrary([oldCode, newCode])).toMatchObject({ code: newCode });
    const latestLibrary = await openUnlockedLibrary(latest.client, { uid, code: newCode });
    expect(await latestLibrary.readEntry(buildEntry(1).id)).toEqual({
      ...buildWrite(1),
      animeId: 1,
      schemaVersion: 2,
    });
  });

  it('keeps the code and the key when a phone without the code tries to replace it', async () => {
    const { client } = createClient();
    const { code } = await client.createAccount();
    await expect(client.unlockLibrary([])).rejects.toMatchObject({ code: 'codeRequired' });
    await expect(client.replaceSyncCode(null, generateSyncCode())).rejects.toMatchObject({
      code: 'keyUnavailable',
    });
    expect(await client.unlockLibrary([code])).toMatchObject({ code });
  });

  it.each(['createSyncCode', 'createLibraryKey', 'verifySyncSession', 'deleteCloudData'])(
    'refuses %s without a token',
    async (name) => {
      expect((await postToFunction(name, null)).status).toBe(401);
    },
  );

  it.each([
    [null, 'data'],
    [{ code: 'A'.repeat(20) }, 'verifier, proof'],
    [{ verifier: 'short', proof: '0'.repeat(64) }, 'verifier'],
  ])('refuses to redeem %j', async (data, names) => {
    expect(await (await postToFunction('redeemSyncCode', data)).json()).toEqual({
      error: { status: 'INVALID_ARGUMENT', message: `Missing or malformed: ${names}` },
    });
  });
});

describe('deleteCloudData', () => {
  it('removes the documents, the code and the user of the caller only, and can be repeated', async () => {
    const { client } = createClient();
    const { uid, code } = await client.createAccount();
    const otherUid = randomUUID();
    await Promise.all([uid, otherUid].map((ownerUid) => seedEntry(ownerUid, 1, { deleted: false })));
    const library = await openUnlockedLibrary(client, { uid, code });
    const signedOutClient = createClient().client;
    expect(await signedOutClient.hasCloudCopy(uid)).toBe(true);
    await client.deleteCloudData();
    await client.deleteCloudData();
    expect(await signedOutClient.hasCloudCopy(uid)).toBe(false);

    expect([await readAnimeIds(uid), await readAnimeIds(otherUid)]).toEqual([[], [1]]);
    expect(await hasUser(uid)).toBe(false);
    expect(Object.keys((await getLibraryReference(uid).get()).data() ?? {})).toEqual(['deletedAt']);
    await expect(createClient().client.redeemSyncCode(code)).rejects.toMatchObject({ code: 'unknownCode' });
    // The client's ID token has not expired yet.
    await expect(library.writeEntry(buildWrite(2))).rejects.toMatchObject({
      code: 'refused',
    });
    await expect(client.replaceSyncCode(code, generateSyncCode())).rejects.toMatchObject({
      code: 'signedOut',
    });
  });

  it('is finished by the daily job, which removes the marker once no token can be valid', async () => {
    const [{ uid }, recentUid] = [await server.auth.createUser({}), randomUUID()];
    await seedEntry(uid, 1, { deleted: false });
    await getLibraryReference(uid).set({ deletedAt: getTimestampDaysAgo(1) });
    await getLibraryReference(recentUid).set({ deletedAt: getTimestampDaysAgo(0) });
    const hasMarker = async (markedUid: string) => (await getLibraryReference(markedUid).get()).exists;

    await finishDeletions(server, Date.now());
    expect([await hasUser(uid), await readAnimeIds(uid), await hasMarker(uid)]).toEqual([false, [], true]);
    await finishDeletions(server, Date.now());
    expect([await hasMarker(uid), await hasMarker(recentUid)]).toEqual([false, true]);
  });
});

describe('purgeTombstones', () => {
  it('runs as a scheduled function, and deletes only tombstones that are 30 days old', async () => {
    const uid = randomUUID();
    await seedEntry(uid, 1, { ageDays: 30.01 });
    await seedEntry(uid, 2, { ageDays: 29.99 });
    await seedEntry(uid, 3, { ageDays: 400, deleted: false });
    expect((await postToFunction('purgeTombstones-0', null)).ok).toBe(true);
    expect(await readAnimeIds(uid)).toEqual([2, 3]);
  });

  it('pages through every library', async () => {
    const uids = [randomUUID(), randomUUID()];
    await Promise.all(uids.flatMap((uid) => range(1, 8).map((animeId) => seedEntry(uid, animeId))));
    expect(await purgeTombstones(server.firestore, Date.now(), 3)).toBe(14);
    expect(await Promise.all(uids.map(readAnimeIds))).toEqual([[], []]);
  });

  it('tells phones how many tombstones were purged, and the time of the newest', async () => {
    const { client } = createClient();
    const { uid } = await client.createAccount();
    await Promise.all([seedEntry(uid, 1, { ageDays: 40 }), seedEntry(uid, 2, { ageDays: 35 })]);
    await purgeTombstones(server.firestore, Date.now(), 1);
    const { serverTimeMs, purgedCount, purgedCursor } = await client.verifySession();
    expect(purgedCount).toBe(2);
    expect((serverTimeMs - purgedCursor / 1_000) / DAY_MS).toBeCloseTo(35);
  });

  it('keeps a title that is added again between the query and the deletion', async () => {
    const uid = randomUUID();
    await Promise.all([seedEntry(uid, 1), seedEntry(uid, 2)]);
    const { docs } = await getLibraryReference(uid).collection('entries').get();
    await seedEntry(uid, 2, { deleted: false, ageDays: 0 });
    expect(await purgeLibraryTombstones(server.firestore, uid, docs)).toBe(1);
    expect(await readAnimeIds(uid)).toEqual([2]);
  });
});

describe('account limits', () => {
  it('suspends the writes of an oversized library only, until it is within the limit', async () => {
    const [{ client }, { client: otherClient }] = [createClient(), createClient()];
    const library = await openUnlockedLibrary(client, await client.createAccount());
    await otherClient.createAccount();
    // The limit exceeds every library of the test files that share this emulator.
    await library.writeEntries(range(1, 402).map(buildWrite));
    await updateSuspensions(server.firestore, { ...LIBRARY_LIMITS, maxDocumentCount: 400 });

    await expect(library.writeEntry(buildWrite(402))).rejects.toMatchObject({ code: 'refused' });
    await expect(client.verifySession()).rejects.toMatchObject({ code: 'suspended' });
    await expect(otherClient.verifySession()).resolves.toMatchObject({ purgedCount: 0 });
    expect(await updateSuspensions(server.firestore)).toBe(0);
    await expect(library.writeEntry(buildWrite(402))).resolves.toBeUndefined();
  });

  it('suspends a library by its bytes, and reads it again only when its changes could cross the limit', async () => {
    const { client } = createClient();
    const { uid } = await client.createAccount();
    const entries = getLibraryReference(uid).collection('entries');
    const storeBytes = (entryId: string, byteCount: number) =>
      entries
        .doc(entryId)
        .set({ encryptedFields: Buffer.alloc(byteCount), serverUpdatedAt: Timestamp.now() });
    async function runJob() {
      await updateSuspensions(server.firestore, { ...LIBRARY_LIMITS, maxByteCount: 3_000_000 });
      const library = await getLibraryReference(uid).get();
      return [library.get('size.byteCount') as unknown, library.get('suspendedAt') !== undefined];
    }

    await storeBytes('a', 900_000);
    await seedEntry(uid, 1, { deleted: false });
    expect(await runJob()).toEqual([undefined, false]);
    await storeBytes('b', 900_000);
    expect(await runJob()).toEqual([1_800_000, false]);
    await storeBytes('c', 900_000);
    expect(await runJob()).toEqual([1_800_000, false]);
    await storeBytes('d', 300_000);
    expect(await runJob()).toEqual([3_000_000, false]);
    await storeBytes('d', 300_001);
    expect(await runJob()).toEqual([3_000_001, true]);
    await expect(client.verifySession()).rejects.toMatchObject({ code: 'suspended' });

    const { updateTime } = await getLibraryReference(uid).get();
    await runJob();
    expect((await getLibraryReference(uid).get()).updateTime).toEqual(updateTime);
    await entries.doc('a').delete();
    expect(await runJob()).toEqual([2_100_001, false]);
  });

  it('expires only an old account with neither a library document nor an entry', async () => {
    const uids = range(4).map(() => randomUUID());
    const [, libraryUid = '', entriesUid = '', recentUid] = uids;
    const getCreationTime = (uid: string) =>
      getTimestampDaysAgo(uid === recentUid ? 0.9 : 900)
        .toDate()
        .toUTCString();
    await server.auth.importUsers(
      uids.map((uid) => ({ uid, metadata: { creationTime: getCreationTime(uid) } })),
    );
    await getLibraryReference(libraryUid).set({ codeVersion: 0, issuerSessionId: 'anonymous' });
    await seedEntry(entriesUid, 1, { deleted: false });

    await expireUnusedAccounts(server, Date.now());
    expect(await Promise.all(uids.map(hasUser))).toEqual([false, true, true, true]);
  });
});
