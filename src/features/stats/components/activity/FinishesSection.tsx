import { useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';
import { selectFinishCounts, selectMissingCount } from '@/store/stats/statsSelectors';
import { getPeriodKey, getStartDate, isInPeriod } from '@mitacho/core/stats/period';
import { computeTimeline, FINISH_UNITS, type PeriodCount } from '@mitacho/core/stats/periodCounts';

import { BestSeasonCard } from './BestSeasonCard';
import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import type { ChartDatum } from '../../utils/chartDatum';
import { ColumnChart } from '../charts/ColumnChart';
import { MissingDataNote } from '../MissingDataNote';
import { ChartCard, Section } from '../Section';

/** Fits the longest season name. */
const MIN_SEASON_COLUMN_WIDTH = 48;

export function FinishesSection() {
  const { t } = useTranslation();
  const { state, period, today } = useStatsContext();
  const { describeValue, formatAxisLabels, formatPeriod, formatValue, joinPhrases } = useStatsFormatters();
  const [selectedUnit, setUnit] = useState<(typeof FINISH_UNITS)[number]>('season');
  const units = FINISH_UNITS.filter((value) => value !== 'year' || period.unit !== 'season');
  const unit = units.includes(selectedUnit) ? selectedUnit : 'season';
  const missingField = unit === 'year' ? 'finishYear' : 'finishMonth';

  function createDatum({ period: columnPeriod, count }: PeriodCount): ChartDatum {
    const startDate = getStartDate(columnPeriod);
    return {
      key: `stats-history-${getPeriodKey(columnPeriod)}`,
      ...formatAxisLabels(columnPeriod),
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
          options={units.map((value) => ({ value, label: t(`stats.unit.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      }
    >
      <ChartCard>
        <BestSeasonCard />
        <ColumnChart
          key={`${getPeriodKey(period)} ${unit}`}
          items={computeTimeline(selectFinishCounts(state), unit, period, today)}
          getValue={({ count }) => count}
          createDatum={createDatum}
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
