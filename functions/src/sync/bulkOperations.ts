import { type Firestore, GrpcStatus, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Leaves room, within the 500 writes of a transaction, for the library document. */
const DEFAULT_PAGE_SIZE = 400;

/** Passes each page of `query` to `processPage`, and resolves to the sum of its results. */
export async function processPages(
  query: Query,
  processPage: (snapshots: QueryDocumentSnapshot[]) => Promise<number>,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<number> {
  let totalCount = 0;
  let lastSnapshot: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (lastSnapshot ? query.startAfter(lastSnapshot) : query).limit(pageSize).get();
    totalCount += await processPage(docs);
    lastSnapshot = docs[pageSize - 1];
  } while (lastSnapshot);
  return totalCount;
}

/** Skips a document that was changed or deleted after it was read. Resolves to the number updated. */
export async function updateUnchangedDocuments(
  firestore: Firestore,
  snapshots: QueryDocumentSnapshot[],
  getFields: (snapshot: QueryDocumentSnapshot) => object,
): Promise<number> {
  const writer = firestore.bulkWriter();
  const updates = snapshots.map((snapshot) =>
    writer.update(snapshot.ref, getFields(snapshot), { lastUpdateTime: snapshot.updateTime }).then(
      () => true,
      (error: Error & { code: GrpcStatus }) => {
        if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) throw error;
        return false;
      },
    ),
  );
  const [results] = await Promise.all([Promise.all(updates), writer.close()]);
  return results.filter(Boolean).length;
}
