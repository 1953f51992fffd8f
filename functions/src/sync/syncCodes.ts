import { createHash, randomInt, randomUUID } from 'node:crypto';

import { HttpsError } from 'firebase-functions/v2/https';

import { SYNC_CODE_ALPHABET, SYNC_CODE_LENGTH } from '@mitacho/core/sync/syncCode';
import { syncCodeMessageSchema } from '@mitacho/core/sync/syncProtocol';

import { getLibraries, type SyncContext } from './SyncContext';
import { assertActiveSession, type SessionClaims, type SyncSession } from './syncSession';

function generateCode(): string {
  const getRandomCharacter = () => SYNC_CODE_ALPHABET[randomInt(SYNC_CODE_ALPHABET.length)];
  return Array.from({ length: SYNC_CODE_LENGTH }, getRandomCharacter).join('');
}

/** A code has 100 random bits, so its hash needs neither a salt nor key stretching. */
function hashCode(code: string): string {
  return createHash('sha256').update(code).digest('hex');
}

/** Replaces any earlier code, which ends every session of the account except `session`. */
export async function createSyncCode({ firestore }: SyncContext, session: SyncSession) {
  const code = generateCode();
  const reference = getLibraries(firestore).doc(session.uid);
  await firestore.runTransaction(async (transaction) => {
    const library = (await transaction.get(reference)).data();
    assertActiveSession(library, session);
    transaction.set(reference, {
      codeHash: hashCode(code),
      codeVersion: library ? library.codeVersion + 1 : 0,
      issuerSessionId: session.sessionId,
    });
  });
  return { code };
}

export async function redeemSyncCode({ auth, firestore }: SyncContext, requestData: unknown) {
  const { data } = syncCodeMessageSchema.safeParse(requestData);
  if (!data) {
    throw new HttpsError('invalid-argument', `code must be ${SYNC_CODE_LENGTH} Crockford base32 characters`);
  }
  const matches = await getLibraries(firestore).where('codeHash', '==', hashCode(data.code)).limit(1).get();
  const [snapshot] = matches.docs;
  if (!snapshot) throw new HttpsError('not-found', 'code matches no account', { parameter: 'code' });
  const claims: SessionClaims = {
    codeVersion: snapshot.get('codeVersion') as number,
    sessionId: randomUUID(),
  };
  return { customToken: await auth.createCustomToken(snapshot.id, claims) };
}
