import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { range } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { DAY_MS } from '@mitacho/core/duration';

import type { CacheStore } from './ProviderCache';

export const PROVIDER_CACHE_COLLECTION = 'providerCache';
/** A document holds at most 1,048,576 bytes, including its name and field names. */
const MAX_CHUNK_BYTES = 1_000_000;
/** Exceeds every maximum age, because an expired entry is still served during a provider's outage. */
const RETENTION_MS = 60 * DAY_MS;

const chunkSchema = z.object({
  fetchedAtMs: z.number(),
  chunkCount: z.int(),
  body: z.instanceof(Buffer),
});

function getChunkCount(snapshot: DocumentSnapshot): number {
  return chunkSchema.safeParse(snapshot.data()).data?.chunkCount ?? 0;
}

/** Stores an entry as gzipped JSON: one document, and more in its `chunks` subcollection when it is too large. */
export function createFirestoreCacheStore(firestore: Firestore): CacheStore {
  function getChunkReference(key: string, chunkIndex: number) {
    const reference = firestore.collection(PROVIDER_CACHE_COLLECTION).doc(encodeURIComponent(key));
    return chunkIndex === 0 ? reference : reference.collection('chunks').doc(String(chunkIndex));
  }

  async function readChunks(key: string): Promise<DocumentSnapshot[]> {
    const firstSnapshot = await getChunkReference(key, 0).get();
    if (getChunkCount(firstSnapshot) <= 1) return firstSnapshot.exists ? [firstSnapshot] : [];
    // The transaction reads every chunk at one version.
    return firestore.runTransaction(
      async (transaction) => {
        const chunkCount = getChunkCount(await transaction.get(firstSnapshot.ref));
        return transaction.getAll(...range(chunkCount).map((index) => getChunkReference(key, index)));
      },
      { readOnly: true },
    );
  }

  return {
    async readEntry(key) {
      const chunks = (await readChunks(key)).map((snapshot) => chunkSchema.parse(snapshot.data()));
      if (!chunks[0]) return null;
      const json = await promisify(gunzip)(Buffer.concat(chunks.map(({ body }) => body)));
      return { value: JSON.parse(json.toString()) as unknown, fetchedAtMs: chunks[0].fetchedAtMs };
    },

    async writeEntry(key, { value, fetchedAtMs }, options) {
      const bytes = await promisify(gzip)(JSON.stringify(value));
      const chunkCount = Math.ceil(bytes.length / MAX_CHUNK_BYTES);
      const previousChunkCount = getChunkCount(await getChunkReference(key, 0).get());
      // The TTL policies in firestore.indexes.json delete a document after this time.
      const expiry = options?.isPermanent ? {} : { expiresAt: new Date(fetchedAtMs + RETENTION_MS) };
      // A batch is atomic and, unlike a transaction, takes no lock that two instances could contend for.
      const batch = firestore.batch();
      for (const index of range(chunkCount)) {
        const body = bytes.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES);
        batch.set(getChunkReference(key, index), { fetchedAtMs, ...expiry, chunkCount, body });
      }
      for (const index of range(chunkCount, previousChunkCount)) batch.delete(getChunkReference(key, index));
      await batch.commit();
    },
  };
}
