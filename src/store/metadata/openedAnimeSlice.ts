import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AnimeCache } from '@mitacho/core/catalogue/anime';

/** The metadata of the row from which Detail was last opened. */
const openedAnimeSlice = createSlice({
  name: 'openedAnime',
  initialState: null as AnimeCache | null,
  reducers: { detailOpened: (_state, { payload }: PayloadAction<AnimeCache>) => payload },
});

export const { detailOpened } = openedAnimeSlice.actions;
export const openedAnimeReducer = openedAnimeSlice.reducer;
