import { useCallback, useEffect, useState } from 'react';

import type { AnimeCache } from '@mitacho/core/catalogue/anime';

const COVER_TIMEOUT_MS = 10_000;

/** Covers are ready once each has been passed to `markCoverSettled`, or after `COVER_TIMEOUT_MS`. */
export function useCoverReadiness(animeList: AnimeCache[]) {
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
  const areCoversReady = hasTimedOut || animeList.every(({ animeId }) => settledIds.includes(animeId));
  return { areCoversReady, markCoverSettled };
}
