import { type Firestore, GrpcStatus, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { ENTRIES_COLLECTION, TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

const DEFAULT_PAGE_SIZE = 500;

/** Skips a document that changed after it was read. Resolves to the number deleted. */
export async function deleteUnchangedDocuments(
  firestore: Firestore,
  snapshots: QueryDocumentSnapshot[],
): Promise<number> {
  const writer = firestore.bulkWriter();
  const deletions = snapshots.map(({ ref, updateTime }) =>
    writer.delete(ref, { lastUpdateTime: updateTime }).then(
      () => true,
      (error: Error & { code: GrpcStatus }) => {
        if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
        return false;
      },
    ),
  );
  const [results] = await Promise.all([Promise.all(deletions), writer.close()]);
  return results.filter(Boolean).length;
}

/** Deletes the tombstones that reached the server 30 days before `nowMs`. Resolves to their number. */
export async function purgeTombstones(
  firestore: Firestore,
  nowMs: number,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<number> {
  const query = firestore
    .collectionGroup(ENTRIES_COLLECTION)
    .where('deleted', '==', true)
    .where('serverUpdatedAt', '<=', Timestamp.fromMillis(nowMs - TOMBSTONE_RETENTION_MS))
    .orderBy('serverUpdatedAt')
    .limit(pageSize);
  let purgedCount = 0;
  let lastSnapshot: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (lastSnapshot ? query.startAfter(lastSnapshot) : query).get();
    purgedCount += await deleteUnchangedDocuments(firestore, docs);
    lastSnapshot = docs[pageSize - 1];
  } while (lastSnapshot);
  return purgedCount;
}
