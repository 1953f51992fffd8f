import { useState } from 'react';

import { selectActivity } from '@/store/stats/statsSelectors';
import type { ActivityMeasure } from '@mitacho/core/stats/activity';
import {
  convertPeriod,
  getDateRange,
  getPeriodIndex,
  getPeriodKey,
  type Period,
} from '@mitacho/core/stats/period';
import { computeTimeline, getPeriodCount, type PeriodCount } from '@mitacho/core/stats/periodCounts';
import { MINUTES_PER_HOUR } from '@mitacho/core/stats/summary';

import { useStatsContext } from './useStatsContext';
import { useStatsFormatters } from './useStatsFormatters';
import type { ChartDatum } from '../utils/chartDatum';

const TIMELINE_UNITS = ['day', 'week', 'month'] as const;
const MAX_WEEKLY_SPAN_MONTHS = 6;

type TimelineUnit = (typeof TIMELINE_UNITS)[number];

/** `spanMonths` is the number of months since the first episode. */
function getDefaultUnit(period: Period, spanMonths: number): TimelineUnit {
  if (period.unit === 'all')
    return spanMonths === 0 ? 'day' : spanMonths < MAX_WEEKLY_SPAN_MONTHS ? 'week' : 'month';
  if (period.unit === 'year') return 'month';
  return period.unit === 'season' ? 'week' : 'day';
}

export function useActivityTimeline() {
  const { state, period, today } = useStatsContext();
  const { describeActivity, formatAxisLabels, formatPeriod, formatValue, joinPhrases } = useStatsFormatters();
  const [measure, setMeasure] = useState<ActivityMeasure>('episodes');
  const [selectedUnit, setUnit] = useState<TimelineUnit>();
  const { episodes, minutes } = selectActivity(state);

  // A column is always shorter than the period.
  const periodUnitIndex = TIMELINE_UNITS.findIndex((value) => value === period.unit);
  const units = periodUnitIndex === -1 ? TIMELINE_UNITS : TIMELINE_UNITS.slice(0, periodUnitIndex);
  const unit =
    units.find((value) => value === selectedUnit) ??
    getDefaultUnit(period, getPeriodIndex(today, 'month') - Math.min(...episodes.month.keys()));
  const getValue = ({ count }: PeriodCount) => (measure === 'hours' ? count / MINUTES_PER_HOUR : count);

  function createDatum(item: PeriodCount): ChartDatum {
    const column = item.period;
    return {
      key: `stats-timeline-${getPeriodKey(column)}`,
      ...formatAxisLabels(column),
      value: getValue(item),
      valueText: formatValue(getValue(item), measure),
      description: joinPhrases(
        formatPeriod(column),
        describeActivity(getPeriodCount(episodes, column), getPeriodCount(minutes, column)),
      ),
      isComparison: period.unit !== 'all' && column.index < convertPeriod(period, unit).index,
      // The watch history has no record of a title whose finish is known only to the month.
      query:
        unit === 'month'
          ? { scope: measure === 'hours' ? 'viewed' : 'episodes', period: column }
          : getDateRange(column),
    };
  }

  const items = computeTimeline(measure === 'hours' ? minutes : episodes, unit, period, today);
  return { columns: { items, getValue, createDatum }, measure, setMeasure, unit, units, setUnit };
}
