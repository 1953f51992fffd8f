import type { SerializedError } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { getFailureCode, type RequestFailureCode, type RequestOptions } from '@/services/animeApi';

import { progressReported, type QueryError, type RequestProgress } from './baseApi';
import type { AppDispatch, RootState, ThunkContext } from '../storeTypes';

export interface QueryContext extends ThunkContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  /** The last argument of each `animeApi` call. */
  options: Required<RequestOptions>;
  reportProgress: (progress: RequestProgress) => void;
}

/** Returns an endpoint's `queryFn`, which calls `loadData` with the injected services. */
export function createQueryFn<Data, Argument = void>(
  loadData: (context: QueryContext, argument: Argument) => Promise<Data>,
) {
  return async (
    argument: Argument,
    queryApi: BaseQueryApi,
  ): Promise<{ data: Data } | { error: QueryError }> => {
    const { dispatch, extra, signal, queryCacheKey = '' } = queryApi;
    const getState = queryApi.getState as () => RootState;
    function reportProgress(progress: RequestProgress) {
      const requestId = getState().api.queries[queryCacheKey]?.requestId;
      if (requestId && !signal.aborted) dispatch(progressReported({ requestId, progress }));
    }
    const options = { signal, onRateLimit: () => reportProgress({ isRateLimited: true }) };
    const context = { ...(extra as ThunkContext), dispatch, getState, options, reportProgress };
    try {
      return { data: await loadData(context, argument) };
    } catch (error) {
      return { error: { failureCode: getFailureCode(error) } };
    }
  };
}

export type RequestState<Data> =
  | { type: 'idle' }
  | ({ type: 'loading' } & RequestProgress)
  | { type: 'failed'; code: RequestFailureCode }
  | { type: 'loaded'; data: Data };

export interface QueryResult<Data> {
  requestId?: string;
  isLoading: boolean;
  data?: Data;
  error?: QueryError | SerializedError;
}

/** Returns a new object for each call, so compare the results with `shallowEqual`. */
export function selectRequestState<Data>(
  state: RootState,
  selectQuery: (state: RootState) => QueryResult<Data>,
): RequestState<Data> {
  const { requestId, isLoading, data, error } = selectQuery(state);
  if (isLoading) return { type: 'loading', ...(requestId && state.requestProgress[requestId]) };
  if (error) return { type: 'failed', code: 'failureCode' in error ? error.failureCode : 'cancelled' };
  return data === undefined ? { type: 'idle' } : { type: 'loaded', data };
}
