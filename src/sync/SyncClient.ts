import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import type { AccountStatus } from '@mitacho/core/sync/syncProtocol';

export type SyncErrorCode =
  | 'offline'
  | 'unreachable'
  | 'busy'
  | 'refused'
  | 'signedOut'
  | 'unknownCode'
  | 'codeRequired'
  | 'keyUnavailable'
  | 'suspended'
  | 'invalidData'
  | 'unexpected';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, cause?: unknown) {
    super(`Sync failed with code "${code}"`, { cause });
    this.code = code;
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'unexpected';
}

/** A server time in microseconds. Every document written up to it has been received. */
export type SyncCursor = number;

export interface RemoteDocument {
  animeId: number;
  /** Schema version 1 stores none, and has its `serverUpdatedAt` in whole milliseconds instead. */
  revision: number;
  /** Every write over a version above `DOCUMENT_SCHEMA_VERSION` is refused. */
  schemaVersion: number;
  /** Null when this release cannot decrypt or represent the document. */
  entry: LibraryEntry | null;
}

/** A document as the server holds it, without decryption. */
export interface StoredDocument {
  plainFields: Record<string, unknown>;
  /** Base64. Absent in schema version 1. */
  ciphertext?: string;
}

export interface EntryWrite {
  entry: LibraryEntry;
  /** The stored document's revision plus 1. A new document takes any revision from 1. */
  revision: number;
}

export interface RemoteChanges {
  documents: RemoteDocument[];
  /** Null for a snapshot that is cached or has unacknowledged writes, and so may be incomplete. */
  cursor: SyncCursor | null;
}

export interface RemoteLibrary extends RemoteChanges {
  cursor: SyncCursor;
}

/** An open connection to the entries of one account. It encrypts and decrypts them. */
export interface CloudLibrary {
  /** Reads in pages. With `cursor`, it reads only the documents written after it. */
  readAllEntries: (cursor?: SyncCursor) => Promise<RemoteLibrary>;
  /** Counts the documents that are not tombstones, at one billed read for each 1,000. */
  countTitles: () => Promise<number>;
  readEntry: (entryId: string) => Promise<RemoteDocument | null>;
  /** Rejects with `refused` for a stale `revision`, an earlier `updatedAt` or an oversized entry. */
  writeEntry: (write: EntryWrite) => Promise<void>;
  /** Applies all of `writes` or none. */
  writeEntries: (writes: EntryWrite[]) => Promise<void>;
  /** Reports the documents written after `cursor`, until `close` is called. */
  subscribe: (
    cursor: SyncCursor,
    onChanges: (changes: RemoteChanges) => void,
    onError: (error: unknown) => void,
  ) => void;
  /** Stops all traffic and discards queued writes. Unsettled promises may never settle. */
  close: () => void;
}

/** Every method rejects with a `SyncError`. Codes are in canonical form, and are never sent. */
export interface SyncClient {
  /** Resolves to the uid of the stored sign-in. Never creates an account. */
  getUid: () => Promise<string | null>;
  generateSyncCode: () => string;
  createAccount: () => Promise<{ uid: string; code: string }>;
  /** Signs in to the account of `code`, and resolves to its uid. */
  redeemSyncCode: (code: string) => Promise<string>;
  /**
   * Obtains the library key with the valid one of `codes`, and resolves to that code. Rejects with
   * `codeRequired` when none is valid, and otherwise as `verifySession` does.
   */
  unlockLibrary: (codes: string[]) => Promise<{ code: string; status: AccountStatus }>;
  /**
   * Makes `newCode` the only valid code, and revokes every other phone's sign-in. Idempotent.
   * Rejects with `keyUnavailable` when the library has a key that neither code unwraps.
   */
  replaceSyncCode: (currentCode: string | null, newCode: string) => Promise<void>;
  /** Rejects with `suspended`, or with `signedOut` when the library is gone or this sign-in is revoked. */
  verifySession: () => Promise<AccountStatus>;
  /** Whether the library document of `uid` exists and is not deleted. Needs no sign-in. */
  hasCloudCopy: (uid: string) => Promise<boolean>;
  deleteCloudData: () => Promise<void>;
  signOut: () => Promise<void>;
  /** Requires `unlockLibrary`. At most one library is open at a time. */
  openLibrary: (uid: string) => CloudLibrary;
  /** Reads through the open library, and rejects with `unreachable` when none is open. */
  readStoredDocument: (entryId: string) => Promise<StoredDocument | null>;
}

export interface SyncService {
  /** Loads Firebase on the first call. */
  loadClient: () => Promise<SyncClient>;
  /** Removes the stored sign-in without loading Firebase or sending a request. */
  removeSignIn: () => Promise<void>;
}
