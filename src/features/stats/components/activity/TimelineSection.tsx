import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';
import { selectActivity } from '@/store/stats/statsSelectors';
import { ACTIVITY_MEASURES } from '@mitacho/core/stats/activity';
import { getPeriodKey, getPeriodOfDate, shiftPeriod } from '@mitacho/core/stats/period';
import { getPeriodCount } from '@mitacho/core/stats/periodCounts';

import { useActivityTimeline } from '../../hooks/useActivityTimeline';
import { useStatsContext } from '../../hooks/useStatsContext';
import { ColumnChart } from '../charts/ColumnChart';
import { ChartCard, Section } from '../Section';
import { StatTile, TileRow } from '../StatTile';

/** This week and this month, each against the one before. Renders nothing when all four are empty. */
function CurrentPeriodTiles() {
  const { t } = useTranslation();
  const { state, today } = useStatsContext();
  const { episodes } = selectActivity(state);
  const tiles = (['week', 'month'] as const).map((unit) => {
    const period = getPeriodOfDate(today, unit);
    return {
      unit,
      period,
      value: getPeriodCount(episodes, period),
      previousValue: getPeriodCount(episodes, shiftPeriod(period, -1)),
    };
  });
  if (tiles.every(({ value, previousValue }) => value + previousValue === 0)) return null;
  return (
    <TileRow>
      {tiles.map(({ unit, period, ...values }) => (
        <StatTile
          key={unit}
          {...values}
          hasUnit
          testID={`stats-current-${unit}`}
          label={t(`stats.period.current.${unit}`)}
          icon={unit === 'week' ? 'today' : 'calendar'}
          color="accentText"
          quantity="episodes"
          caption={t(`stats.activity.previous.${unit}`, { value: values.previousValue })}
          query={{ scope: 'episodes', period }}
        />
      ))}
    </TileRow>
  );
}

export function TimelineSection() {
  const { t } = useTranslation();
  const { period } = useStatsContext();
  const { columns, measure, setMeasure, unit, units, setUnit } = useActivityTimeline();
  const title = t('stats.activity.title');
  return (
    <Section
      testID="stats-section-timeline"
      title={title}
      control={
        <SegmentedControl
          label={t('stats.measure.label', { chart: title })}
          options={ACTIVITY_MEASURES.map((value) => ({ value, label: t(`stats.measure.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
      }
    >
      <ChartCard>
        <ColumnChart
          key={`${getPeriodKey(period)} ${unit} ${measure}`}
          {...columns}
          gradient={{ startColor: 'accentFill', endColor: measure === 'hours' ? 'info' : 'accentBright' }}
        />
        {units.length > 1 && (
          <SegmentedControl
            label={t('stats.activity.unitLabel')}
            options={units.map((value) => ({ value, label: t(`stats.unit.${value}`) }))}
            value={unit}
            onChange={setUnit}
          />
        )}
      </ChartCard>
      {period.unit === 'all' && <CurrentPeriodTiles />}
    </Section>
  );
}
