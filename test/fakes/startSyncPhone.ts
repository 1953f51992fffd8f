import type { Services } from '@/services/services';
import { openAppStore } from '@/storage/persistence/openAppStore';
import { editEntries } from '@/store/library/editEntries';
import { entriesEdited } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import { connectivityChanged } from '@/store/network/networkSlice';
import { flushStorage } from '@/store/storage/storageThunks';
import type { AppDispatch } from '@/store/storeTypes';
import { selectSyncStatus } from '@/store/sync/syncSelectors';
import { purgeExpiredTombstones } from '@/sync/engine/reconcileEntries';
import { startSyncEngine } from '@/sync/engine/startSyncEngine';
import { readSyncCode } from '@/sync/engine/storedSyncCodes';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';

import { createFakeServices } from './createFakeServices';

/** The app without its screens: the persisted store and the sync engine. */
export async function startSyncPhone(overrides: Partial<Services>, entries: LibraryEntry[] = []) {
  const services = createFakeServices(overrides);
  let isOnline = true;

  async function launchApp() {
    const store = await openAppStore(services);
    store.dispatch(connectivityChanged(isOnline));
    store.dispatch(purgeExpiredTombstones());
    return { store, stopEngine: startSyncEngine(store, services.sync) };
  }

  let app = await launchApp();
  app.store.dispatch(entriesEdited(entries));
  const getState = () => app.store.getState();
  const editEntry = (animeId: number, edit: EntryEdit) =>
    app.store.dispatch(editEntries([{ animeId }], edit));

  return {
    services,
    get dispatch(): AppDispatch {
      return app.store.dispatch;
    },
    subscribe: (listener: () => void) => app.store.subscribe(listener),
    getState,
    getStatus: () => selectSyncStatus(getState()),
    getUid: () => getState().library.syncProgress.uid ?? '',
    getCode: async () => (await app.store.dispatch(readSyncCode())) ?? '',
    getEntries: () => selectEntries(getState()),
    /** Returns the status of each title in the library, by `animeId`. */
    getLibrary: () =>
      Object.fromEntries(selectEntries(getState()).map(({ animeId, status }) => [animeId, status])),
    editEntry,
    setStatus: (animeId: number, status: LibraryStatus) => editEntry(animeId, { type: 'status', status }),
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      app.store.dispatch(connectivityChanged(isOnline));
    },
    stopApp: () => app.stopEngine(),
    /** Only the stored state and the sign-in survive. Requests in flight are abandoned. */
    async restartApp() {
      app.stopEngine();
      await app.store.dispatch(flushStorage());
      app = await launchApp();
    },
  };
}

export type SyncPhone = Awaited<ReturnType<typeof startSyncPhone>>;
