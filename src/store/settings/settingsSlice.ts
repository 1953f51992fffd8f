import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '@mitacho/core/settings';

const initialState: Settings = {
  storageMode: 'local',
  titleLang: 'ja',
  appLanguage: 'system',
  lastSyncAt: null,
  syncState: 'idle',
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
