import { HOUR_MS } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';
import { addWeeks, getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';
import type { ScheduleResponse } from '@mitacho/core/schedule/schedule';

import { loadScheduleSnapshot, type SnapshotSources } from './loadScheduleSnapshot';
import { readBackoff, recordAttempt } from './refreshBackoff';
import { SCHEDULE_CACHE_LOOKUP, type ScheduleSnapshot } from './scheduleSnapshot';
import { updateAiredRecords } from './updateAiredRecords';
import { HttpError } from '../api/HttpError';
import type { CacheEntry } from '../cache/ProviderCache';
import type { BroadcastProvider } from '../providers/BroadcastProvider';

/** Exceeds the interval of the refresh job, so a request reaches the provider only when that job has failed. */
const SCHEDULE_MAX_AGE_MS = 4 * HOUR_MS;
const FIRST_LOAD_TIMEOUT_MS = 17_000;
const RELOAD_TIMEOUT_MS = 8_000;

export interface ScheduleDependencies extends Omit<SnapshotSources, 'broadcastProvider'> {
  /** Undefined when the operator has configured no broadcast calendar. */
  broadcastProvider: BroadcastProvider | undefined;
}

export interface ScheduleService {
  getSchedule: () => Promise<ScheduleResponse>;
  /** Replaces the stored schedule. A failure rejects and keeps it. */
  refreshSchedule: () => Promise<void>;
}

function getCurrentWeekStart(): string {
  return getBroadcastTime(Date.now()).weekStart;
}

function isFresh({ fetchedAtMs }: CacheEntry<ScheduleSnapshot>): boolean {
  return Date.now() - fetchedAtMs <= SCHEDULE_MAX_AGE_MS;
}

function createResponse({ value: snapshot, fetchedAtMs }: CacheEntry<ScheduleSnapshot>): ScheduleResponse {
  // From Monday 05:00 until the next refresh, the snapshot's second week is the newest one known.
  const weekStart =
    getCurrentWeekStart() > snapshot.weekStart ? addWeeks(snapshot.weekStart, 1) : snapshot.weekStart;
  return {
    slots: snapshot.slots.filter((slot) => slot.weekStart >= weekStart),
    fetchedAt: formatTimestamp(fetchedAtMs),
    anime: snapshot.anime,
    airedEpisodeCounts: updateAiredRecords(snapshot.airedRecords, snapshot.slots, weekStart).map(
      ({ animeId, episodeCount }) => ({ animeId, episodeCount }),
    ),
  };
}

export function createScheduleService({
  broadcastProvider,
  ...otherSources
}: ScheduleDependencies): ScheduleService {
  if (!broadcastProvider) {
    return {
      getSchedule: () =>
        Promise.reject(new HttpError('provider-not-configured', 'No broadcast calendar is configured')),
      refreshSchedule: () => Promise.resolve(),
    };
  }
  const { cache } = otherSources;
  const loadSnapshot = (signal?: AbortSignal) =>
    recordAttempt(cache, () =>
      loadScheduleSnapshot({ ...otherSources, broadcastProvider }, getCurrentWeekStart(), signal),
    );
  let lastEntry: CacheEntry<ScheduleSnapshot> | null = null;

  return {
    async getSchedule() {
      lastEntry ??= await cache.getStored(SCHEDULE_CACHE_LOOKUP);
      if (lastEntry && isFresh(lastEntry)) return createResponse(lastEntry);

      let { retryAtMs } = await readBackoff(cache);
      if (Date.now() >= retryAtMs) {
        const timeoutMs = lastEntry ? RELOAD_TIMEOUT_MS : FIRST_LOAD_TIMEOUT_MS;
        lastEntry = await cache.getOrLoad({
          ...SCHEDULE_CACHE_LOOKUP,
          maxAgeMs: SCHEDULE_MAX_AGE_MS,
          // The timeout cancels the load itself, because an instance gets almost no CPU time after its response.
          loadValue: () => loadSnapshot(AbortSignal.timeout(timeoutMs)),
        });
        if (isFresh(lastEntry)) return createResponse(lastEntry);
        ({ retryAtMs } = await readBackoff(cache));
      }
      const delayMs = Math.max(0, retryAtMs - Date.now());
      if (!lastEntry)
        throw new HttpError(
          'provider-failed',
          'The broadcast calendar is failing',
          Math.ceil(delayMs / 1_000),
        );
      return { ...createResponse(lastEntry), retryAt: formatTimestamp(Date.now() + delayMs) };
    },
    refreshSchedule: async () => cache.setValue(SCHEDULE_CACHE_LOOKUP.key, await loadSnapshot()),
  };
}
