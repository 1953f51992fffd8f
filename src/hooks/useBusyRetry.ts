import { useEffect, useState } from 'react';

import type { OnlineQuery } from './useOnlineQuery';

/** With the delays below, the attempts span about five minutes. */
const MAX_ATTEMPT_COUNT = 20;
const MAX_BACKOFF_SECONDS = 15;

/**
 * Repeats a query for as long as its result has `retryAfterSeconds`. Returns whether a repeat is scheduled or
 * running.
 */
export function useBusyRetry({ state, retry }: OnlineQuery<{ retryAfterSeconds?: number }>): boolean {
  const [attemptCount, setAttemptCount] = useState(0);
  const retryAfterSeconds = state.type === 'loaded' ? state.data.retryAfterSeconds : undefined;
  if (attemptCount > 0 && state.type !== 'loading' && !retryAfterSeconds) setAttemptCount(0);

  const delaySeconds =
    retryAfterSeconds && attemptCount < MAX_ATTEMPT_COUNT
      ? Math.max(retryAfterSeconds, Math.min(2 ** attemptCount, MAX_BACKOFF_SECONDS))
      : undefined;
  useEffect(() => {
    if (delaySeconds === undefined) return;
    const timer = setTimeout(() => {
      retry();
      setAttemptCount(attemptCount + 1);
    }, delaySeconds * 1_000);
    return () => clearTimeout(timer);
  }, [attemptCount, delaySeconds, retry]);

  return delaySeconds !== undefined || (state.type === 'loading' && attemptCount > 0);
}
