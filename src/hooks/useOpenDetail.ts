import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { detailOpened } from '@/store/metadata/openedAnimeSlice';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { useAppDispatch } from './useStore';

/** `anime` lets Detail draw its header at once for a title that is not in the library. */
export function useOpenDetail() {
  const router = useRouter();
  const dispatch = useAppDispatch();
  return useCallback(
    (animeId: number, anime?: AnimeCache) => {
      if (anime) dispatch(detailOpened(anime));
      router.push(`/anime/${animeId}`);
    },
    [dispatch, router],
  );
}
