import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';

import { scheduleReceived } from './scheduleCacheSlice';
import { baseApi } from '../api/baseApi';
import { createQueryFn, selectRequestState } from '../api/queries';
import type { AppThunk, RootState } from '../storeTypes';

const { loadSchedule } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The persisted slice holds the schedule. The cache entry keeps the status of the latest request.
    loadSchedule: build.query({
      keepUnusedDataFor: Infinity,
      queryFn: createQueryFn(async ({ animeApi, dispatch, options }) => {
        const { retryAt, ...schedule } = await animeApi.getSchedule(options);
        dispatch(scheduleReceived(schedule));
        return { retryAt };
      }),
    }),
  }),
}).endpoints;

const selectScheduleQuery = loadSchedule.select(undefined);
export const selectScheduleRequest = (state: RootState) => selectRequestState(state, selectScheduleQuery);

/** A schedule is outdated after 24 hours, and as soon as the broadcast week in which it was fetched ends. */
export function isScheduleOutdated(fetchedAt: string | null, nowMs: number): boolean {
  if (fetchedAt === null || isExpired(fetchedAt, DAY_MS, nowMs)) return true;
  return getBroadcastTime(Date.parse(fetchedAt)).weekStart < getBroadcastTime(nowMs).weekStart;
}

/** Fetches the schedule when it is outdated or `isForced` is set. Never rejects: a failure keeps the cache. */
export function refreshSchedule({ isForced = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { network, scheduleCache } = getState();
    if (network.isOnline && (isForced || isScheduleOutdated(scheduleCache.fetchedAt, Date.now())))
      await dispatch(loadSchedule.initiate(undefined, { forceRefetch: true, subscribe: false }));
  };
}
