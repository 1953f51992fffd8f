import type { HistoryFilter } from '@mitacho/core/library/watchHistory';
import type { TitleQuery } from '@mitacho/core/stats/titleQuery';

import type { Change } from './createStatsFormatters';

export type RecordsQuery = TitleQuery | HistoryFilter;

/** One bar, column or slice. */
export interface ChartDatum {
  /** Unique on the screen; also the test id. */
  key: string;
  label: string;
  caption?: string;
  /** An unknown value is drawn as 0; `valueText` distinguishes the two. */
  value: number;
  valueText: string;
  change?: Change;
  /** The complete text equivalent for screen readers. */
  description: string;
  /** True for a column outside the selected period, shown for comparison. */
  isComparison?: boolean;
  query: RecordsQuery;
}

/** Never returns 0, so that the result can be a divisor. */
export function getMaxValue(values: number[]): number {
  return values.reduce((maxValue, value) => Math.max(maxValue, value), 0) || 1;
}
