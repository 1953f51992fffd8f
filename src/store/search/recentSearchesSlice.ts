import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { MAX_KEYWORD_LENGTH } from '@mitacho/core/catalogue/catalogueApi';
import { foldWidthAndCase } from '@mitacho/core/search/normalizeText';

export const MAX_RECENT_SEARCH_COUNT = 8;

/** `keywords` is ordered from the newest to the oldest. */
export const recentSearchesStateSchema = z.object({ keywords: z.array(z.string()) });

const initialState: z.infer<typeof recentSearchesStateSchema> = { keywords: [] };

const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchRecorded(state, { payload }: PayloadAction<string>) {
      const keyword = payload.trim();
      if (keyword === '' || keyword.length > MAX_KEYWORD_LENGTH) return;
      const otherKeywords = state.keywords.filter(
        (other) => foldWidthAndCase(other) !== foldWidthAndCase(keyword),
      );
      state.keywords = [keyword, ...otherKeywords].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchesCleared: () => initialState,
  },
  selectors: { selectRecentKeywords: (state) => state.keywords },
});

export const { searchRecorded, recentSearchesCleared } = recentSearchesSlice.actions;
export const { selectRecentKeywords } = recentSearchesSlice.selectors;
export const recentSearchesReducer = recentSearchesSlice.reducer;
