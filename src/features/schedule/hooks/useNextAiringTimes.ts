import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppSelector } from '@/hooks/useStore';
import { selectNextAiringTimes } from '@/store/schedule/scheduleSelectors';

/** Returns the start of the next episode, in epoch milliseconds, by `animeId`. */
export function useNextAiringTimes(): ReadonlyMap<number, number> {
  const nowMs = useCurrentTime();
  return useAppSelector((state) => selectNextAiringTimes(state, nowMs));
}
