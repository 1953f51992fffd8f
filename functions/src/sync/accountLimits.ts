import { sum } from 'es-toolkit';
import { FieldValue, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { DAY_MS } from '@mitacho/core/duration';
import { MAX_LIBRARY_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';
import { ENTRIES_COLLECTION } from '@mitacho/core/sync/syncProtocol';

import { processPages, updateUnchangedDocuments } from './bulkOperations';
import { getLibraries, type SyncContext } from './SyncContext';

/** Leaves room for two full libraries that were joined, and for their tombstones. */
const MAX_DOCUMENT_COUNT = 5 * MAX_LIBRARY_ENTRY_COUNT;
/** A phone registers its code within seconds of signing up. */
const UNUSED_ACCOUNT_RETENTION_MS = DAY_MS;
const USER_PAGE_SIZE = 200;

/** Suspends each library above `maxDocumentCount`, and resumes the others. Resolves to the number above it. */
export function updateSuspensions(
  firestore: Firestore,
  maxDocumentCount = MAX_DOCUMENT_COUNT,
): Promise<number> {
  const isSuspended = (library: QueryDocumentSnapshot) => library.get('suspendedAt') !== undefined;
  async function isOversized(library: QueryDocumentSnapshot) {
    const result = await library.ref
      .collection(ENTRIES_COLLECTION)
      .limit(maxDocumentCount + 1)
      .count()
      .get();
    return result.data().count > maxDocumentCount;
  }
  return processPages(getLibraries(firestore).select('suspendedAt'), async (libraries) => {
    const results = await Promise.all(libraries.map(isOversized));
    const changedLibraries = libraries.filter((library, index) => isSuspended(library) !== results[index]);
    await updateUnchangedDocuments(firestore, changedLibraries, (library) => ({
      suspendedAt: isSuspended(library) ? FieldValue.delete() : FieldValue.serverTimestamp(),
    }));
    return results.filter(Boolean).length;
  });
}

/** Resolves to the number of users deleted: 1, or 0 when `uid` has a library document or an entry. */
async function expireAccount({ auth, firestore }: SyncContext, uid: string): Promise<number> {
  const reference = getLibraries(firestore).doc(uid);
  const isUnused = await firestore.runTransaction(async (transaction) => {
    const entries = await transaction.get(reference.collection(ENTRIES_COLLECTION).limit(1));
    if (!entries.empty || (await transaction.get(reference)).exists) return false;
    // The marker keeps a token that is still valid from registering a code.
    transaction.set(reference, { deletedAt: FieldValue.serverTimestamp() });
    return true;
  });
  if (isUnused) await auth.deleteUser(uid);
  return Number(isUnused);
}

/** Deletes the anonymous users that never registered a code, and resolves to their number. */
export async function expireUnusedAccounts(context: SyncContext, nowMs: number): Promise<number> {
  const { auth, firestore } = context;
  let expiredCount = 0;
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(USER_PAGE_SIZE, pageToken);
    const references = page.users
      .filter(({ providerData }) => providerData.length === 0)
      .filter(({ metadata }) => Date.parse(metadata.creationTime) <= nowMs - UNUSED_ACCOUNT_RETENTION_MS)
      .map(({ uid }) => getLibraries(firestore).doc(uid));
    const libraries = references.length > 0 ? await firestore.getAll(...references) : [];
    const missingLibraries = libraries.filter(({ exists }) => !exists);
    expiredCount += sum(await Promise.all(missingLibraries.map(({ id }) => expireAccount(context, id))));
    pageToken = page.pageToken;
  } while (pageToken);
  return expiredCount;
}
