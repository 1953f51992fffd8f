import type { TFunction } from 'i18next';

import { MINUTE_MS } from '@mitacho/core/duration';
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

export function isJapanTimeZone(epochMs: number): boolean {
  return -new Date(epochMs).getTimezoneOffset() * MINUTE_MS === JAPAN_UTC_OFFSET_MS;
}

export function createScheduleFormatters(t: TFunction, language: string) {
  let dateFormat: Intl.DateTimeFormat | undefined;

  const formatWeekday = (weekday: number) => t(`schedule.weekday.${WEEKDAY_KEYS[weekday] ?? 'mon'}`);
  const formatDayTime = (weekday: number, minutes: number) =>
    t('schedule.dayTime', { day: formatWeekday(weekday), time: formatBroadcastTime(minutes) });

  /** For example "Sat, Jan 9". */
  function formatDay(day: BroadcastDay): string {
    dateFormat ??= new Intl.DateTimeFormat(language, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    });
    return dateFormat.format(new Date(getBroadcastDate(day)));
  }

  return {
    formatWeekday,
    formatDay,
    /** For example "Sat 25:30", with the date when `airing` is a week or more after the day of `referenceMs`. */
    formatAiringTime: (airing: Airing, referenceMs: number): string => {
      const distanceMs =
        Date.parse(getBroadcastDate(airing)) - Date.parse(getBroadcastDate(getBroadcastTime(referenceMs)));
      if (distanceMs < WEEK_MS) return formatDayTime(airing.weekday, airing.startMinutes);
      return `${formatDay(airing)} ${formatBroadcastTime(airing.startMinutes)}`;
    },
    /** Returns null when the device uses Japan time. */
    formatLocalTime: ({ startMs }: Airing): string | null => {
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
