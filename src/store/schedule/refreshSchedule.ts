import { getFailureCode } from '@/services/animeApi';
import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';

import { scheduleReceived } from './scheduleCacheSlice';
import { scheduleRequestChanged } from './scheduleRequestSlice';
import type { AppThunk } from '../storeTypes';

/** A schedule is outdated after 24 hours, and as soon as the broadcast week in which it was fetched ends. */
export function isScheduleOutdated(fetchedAt: string | null, nowMs: number): boolean {
  if (fetchedAt === null || isExpired(fetchedAt, DAY_MS, nowMs)) return true;
  return getBroadcastTime(Date.parse(fetchedAt)).weekStart < getBroadcastTime(nowMs).weekStart;
}

/** Fetches the schedule when it is outdated or `isForced` is set. Never rejects: a failure keeps the cache. */
export function refreshSchedule({ isForced = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { animeApi }) => {
    const { network, scheduleCache, scheduleRequest } = getState();
    if (!network.isOnline || scheduleRequest.phase === 'loading' || scheduleRequest.phase === 'retrying')
      return;
    if (!isForced && !isScheduleOutdated(scheduleCache.fetchedAt, Date.now())) return;

    dispatch(scheduleRequestChanged({ phase: 'loading' }));
    try {
      const onRateLimit = () => dispatch(scheduleRequestChanged({ phase: 'retrying' }));
      dispatch(scheduleReceived(await animeApi.getSchedule({ onRateLimit })));
      dispatch(scheduleRequestChanged({ phase: 'idle' }));
    } catch (error) {
      dispatch(scheduleRequestChanged({ phase: 'failed', code: getFailureCode(error) }));
    }
  };
}
