import { range } from 'es-toolkit';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { importEntries } from '@/store/backup/importEntries';
import { readCompleted } from '@/store/sync/syncProgressSlice';
import { joinChoicesMade } from '@/store/sync/syncStatusSlice';
import { removeMissingTitles, uploadMissingTitles } from '@/sync/engine/readWholeLibrary';
import { deleteCloudData, joinWithCode, replaceSyncCode } from '@/sync/engine/syncAccount';
import { DAY_MS } from '@mitacho/core/duration';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';

import { installSyncEmulator, waitUntil, waitUntilSynced } from './support/syncEmulator';
import { purgeTombstones } from '../../functions/src/sync/purgeTombstones';
import { buildEntry } from '../fakes/builders';
import type { SyncPhone } from '../fakes/startSyncPhone';

const { server, startPhone, startLinkedPhones, readCloudEntries } = installSyncEmulator();

const getEntryReference = (phone: SyncPhone, animeId: number) =>
  server.firestore.doc(`libraries/${phone.getUid()}/entries/${buildEntry(animeId).id}`);

it('carries every field, and the removal of an optional one, across several pages', async () => {
  const detailedEntries = [
    buildEntry(1, { status: 'watching', inactiveReason: 'dropped', watchedEpisodes: 3, userScore: 4 }),
    buildEntry(2, {
      status: 'favourite',
      completedAt: '2020-01-01T00:00:00.000Z',
      completedAtPrecision: 'year',
    }),
  ];
  const entries = [...detailedEntries, ...range(3, 300).map((animeId) => buildEntry(animeId))];
  const { phoneA, phoneB } = await startLinkedPhones(entries);
  expect(phoneB.getEntries()).toEqual(entries);

  phoneB.editEntry(1, { type: 'score', userScore: null });
  await waitUntil(() => expect(phoneA.getEntries()[0]).not.toHaveProperty('userScore'));
});

it('does not let a title just added as Want overwrite its Completed entry', async () => {
  const completedEntry = buildEntry(1, { status: 'completed', watchedEpisodes: 12 });
  const { phoneA } = await startLinkedPhones([completedEntry]);
  const newPhone = await startPhone();
  newPhone.setStatus(1, 'want');
  newPhone.setStatus(2, 'want');
  await newPhone.dispatch(joinWithCode(await phoneA.getCode()));
  await waitUntil(() =>
    expect(newPhone.getStatus()).toEqual({ type: 'conflict', cloudEntries: [completedEntry] }),
  );
  newPhone.dispatch(joinChoicesMade({ 1: 'cloud' }));

  await waitUntilSynced(newPhone, { 1: 'completed', 2: 'want' });
  expect((await readCloudEntries(phoneA.getUid()))[0]).toEqual(completedEntry);
});

it('keeps one entry for a title added offline on both phones', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([]);
  for (const phone of [phoneA, phoneB]) phone.setOnline(false);
  phoneA.setStatus(1, 'want');
  phoneB.setStatus(1, 'want');
  phoneB.setStatus(1, 'watching');
  const newerEntries = phoneB.getEntries();
  for (const phone of [phoneA, phoneB]) phone.setOnline(true);

  for (const phone of [phoneA, phoneB]) await waitUntilSynced(phone, { 1: 'watching' });
  expect(await readCloudEntries(phoneA.getUid())).toEqual(newerEntries);
});

it('sends the pending edits of an app that was killed', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
  phoneB.setStatus(1, 'completed');
  phoneB.editEntry(2, { type: 'remove' });
  await phoneB.restartApp();
  expect(phoneB.getStatus()).toMatchObject({ type: 'pending', pendingCount: 2 });
  await waitUntilSynced(phoneA, { 1: 'completed' });
});

it('sends an edit made while its previous write is in flight', async () => {
  const onWriteStarted = jest.fn();
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1)], (library) => ({
    ...library,
    writeEntry(entryWrite) {
      const write = library.writeEntry(entryWrite);
      onWriteStarted(entryWrite.entry.status);
      return write;
    },
  }));
  onWriteStarted.mockImplementationOnce(() => phoneB.setStatus(1, 'completed'));
  phoneB.setStatus(1, 'watching');

  for (const phone of [phoneA, phoneB]) await waitUntilSynced(phone, { 1: 'completed' });
  expect(onWriteStarted.mock.calls).toEqual([['watching'], ['completed']]);
});

it('replaces a stale offline edit with the newer version, without sending it', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
  phoneB.setOnline(false);
  phoneB.setStatus(1, 'watching');
  phoneA.setStatus(1, 'completed');
  await waitUntilSynced(phoneA);
  phoneB.setOnline(true);

  await waitUntilSynced(phoneB, { 1: 'completed' });
  expect(phoneB.services.networkLog.getRecords().filter(({ purpose }) => purpose === 'syncWrite')).toEqual(
    [],
  );
});

it('merges the newer version, with no error, when the rules refuse a stale write', async () => {
  let isListenerStalled = false;
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1)], (library) => ({
    ...library,
    subscribe: (cursor, onChanges, onError) =>
      library.subscribe(cursor, (changes) => isListenerStalled || onChanges(changes), onError),
  }));
  const statusTypes = new Set<string>();
  phoneB.subscribe(() => statusTypes.add(phoneB.getStatus().type));
  isListenerStalled = true;
  phoneA.setStatus(1, 'completed');
  await waitUntilSynced(phoneA);
  const staleEntry = buildEntry(1, { status: 'watching', updatedAt: '2026-05-11T00:00:00.000Z' });
  phoneB.dispatch(importEntries({ format: 'json', entries: [staleEntry] }, 'merge'));

  await waitUntilSynced(phoneB, { 1: 'completed' });
  expect([...statusTypes].sort()).toEqual(['pending', 'synced']);
  expect(await readCloudEntries(phoneA.getUid())).toEqual(phoneA.getEntries());
});

it('keeps simultaneous edits of different groups of one title', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1)]);
  phoneA.editEntry(1, { type: 'note', note: '神回' });
  phoneB.editEntry(1, { type: 'score', userScore: 9 });
  for (const phone of [phoneA, phoneB])
    await waitUntil(() => expect(phone.getEntries()).toMatchObject([{ note: '神回', userScore: 9 }]));
});

it('merges a write of release 1.0 that the listener has not delivered', async () => {
  let isListenerStalled = false;
  const { phoneA, phoneB } = await startLinkedPhones([], (library) => ({
    ...library,
    subscribe: (cursor, onChanges, onError) =>
      library.subscribe(cursor, (changes) => isListenerStalled || onChanges(changes), onError),
  }));
  const writeVersion1 = (fields: Partial<LibraryEntry>) =>
    getEntryReference(phoneA, 1).set({
      ...buildEntry(1, fields),
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
  await writeVersion1({ userScore: 5 });
  await waitUntilSynced(phoneB, { 1: 'want' });
  isListenerStalled = true;
  phoneA.setOnline(false);
  await writeVersion1({ updatedAt: formatTimestamp(Date.now()) });
  phoneB.setStatus(1, 'watching');

  await waitUntilSynced(phoneB, { 1: 'watching' });
  expect(
    (await readCloudEntries(phoneA.getUid())).map(({ status, userScore }) => [status, userScore]),
  ).toEqual([['watching', undefined]]);
});

it('syncs every other title when a document has an unknown status', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
  await getEntryReference(phoneA, 1).update({
    status: 'archived',
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
  phoneA.setStatus(2, 'watching');
  await waitUntil(() => {
    expect(phoneB.getLibrary()).toEqual({ 1: 'want', 2: 'watching' });
    expect(phoneB.getStatus()).toEqual({
      type: 'incomplete',
      blockedTitles: [{ animeId: 1, reason: 'unreadable' }],
    });
  });
});

it('applies Replace with an old backup to the other phone', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1, { status: 'completed' }), buildEntry(2)]);
  const entries = [1, 3].map((animeId) => buildEntry(animeId, { updatedAt: '2020-01-01T00:00:00.000Z' }));
  phoneA.dispatch(importEntries({ format: 'json', entries }, 'replace'));
  for (const phone of [phoneA, phoneB]) await waitUntilSynced(phone, { 1: 'want', 3: 'want' });
});

it('offers to remove a purged title from a phone that was away for 40 days, and keeps its unsent edits', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
  phoneB.setOnline(false);
  phoneB.setStatus(3, 'watching');
  phoneA.editEntry(1, { type: 'remove' });
  await waitUntilSynced(phoneA);

  // The emulator's clock cannot advance, so the stored times are moved back.
  const readAtMs = Date.now() - 40 * DAY_MS;
  phoneB.dispatch(
    readCompleted({ purgedCount: 0, cursor: readAtMs * 1_000, readAt: formatTimestamp(readAtMs) }),
  );
  await getEntryReference(phoneA, 1).update({
    serverUpdatedAt: Timestamp.fromMillis(Date.now() - 39 * DAY_MS),
  });
  await purgeTombstones(server.firestore, Date.now());
  phoneB.setOnline(true);
  await waitUntil(() =>
    expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [1], mayBeRemoved: true }),
  );
  phoneB.dispatch(removeMissingTitles([1]));

  for (const phone of [phoneB, phoneA]) await waitUntilSynced(phone, { 2: 'want', 3: 'watching' });
  expect(await readCloudEntries(phoneA.getUid())).toEqual(phoneB.getEntries());
});

it('finds one lost document beside a tombstone on the next day, and uploads it', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([1, 2, 3].map((animeId) => buildEntry(animeId)));
  phoneA.editEntry(2, { type: 'remove' });
  await waitUntilSynced(phoneB, { 1: 'want', 3: 'want' });
  for (const phone of [phoneA, phoneB]) phone.setOnline(false);
  await getEntryReference(phoneA, 3).delete();
  const { cursor } = phoneB.getState().library.syncProgress;
  phoneB.dispatch(readCompleted({ purgedCount: 0, cursor, readAt: formatTimestamp(Date.now() - DAY_MS) }));
  phoneB.setOnline(true);
  await waitUntil(() =>
    expect(phoneB.getStatus()).toEqual({ type: 'missing', animeIds: [3], mayBeRemoved: false }),
  );
  phoneB.dispatch(uploadMissingTitles([3]));

  await waitUntilSynced(phoneB, { 1: 'want', 3: 'want' });
  expect(await readCloudEntries(phoneA.getUid())).toContainEqual(buildEntry(3));
});

it('reads no entry document at a launch with nothing changed, and then only the changed one', async () => {
  let readAnimeIds: number[] = [];
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)], (library) => ({
    ...library,
    readAllEntries: (cursor) => library.readAllEntries(cursor).finally(() => readAnimeIds.push(1, 2)),
    subscribe: (cursor, onChanges, onError) =>
      library.subscribe(
        cursor,
        (changes) => {
          readAnimeIds.push(...changes.documents.map(({ animeId }) => animeId));
          onChanges(changes);
        },
        onError,
      ),
  }));
  const newestTime = (await getEntryReference(phoneA, 2).get()).get('serverUpdatedAt') as Timestamp;
  await waitUntil(() =>
    expect(phoneB.getState().library.syncProgress.cursor).toBeGreaterThanOrEqual(
      newestTime.toMillis() * 1_000,
    ),
  );
  readAnimeIds = [];
  await phoneB.restartApp();
  await waitUntilSynced(phoneB);
  expect(readAnimeIds).toEqual([]);

  phoneA.setStatus(1, 'watching');
  await waitUntilSynced(phoneB, { 1: 'watching', 2: 'want' });
  expect(readAnimeIds).toEqual([1]);
});

it.each([
  ['deletes the cloud data', deleteCloudData],
  ['replaces the code', replaceSyncCode],
])(
  'keeps the library of a listening phone, and signs it out, when the other %s',
  async (_action, createThunk) => {
    const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1), buildEntry(2)]);
    const uid = phoneA.getUid();
    await phoneA.dispatch(createThunk());
    phoneB.setStatus(3, 'want');

    await waitUntil(() => expect(phoneB.getStatus()).toEqual({ type: 'signedOut' }));
    expect(phoneB.getLibrary()).toEqual({ 1: 'want', 2: 'want', 3: 'want' });
    expect(phoneB.getUid()).toBe(createThunk === deleteCloudData ? '' : uid);
    expect(phoneA.getLibrary()).toEqual({ 1: 'want', 2: 'want' });
    expect((await server.firestore.doc(`libraries/${uid}/entries/${buildEntry(3).id}`).get()).exists).toBe(
      false,
    );
  },
);
