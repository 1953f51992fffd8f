import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { selectFinishCounts, selectMissingCount } from '@/store/stats/statsSelectors';
import { computeTimeline, type PeriodCount } from '@mitacho/core/stats/history';
import { getPeriodKey, getStartDate, isInPeriod } from '@mitacho/core/stats/period';

import { BestSeasonCard } from './BestSeasonCard';
import { ColumnChart } from './charts/ColumnChart';
import { MissingDataNote } from './MissingDataNote';
import { ChartCard, Section } from './Section';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';
import type { ChartDatum } from '../utils/chartDatum';

const TIMELINE_UNITS = ['month', 'season', 'year'] as const;
/** Fits the longest season name. */
const MIN_SEASON_COLUMN_WIDTH = 48;

export function HistorySection() {
  const { t } = useTranslation();
  const { state, period, today } = useStatsContext();
  const { describeValue, formatPeriod, formatShortPeriod, formatValue, joinPhrases } = useStatsFormatters();
  const [selectedUnit, setUnit] = useState<(typeof TIMELINE_UNITS)[number]>('season');
  const units = TIMELINE_UNITS.filter((value) => value !== 'year' || period.unit !== 'season');
  const unit = units.includes(selectedUnit) ? selectedUnit : 'season';
  const missingField = unit === 'year' ? 'finishYear' : 'finishMonth';

  function createDatum({ period: columnPeriod, count }: PeriodCount): ChartDatum {
    const startDate = getStartDate(columnPeriod);
    return {
      key: `stats-history-${getPeriodKey(columnPeriod)}`,
      label: formatShortPeriod(columnPeriod),
      caption: unit === 'year' ? undefined : String(startDate.year),
      value: count,
      valueText: formatValue(count, 'titles'),
      description: joinPhrases(formatPeriod(columnPeriod), describeValue(count, 'titles')),
      isComparison: !isInPeriod(startDate, period),
      query: { scope: 'finished', period: columnPeriod },
    };
  }

  return (
    <Section
      testID="stats-section-history"
      title={t('stats.history.title')}
      control={
        <SegmentedControl
          label={t('stats.history.unitLabel')}
          options={units.map((value) => ({ value, label: t(`stats.history.unit.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      }
    >
      <ChartCard>
        <BestSeasonCard />
        <ColumnChart
          key={`${getPeriodKey(period)} ${unit}`}
          data={computeTimeline(selectFinishCounts(state), unit, period, today).map(createDatum)}
          gradient={{ startColor: 'accentFill', endColor: 'favourite' }}
          minColumnWidth={unit === 'season' ? MIN_SEASON_COLUMN_WIDTH : undefined}
        />
        <MissingDataNote
          count={selectMissingCount(state, period, missingField)}
          field={missingField}
          period={period}
        />
      </ChartCard>
    </Section>
  );
}
