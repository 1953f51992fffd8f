import { sum } from 'es-toolkit';
import { FieldValue, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { MAX_LIBRARY_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';
import { ENTRIES_COLLECTION } from '@mitacho/core/sync/syncProtocol';

import { processPages } from './bulkOperations';
import { getLibraries, type LibrarySize } from './SyncContext';

/** Firestore's limit. */
const MAX_DOCUMENT_BYTE_COUNT = 2 ** 20;

export const LIBRARY_LIMITS = {
  /** Leaves room for two full libraries that were joined, and for their tombstones. */
  maxDocumentCount: 5 * MAX_LIBRARY_ENTRY_COUNT,
  /** Of `encryptedFields`. Holds those libraries with every title at the limits of notes, tags and rewatches. */
  maxByteCount: 10 * 2 ** 30,
};

const getEntries = (library: QueryDocumentSnapshot) => library.ref.collection(ENTRIES_COLLECTION);

/** Reads each document, until the sum exceeds `maxByteCount`. Firestore has no aggregation over sizes. */
async function countBytes(library: QueryDocumentSnapshot, maxByteCount: number): Promise<number> {
  const entries: AsyncIterable<unknown> = getEntries(library).select('encryptedFields').stream();
  let byteCount = 0;
  for await (const entry of entries as AsyncIterable<QueryDocumentSnapshot<{ encryptedFields?: Buffer }>>) {
    byteCount += entry.data().encryptedFields?.length ?? 0;
    if (byteCount > maxByteCount) break;
  }
  return byteCount;
}

/** Returns the last measurement, unless the changes since could have taken the library across `maxByteCount`. */
async function findReusableSize(library: QueryDocumentSnapshot, documentCount: number, maxByteCount: number) {
  const size = library.get('size') as LibrarySize | undefined;
  if (!size) return undefined;
  const result = await getEntries(library).where('serverUpdatedAt', '>', size.measuredAt).count().get();
  const writtenCount = result.data().count;
  const isUnchanged = writtenCount === 0 && documentCount === size.documentCount;
  const isWithinLimit = size.byteCount + writtenCount * MAX_DOCUMENT_BYTE_COUNT <= maxByteCount;
  return isUnchanged || isWithinLimit ? size : undefined;
}

/** Resolves to the number of oversized libraries: 1 or 0. */
async function storeResult(library: QueryDocumentSnapshot, isOversized: boolean, size?: LibrarySize) {
  if (size || isOversized !== (library.get('suspendedAt') !== undefined)) {
    await library.ref.firestore.runTransaction(async (transaction) => {
      const currentLibrary = (await transaction.get(library.ref)).data();
      if (!currentLibrary || 'deletedAt' in currentLibrary) return;
      transaction.update(library.ref, {
        ...(size && { size }),
        suspendedAt: isOversized ? FieldValue.serverTimestamp() : FieldValue.delete(),
      });
    });
  }
  return Number(isOversized);
}

/** Suspends each library above a limit, and resumes the others. Resolves to the number above one. */
export async function updateSuspensions(
  firestore: Firestore,
  { maxDocumentCount, maxByteCount } = LIBRARY_LIMITS,
): Promise<number> {
  const unmeasuredLibraries: ({ library: QueryDocumentSnapshot } & Omit<LibrarySize, 'byteCount'>)[] = [];
  async function checkByCounts(library: QueryDocumentSnapshot): Promise<number> {
    const result = await getEntries(library)
      .limit(maxDocumentCount + 1)
      .count()
      .get();
    const documentCount = result.data().count;
    if (documentCount > maxDocumentCount) return storeResult(library, true);
    if (documentCount * MAX_DOCUMENT_BYTE_COUNT <= maxByteCount) return storeResult(library, false);
    const size = await findReusableSize(library, documentCount, maxByteCount);
    if (size) return storeResult(library, size.byteCount > maxByteCount);
    unmeasuredLibraries.push({ library, documentCount, measuredAt: result.readTime });
    return 0;
  }
  let oversizedCount = await processPages(
    getLibraries(firestore).select('suspendedAt', 'size'),
    async (page) => sum(await Promise.all(page.map(checkByCounts))),
  );
  // One measurement can take minutes. Each is stored at once, so the next run continues after a timeout.
  for (const { library, ...counts } of unmeasuredLibraries) {
    const byteCount = await countBytes(library, maxByteCount);
    oversizedCount += await storeResult(library, byteCount > maxByteCount, { ...counts, byteCount });
  }
  return oversizedCount;
}
