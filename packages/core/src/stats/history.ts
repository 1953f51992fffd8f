import { range } from 'es-toolkit/math/range';

import {
  type CalendarDate,
  type CalendarPeriod,
  type CalendarUnit,
  getIndexRange,
  getPeriodIndex,
  getStartDate,
  isInPeriod,
  type Period,
  shiftPeriod,
} from './period';
import type { StatsTitle } from './statsTitle';

/** Keeps the time axis of a new library from being a single column. */
const MIN_TIMELINE_LENGTH = 6;

/** For each unit, the number of finished titles by period index. Periods without a finish are absent. */
export type FinishCounts = Record<CalendarUnit, Map<number, number>>;

export interface PeriodCount {
  period: CalendarPeriod;
  count: number;
}

function countFinishesByUnit(titles: StatsTitle[], unit: CalendarUnit): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { finishDate } of titles) {
    const index = getPeriodIndex(finishDate, unit);
    if (index !== null) counts.set(index, (counts.get(index) ?? 0) + 1);
  }
  return counts;
}

export function countFinishes(titles: StatsTitle[]): FinishCounts {
  return {
    year: countFinishesByUnit(titles, 'year'),
    season: countFinishesByUnit(titles, 'season'),
    month: countFinishesByUnit(titles, 'month'),
    day: countFinishesByUnit(titles, 'day'),
  };
}

export function getFinishCount(counts: FinishCounts, { unit, index }: CalendarPeriod): number {
  return counts[unit].get(index) ?? 0;
}

/** Lists every period in the half-open index range, with or without a finish. */
export function listPeriodCounts(
  counts: FinishCounts,
  unit: CalendarUnit,
  [startIndex, endIndex]: [number, number],
): PeriodCount[] {
  return range(startIndex, endIndex).map((index) => {
    const period = { unit, index };
    return { period, count: getFinishCount(counts, period) };
  });
}

/**
 * Starts at the first finish for all time, and otherwise at the period before `period`. Omits empty
 * future periods.
 */
export function computeTimeline(
  counts: FinishCounts,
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

/** Returns the season of `period` with the most finishes. Ties resolve to the latest season. */
export function findBestSeason(counts: FinishCounts, period: Period): PeriodCount | null {
  const [bestSeason] = [...counts.season]
    .map(([index, count]): PeriodCount => ({ period: { unit: 'season', index }, count }))
    .filter((season) => isInPeriod(getStartDate(season.period), period))
    .sort((left, right) => right.count - left.count || right.period.index - left.period.index);
  return bestSeason ?? null;
}

/** Returns the last period of `unit` in `period` that has a finish. */
export function findLatestPeriod(
  counts: FinishCounts,
  unit: CalendarUnit,
  period: Period,
): CalendarPeriod | null {
  const indexes = [...counts[unit].keys()].filter((index) =>
    isInPeriod(getStartDate({ unit, index }), period),
  );
  return indexes.length > 0 ? { unit, index: Math.max(...indexes) } : null;
}

/** Returns the years that have a finish, and the current year, latest first. */
export function listYears(counts: FinishCounts, today: CalendarDate): CalendarPeriod[] {
  return [...new Set([today.year, ...counts.year.keys()])]
    .sort((left, right) => right - left)
    .map((index) => ({ unit: 'year', index }));
}
