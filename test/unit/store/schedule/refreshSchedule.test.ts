import type { AnimeApi } from '@/services/animeApi';
import { ApiError } from '@/services/animeApi';
import { openAppStore } from '@/storage/persistence/openAppStore';
import { connectivityChanged } from '@/store/network/networkSlice';
import { isScheduleOutdated, refreshSchedule, selectScheduleRequest } from '@/store/schedule/refreshSchedule';
import { libraryOnlyToggled, regionSelected } from '@/store/schedule/scheduleFilterSlice';
import { flushStorage } from '@/store/storage/storageThunks';
import { formatTimestamp } from '@mitacho/core/primitives';

import { createFakeAnimeApi } from '../../../fakes/createFakeAnimeApi';
import { createFakeServices } from '../../../fakes/createFakeServices';
import { buildSlot, parseJapanTime } from '../../../fakes/scheduleBuilders';

const SLOTS = [buildSlot('2027-01-09 23:00', { episodeNumber: 1 })];

async function createFixture() {
  const getSchedule: jest.MockedFunction<AnimeApi['getSchedule']> = jest.fn();
  getSchedule.mockResolvedValue({ slots: SLOTS, fetchedAt: formatTimestamp(Date.now()) });
  const services = createFakeServices({ animeApi: { ...createFakeAnimeApi(), getSchedule } });
  return { getSchedule, services, store: await openAppStore(services) };
}

test.each([
  ['2027-01-07 12:00', '2027-01-08 12:00', false],
  ['2027-01-07 12:00', '2027-01-08 12:01', true],
  ['2027-01-10 23:00', '2027-01-11 04:59', false],
  ['2027-01-11 04:59', '2027-01-11 05:00', true],
])('a schedule fetched at %s is outdated at %s: %s', (fetchTime, currentTime, expected) => {
  expect(isScheduleOutdated(formatTimestamp(parseJapanTime(fetchTime)), parseJapanTime(currentTime))).toBe(
    expected,
  );
});

test('sends one request for concurrent calls, and none while offline or fresh', async () => {
  const { getSchedule, store } = await createFixture();
  store.dispatch(connectivityChanged(false));
  await store.dispatch(refreshSchedule({ isForced: true }));
  expect(getSchedule).not.toHaveBeenCalled();

  store.dispatch(connectivityChanged(true));
  await Promise.all([store.dispatch(refreshSchedule()), store.dispatch(refreshSchedule())]);
  await store.dispatch(refreshSchedule());
  expect(getSchedule).toHaveBeenCalledTimes(1);
});

test('a failed refresh reports its backoff and its code, and keeps the cache', async () => {
  const { getSchedule, store } = await createFixture();
  await store.dispatch(refreshSchedule());
  getSchedule.mockImplementation((options) => {
    options?.onRateLimit?.();
    return Promise.reject(new ApiError('rate-limited'));
  });
  const refresh = store.dispatch(refreshSchedule({ isForced: true }));
  expect(selectScheduleRequest(store.getState())).toEqual({ type: 'loading', isRateLimited: true });
  await refresh;
  expect(selectScheduleRequest(store.getState())).toEqual({ type: 'failed', code: 'rate-limited' });
  expect(store.getState().scheduleCache.slots).toEqual(SLOTS);
  expect(store.getState().requestProgress).toEqual({});
});

test('the cache and the filter survive a restart', async () => {
  const { services, store } = await createFixture();
  store.dispatch(regionSelected('kinki'));
  store.dispatch(libraryOnlyToggled());
  await store.dispatch(refreshSchedule());
  await store.dispatch(flushStorage());
  expect((await openAppStore(services)).getState()).toMatchObject({
    scheduleCache: { slots: SLOTS },
    scheduleFilter: { channelFilter: { region: 'kinki' }, isLibraryOnly: true },
  });
});
