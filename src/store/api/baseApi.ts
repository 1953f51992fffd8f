import { createSlice, isAnyOf, isFulfilled, isRejected, type PayloadAction } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { RequestFailureCode } from '@/services/animeApi';

export interface QueryError {
  failureCode: RequestFailureCode;
}

/** A feature adds its endpoints with `baseApi.injectEndpoints` and `createQueryFn`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  // Removing an entry cancels its request and the retries, and leaves no keyword in memory.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export interface RequestProgress {
  isRateLimited?: boolean;
  loadedCount?: number;
  totalCount?: number;
}

/** The progress of each running query, by `requestId`. RTK Query itself has only a pending status. */
const requestProgressSlice = createSlice({
  name: 'requestProgress',
  initialState: (): Record<string, RequestProgress> => ({}),
  reducers: {
    progressReported(state, { payload }: PayloadAction<{ requestId: string; progress: RequestProgress }>) {
      state[payload.requestId] = payload.progress;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(isFulfilled(), isRejected()), (state, { meta }) => {
      delete state[meta.requestId];
    }),
});

export const { progressReported } = requestProgressSlice.actions;
export const requestProgressReducer = requestProgressSlice.reducer;
