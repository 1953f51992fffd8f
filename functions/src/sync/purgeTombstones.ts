import { groupBy, sum } from 'es-toolkit';
import { FieldValue, type Firestore, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { createTombstone } from '@mitacho/core/library/fieldGroups';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { PLAIN_FIELD_NAMES } from '@mitacho/core/sync/entryFields';
import { convertToCursor, ENTRIES_COLLECTION, TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

import { processPages, updateUnchangedDocuments } from './bulkOperations';
import { getLibraries } from './SyncContext';

/**
 * Selects the tombstones that are expired (`<=`) or retained (`>`) at `nowMs`. It omits `encryptedFields`,
 * with which one page could exceed the job's memory.
 */
function queryTombstones(firestore: Firestore, operator: '<=' | '>', nowMs: number) {
  return firestore
    .collectionGroup(ENTRIES_COLLECTION)
    .where('deleted', '==', true)
    .where('serverUpdatedAt', operator, Timestamp.fromMillis(nowMs - TOMBSTONE_RETENTION_MS))
    .orderBy('serverUpdatedAt')
    .select('serverUpdatedAt', ...PLAIN_FIELD_NAMES);
}

/**
 * Deletes those of `snapshots` that have not changed since they were read, and resolves to their number.
 * The same transaction counts them in the library document, which tells a phone a purge from a loss.
 */
export function purgeLibraryTombstones(
  firestore: Firestore,
  uid: string,
  snapshots: QueryDocumentSnapshot[],
): Promise<number> {
  const libraryReference = getLibraries(firestore).doc(uid);
  return firestore.runTransaction(async (transaction) => {
    const library = (await transaction.get(libraryReference)).data();
    const currentSnapshots = await transaction.getAll(...snapshots.map(({ ref }) => ref), {
      fieldMask: ['deleted'],
    });
    const tombstones = snapshots.filter(({ updateTime }, index) =>
      currentSnapshots[index]?.updateTime?.isEqual(updateTime),
    );
    for (const { ref } of tombstones) transaction.delete(ref);
    if (library && !('deletedAt' in library)) {
      const cursors = tombstones.map((tombstone) =>
        convertToCursor(tombstone.get('serverUpdatedAt') as Timestamp),
      );
      transaction.update(libraryReference, {
        purgedCount: (library.purgedCount ?? 0) + tombstones.length,
        purgedCursor: Math.max(library.purgedCursor ?? 0, ...cursors),
      });
    }
    return tombstones.length;
  });
}

/** Deletes the tombstones that reached the server 30 days before `nowMs`. Resolves to their number. */
export function purgeTombstones(firestore: Firestore, nowMs: number, pageSize?: number): Promise<number> {
  async function purgePage(page: QueryDocumentSnapshot[]) {
    const libraries = Object.entries(groupBy(page, ({ ref }) => ref.parent.parent!.id));
    return sum(
      await Promise.all(
        libraries.map(([uid, snapshots]) => purgeLibraryTombstones(firestore, uid, snapshots)),
      ),
    );
  }
  return processPages(queryTombstones(firestore, '<=', nowMs), purgePage, pageSize);
}

/** Returns the update that empties the tombstone in `snapshot`. It has no fields for an empty one. */
function getEmptyingFields(snapshot: QueryDocumentSnapshot): Record<string, unknown> {
  const { animeId, updatedAt, id } = snapshot.data() as LibraryEntry;
  const tombstone: Record<string, unknown> = createTombstone(animeId, updatedAt, id);
  const changedNames = PLAIN_FIELD_NAMES.filter((name) => snapshot.get(name) !== tombstone[name]);
  return Object.fromEntries(
    changedNames.map((name) => [name, name in tombstone ? tombstone[name] : FieldValue.delete()]),
  );
}

/** Removes the content that release 1.0 left in its tombstones. Their expiry and schema version stay. */
export function emptyVersion1Tombstones(firestore: Firestore, nowMs: number): Promise<number> {
  const hasContent = (snapshot: QueryDocumentSnapshot) => Object.keys(getEmptyingFields(snapshot)).length > 0;
  return processPages(queryTombstones(firestore, '>', nowMs), (page) =>
    updateUnchangedDocuments(firestore, page.filter(hasContent), getEmptyingFields),
  );
}
