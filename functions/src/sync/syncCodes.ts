import { createHash, randomUUID } from 'node:crypto';

import { FieldValue, Filter, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import type { CodeCredentials, CodeRegistration, KeyRegistration } from '@mitacho/core/sync/syncProtocol';

import { processPages, updateUnchangedDocuments } from './bulkOperations';
import { type ActiveLibrary, getLibraries, type SyncContext } from './SyncContext';
import { assertActiveSession, type SessionClaims, type SyncSession } from './syncSession';

/** A credential derives from 100 random bits, so its hash needs neither a salt nor key stretching. */
function hashCredential(credential: string): string {
  return createHash('sha256').update(credential).digest('hex');
}

function getKeyFields({ verifier, proof, wrappedKey }: KeyRegistration) {
  return { ...getVerifierFields(verifier), proofHash: hashCredential(proof), wrappedKey };
}

function getVerifierFields(verifier: string) {
  return { verifierHash: hashCredential(verifier), codeHash: FieldValue.delete() };
}

function migrateLibraries(firestore: Firestore, libraries: QueryDocumentSnapshot[]): Promise<number> {
  return updateUnchangedDocuments(firestore, libraries, (library) =>
    getVerifierFields(library.get('codeHash') as string),
  );
}

/** Hashes each verifier that release 1.0 stored as `codeHash`, and resolves to their number. */
export function migrateCodeHashes(firestore: Firestore): Promise<number> {
  return processPages(getLibraries(firestore).orderBy('codeHash'), (page) =>
    migrateLibraries(firestore, page),
  );
}

/** Creates the library document, or replaces its code, which ends every session except `session`. */
export async function registerSyncCode(
  { firestore }: SyncContext,
  session: SyncSession,
  registration: CodeRegistration,
): Promise<void> {
  const reference = getLibraries(firestore).doc(session.uid);
  await firestore.runTransaction(async (transaction) => {
    const library = (await transaction.get(reference)).data();
    if (library) assertActiveSession(library, session);
    if ((library?.wrappedKey ?? null) !== registration.previousWrappedKey) {
      throw new HttpsError('aborted', 'previousWrappedKey differs from the stored key');
    }
    // A second library with the verifier of a 1.0 database copy would capture its owner's sign-ins.
    if (!(await transaction.get(queryByVerifier(firestore, registration.verifier))).empty) {
      throw new HttpsError('already-exists', 'verifier is in use');
    }
    const codeVersion = library ? library.codeVersion + 1 : 0;
    transaction.set(
      reference,
      { ...getKeyFields(registration), codeVersion, issuerSessionId: session.sessionId },
      { merge: true },
    );
  });
}

/** Gives an account of release 1.0 its key, unless it has one. Resolves to the stored key. */
export function createLibraryKey(
  { firestore }: SyncContext,
  session: SyncSession,
  registration: KeyRegistration,
) {
  const reference = getLibraries(firestore).doc(session.uid);
  const { verifier, wrappedKey } = registration;
  return firestore.runTransaction(async (transaction) => {
    const library = (await transaction.get(reference)).data();
    assertActiveSession(library, session);
    if (library.wrappedKey) return { wrappedKey: library.wrappedKey };
    // No other phone could unwrap a key that was wrapped with the wrong code.
    if (library.codeHash !== verifier && library.verifierHash !== hashCredential(verifier)) {
      throw new HttpsError('permission-denied', 'verifier does not match the account', {
        parameter: 'verifier',
      });
    }
    transaction.update(reference, getKeyFields(registration));
    return { wrappedKey };
  });
}

function queryByVerifier(firestore: Firestore, verifier: string) {
  const filter = Filter.or(
    Filter.where('verifierHash', '==', hashCredential(verifier)),
    Filter.where('codeHash', '==', verifier),
  );
  return getLibraries(firestore).where(filter).limit(1);
}

export async function redeemSyncCode({ auth, firestore }: SyncContext, { verifier, proof }: CodeCredentials) {
  const [snapshot] = (await queryByVerifier(firestore, verifier).get()).docs;
  const library = snapshot?.data() as ActiveLibrary | undefined;
  if (!snapshot || !library || (library.proofHash && library.proofHash !== hashCredential(proof))) {
    throw new HttpsError('not-found', 'verifier and proof match no account', { parameter: 'verifier' });
  }
  if (library.codeHash) await migrateLibraries(firestore, [snapshot]);
  const claims: SessionClaims = { codeVersion: library.codeVersion, sessionId: randomUUID() };
  return { customToken: await auth.createCustomToken(snapshot.id, claims) };
}
