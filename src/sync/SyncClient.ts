import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

export type SyncErrorCode =
  'offline' | 'unreachable' | 'busy' | 'refused' | 'signedOut' | 'unknownCode' | 'invalidData' | 'unexpected';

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

export interface RemoteChanges {
  entries: LibraryEntry[];
  /** Null for a snapshot that is cached or has unacknowledged writes, and so may be incomplete. */
  cursor: SyncCursor | null;
}

export interface RemoteLibrary extends RemoteChanges {
  cursor: SyncCursor;
}

/** An open connection to the entries of one account. */
export interface CloudLibrary {
  /** Reads in pages. With `cursor`, it reads only the documents written after it. */
  readAllEntries: (cursor?: SyncCursor) => Promise<RemoteLibrary>;
  readEntry: (entryId: string) => Promise<LibraryEntry | null>;
  /** Rejects with `refused` when the server holds a newer `updatedAt`. */
  writeEntry: (entry: LibraryEntry) => Promise<void>;
  /** Writes all of `entries` or none. */
  writeEntries: (entries: LibraryEntry[]) => Promise<void>;
  /** Reports the documents written after `cursor`, until `close` is called. */
  subscribe: (
    cursor: SyncCursor,
    onChanges: (changes: RemoteChanges) => void,
    onError: (error: unknown) => void,
  ) => void;
  /** Stops all traffic and discards queued writes. Unsettled promises may never settle. */
  close: () => void;
}

/** Every method rejects with a `SyncError`. Codes are in canonical form. */
export interface SyncClient {
  /** Resolves to the uid of the stored sign-in. Never creates an account. */
  getUid: () => Promise<string | null>;
  createAccount: () => Promise<{ uid: string; code: string }>;
  /** Signs in to the account of `code`, and resolves to its uid. */
  redeemSyncCode: (code: string) => Promise<string>;
  /** Revokes the current code and every other phone's sign-in. Resolves to the new code. */
  replaceSyncCode: () => Promise<string>;
  /** Rejects with `signedOut` when the account is deleted or this sign-in is revoked. */
  verifySession: () => Promise<void>;
  deleteCloudData: () => Promise<void>;
  signOut: () => Promise<void>;
  /** At most one library is open at a time. */
  openLibrary: (uid: string) => CloudLibrary;
}

export interface SyncService {
  /** Loads Firebase on the first call. */
  loadClient: () => Promise<SyncClient>;
  /** Removes the stored sign-in without loading Firebase or sending a request. */
  removeSignIn: () => Promise<void>;
}
