import type { AppThunk } from '@/store/storeTypes';
import { accountUnlinked } from '@/store/sync/syncProgressSlice';
import type { AccountStatus } from '@mitacho/core/sync/syncProtocol';

import { getSyncErrorCode, type SyncClient, SyncError } from '../SyncClient';
import { readCandidateCodes, settlePendingCode } from './storedSyncCodes';

/** Checks that `client` is signed in to the linked account, and obtains the key of its library. */
export function unlockLinkedLibrary(client: SyncClient): AppThunk<Promise<AccountStatus>> {
  return async (dispatch, getState) => {
    const uid = await client.getUid();
    if (uid === null || uid !== getState().library.syncProgress.uid) throw new SyncError('signedOut');
    const requestedAtMs = Date.now();
    const { code, status } = await client.unlockLibrary(await dispatch(readCandidateCodes()));
    await dispatch(settlePendingCode(code, requestedAtMs));
    return status;
  };
}

/** Signs in with a stored code. Rejects with `signedOut` when none is valid. */
export function redeemStoredCode(client: SyncClient): AppThunk<Promise<{ uid: string; code: string }>> {
  return async (dispatch) => {
    for (const code of await dispatch(readCandidateCodes())) {
      try {
        return { uid: await client.redeemSyncCode(code), code };
      } catch (error) {
        if (getSyncErrorCode(error) !== 'unknownCode') throw error;
      }
    }
    throw new SyncError('signedOut');
  };
}

/**
 * Resolves to the cause of the `error` that ended a session. When the cloud copy no longer exists, the account
 * is unlinked. Its code stays stored, because the operator may restore a lost library.
 */
export function diagnoseSessionError(
  client: SyncClient,
  error: unknown,
  signal: AbortSignal,
): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    const { uid } = getState().library.syncProgress;
    if (signal.aborted || uid === null) return error;
    let cause = error;
    // The rules report no cause for a denial. The function distinguishes a revoked sign-in from other causes.
    if (getSyncErrorCode(error) === 'refused')
      await client.verifySession().catch((verificationError: unknown) => (cause = verificationError));
    if ((await client.getUid()) !== uid) cause = new SyncError('signedOut', error);
    if (signal.aborted || getSyncErrorCode(cause) !== 'signedOut') return cause;
    if (!(await client.hasCloudCopy(uid)) && !signal.aborted) dispatch(accountUnlinked());
    return cause;
  };
}
