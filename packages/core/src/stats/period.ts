import { MONTHS_PER_SEASON } from '../catalogue/season';
import { DAY_MS } from '../duration';
import { formatPartialDate, type PartialDate } from '../library/completionDate';

export const CALENDAR_UNITS = ['year', 'season', 'month', 'week', 'day'] as const;
export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;

/** Day index 0, 1970-01-01, was a Thursday. Weeks start on Monday. */
const EPOCH_WEEKDAY = 3;

export type CalendarUnit = (typeof CALENDAR_UNITS)[number];
export type CalendarDate = Required<PartialDate>;

/** Consecutive periods of one unit have consecutive indexes. The index of a year is the year. */
export interface CalendarPeriod {
  unit: CalendarUnit;
  index: number;
}

export type Period = CalendarPeriod | { unit: 'all' };

export const ALL_TIME: Period = { unit: 'all' };

/** Returns null when `date` is unknown or less precise than `unit`. */
export function getPeriodIndex(date: CalendarDate, unit: CalendarUnit): number;
export function getPeriodIndex(date: PartialDate | null, unit: CalendarUnit): number | null;
export function getPeriodIndex(date: PartialDate | null, unit: CalendarUnit): number | null {
  if (!date) return null;
  const { year, month, day } = date;
  if (unit === 'year') return year;
  if (month === undefined) return null;
  const monthIndex = year * MONTHS_PER_YEAR + month - 1;
  if (unit === 'month') return monthIndex;
  if (unit === 'season') return Math.floor(monthIndex / MONTHS_PER_SEASON);
  if (day === undefined) return null;
  const dayIndex = Date.UTC(year, month - 1, day) / DAY_MS;
  return unit === 'day' ? dayIndex : Math.floor((dayIndex + EPOCH_WEEKDAY) / DAYS_PER_WEEK);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayOfDay(dayIndex: number): number {
  return (((dayIndex + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getPeriodOfDate(date: CalendarDate, unit: CalendarUnit): CalendarPeriod {
  return { unit, index: getPeriodIndex(date, unit) };
}

export function getStartDate({ unit, index }: CalendarPeriod): CalendarDate {
  if (unit === 'week') return getStartDate({ unit: 'day', index: index * DAYS_PER_WEEK - EPOCH_WEEKDAY });
  if (unit === 'day') {
    const date = new Date(index * DAY_MS);
    return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
  }
  const monthIndex = index * { year: MONTHS_PER_YEAR, season: MONTHS_PER_SEASON, month: 1 }[unit];
  return {
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
    day: 1,
  };
}

/** Returns the period of `unit` that contains the first day of `period`. */
export function convertPeriod(period: CalendarPeriod, unit: CalendarUnit): CalendarPeriod {
  return getPeriodOfDate(getStartDate(period), unit);
}

export function shiftPeriod({ unit, index }: CalendarPeriod, offset: number): CalendarPeriod {
  return { unit, index: index + offset };
}

export function getEndDate(period: CalendarPeriod): CalendarDate {
  return getStartDate(shiftPeriod(convertPeriod(shiftPeriod(period, 1), 'day'), -1));
}

/** Returns the half-open index range of the `unit` periods that overlap `period`. */
export function getIndexRange(period: CalendarPeriod, unit: CalendarUnit): [start: number, end: number] {
  return [convertPeriod(period, unit).index, getPeriodIndex(getEndDate(period), unit) + 1];
}

/** Returns the first day of `firstPeriod` and the last day of `lastPeriod`, as `YYYY-MM-DD`. */
export function getDateRange(
  firstPeriod: CalendarPeriod,
  lastPeriod = firstPeriod,
): { from: string; to: string } {
  return {
    from: formatPartialDate(getStartDate(firstPeriod)),
    to: formatPartialDate(getEndDate(lastPeriod)),
  };
}

export function isInPeriod(date: PartialDate | null, period: Period): boolean {
  return period.unit === 'all' || getPeriodIndex(date, period.unit) === period.index;
}

export function getPeriodKey(period: Period): string {
  return period.unit === 'all' ? period.unit : `${period.unit}-${period.index}`;
}
