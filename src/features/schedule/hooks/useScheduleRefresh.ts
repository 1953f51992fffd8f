import { useEffect } from 'react';

import { useAppResume } from '@/hooks/useAppResume';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/network/networkSlice';
import { isScheduleOutdated, refreshSchedule } from '@/store/schedule/refreshSchedule';
import { selectScheduleFetchedAt } from '@/store/schedule/scheduleSelectors';

/** While `isEnabled`, fetches an outdated schedule. A failed fetch is repeated on resume and on reconnection. */
export function useScheduleRefresh(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime();
  const isDue = useAppSelector(
    (state) =>
      isEnabled && selectIsOnline(state) && isScheduleOutdated(selectScheduleFetchedAt(state), nowMs),
  );

  useEffect(() => {
    if (isDue) void dispatch(refreshSchedule());
  }, [dispatch, isDue]);
  useAppResume(() => {
    if (isDue) void dispatch(refreshSchedule());
  });
}
