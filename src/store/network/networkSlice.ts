import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectivityChanged } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
export const networkReducer = networkSlice.reducer;
