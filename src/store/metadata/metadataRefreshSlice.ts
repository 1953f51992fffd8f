import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface MetadataRefreshState {
  phase: 'idle' | 'loading' | 'failed';
  loadedCount: number;
  totalCount: number;
}

const initialState: MetadataRefreshState = { phase: 'idle', loadedCount: 0, totalCount: 0 };

const metadataRefreshSlice = createSlice({
  name: 'metadataRefresh',
  initialState,
  reducers: {
    metadataRefreshChanged: (state, { payload }: PayloadAction<Partial<MetadataRefreshState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { metadataRefreshChanged } = metadataRefreshSlice.actions;
export const metadataRefreshReducer = metadataRefreshSlice.reducer;
