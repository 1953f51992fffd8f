import { useCallback, useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import type { RequestOptions, getFailureCode, type RequestFailureCode } from '@/services/animeApi';
import { selectIsOnline } from '@/store/network/networkSlice';

export type RequestState<Data> =
  | { type: 'loading'; isRateLimited: boolean }
  | { type: 'offline' }
  | { type: 'failed'; code: RequestFailureCode }
  | { type: 'loaded'; data: Data };

export interface ApiRequest<Data> {
  state: RequestState<Data>;
  retry: () => void;
}

type SendRequest<Data> = (options: RequestOptions) => Promise<Data>;

const LOADING_STATE = { type: 'loading', isRateLimited: false } as const;
const OFFLINE_STATE = { type: 'offline' } as const;

/**
 * Calls `sendRequest` once the phone is online, and cancels it, with its retries, when the function
 * changes. Loaded data stays available offline; any other request starts again on reconnection.
 */
export function useApiRequest<Data>(sendRequest: SendRequest<Data> | undefined): ApiRequest<Data> {
  const isOnline = useAppSelector(selectIsOnline);
  const [latest, setLatest] = useState<{ sendRequest: SendRequest<Data>; state: RequestState<Data> }>();
  if (latest && !isOnline && latest.state.type !== 'loaded') setLatest(undefined);

  const initialState = isOnline ? LOADING_STATE : OFFLINE_STATE;
  const state = latest && latest.sendRequest === sendRequest ? latest.state : initialState;
  const isLoading = state.type === 'loading';

  useEffect(() => {
    if (!sendRequest || !isLoading) return;
    const controller = new AbortController();
    const setState = (nextState: RequestState<Data>) => {
      if (!controller.signal.aborted) setLatest({ sendRequest, state: nextState });
    };
    sendRequest({
      signal: controller.signal,
      onRateLimit: () => setState({ type: 'loading', isRateLimited: true }),
    }).then(
      (data) => setState({ type: 'loaded', data }),
      (error: unknown) => setState({ type: 'failed', code: getFailureCode(error) }),
    );
    return () => controller.abort();
  }, [isLoading, sendRequest]);

  return { state, retry: useCallback(() => setLatest(undefined), []) };
}
