import { createHash, randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { getAuth } from 'firebase/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@mitacho/core/duration';

import { installSyncEmulator } from './support/syncEmulator';
import { finishDeletions } from '../../functions/src/sync/deleteCloudData';
import { deleteUnchangedDocuments, purgeTombstones } from '../../functions/src/sync/purgeTombstones';
import { emulatorStack } from '../emulatorStack';
import { buildEntry } from '../fakes/builders';

const { server, createClient, readCloudEntries } = installSyncEmulator();

const getLibraryReference = (uid: string) => server.firestore.doc(`libraries/${uid}`);
const getTimestampDaysAgo = (dayCount: number) => Timestamp.fromMillis(Date.now() - dayCount * DAY_MS);
const readAnimeIds = async (uid: string) => (await readCloudEntries(uid)).map(({ animeId }) => animeId);
const hasUser = async (uid: string) => (await server.auth.getUsers([{ uid }])).users.length > 0;

async function seedEntry(uid: string, animeId: number, { deleted = true, ageDays = 31 } = {}) {
  const entry = buildEntry(animeId, { deleted });
  const reference = getLibraryReference(uid).collection('entries').doc(entry.id);
  await reference.set({ ...entry, serverUpdatedAt: getTimestampDaysAgo(ageDays) });
}

function postToFunction(name: string, data: unknown) {
  return fetch(`${emulatorStack.functionsUrl}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
}

describe('sync codes', () => {
  it('stores only the hash of a code, and redeems the code for the same uid', async () => {
    const { uid, code } = await createClient().client.createAccount();
    expect((await getLibraryReference(uid).get()).data()).toEqual({
      codeHash: createHash('sha256').update(code).digest('hex'),
      codeVersion: 0,
      issuerSessionId: 'anonymous',
    });
    expect(await createClient().client.redeemSyncCode(code)).toBe(uid);
  });

  it('revokes the old code and every other session, also across token refreshes', async () => {
    const [first, issuer, latest] = [createClient(), createClient(), createClient()];
    const { uid, code: oldCode } = await first.client.createAccount();
    await issuer.client.redeemSyncCode(oldCode);
    const newCode = await issuer.client.replaceSyncCode();
    await expect(latest.client.redeemSyncCode(oldCode)).rejects.toMatchObject({ code: 'unknownCode' });
    await latest.client.redeemSyncCode(newCode);
    for (const { app } of [first, issuer, latest]) await getAuth(app).currentUser?.getIdToken(true);

    for (const operation of [
      first.client.verifySession,
      first.client.replaceSyncCode,
      first.client.deleteCloudData,
    ]) {
      await expect(operation()).rejects.toMatchObject({ code: 'signedOut' });
    }
    await expect(first.client.openLibrary(uid).readAllEntries()).rejects.toMatchObject({ code: 'refused' });
    await issuer.client.openLibrary(uid).writeEntry(buildEntry(1));
    expect(await latest.client.openLibrary(uid).readEntry(buildEntry(1).id)).toEqual(buildEntry(1));
  });

  it.each(['createSyncCode', 'verifySyncSession', 'deleteCloudData'])(
    'refuses %s without a token',
    async (name) => {
      expect((await postToFunction(name, null)).status).toBe(401);
    },
  );

  it.each([null, {}, { code: 1 }, { code: 'SHORT' }, { code: 'U'.repeat(20) }])(
    'refuses to redeem %j',
    async (data) => {
      expect(await (await postToFunction('redeemSyncCode', data)).json()).toEqual({
        error: { status: 'INVALID_ARGUMENT', message: 'code must be 20 Crockford base32 characters' },
      });
    },
  );
});

describe('deleteCloudData', () => {
  it('removes the documents, the code and the user of the caller only, and can be repeated', async () => {
    const { client } = createClient();
    const { uid, code } = await client.createAccount();
    const otherUid = randomUUID();
    await Promise.all([uid, otherUid].map((ownerUid) => seedEntry(ownerUid, 1, { deleted: false })));
    await client.deleteCloudData();
    await client.deleteCloudData();

    expect([await readAnimeIds(uid), await readAnimeIds(otherUid)]).toEqual([[], [1]]);
    expect(await hasUser(uid)).toBe(false);
    expect(Object.keys((await getLibraryReference(uid).get()).data() ?? {})).toEqual(['deletedAt']);
    await expect(createClient().client.redeemSyncCode(code)).rejects.toMatchObject({ code: 'unknownCode' });
    // The client's ID token has not expired yet.
    await expect(client.openLibrary(uid).writeEntry(buildEntry(2))).rejects.toMatchObject({
      code: 'refused',
    });
    await expect(client.replaceSyncCode()).rejects.toMatchObject({ code: 'signedOut' });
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

  it('keeps a title that is added again between the query and the deletion', async () => {
    const uid = randomUUID();
    await Promise.all([seedEntry(uid, 1), seedEntry(uid, 2)]);
    const { docs } = await getLibraryReference(uid).collection('entries').get();
    await seedEntry(uid, 2, { deleted: false, ageDays: 0 });
    expect(await deleteUnchangedDocuments(server.firestore, docs)).toBe(1);
    expect(await readAnimeIds(uid)).toEqual([2]);
  });
});
