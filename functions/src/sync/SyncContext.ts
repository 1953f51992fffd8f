import type { Auth } from 'firebase-admin/auth';
import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import { LIBRARIES_COLLECTION } from '@mitacho/core/sync/syncProtocol';

export interface SyncContext {
  auth: Auth;
  firestore: Firestore;
}

export interface LibrarySize {
  /** Of every document's `encryptedFields`. Counting stops above the limit. */
  byteCount: number;
  documentCount: number;
  measuredAt: Timestamp;
}

export interface ActiveLibrary {
  /** The verifier itself, as release 1.0 stored it. `migrateCodeHashes` replaces it with `verifierHash`. */
  codeHash?: string;
  verifierHash?: string;
  /** This and `wrappedKey` are absent until an updated phone opens an account of release 1.0. */
  proofHash?: string;
  wrappedKey?: string;
  /** Starts at 0 and increases with each replacement of the code. */
  codeVersion: number;
  /** The session that created the current code. It stays valid, although it predates that code. */
  issuerSessionId: string;
  /** While present, the rules refuse every write. */
  suspendedAt?: Timestamp;
  /** Only a library with enough documents to exceed the byte limit is measured. */
  size?: LibrarySize;
  purgedCount?: number;
  purgedCursor?: number;
}

/** The server-only document `libraries/{uid}`. */
export type LibraryDocument = ActiveLibrary | { deletedAt: Timestamp };

export function getLibraries(firestore: Firestore) {
  return firestore.collection(LIBRARIES_COLLECTION) as CollectionReference<LibraryDocument>;
}
