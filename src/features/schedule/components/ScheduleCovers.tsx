import { partition } from 'es-toolkit/array/partition';
import { createContext, type ReactNode, useMemo } from 'react';

import { PublicListContext } from '@/components/anime/PublicListContext';
import { usePrefetchedCovers } from '@/components/anime/usePrefetchedCovers';
import { useAppSelector } from '@/hooks/useStore';
import { getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';

export const CanShowCoverContext = createContext<(animeId: number) => boolean>(() => false);

/** Loads every scheduled cover, today's first. The visible rows would reveal the region and the library. */
export function ScheduleCovers({ nowMs, children }: { nowMs: number; children: ReactNode }) {
  const { slots, anime } = useAppSelector((state) => state.scheduleCache);
  const { weekday } = getBroadcastTime(nowMs);
  const animeIds = useMemo(() => {
    const todayIds = new Set(slots.filter((slot) => slot.weekday === weekday).map(({ animeId }) => animeId));
    const ids = anime.filter(({ hasCover }) => hasCover).map(({ animeId }) => animeId);
    return partition(ids, (animeId) => todayIds.has(animeId)).flat();
  }, [anime, slots, weekday]);
  const canShowCover = usePrefetchedCovers(animeIds);
  return (
    <PublicListContext value>
      <CanShowCoverContext value={canShowCover}>{children}</CanShowCoverContext>
    </PublicListContext>
  );
}
