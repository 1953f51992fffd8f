import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import indexes from '../../firestore.indexes.json';
import {
  createFirestoreCacheStore,
  PROVIDER_CACHE_COLLECTION,
} from '../../functions/src/cache/createFirestoreCacheStore';
import { createProviderCache } from '../../functions/src/cache/createProviderCache';

jest.mock('firebase-functions/logger');

const app = initializeApp({ projectId: 'demo-mitacho-cache' });
const collection = getFirestore(app).collection(PROVIDER_CACHE_COLLECTION);
const store = createFirestoreCacheStore(getFirestore(app));

afterAll(async () => {
  await getFirestore(app).recursiveDelete(collection);
  await getFirestore(app).terminate();
  await deleteApp(app);
});

it('reads a missing key as null, and keeps a null value under a key with a slash', async () => {
  const key = `${randomUUID()}/part`;
  expect(await store.readEntry(key)).toBeNull();
  await store.writeEntry(key, { value: null, fetchedAtMs: 1 });
  expect(await store.readEntry(key)).toEqual({ value: null, fetchedAtMs: 1 });
});

it('stores a value above the document limit, and removes its chunks when it shrinks', async () => {
  const key = randomUUID();
  const largeEntry = { value: `星${randomBytes(2_200_000).toString('base64')}`, fetchedAtMs: 1 };
  await store.writeEntry(key, largeEntry);
  expect(await store.readEntry(key)).toEqual(largeEntry);
  expect(await collection.doc(key).collection('chunks').listDocuments()).toHaveLength(2);

  await store.writeEntry(key, { value: 'small', fetchedAtMs: 2 });
  expect(await store.readEntry(key)).toEqual({ value: 'small', fetchedAtMs: 2 });
  expect(await collection.doc(key).collection('chunks').listDocuments()).toEqual([]);
});

it('sets the field of the TTL policy to 60 days after the fetch', async () => {
  const key = randomUUID();
  await store.writeEntry(key, { value: null, fetchedAtMs: Date.parse('2027-01-01') });
  const policy = indexes.fieldOverrides.find(
    ({ collectionGroup, ttl }) => ttl && collectionGroup === collection.id,
  );
  expect((await collection.doc(key).get()).get(policy!.fieldPath)).toEqual(
    Timestamp.fromDate(new Date('2027-03-02')),
  );
});

it("gives a job's entry no expiry, and removes an earlier one", async () => {
  const key = randomUUID();
  await store.writeEntry(key, { value: 'loaded', fetchedAtMs: 1 });
  await createProviderCache(store).setValue(key, 'computed');
  expect((await collection.doc(key).get()).data()).not.toHaveProperty('expiresAt');
  expect(await store.readEntry(key)).toMatchObject({ value: 'computed' });
});

it("serves another instance's expired entry when the provider fails", async () => {
  const key = randomUUID();
  await store.writeEntry(key, { value: 'stored', fetchedAtMs: 1 });
  const request = {
    key,
    schema: z.string(),
    maxAgeMs: 1,
    loadValue: () => Promise.reject(new Error('Outage')),
  };
  expect(await createProviderCache(store).getOrLoad(request)).toEqual({ value: 'stored', fetchedAtMs: 1 });
});

it('replaces a corrupt document', async () => {
  const key = randomUUID();
  await collection.doc(key).set({ fetchedAtMs: Date.now(), chunkCount: 1, body: Buffer.from('not gzip') });
  const request = { key, schema: z.string(), maxAgeMs: Infinity, loadValue: () => Promise.resolve('loaded') };
  expect((await createProviderCache(store).getOrLoad(request)).value).toBe('loaded');
  expect((await store.readEntry(key))?.value).toBe('loaded');
});
