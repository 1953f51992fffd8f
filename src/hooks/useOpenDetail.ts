import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { metadataApi } from '@/store/metadata/refreshMetadata';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { useAppDispatch } from './useStore';

/** `anime` lets Detail draw its header at once for a title that is not in the library. */
export function useOpenDetail() {
  const router = useRouter();
  const dispatch = useAppDispatch();
  return useCallback(
    (animeId: number, anime?: AnimeCache) => {
      if (anime)
        dispatch(
          metadataApi.util.upsertQueryEntries([{ endpointName: 'getAnime', arg: animeId, value: anime }]),
        );
      router.push(`/anime/${animeId}`);
    },
    [dispatch, router],
  );
}
