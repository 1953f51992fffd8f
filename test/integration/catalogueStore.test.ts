import { randomBytes } from 'node:crypto';

import { range, uniq } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirestoreCatalogueStore } from '../../functions/src/catalogue/createFirestoreCatalogueStore';
import { buildCatalogueTitle } from '../fakes/backendBuilders';

const app = initializeApp({ projectId: 'demo-mitacho-catalogue' });
const firestore = getFirestore(app);
const store = createFirestoreCatalogueStore(firestore);

async function writeVersion(titleCount: number) {
  // Random text does not compress, so a few thousand titles exceed one document.
  const titles = range(titleCount).map((index) =>
    buildCatalogueTitle({ animeId: index + 1, titleJa: `葬${randomBytes(1_000).toString('base64')}` }),
  );
  await store.writeVersion({ titles, covers: [] });
  return { titles, manifest: (await store.readManifest())! };
}

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

it('stores a catalogue that is larger than one document', async () => {
  const { titles, manifest } = await writeVersion(2_000);
  expect(manifest).toMatchObject({ titleCount: 2_000, chunkCounts: { titles: 3, covers: 1 } });
  expect(await store.readDataset(manifest, 'titles')).toEqual(titles);
});

it('keeps the previous version for a reader that has its manifest, and deletes older ones', async () => {
  await writeVersion(1);
  const previous = await writeVersion(2);
  const current = await writeVersion(3);
  expect(await store.readDataset(previous.manifest, 'titles')).toEqual(previous.titles);
  const { docs } = await firestore.collection('catalogueChunks').get();
  expect(uniq(docs.map((chunk): unknown => chunk.get('version')))).toEqual([
    previous.manifest.version,
    current.manifest.version,
  ]);
});

it('keeps the current version when a write stops after its first dataset', async () => {
  const { titles, manifest } = await writeVersion(1);
  const covers = Object.assign([], {
    toJSON() {
      throw new Error('Interrupted');
    },
  });
  await expect(store.writeVersion({ titles: [], covers })).rejects.toThrow('Interrupted');
  expect(await store.readManifest()).toEqual(manifest);
  expect(await store.readDataset(manifest, 'titles')).toEqual(titles);
});
