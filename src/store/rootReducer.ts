import { combineReducers } from '@reduxjs/toolkit';

import { backupReducer } from './backup/backupSlice';
import { importSnapshotReducer } from './backup/importSnapshotSlice';
import { entriesReducer } from './library/entriesSlice';
import { entryEditorReducer } from './library/entryEditorSlice';
import { libraryViewReducer } from './library/libraryViewSlice';
import { metadataRefreshReducer } from './metadata/metadataRefreshSlice';
import { metadataReducer } from './metadata/metadataSlice';
import { networkReducer } from './network/networkSlice';
import { scheduleCacheReducer } from './schedule/scheduleCacheSlice';
import { scheduleFilterReducer } from './schedule/scheduleFilterSlice';
import { recentSearchesReducer } from './search/recentSearchesSlice';
import { settingsReducer } from './settings/settingsSlice';
import { syncProgressReducer } from './sync/syncProgressSlice';
import { syncStatusReducer } from './sync/syncStatusSlice';

export const rootReducer = combineReducers({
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
  backup: backupReducer,
  // Caches.
  metadata: metadataReducer,
  scheduleCache: scheduleCacheReducer,
  // Held in memory only.
  entryEditor: entryEditorReducer,
  metadataRefresh: metadataRefreshReducer,
  network: networkReducer,
  syncStatus: syncStatusReducer,
});
