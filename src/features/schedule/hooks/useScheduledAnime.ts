import { useAppSelector } from '@/hooks/useStore';
import { selectScheduledAnimeById } from '@/store/schedule/scheduleSelectors';

export function useScheduledAnime(animeId: number | null) {
  return useAppSelector((state) =>
    animeId === null ? undefined : selectScheduledAnimeById(state).get(animeId),
  );
}
