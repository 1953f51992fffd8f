import { Bytes, type DocumentSnapshot, Timestamp, where } from 'firebase/firestore';
import { z } from 'zod';

import { animeIdSchema } from '@mitacho/core/primitives';
import { convertToCursor, DOCUMENT_SCHEMA_VERSION } from '@mitacho/core/sync/syncProtocol';

import { decryptEntry, encryptEntry } from '../encryption/entryEncryption';
import type { LibraryKey } from '../encryption/syncKeys';
import type { EntryWrite, RemoteDocument, StoredDocument, SyncCursor } from '../SyncClient';

const MICROSECONDS_PER_SECOND = 1_000_000;

/**
 * `serverUpdatedAt` is the time of the request, not of the commit, so a write with an equal or earlier
 * time can still arrive. This is the longest delay between the two times that sync allows for.
 */
export const MAX_COMMIT_DELAY_MS = 2_000;

/** The fields that every schema version shares. The defaults describe version 1. */
const documentHeaderSchema = z.object({
  animeId: animeIdSchema,
  revision: z.int().optional().catch(undefined),
  schemaVersion: z.int().catch(1),
});

/** Returns every field of the document except `serverUpdatedAt`. */
export function encodeEntryDocument(key: LibraryKey, { entry, revision }: EntryWrite) {
  const { plainFields, encryptedFields } = encryptEntry(key, entry);
  return {
    ...plainFields,
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    revision,
    encryptedFields: Bytes.fromUint8Array(encryptedFields),
  };
}

/** Returns null for a document that is absent or names no title. */
export function decodeEntryDocument(key: LibraryKey, snapshot: DocumentSnapshot): RemoteDocument | null {
  const plainFields: Record<string, unknown> = snapshot.data() ?? {};
  const { data: header } = documentHeaderSchema.safeParse(plainFields);
  if (!header) return null;
  const encryptedFields =
    plainFields.encryptedFields instanceof Bytes ? plainFields.encryptedFields.toUint8Array() : undefined;
  const isComplete = plainFields.id === snapshot.id && (header.schemaVersion === 1 || encryptedFields);
  const revision = header.revision ?? Math.floor(getServerTime(snapshot) / 1_000);
  return {
    ...header,
    revision,
    entry: isComplete ? decryptEntry(key, { plainFields, encryptedFields }) : null,
  };
}

export function convertToStoredDocument(snapshot: DocumentSnapshot): StoredDocument | null {
  if (!snapshot.exists()) return null;
  const { encryptedFields, ...plainFields }: Record<string, unknown> = snapshot.data();
  if (plainFields.serverUpdatedAt instanceof Timestamp)
    plainFields.serverUpdatedAt = plainFields.serverUpdatedAt.toDate().toISOString();
  return {
    plainFields,
    ciphertext: encryptedFields instanceof Bytes ? encryptedFields.toBase64() : undefined,
  };
}

export function getServerTime(snapshot: DocumentSnapshot): SyncCursor {
  return convertToCursor(snapshot.get('serverUpdatedAt') as Timestamp);
}

/** Returns the time up to which all writes were committed when one with `serverTime` was seen. */
export function getCommittedTime(serverTime: SyncCursor): SyncCursor {
  return Math.max(0, serverTime - MAX_COMMIT_DELAY_MS * 1_000);
}

export function createCursorFilter(cursor: SyncCursor) {
  const seconds = Math.floor(cursor / MICROSECONDS_PER_SECOND);
  return where('serverUpdatedAt', '>', new Timestamp(seconds, (cursor % MICROSECONDS_PER_SECOND) * 1_000));
}
