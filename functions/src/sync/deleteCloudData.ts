import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS } from '@mitacho/core/duration';
import { ENTRIES_COLLECTION } from '@mitacho/core/sync/syncProtocol';

import { getLibraries, type SyncContext } from './SyncContext';
import { assertActiveSession, type SyncSession } from './syncSession';

/** Exceeds the lifetime of a custom token plus that of the ID token obtained with it. */
const DELETION_MARKER_RETENTION_MS = 3 * HOUR_MS;

async function deleteUserAndEntries({ auth, firestore }: SyncContext, uid: string) {
  const { users } = await auth.getUsers([{ uid }]);
  const hadUser = users.length > 0;
  if (hadUser) await auth.deleteUser(uid);
  await firestore.recursiveDelete(getLibraries(firestore).doc(uid).collection(ENTRIES_COLLECTION));
  return { hadUser };
}

/** Idempotent. The marker replaces the hashes and the key, and makes the rules refuse tokens that are still valid. */
export async function deleteCloudData(context: SyncContext, session: SyncSession): Promise<void> {
  const reference = getLibraries(context.firestore).doc(session.uid);
  await context.firestore.runTransaction(async (transaction) => {
    const library = (await transaction.get(reference)).data();
    if (library && 'deletedAt' in library) return;
    if (library) assertActiveSession(library, session);
    transaction.set(reference, { deletedAt: FieldValue.serverTimestamp() });
  });
  await deleteUserAndEntries(context, session.uid);
}

/** Needs no token, because the phones of a deleted account have none. A uid cannot be guessed. */
export async function findCloudCopy({ firestore }: SyncContext, { uid }: { uid: string }) {
  const library = (await getLibraries(firestore).doc(uid).get()).data();
  return { exists: library !== undefined && !('deletedAt' in library) };
}

/** Finishes interrupted deletions, and resolves to the number of markers removed. */
export async function finishDeletions(context: SyncContext, nowMs: number): Promise<number> {
  const cutoff = Timestamp.fromMillis(nowMs - DELETION_MARKER_RETENTION_MS);
  const markers = await getLibraries(context.firestore).where('deletedAt', '<=', cutoff).get();
  let removedCount = 0;
  for (const marker of markers.docs) {
    const { hadUser } = await deleteUserAndEntries(context, marker.id);
    // A user that existed until now can hold a valid ID token, so its marker stays until the next run.
    if (hadUser) continue;
    await marker.ref.delete();
    removedCount += 1;
  }
  return removedCount;
}
