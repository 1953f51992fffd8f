import { useMemo } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppSelector } from '@/hooks/useStore';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { selectAiredEpisodeCounts, selectNextAiringTimes } from '@/store/schedule/scheduleSelectors';
import type { LibraryContext } from '@mitacho/core/library/libraryContext';

export function useLibraryContext(): LibraryContext {
  const nowMs = useCurrentTime();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const titleLanguage = useAppSelector((state) => state.settings.titleLang);
  const nextAiringMsByAnimeId = useAppSelector((state) => selectNextAiringTimes(state, nowMs));
  const airedEpisodeCountByAnimeId = useAppSelector((state) => selectAiredEpisodeCounts(state, nowMs));
  return useMemo(
    () => ({ metadata, titleLanguage, nextAiringMsByAnimeId, airedEpisodeCountByAnimeId }),
    [airedEpisodeCountByAnimeId, metadata, nextAiringMsByAnimeId, titleLanguage],
  );
}
