import { selectIsOnline } from '@/store/network/networkSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';
import type { RootState } from '@/store/storeTypes';
import { selectIsCloudMode, selectSyncStatus, type SyncStatus } from '@/store/sync/syncSelectors';
import { connectionChanged, sessionRestarted } from '@/store/sync/syncStatusSlice';
import { MINUTE_MS } from '@mitacho/core/duration';
import type { Settings } from '@mitacho/core/settings';

import type { SyncService } from '../SyncClient';
import { getSyncErrorCode } from '../SyncClient';
import { runSyncSession } from './runSyncSession';
import type { SyncStore } from './SyncSession';

const FIRST_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

const SYNC_STATES: Partial<Record<SyncStatus['type'], Settings['syncState']>> = {
  pending: 'pending',
  conflict: 'pending',
  error: 'error',
  incomplete: 'error',
  missing: 'error',
  signedOut: 'error',
};

/** Identifies the session that `state` requires. Null means that there must be no traffic. */
function getSessionKey(state: RootState): string | null {
  const { uid } = state.library.syncProgress;
  const { accountOperationCount, attemptNumber } = state.syncStatus;
  const canRun = selectIsCloudMode(state) && selectIsOnline(state) && accountOperationCount === 0;
  return canRun && uid !== null ? `${uid}/${attemptNumber}` : null;
}

/** Runs a session whenever the state requires one, and retries failures. Returns the stop function. */
export function startSyncEngine(store: SyncStore, sync: SyncService): () => void {
  let sessionKey: string | null = null;
  let sessionController: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let reportedSyncState = store.getState().settings.syncState;

  function stopSession() {
    clearTimeout(retryTimer);
    sessionController?.abort();
  }

  function handleFailure(error: unknown) {
    stopSession();
    const errorCode = getSyncErrorCode(error);
    if (errorCode !== 'signedOut') {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      retryTimer = setTimeout(() => store.dispatch(sessionRestarted()), delayMs);
    }
    store.dispatch(connectionChanged({ type: 'failed', errorCode, failureCount }));
  }

  function updateSession() {
    const nextKey = getSessionKey(store.getState());
    if (nextKey === sessionKey) return;
    sessionKey = nextKey;
    stopSession();
    if (nextKey !== null) {
      sessionController = new AbortController();
      const { signal } = sessionController;
      runSyncSession(store, sync, signal).catch((error: unknown) => signal.aborted || handleFailure(error));
    }
    if (store.getState().syncStatus.connection.type === 'connected') {
      store.dispatch(connectionChanged({ type: 'connecting' }));
    }
  }

  function handleStateChange() {
    updateSession();
    const { type } = selectSyncStatus(store.getState());
    if (type === 'synced' || type === 'incomplete') failureCount = 0;
    const syncState = SYNC_STATES[type] ?? 'idle';
    if (syncState === reportedSyncState) return;
    reportedSyncState = syncState;
    store.dispatch(settingsChanged({ syncState }));
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();
  return () => {
    unsubscribe();
    stopSession();
  };
}
