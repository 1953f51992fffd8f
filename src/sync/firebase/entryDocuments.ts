import { type DocumentSnapshot, Timestamp, where } from 'firebase/firestore';

import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';

import type { SyncCursor } from '../SyncClient';

const MICROSECONDS_PER_SECOND = 1_000_000;

/**
 * `serverUpdatedAt` is the time of the request, not of the commit, so a write with an equal or earlier
 * time can still arrive. This is the longest delay between the two times that sync allows for.
 */
export const MAX_COMMIT_DELAY_MS = 2_000;

/** Throws for a document that this version cannot represent, since skipping it would lose the change. */
export function parseEntryDocument(snapshot: DocumentSnapshot): LibraryEntry {
  return libraryEntrySchema.parse(snapshot.data());
}

export function getServerTime(snapshot: DocumentSnapshot): SyncCursor {
  const { seconds, nanoseconds } = snapshot.get('serverUpdatedAt') as Timestamp;
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / 1_000);
}

/** Returns the time up to which all writes were committed when one with `serverTime` was seen. */
export function getCommittedTime(serverTime: SyncCursor): SyncCursor {
  return Math.max(0, serverTime - MAX_COMMIT_DELAY_MS * 1_000);
}

export function createCursorFilter(cursor: SyncCursor) {
  const seconds = Math.floor(cursor / MICROSECONDS_PER_SECOND);
  return where('serverUpdatedAt', '>', new Timestamp(seconds, (cursor % MICROSECONDS_PER_SECOND) * 1_000));
}
