import { type CalendarPeriod, DAYS_PER_WEEK, getIndexRange, getWeekdayOfDay, type Period } from './period';
import { listActiveIndexes, listPeriodCounts, type PeriodCount, type PeriodCounts } from './periodCounts';

export const MAX_WEEKS_PER_MONTH = 6;

export interface HeatMapCell extends PeriodCount {
  /** 0 for Monday. */
  column: number;
  row: number;
}

export function listHeatMapCells(counts: PeriodCounts, month: CalendarPeriod): HeatMapCell[] {
  const dayRange = getIndexRange(month, 'day');
  const firstColumn = getWeekdayOfDay(dayRange[0]);
  return listPeriodCounts(counts, 'day', dayRange).map((day, dayOffset) => ({
    ...day,
    column: (firstColumn + dayOffset) % DAYS_PER_WEEK,
    row: Math.floor((firstColumn + dayOffset) / DAYS_PER_WEEK),
  }));
}

/** Returns the months that overlap `period` and have a count on some day, in ascending order. */
export function listHeatMapMonths(counts: PeriodCounts, period: Period): CalendarPeriod[] {
  return listActiveIndexes(counts, 'month', period)
    .map((index): CalendarPeriod => ({ unit: 'month', index }))
    .filter((month) => listActiveIndexes(counts, 'day', month).length > 0);
}
