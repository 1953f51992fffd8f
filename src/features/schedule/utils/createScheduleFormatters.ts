import type { TFunction } from 'i18next';

import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import type { Airing } from '@mitacho/core/schedule/airings';
import {
  type BroadcastDay,
  formatBroadcastTime,
  getBroadcastDate,
  getBroadcastTime,
  JAPAN_UTC_OFFSET_MS,
  WEEK_MS,
} from '@mitacho/core/schedule/broadcastTime';

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

const EVENING_START_MINUTES = 18 * 60;

export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Reads the device's clock as a broadcast time, so that 01:30 belongs to the previous evening. */
function getLocalBroadcastTime(epochMs: number) {
  return getBroadcastTime(epochMs - new Date(epochMs).getTimezoneOffset() * MINUTE_MS - JAPAN_UTC_OFFSET_MS);
}

export function isJapanTimeZone(epochMs: number): boolean {
  return -new Date(epochMs).getTimezoneOffset() * MINUTE_MS === JAPAN_UTC_OFFSET_MS;
}

export function createScheduleFormatters(t: TFunction, language: string) {
  let dateFormat: Intl.DateTimeFormat | undefined;

  const formatWeekday = (weekday: number) => t(`schedule.weekday.${WEEKDAY_KEYS[weekday] ?? 'mon'}`);
  const formatDayTime = (weekday: number, minutes: number) =>
    t('schedule.dayTime', { day: formatWeekday(weekday), time: formatBroadcastTime(minutes) });

  /** For example "Sat, Jan 9". */
  function formatDate(date: string): string {
    dateFormat ??= new Intl.DateTimeFormat(language, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    });
    return dateFormat.format(new Date(date));
  }
  const formatDay = (day: BroadcastDay) => formatDate(getBroadcastDate(day));

  /** For example "Sat 25:30", with the date when `airing` is a week or more after the day of `referenceMs`. */
  function formatAiringTime(airing: Airing, referenceMs: number): string {
    const distanceMs =
      Date.parse(getBroadcastDate(airing)) - Date.parse(getBroadcastDate(getBroadcastTime(referenceMs)));
    if (distanceMs < WEEK_MS) return formatDayTime(airing.weekday, airing.startMinutes);
    return `${formatDay(airing)} ${formatBroadcastTime(airing.startMinutes)}`;
  }

  /** Returns "Tonight" when `airing` starts in the current evening or night of the device's time zone. */
  function formatTonight({ startMs }: Airing, nowMs: number): string | null {
    const start = getLocalBroadcastTime(startMs);
    const isToday = getBroadcastDate(start) === getBroadcastDate(getLocalBroadcastTime(nowMs));
    return isToday && start.startMinutes >= EVENING_START_MINUTES ? t('schedule.tonight') : null;
  }

  return {
    formatWeekday,
    formatDate,
    formatDay,
    formatAiringTime,
    formatTonight,
    /** "Tonight 25:30" or "Sat 25:30" in Japan, and "Sat 25:30 JST" elsewhere. */
    formatZonedTime: (airing: Airing, nowMs: number): string => {
      const time = formatAiringTime(airing, nowMs);
      if (!isJapanTimeZone(nowMs)) return t('schedule.withJapanTimeZone', { time });
      const tonight = formatTonight(airing, nowMs);
      return tonight ? `${tonight} ${formatBroadcastTime(airing.startMinutes)}` : time;
    },
    /** For example "in 1 h 50 min". Returns null unless `airing` starts within a day after `nowMs`. */
    formatCountdown: ({ startMs }: Airing, nowMs: number): string | null => {
      if (startMs <= nowMs || startMs - nowMs >= DAY_MS) return null;
      const minuteCount = Math.ceil((startMs - nowMs) / MINUTE_MS);
      const hours = Math.floor(minuteCount / 60);
      const minutes = minuteCount % 60;
      if (hours === 0) return t('schedule.countdown.minutes', { minutes });
      return minutes === 0
        ? t('schedule.countdown.hours', { hours })
        : t('schedule.countdown.hoursAndMinutes', { hours, minutes });
    },
    /** Returns null when the device uses Japan time. */
    formatLocalTime: ({ startMs }: Pick<Airing, 'startMs'>): string | null => {
      if (isJapanTimeZone(startMs)) return null;
      const date = new Date(startMs);
      return t('schedule.localTime', {
        time: formatDayTime((date.getDay() + 6) % 7, date.getHours() * 60 + date.getMinutes()),
      });
    },
    /** Prefers the title's numbering, in which the viewer records progress. Returns null for a special. */
    formatEpisode: ({ titleEpisodeNumber, episodeNumber, episodeCount }: Airing): string | null => {
      const number = titleEpisodeNumber ?? episodeNumber;
      if (number === undefined) return null;
      return episodeCount
        ? t('schedule.episodeRange', { number, lastNumber: number + episodeCount - 1 })
        : t('schedule.episode', { number });
    },
  };
}
