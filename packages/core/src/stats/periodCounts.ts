import { range } from 'es-toolkit/math/range';

import {
  CALENDAR_UNITS,
  type CalendarDate,
  type CalendarPeriod,
  type CalendarUnit,
  getIndexRange,
  getPeriodIndex,
  type Period,
  shiftPeriod,
} from './period';
import type { StatsTitle } from './statsTitle';
import type { PartialDate } from '../library/completionDate';

/** Keeps the time axis of a new library from being a single column. */
const MIN_TIMELINE_LENGTH = 6;

/** For each unit, a sum by period index. Periods whose sum is 0 are absent. */
export type PeriodCounts = Record<CalendarUnit, Map<number, number>>;

export interface PeriodCount {
  period: CalendarPeriod;
  count: number;
}

export function createPeriodCounts(): PeriodCounts {
  return { year: new Map(), season: new Map(), month: new Map(), week: new Map(), day: new Map() };
}

/** Adds `amount` to the period that contains `date`, in each of `units` that its precision determines. */
export function addToPeriods(
  counts: PeriodCounts,
  date: PartialDate,
  amount: number,
  units: readonly CalendarUnit[] = CALENDAR_UNITS,
): void {
  if (amount === 0) return;
  units.forEach((unit) => {
    const index = getPeriodIndex(date, unit);
    const unitCounts = counts[unit];
    if (index !== null) unitCounts.set(index, (unitCounts.get(index) ?? 0) + amount);
  });
}

export const FINISH_UNITS = ['month', 'season', 'year'] as const;

/** Counts the finished titles in each of `FINISH_UNITS`. */
export function countFinishes(titles: StatsTitle[]): PeriodCounts {
  const counts = createPeriodCounts();
  for (const { finishDate } of titles) if (finishDate) addToPeriods(counts, finishDate, 1, FINISH_UNITS);
  return counts;
}

export function getPeriodCount(counts: PeriodCounts, { unit, index }: CalendarPeriod): number {
  return counts[unit].get(index) ?? 0;
}

/** Lists every period in the half-open index range, including the empty ones. */
export function listPeriodCounts(
  counts: PeriodCounts,
  unit: CalendarUnit,
  [startIndex, endIndex]: [number, number],
): PeriodCount[] {
  return range(startIndex, endIndex).map((index) => {
    const period = { unit, index };
    return { period, count: getPeriodCount(counts, period) };
  });
}

/**
 * Starts at the first count for all time, and otherwise at the period before `period`. Omits empty
 * future periods.
 */
export function computeTimeline(
  counts: PeriodCounts,
  unit: CalendarUnit,
  period: Period,
  today: CalendarDate,
): PeriodCount[] {
  const indexes = [...counts[unit].keys()];
  const maxEndIndex = Math.max(getPeriodIndex(today, unit), ...indexes) + 1;
  if (period.unit === 'all')
    return listPeriodCounts(counts, unit, [
      Math.min(maxEndIndex - MIN_TIMELINE_LENGTH, ...indexes),
      maxEndIndex,
    ]);
  const [startIndex] = getIndexRange(shiftPeriod(period, -1), unit);
  const [, endIndex] = getIndexRange(period, unit);
  return listPeriodCounts(counts, unit, [startIndex, Math.min(endIndex, maxEndIndex)]);
}

/** Returns the ascending indexes of the `unit` periods that overlap `period` and have a count. */
export function listActiveIndexes(counts: PeriodCounts, unit: CalendarUnit, period: Period): number[] {
  if (period.unit === 'all') return Array.from(Int32Array.from(counts[unit].keys()).sort());
  return range(...getIndexRange(period, unit)).filter((index) => counts[unit].has(index));
}

/** Returns the `unit` period of `period` with the highest count. Ties resolve to the latest. */
export function findPeakPeriod(counts: PeriodCounts, unit: CalendarUnit, period: Period): PeriodCount | null {
  let peak: PeriodCount | null = null;
  for (const index of listActiveIndexes(counts, unit, period)) {
    const count = counts[unit].get(index) ?? 0;
    if (!peak || count >= peak.count) peak = { period: { unit, index }, count };
  }
  return peak;
}

/** Returns the current year and the earlier years that have a count in any of `countsList`, latest first. */
export function listYears(countsList: PeriodCounts[], today: CalendarDate): CalendarPeriod[] {
  return [...new Set([today.year, ...countsList.flatMap((counts) => [...counts.year.keys()])])]
    .filter((year) => year <= today.year)
    .sort((left, right) => right - left)
    .map((index) => ({ unit: 'year', index }));
}
