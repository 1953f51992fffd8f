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
  conflictChoiceChanged,
  syncRetryRequested,
} from '@/store/sync/syncStatusSlice';

import { purgeEntries } from './reconcileEntries';
import type { SyncClient } from '../SyncClient';
import { getSyncErrorCode, SyncError } from '../SyncClient';

const SYNC_CODE_KEY = 'syncCode';

/** Suspends the sync session while `operation` runs, because `operation` may change the sign-in. */
function runAccountOperation<Result>(
  operation: (client: SyncClient) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { sync }) => {
    if (!selectIsOnline(getState())) throw new SyncError('offline');
    dispatch(accountOperationStarted());
    try {
      return await operation(await sync.loadClient());
    } finally {
      dispatch(accountOperationFinished());
    }
  };
}

/** Resolves to null when this phone holds no code. */
export function readSyncCode(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, { secureStorage }) => secureStorage.getItem(SYNC_CODE_KEY);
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
  return async (dispatch, getState, { secureStorage }) => {
    await secureStorage.setItem(SYNC_CODE_KEY, code);
    const state = getState();
    if (uid !== state.library.syncProgress.uid) {
      // These removals were not made in the account's library, and must not remove its titles.
      dispatch(purgeEntries(Object.values(state.library.entries).filter(({ deleted }) => deleted)));
      dispatch(accountLinked({ uid, entries: selectEntries(state) }));
      dispatch(conflictChoiceChanged(null));
      dispatch(settingsChanged({ lastSyncAt: null }));
    }
    dispatch(resumeSync());
    await dispatch(tryFlushStorage());
  };
}

/** The only path that creates an account. */
export function startSyncing(): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runAccountOperation(async (client) => {
        const { uid, code } = await client.createAccount();
        await dispatch(linkAccount(uid, code));
      }),
    );
}

/** `code` is in canonical form. */
export function joinWithCode(code: string): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runAccountOperation(async (client) => dispatch(linkAccount(await client.redeemSyncCode(code), code))),
    );
}

/** Rejects with `signedOut` when the stored code is missing or no longer valid. */
function redeemStoredCode(client: SyncClient): AppThunk<Promise<{ uid: string; code: string }>> {
  return async (dispatch) => {
    const code = await dispatch(readSyncCode());
    if (code === null) throw new SyncError('signedOut');
    try {
      return { uid: await client.redeemSyncCode(code), code };
    } catch (error) {
      throw getSyncErrorCode(error) === 'unknownCode' ? new SyncError('signedOut', error) : error;
    }
  };
}

/** Signs in again with the code stored on this phone. */
export function reconnectAccount(): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runAccountOperation(async (client) => {
        const { uid, code } = await dispatch(redeemStoredCode(client));
        await dispatch(linkAccount(uid, code));
      }),
    );
}

/** Runs `operation` as the linked account, and never as another one. */
function runSignedInOperation<Result>(
  operation: (client: SyncClient) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState) =>
    dispatch(
      runAccountOperation(async (client) => {
        const { uid } = getState().library.syncProgress;
        const isSignedIn =
          (await client.getUid()) === uid || (await dispatch(redeemStoredCode(client))).uid === uid;
        if (uid === null || !isSignedIn) throw new SyncError('signedOut');
        return operation(client);
      }),
    );
}

export function replaceSyncCode(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { secureStorage }) =>
    dispatch(
      runSignedInOperation(async (client) => {
        // If the response is lost, the old code is already revoked and must not be shown again.
        await secureStorage.removeItem(SYNC_CODE_KEY);
        await secureStorage.setItem(SYNC_CODE_KEY, await client.replaceSyncCode());
      }),
    );
}

/** Stops sync, and removes the code and the sign-in from this phone. Sends no request. */
function unlinkAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage, sync }) => {
    dispatch(settingsChanged({ storageMode: 'local', lastSyncAt: null }));
    dispatch(accountUnlinked());
    await Promise.all([secureStorage.removeItem(SYNC_CODE_KEY), sync.removeSignIn()]);
  };
}

/** Deletes the documents, the code and the user. Every phone keeps its library. */
export function deleteCloudData(): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runSignedInOperation(async (client) => {
        await client.deleteCloudData();
        await dispatch(unlinkAccount());
      }),
    );
}

/** The first step of "Erase everything". When the deletion fails, it rejects with nothing removed. */
export function eraseSyncData({ deleteCloudCopy }: { deleteCloudCopy: boolean }): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(deleteCloudCopy && selectHasCloudCopy(getState()) ? deleteCloudData() : unlinkAccount());
}
