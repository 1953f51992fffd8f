import { sum } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS } from '@mitacho/core/duration';
import { ENTRIES_COLLECTION } from '@mitacho/core/sync/syncProtocol';

import { getLibraries, type SyncContext } from './SyncContext';

/** A phone registers its code within seconds of signing up. */
const UNUSED_ACCOUNT_RETENTION_MS = DAY_MS;
const USER_PAGE_SIZE = 200;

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
