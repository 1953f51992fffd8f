import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const recentSearchesStateSchema = z.object({});

const initialState: z.infer<typeof recentSearchesStateSchema> = {};

export const recentSearchesReducer = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {},
}).reducer;
