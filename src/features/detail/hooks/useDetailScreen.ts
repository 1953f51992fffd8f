import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';

import { useScheduleRefresh } from '@/features/schedule';
import { useAnimeDetail } from '@/hooks/useAnimeDetail';
import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { selectMetadata } from '@/store/metadata/metadataSelectors';
import { metadataApi } from '@/store/metadata/refreshMetadata';

const { getAnime } = metadataApi.endpoints;

export function useDetailScreen(animeId: number) {
  const formatTitle = useTitleFormatter();
  const query = useAnimeDetail(animeId);
  useScheduleRefresh(true);

  const libraryMetadata = useAppSelector((state) => selectMetadata(state, animeId));
  // `useOpenDetail` inserts this entry. Otherwise the index answers sooner than an uncached detail.
  const indexedAnime = getAnime.useQueryState(animeId).currentData;
  // A cached detail comes last: its episode total can be a week old.
  const anime = libraryMetadata ?? indexedAnime ?? query.detail?.anime;
  useOnlineQuery(getAnime, indexedAnime || (!anime && query.requestState) ? animeId : skipToken);

  // Only a request that the gesture started shows its indicator.
  const [isPullPending, setIsPullPending] = useState(false);
  if (isPullPending && query.requestState?.type !== 'loading') setIsPullPending(false);

  return {
    query,
    isPullPending,
    refreshOnPull: () => {
      query.retry();
      setIsPullPending(true);
    },
    target: useMemo<EditTarget>(() => ({ animeId, anime }), [anime, animeId]),
    title: formatTitle(animeId, anime),
    isHeaderLoading: !anime && (!query.requestState || query.requestState.type === 'loading'),
  };
}
