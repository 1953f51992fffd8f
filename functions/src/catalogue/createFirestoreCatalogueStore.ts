import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { formatTimestamp } from '@mitacho/core/primitives';

import type { CatalogueDatasets, CatalogueManifest, CatalogueStore, DatasetName } from './CatalogueStore';

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900_000;

export function createFirestoreCatalogueStore(firestore: Firestore): CatalogueStore {
  const manifestReference = firestore.doc('catalogue/manifest');
  const chunkCollection = firestore.collection('catalogueChunks');
  const getChunkReferences = (version: string, name: DatasetName, chunkCount: number) =>
    range(chunkCount).map((index) => chunkCollection.doc(`${version}-${name}-${index}`));

  async function readManifest() {
    return (await manifestReference.get()).data() as CatalogueManifest | undefined;
  }

  /** Resolves with the number of chunks. */
  async function writeDataset(version: string, name: DatasetName, rows: unknown[]): Promise<number> {
    const bytes = await promisify(gzip)(JSON.stringify(rows));
    const references = getChunkReferences(version, name, Math.ceil(bytes.length / CHUNK_BYTES));
    await Promise.all(
      references.map((reference, index) =>
        reference.set({ version, bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
      ),
    );
    return references.length;
  }

  async function deleteVersionsBefore(version: string) {
    const { docs } = await chunkCollection.where('version', '<', version).select().get();
    await Promise.all(docs.map((chunk) => chunk.ref.delete()));
  }

  return {
    readManifest,

    async readDataset<Name extends DatasetName>({ version, chunkCounts }: CatalogueManifest, name: Name) {
      const chunks = await firestore.getAll(...getChunkReferences(version, name, chunkCounts[name]));
      // The gzip checksum rejects a missing or damaged chunk.
      const json = await promisify(gunzip)(
        Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer)),
      );
      return JSON.parse(json.toString()) as CatalogueDatasets[Name];
    },

    async writeVersion({ titles, covers }) {
      const previousManifest = await readManifest();
      const version = formatTimestamp(Date.now());
      const chunkCounts = {
        titles: await writeDataset(version, 'titles', titles),
        covers: await writeDataset(version, 'covers', covers),
      };
      await manifestReference.set({
        version,
        titleCount: titles.length,
        chunkCounts,
      } satisfies CatalogueManifest);
      // The previous version stays, because an instance may be reading its chunks now.
      if (previousManifest && previousManifest.version < version)
        await deleteVersionsBefore(previousManifest.version);
    },
  };
}
