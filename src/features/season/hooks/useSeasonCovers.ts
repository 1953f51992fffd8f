import { chunk } from 'es-toolkit/array/chunk';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { recordNativeCoverRequest } from '@/services/coverRequests';
import type { NetworkLog } from '@/services/networkLog';
import { CONSTANT_HEADERS } from '@/services/requestPolicy';
import { selectIsOnline } from '@/store/network/networkSlice';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

const BATCH_SIZE = 12;

/** Resolves with false when the cover is not in the image cache afterwards. */
async function prefetchCover(networkLog: NetworkLog, url: string): Promise<boolean> {
  if (Platform.OS !== 'web' && (await Image.getCachePathAsync(url))) return true;
  recordNativeCoverRequest(networkLog, url);
  return Image.prefetch(url, { cachePolicy: 'disk', headers: CONSTANT_HEADERS });
}

/**
 * Loads every cover in the order of `titles`, and returns the ids of those that are cached. The chart's
 * order depends on the library, so a request made by a visible row would reveal it.
 */
export function useSeasonCovers(titles: readonly AnimeCache[]): ReadonlySet<number> {
  const { animeApi, networkLog } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [cachedIds, setCachedIds] = useState<ReadonlySet<number>>(new Set());

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    async function loadCovers() {
      const animeIds = titles.filter(({ imageUrl }) => imageUrl).map(({ animeId }) => animeId);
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
  }, [animeApi, isOnline, networkLog, titles]);

  return cachedIds;
}
