import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@mitacho/core/duration';

import { useAppResume } from './useAppResume';

/** Returns epoch milliseconds, updated at the start of every minute and when the app resumes. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useAppResume(() => setNowMs(Date.now()));
  useEffect(() => {
    const timer = setTimeout(() => setNowMs(Date.now()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [nowMs]);
  return nowMs;
}
