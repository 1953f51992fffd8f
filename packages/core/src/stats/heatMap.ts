import { type FinishCounts, listPeriodCounts, type PeriodCount } from './history';
import { getIndexRange } from './period';

export const DAYS_PER_WEEK = 7;
export const MAX_WEEKS_PER_MONTH = 6;
/** Each level below this one is an exact count; this level is "that many or more". */
export const MAX_HEAT_LEVEL = 4;

/** Day index 0, 1970-01-01, was a Thursday. Column 0 is Monday. */
const EPOCH_COLUMN = 3;

export interface HeatMapCell extends PeriodCount {
  column: number;
  row: number;
}

export interface HeatMapMonth extends PeriodCount {
  cells: HeatMapCell[];
}

export function computeHeatMap(counts: FinishCounts, monthRange: [number, number]): HeatMapMonth[] {
  return listPeriodCounts(counts, 'month', monthRange).map((month) => {
    const dayRange = getIndexRange(month.period, 'day');
    const firstColumn = (((dayRange[0] + EPOCH_COLUMN) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const cells = listPeriodCounts(counts, 'day', dayRange).map((day, dayOffset) => ({
      ...day,
      column: (firstColumn + dayOffset) % DAYS_PER_WEEK,
      row: Math.floor((firstColumn + dayOffset) / DAYS_PER_WEEK),
    }));
    return { ...month, cells };
  });
}
