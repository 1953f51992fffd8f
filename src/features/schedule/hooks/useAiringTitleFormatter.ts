import { useCallback } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { selectScheduledAnimeById } from '@/store/schedule/scheduleSelectors';
import type { ScheduleSlot } from '@mitacho/core/schedule/schedule';

/** Applies the title language setting. An unmatched slot has only the calendar's Japanese title. */
export function useAiringTitleFormatter(): (slot: ScheduleSlot) => string {
  const formatTitle = useTitleFormatter();
  const animeById = useAppSelector(selectScheduledAnimeById);
  return useCallback(
    ({ animeId, title }) => {
      const anime = animeId === null ? undefined : animeById.get(animeId);
      return anime ? formatTitle(anime.animeId, { ...anime, titleJa: title }) : title;
    },
    [animeById, formatTitle],
  );
}
