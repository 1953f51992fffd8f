import { noop } from 'es-toolkit/function/noop';
import pLimit, { type LimitFunction } from 'p-limit';

import { selectEntries } from '@/store/library/librarySelectors';
import { selectIsOnline } from '@/store/network/networkSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { tryFlushStorage } from '@/store/storage/storageThunks';
import type { AppThunk } from '@/store/storeTypes';
import { accountLinked, accountUnlinked } from '@/store/sync/syncProgressSlice';
import { selectHasCloudCopy } from '@/store/sync/syncSelectors';
import {
  accountOperationFinished,
  accountOperationStarted,
  syncRetryRequested,
} from '@/store/sync/syncStatusSlice';

import { redeemStoredCode } from './accountSession';
import { purgeEntries } from './reconcileEntries';
import {
  readCandidateCodes,
  readPendingCode,
  readSyncCode,
  removePendingCode,
  storePendingCode,
  storeSyncCode,
} from './storedSyncCodes';
import type { SyncClient } from '../SyncClient';
import { getSyncErrorCode, SyncError } from '../SyncClient';

/** A cancelled operation can still be running when the next starts, and both use the client's one sign-in. */
const operationQueues = new WeakMap<SyncClient, LimitFunction>();

/** Suspends the sync session while `operation` runs, because `operation` may change the sign-in. */
function runAccountOperation<Result>(
  operation: (client: SyncClient) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { sync }) => {
    if (!selectIsOnline(getState())) throw new SyncError('offline');
    dispatch(accountOperationStarted());
    try {
      const client = await sync.loadClient();
      const runExclusively = operationQueues.get(client) ?? pLimit(1);
      operationQueues.set(client, runExclusively);
      return await runExclusively(operation, client);
    } finally {
      dispatch(accountOperationFinished());
    }
  };
}

/** Turns sync on again for the linked account. */
export function resumeSync(): AppThunk {
  return (dispatch) => {
    dispatch(syncRetryRequested());
    dispatch(settingsChanged({ storageMode: 'cloud' }));
  };
}

/** Stops all traffic. The account stays linked, so edits made meanwhile are sent on resumption. */
export function pauseSync() {
  return settingsChanged({ storageMode: 'local' });
}

function linkAccount(uid: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Of two stored codes, the session keeps the valid one.
    if (!(await dispatch(readCandidateCodes())).includes(code)) await dispatch(storeSyncCode(code));
    const state = getState();
    if (uid !== state.library.syncProgress.uid) {
      // These removals were not made in the account's library, and must not remove its titles.
      dispatch(purgeEntries(Object.values(state.library.entries).filter(({ deleted }) => deleted)));
      dispatch(accountLinked({ uid, entries: selectEntries(state) }));
      dispatch(settingsChanged({ lastSyncAt: null }));
    }
    dispatch(resumeSync());
    await dispatch(tryFlushStorage());
  };
}

/** Returns to the sign-in of the linked account, or to none, after an operation that did not link its own. */
function restoreSignIn(client: SyncClient): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sync }) => {
    const { uid } = getState().library.syncProgress;
    if ((await client.getUid()) === uid) return;
    await sync.removeSignIn();
    // After a failure the status offers Reconnect.
    if (uid !== null) await dispatch(redeemStoredCode(client)).catch(noop);
  };
}

/** The only path that creates an account. Once `signal` is aborted, sync stays as it was. */
export function startSyncing(signal?: AbortSignal): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runAccountOperation(async (client) => {
        if (signal?.aborted) return;
        const { uid, code } = await client.createAccount();
        if (!signal?.aborted) return dispatch(linkAccount(uid, code));
        // The account is empty, so a failed deletion leaves no entry behind.
        await client.deleteCloudData().catch(noop);
        await dispatch(restoreSignIn(client));
      }),
    );
}

/** `code` is in canonical form. Once `signal` is aborted, sync stays as it was. */
export function joinWithCode(code: string, signal?: AbortSignal): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runAccountOperation(async (client) => {
        if (signal?.aborted) return;
        const uid = await client.redeemSyncCode(code);
        await dispatch(signal?.aborted ? restoreSignIn(client) : linkAccount(uid, code));
      }),
    );
}

/** Signs in again with the code stored on this phone. Once `signal` is aborted, it links nothing. */
export function reconnectAccount(signal?: AbortSignal): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runAccountOperation(async (client) => {
        const { uid, code } = await dispatch(redeemStoredCode(client));
        await dispatch(signal?.aborted ? restoreSignIn(client) : linkAccount(uid, code));
      }),
    );
}

/** Rejects with `signedOut` unless `client` ends up signed in to the linked account. */
function signInToLinkedAccount(client: SyncClient): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { uid } = getState().library.syncProgress;
    const isSignedIn =
      uid !== null &&
      ((await client.getUid()) === uid || (await dispatch(redeemStoredCode(client))).uid === uid);
    if (!isSignedIn) throw new SyncError('signedOut');
  };
}

/** Both codes stay stored until the server confirms one, because a failure does not show which is valid. */
export function replaceSyncCode(): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runAccountOperation(async (client) => {
        await dispatch(signInToLinkedAccount(client));
        const newCode = (await dispatch(readPendingCode()))?.code ?? client.generateSyncCode();
        await dispatch(storePendingCode(newCode));
        try {
          await client.replaceSyncCode(await dispatch(readSyncCode()), newCode);
        } catch (error) {
          // This failure alone proves that `newCode` was not registered.
          if (getSyncErrorCode(error) === 'keyUnavailable') await dispatch(removePendingCode());
          throw error;
        }
        await dispatch(storeSyncCode(newCode));
      }),
    );
}

/** Stops sync, and removes the code and the sign-in from this phone. Sends no request. */
export function unlinkAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sync }) => {
    dispatch(settingsChanged({ storageMode: 'local', lastSyncAt: null }));
    dispatch(accountUnlinked());
    await Promise.all([dispatch(storeSyncCode(null)), sync.removeSignIn()]);
  };
}

/** Deletes the documents, the code and the user. Every phone keeps its library. Idempotent. */
export function deleteCloudData(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runAccountOperation(async (client) => {
        const { uid } = getState().library.syncProgress;
        try {
          await dispatch(signInToLinkedAccount(client));
          await client.deleteCloudData();
        } catch (error) {
          // Another phone, or a request whose response was lost, may have deleted the copy.
          if (uid !== null && (await client.hasCloudCopy(uid))) throw error;
        }
        await dispatch(unlinkAccount());
      }),
    );
}

/** The first step of "Erase everything". When the deletion fails, it rejects with nothing removed. */
export function eraseSyncData({ deleteCloudCopy }: { deleteCloudCopy: boolean }): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(deleteCloudCopy && selectHasCloudCopy(getState()) ? deleteCloudData() : unlinkAccount());
}
