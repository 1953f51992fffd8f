import { useCallback, useMemo, useState } from 'react';

import { useScheduleRefresh } from '@/features/schedule';
import { useApiRequest } from '@/hooks/useApiRequest';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import type { RequestOptions } from '@/services/animeApi';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { selectMetadata } from '@/store/metadata/metadataSelectors';

import { useAnimeDetail } from './useAnimeDetail';

export function useDetailScreen(animeId: number) {
  const { animeApi } = useServices();
  const formatTitle = useTitleFormatter();
  const query = useAnimeDetail(animeId);
  useScheduleRefresh(true);

  const libraryMetadata = useAppSelector((state) => selectMetadata(state, animeId));
  // Copied at mount, because opening a related title replaces the value in the store.
  const [openedAnime] = useState(
    useAppSelector((state) => (state.openedAnime?.animeId === animeId ? state.openedAnime : undefined)),
  );
  // A cached detail comes last: its episode total can be a week old.
  const knownAnime = libraryMetadata ?? openedAnime ?? query.detail?.anime;

  // The index answers at once, whereas an uncached detail waits for its sources.
  const requestMetadata = useCallback(
    (options: RequestOptions) => animeApi.getMetadata([animeId], options),
    [animeApi, animeId],
  );
  const { state } = useApiRequest(!knownAnime && query.requestState ? requestMetadata : undefined);
  const anime = knownAnime ?? (state.type === 'loaded' ? state.data.results[0] : undefined);

  return {
    query,
    target: useMemo<EditTarget>(() => ({ animeId, anime }), [anime, animeId]),
    title: formatTitle(animeId, anime),
    isHeaderLoading: !anime && (!query.requestState || query.requestState.type === 'loading'),
  };
}
