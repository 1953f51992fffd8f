import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useAppResume } from '@/hooks/useAppResume';
import { useServices } from '@/hooks/useServices';
import type { AppStore } from '@/store/createAppStore';
import { selectSyncStatus } from '@/store/sync/syncSelectors';
import { sessionRestarted } from '@/store/sync/syncStatusSlice';
import { purgeExpiredTombstones } from '@/sync/engine/reconcileEntries';
import { startSyncEngine } from '@/sync/engine/startSyncEngine';
import { readSyncCode } from '@/sync/engine/storedSyncCodes';

const useAppStore = useStore.withTypes<AppStore>();

/** Mounted once at the root. In local mode it only purges expired tombstones. */
export function useSyncEngine(): void {
  const store = useAppStore();
  const { sync } = useServices();

  useEffect(() => {
    store.dispatch(purgeExpiredTombstones());
    // A read migrates a code that version 1.0 stored. After a failure, the next launch retries.
    if (store.getState().library.syncProgress.uid) store.dispatch(readSyncCode()).catch(noop);
    return startSyncEngine(store, sync);
  }, [store, sync]);

  useAppResume(() => {
    store.dispatch(purgeExpiredTombstones());
    // The system cuts the connections of a background app, so the backoff delay need not be waited out.
    if (selectSyncStatus(store.getState()).type === 'error') store.dispatch(sessionRestarted());
  });
}
