import { chunk } from 'es-toolkit/array/chunk';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { prefetchCover } from '@/services/coverRequests';
import { selectIsOnline } from '@/store/network/networkSlice';

const BATCH_SIZE = 12;

/**
 * Loads every cover in the order of `animeIds`, for a list whose visible rows depend on the viewer's data.
 * The returned function tells whether a row can show its cover without sending a request.
 */
export function usePrefetchedCovers(animeIds: readonly number[]): (animeId: number) => boolean {
  const { animeApi, networkLog } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [cachedIds, setCachedIds] = useState<ReadonlySet<number>>(new Set());

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    async function loadCovers() {
      for (const batch of chunk(animeIds, BATCH_SIZE)) {
        const results = await Promise.all(
          batch.map((animeId) =>
            prefetchCover(networkLog, animeApi.getCoverUrl(animeId, 'small')).catch(() => false),
          ),
        );
        if (controller.signal.aborted) return;
        setCachedIds(
          (previousIds) => new Set([...previousIds, ...batch.filter((_, index) => results[index])]),
        );
      }
    }
    void loadCovers();
    return () => controller.abort();
  }, [animeApi, animeIds, isOnline, networkLog]);

  return useCallback((animeId) => !isOnline || cachedIds.has(animeId), [cachedIds, isOnline]);
}
