import { useMemo } from 'react';

import { selectTopTenIds } from '@/store/library/topTen';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { useAppSelector } from './useStore';
import { useTitleFormatter } from './useTitleFormatter';

export interface RankedTitle {
  animeId: number;
  anime: AnimeCache | undefined;
  rank: number;
  title: string;
}

/** Returns the Top 10 in order. */
export function useRankedTitles(): RankedTitle[] {
  const rankedIds = useAppSelector(selectTopTenIds);
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const formatTitle = useTitleFormatter();
  return useMemo(
    () =>
      rankedIds.map((animeId, index) => {
        const anime = metadata[animeId];
        return { animeId, anime, rank: index + 1, title: formatTitle(animeId, anime) };
      }),
    [formatTitle, metadata, rankedIds],
  );
}
