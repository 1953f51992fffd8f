import { createAction, combineReducers } from '@reduxjs/toolkit';

import { baseApi, requestProgressReducer } from './api/baseApi';
import { backupReducer } from './backup/backupSlice';
import { importSnapshotReducer } from './backup/importSnapshotSlice';
import { entriesEdited, entriesReducer } from './library/entriesSlice';
import { entryEditorReducer } from './library/entryEditorSlice';
import { libraryViewReducer } from './library/libraryViewSlice';
import { metadataReducer } from './metadata/metadataSlice';
import { networkReducer } from './network/networkSlice';
import { remindersReducer } from './schedule/remindersSlice';
import { reminderStatusReducer } from './schedule/reminderStatusSlice';
import { scheduleCacheReducer } from './schedule/scheduleCacheSlice';
import { scheduleFilterReducer } from './schedule/scheduleFilterSlice';
import { recentSearchesReducer } from './search/recentSearchesSlice';
import { settingsReducer } from './settings/settingsSlice';
import { storageStatusReducer } from './storage/storageStatusSlice';
import { syncProgressReducer, titlesQueued } from './sync/syncProgressSlice';
import { syncStatusReducer } from './sync/syncStatusSlice';
import { recentChangesReducer } from './undo/recentChangesSlice';
import { undoToastReducer } from './undo/undoToastSlice';

/** Returns every slice to its initial state. */
export const appStateReset = createAction('root/appStateReset');

/** Replaces whole slices, by their key in the root state. */
export const slicesReplaced = createAction<Record<string, unknown>>('root/slicesReplaced');

const slicesReducer = combineReducers({
  // The viewer's data, committed atomically.
  library: combineReducers({
    entries: entriesReducer,
    syncProgress: syncProgressReducer,
    importSnapshot: importSnapshotReducer,
  }),
  // Preferences.
  settings: settingsReducer,
  libraryView: libraryViewReducer,
  recentSearches: recentSearchesReducer,
  scheduleFilter: scheduleFilterReducer,
  reminders: remindersReducer,
  backup: backupReducer,
  // Caches.
  metadata: metadataReducer,
  scheduleCache: scheduleCacheReducer,
  recentChanges: recentChangesReducer,
  // Held in memory only.
  api: baseApi.reducer,
  entryEditor: entryEditorReducer,
  network: networkReducer,
  reminderStatus: reminderStatusReducer,
  requestProgress: requestProgressReducer,
  storageStatus: storageStatusReducer,
  syncStatus: syncStatusReducer,
  undoToast: undoToastReducer,
});

export const rootReducer: typeof slicesReducer = (state, action) => {
  // Connectivity describes the device and is reported only when it changes, so a reset keeps it.
  // `resetApiState` clears the query cache: here, a mounted Search screen would send its keyword again.
  if (appStateReset.match(action)) return slicesReducer({ network: state?.network, api: state?.api }, action);
  if (slicesReplaced.match(action)) return slicesReducer({ ...state, ...action.payload }, action);
  if (entriesEdited.match(action) && state?.library?.syncProgress?.uid) {
    // An edit replaces the version that the cloud holds, which only the state before it has.
    const { entries } = state.library;
    const titles = action.payload.map(({ animeId }) => ({ animeId, cloudEntry: entries?.[animeId] ?? null }));
    return slicesReducer(slicesReducer(state, titlesQueued(titles)), action);
  }
  return slicesReducer(state, action);
};

export const initialRootState = rootReducer(undefined, appStateReset());
