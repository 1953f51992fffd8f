import { DAY_MS, HOUR_MS, MINUTE_MS } from '../duration';
import type { ScheduleSlot } from './schedule';

/** Japan has no daylight saving time, so a fixed offset needs no time zone database. */
export const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const WEEK_MS = WEEKDAYS.length * DAY_MS;
export const LATE_NIGHT_START_MINUTES = 1440;

const BROADCAST_DAY_START_MS = 5 * HOUR_MS;

export type BroadcastDay = Pick<ScheduleSlot, 'weekStart' | 'weekday'>;
export type BroadcastTime = Pick<ScheduleSlot, 'weekStart' | 'weekday' | 'startMinutes'>;

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** The broadcast day changes at 05:00 in Japan: Sunday 01:30 is Saturday with `startMinutes` 1530. */
export function getBroadcastTime(epochMs: number): BroadcastTime {
  const japanClockMs = epochMs + JAPAN_UTC_OFFSET_MS;
  const midnightMs = Math.floor((japanClockMs - BROADCAST_DAY_START_MS) / DAY_MS) * DAY_MS;
  const weekday = (new Date(midnightMs).getUTCDay() + 6) % WEEKDAYS.length;
  return {
    weekStart: formatUtcDate(midnightMs - weekday * DAY_MS),
    weekday,
    startMinutes: Math.floor((japanClockMs - midnightMs) / MINUTE_MS),
  };
}

/** The inverse of `getBroadcastTime`. */
export function getStartMs({ weekStart, weekday, startMinutes }: BroadcastTime): number {
  return Date.parse(weekStart) + weekday * DAY_MS + startMinutes * MINUTE_MS - JAPAN_UTC_OFFSET_MS;
}

/** Returns the instant of Monday 05:00 in Japan. */
export function getWeekStartMs(weekStart: string): number {
  return Date.parse(weekStart) + BROADCAST_DAY_START_MS - JAPAN_UTC_OFFSET_MS;
}

/** Returns the `YYYY-MM-DD` date on which the broadcast day starts. */
export function getBroadcastDate({ weekStart, weekday }: BroadcastDay): string {
  return formatUtcDate(Date.parse(weekStart) + weekday * DAY_MS);
}

export function addWeeks(weekStart: string, weekCount: number): string {
  return formatUtcDate(Date.parse(weekStart) + weekCount * WEEK_MS);
}

/** Formats 1530 as "25:30", the notation of Japanese programme guides. */
export function formatBroadcastTime(startMinutes: number): string {
  return [Math.floor(startMinutes / 60), startMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
