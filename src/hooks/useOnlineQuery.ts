import { type SkipToken, skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { type QueryResult, type RequestState, selectRequestState } from '@/store/api/queries';
import { selectIsOnline } from '@/store/network/networkSlice';
import type { RootState } from '@/store/storeTypes';

import { useAppSelector } from './useStore';

export interface OnlineQuery<Data> {
  state: Exclude<RequestState<Data>, { type: 'idle' }> | { type: 'offline' };
  retry: () => void;
}

interface QueryEndpoint<Argument, Data> {
  select: (argument: Argument | SkipToken) => (state: RootState) => QueryResult<Data>;
  useQuerySubscription: (argument: Argument | SkipToken) => { refetch: () => unknown };
}

/**
 * Subscribes to `endpoint` while the phone is online. Loaded data stays available offline; any other
 * request is cancelled, and starts again on reconnection. A skipped query counts as loading.
 */
export function useOnlineQuery<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  argument: NoInfer<Argument> | SkipToken,
): OnlineQuery<Data> {
  const selectQuery = endpoint.select(argument);
  const state = useAppSelector((rootState): OnlineQuery<Data>['state'] => {
    const request = selectRequestState(rootState, selectQuery);
    if (request.type !== 'loaded' && !selectIsOnline(rootState)) return { type: 'offline' };
    return request.type === 'idle' ? { type: 'loading' } : request;
  }, shallowEqual);
  const isSkipped = argument === skipToken || state.type === 'offline';
  const { refetch } = endpoint.useQuerySubscription(isSkipped ? skipToken : argument);
  const retry = useCallback(() => {
    if (!isSkipped) refetch();
  }, [isSkipped, refetch]);
  return { state, retry };
}
