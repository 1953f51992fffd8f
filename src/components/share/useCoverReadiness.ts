import { useCallback, useEffect, useState } from 'react';

import type { CoverSource } from '../anime/CoverImage';

const COVER_TIMEOUT_MS = 10_000;

/** Covers are ready once each has been passed to `markCoverSettled`. One in `timedOutIds` is drawn as missing. */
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
  const pendingIds = covers.map(({ animeId }) => animeId).filter((animeId) => !settledIds.includes(animeId));
  return {
    areCoversReady: hasTimedOut || pendingIds.length === 0,
    timedOutIds: hasTimedOut ? pendingIds : [],
    // A replaced cover would otherwise count as settled, and be loaded again.
    markCoverSettled: hasTimedOut ? undefined : markCoverSettled,
  };
}
