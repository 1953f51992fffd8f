import { type CallableRequest, HttpsError } from 'firebase-functions/v2/https';

import type { VerifySyncSessionResponse } from '@mitacho/core/sync/syncProtocol';

import { type ActiveLibrary, getLibraries, type LibraryDocument, type SyncContext } from './SyncContext';

/** The claims of a custom token. They persist when its ID token is refreshed. */
export interface SessionClaims {
  codeVersion: number;
  sessionId: string;
}

export interface SyncSession extends SessionClaims {
  uid: string;
}

/** The anonymous sign-in that created the account has no claims, and is identified by its provider. */
export function getSession({ auth }: CallableRequest<unknown>): SyncSession {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  const claims = auth.token as Partial<SessionClaims>;
  return {
    uid: auth.uid,
    codeVersion: claims.codeVersion ?? 0,
    sessionId: claims.sessionId ?? auth.token.firebase.sign_in_provider,
  };
}

/** Mirrors `isActiveSession` in firestore.rules. */
function isActiveSession(library: LibraryDocument, session: SyncSession): boolean {
  if ('deletedAt' in library) return false;
  return session.codeVersion === library.codeVersion || session.sessionId === library.issuerSessionId;
}

export function assertActiveSession(
  library: LibraryDocument | undefined,
  session: SyncSession,
): asserts library is ActiveLibrary {
  if (!library || !isActiveSession(library, session)) {
    throw new HttpsError('unauthenticated', 'The account has no library, or its sync code was replaced');
  }
}

export async function verifySyncSession(
  { firestore }: SyncContext,
  session: SyncSession,
): Promise<VerifySyncSessionResponse> {
  const library = (await getLibraries(firestore).doc(session.uid).get()).data();
  assertActiveSession(library, session);
  if (library.suspendedAt) {
    throw new HttpsError('resource-exhausted', 'The library is suspended', { reason: 'size' });
  }
  const { wrappedKey = null, purgedCount = 0, purgedCursor = 0 } = library;
  return { wrappedKey, status: { serverTimeMs: Date.now(), purgedCount, purgedCursor } };
}
