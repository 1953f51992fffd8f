import { getAuth, signInAnonymously } from 'firebase/auth';
import { FieldValue } from 'firebase-admin/firestore';

import { generateSyncCode } from '@/sync/encryption/syncKeys';
import { createTombstone } from '@mitacho/core/library/fieldGroups';
import { libraryEntrySchema } from '@mitacho/core/library/libraryEntry';

import { installSyncEmulator, postToFunction } from './support/syncEmulator';
// Written by the sync function, the entry rules and the client of release 1.0.
import fixture from '../fixtures/version1/cloudAccount.json';

const { server, createClient, openUnlockedLibrary, readCloudEntries } = installSyncEmulator();

const { code } = fixture;
const storedEntries = libraryEntrySchema.array().parse(fixture.entries);
const expectedEntries = storedEntries.map((entry) =>
  entry.deleted ? createTombstone(entry.animeId, entry.updatedAt) : entry,
);
const annotatedEntry = { ...storedEntries[0]!, note: '原作も読む' };

let uid: string;
/** Holds the anonymous sign-in that created the account. */
let firstClient: ReturnType<typeof createClient>['client'];

const getLibraryReference = () => server.firestore.doc(`libraries/${uid}`);
const getEntryReference = (entryId: string) => getLibraryReference().collection('entries').doc(entryId);
const readLibraryText = async () => JSON.stringify((await getLibraryReference().get()).data());

async function joinAccount(joinCode = code) {
  const { client } = createClient();
  expect(await client.redeemSyncCode(joinCode)).toBe(uid);
  return client;
}

beforeEach(async () => {
  const { app, client } = createClient();
  firstClient = client;
  uid = (await signInAnonymously(getAuth(app))).user.uid;
  await getLibraryReference().set(fixture.library);
  for (const entry of fixture.entries)
    await getEntryReference(entry.id).set({ ...entry, serverUpdatedAt: FieldValue.serverTimestamp() });
});
// Every test uses the same code.
afterEach(() => server.firestore.recursiveDelete(getLibraryReference()));

it('redeems the code, stops storing its hash, and reads every entry', async () => {
  const client = await joinAccount();
  expect(await readLibraryText()).not.toContain(fixture.library.codeHash);
  const { documents } = await (await openUnlockedLibrary(client, { uid, code })).readAllEntries();
  expect(documents.map(({ entry, schemaVersion }) => [entry, schemaVersion])).toEqual(
    expectedEntries.map((entry) => [entry, 1]),
  );
});

it('migrates an unused code and empties a tombstone in the daily job', async () => {
  const readWriteTime = async (): Promise<unknown> =>
    (await getEntryReference(storedEntries[3]!.id).get()).get('serverUpdatedAt');
  const writeTime = await readWriteTime();
  expect((await postToFunction('purgeTombstones-0', null)).ok).toBe(true);

  expect(await readLibraryText()).not.toContain(fixture.library.codeHash);
  expect(await readCloudEntries(uid)).toEqual(expectedEntries);
  expect(await readWriteTime()).toEqual(writeTime);
  expect(await (await joinAccount()).unlockLibrary([code])).toMatchObject({ code });
});

it('refuses the old hash alone once an updated phone has opened the library', async () => {
  await firstClient.unlockLibrary([code]);
  const response = await postToFunction('redeemSyncCode', {
    verifier: fixture.library.codeHash,
    proof: '0'.repeat(64),
  });
  expect(response.status).toBe(404);
  expect(await readLibraryText()).not.toContain(fixture.library.codeHash);
  await joinAccount();
});

it('gives one key to two phones that update at the same time', async () => {
  const secondClient = await joinAccount();
  const [firstLibrary, secondLibrary] = await Promise.all([
    openUnlockedLibrary(firstClient, { uid, code }),
    openUnlockedLibrary(secondClient, { uid, code }),
  ]);
  const document = await firstLibrary.readEntry(annotatedEntry.id);
  await firstLibrary.writeEntry({ entry: annotatedEntry, revision: document!.revision + 1 });
  expect(await secondLibrary.readEntry(annotatedEntry.id)).toMatchObject({
    entry: annotatedEntry,
    schemaVersion: 2,
  });
});

it('lets a signed-in phone without the code replace it, and keeps every entry', async () => {
  for (const codes of [[], [generateSyncCode()]])
    await expect(firstClient.unlockLibrary(codes)).rejects.toMatchObject({ code: 'codeRequired' });
  const newCode = generateSyncCode();
  await firstClient.replaceSyncCode(null, newCode);

  await expect(joinAccount()).rejects.toMatchObject({ code: 'unknownCode' });
  const library = await openUnlockedLibrary(await joinAccount(newCode), { uid, code: newCode });
  expect((await library.readAllEntries()).documents.map(({ entry }) => entry)).toEqual(expectedEntries);
});

it('reports an unreadable document for its title only', async () => {
  await getEntryReference(storedEntries[0]!.id).update({ status: 'archived' });
  await getEntryReference(storedEntries[1]!.id).update({
    schemaVersion: 3,
    revision: 7,
    encryptedFields: Buffer.alloc(296),
  });
  const { documents } = await (await openUnlockedLibrary(firstClient, { uid, code })).readAllEntries();
  expect(documents).toMatchObject([
    { animeId: 1, entry: null },
    { animeId: 2, entry: null, schemaVersion: 3, revision: 7 },
    ...expectedEntries.slice(2).map((entry) => ({ entry })),
  ]);
});
