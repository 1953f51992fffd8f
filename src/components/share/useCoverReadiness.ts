import { useCallback, useEffect, useState } from 'react';

import type { CoverSource } from '../anime/CoverImage';

const COVER_TIMEOUT_MS = 10_000;

/** Covers are ready once each has been passed to `markCoverSettled`, or after `COVER_TIMEOUT_MS`. */
export function useCoverReadiness(covers: readonly CoverSource[]) {
  const [settledIds, setSettledIds] = useState<number[]>([]);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), COVER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const markCoverSettled = useCallback(
    (animeId: number) => setSettledIds((ids) => (ids.includes(animeId) ? ids : [...ids, animeId])),
    [],
  );
  const areCoversReady = hasTimedOut || covers.every(({ animeId }) => settledIds.includes(animeId));
  return { areCoversReady, markCoverSettled };
}
