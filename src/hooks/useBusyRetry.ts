import { useEffect, useState } from 'react';

import { getBusyDelayMs } from '@mitacho/core/catalogue/busyRetry';

import type { OnlineQuery } from './useOnlineQuery';

/**
 * Repeats a query for as long as its result has `retryAfterSeconds`. Returns whether a repeat is scheduled or
 * running.
 */
export function useBusyRetry({ state, retry }: OnlineQuery<{ retryAfterSeconds?: number }>): boolean {
  const [attemptCount, setAttemptCount] = useState(0);
  const retryAfterSeconds = state.type === 'loaded' ? state.data.retryAfterSeconds : undefined;
  if (attemptCount > 0 && state.type !== 'loading' && !retryAfterSeconds) setAttemptCount(0);

  const delayMs = getBusyDelayMs(retryAfterSeconds, attemptCount);
  useEffect(() => {
    if (delayMs === undefined) return;
    const timer = setTimeout(() => {
      retry();
      setAttemptCount(attemptCount + 1);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [attemptCount, delayMs, retry]);

  return delayMs !== undefined || (state.type === 'loading' && attemptCount > 0);
}
