import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';
import { selectMissingCount } from '@/store/stats/statsSelectors';
import { spacing } from '@/theme';
import { MAX_USER_SCORE } from '@mitacho/core/library/libraryEntry';
import type { Dimension } from '@mitacho/core/stats/dimensions';
import { getPeriodKey } from '@mitacho/core/stats/period';
import { type Measure, MEASURES } from '@mitacho/core/stats/summary';

import { BarChart } from './charts/BarChart';
import { ColumnChart, listColumns } from './charts/ColumnChart';
import { DonutChart } from './charts/DonutChart';
import type { Gradient } from './charts/GradientFill';
import { MissingDataNote } from './MissingDataNote';
import { ChartCard, Section } from './Section';
import { useBreakdownData } from '../hooks/useBreakdownData';
import { useStatsContext } from '../hooks/useStatsContext';
import type { ChartDatum } from '../utils/chartDatum';

const INITIAL_ROW_LIMITS: Partial<Record<Dimension, number>> = { genre: 10, theme: 6, tag: 6, studio: 6 };
/** A large library has hundreds of studios, which are too many to mount at once. */
const EXPANSION_ROW_COUNT = 70;

const MEASURE_GRADIENTS: Record<Measure, Gradient> = {
  titles: { startColor: 'accentFill', endColor: 'accentText' },
  hours: { startColor: 'accent', endColor: 'info' },
  meanScore: { startColor: 'favourite', endColor: 'warning' },
};

const MEASURE_FIELDS = { titles: null, hours: 'episodeLength', meanScore: 'score' } as const;

function BreakdownChart({
  data,
  dimension,
  measure,
}: {
  data: ChartDatum[];
  dimension: Dimension;
  measure: Measure;
}) {
  const { t } = useTranslation();
  const chartProps = {
    gradient: MEASURE_GRADIENTS[measure],
    maxValue: measure === 'meanScore' ? MAX_USER_SCORE : undefined,
  };
  if (data.length === 0) {
    return (
      <AppText color="secondaryText" style={styles.placeholder}>
        {t(dimension === 'score' || measure === 'meanScore' ? 'stats.chart.noScores' : 'stats.chart.noData')}
      </AppText>
    );
  }
  if (dimension === 'releaseYear') return <ColumnChart {...listColumns(data)} {...chartProps} />;
  if (dimension === 'length') {
    return (
      <>
        <ColumnChart {...listColumns(data)} {...chartProps} />
        <AppText variant="caption" color="secondaryText" style={styles.axisTitle}>
          {t('stats.chart.lengthAxis')}
        </AppText>
      </>
    );
  }
  if (dimension === 'score')
    return <BarChart isInline data={data} gradient={MEASURE_GRADIENTS.meanScore} labelIcon="star" />;
  // Means are not parts of a whole, so they are never drawn as slices.
  return (dimension === 'format' || dimension === 'source') && measure !== 'meanScore' ? (
    <DonutChart data={data} />
  ) : (
    <BarChart data={data} {...chartProps} />
  );
}

export function BreakdownSection({ dimension }: { dimension: Dimension }) {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();
  const initialLimit = INITIAL_ROW_LIMITS[dimension] ?? Infinity;
  const [limit, setLimit] = useState(initialLimit);
  const [measure, setMeasure] = useState<Measure>('titles');
  const { data, rowCount, missingCount } = useBreakdownData(dimension, measure, limit);
  const title = t(`stats.dimension.${dimension}`);
  const measureField = MEASURE_FIELDS[measure];
  const measureOptions = MEASURES.filter((value) => dimension !== 'score' || value !== 'meanScore').map(
    (value) => ({ value, label: t(`stats.measure.${value}`) }),
  );
  const nextLimit = limit + EXPANSION_ROW_COUNT;

  return (
    <Section
      testID={`stats-section-${dimension}`}
      title={title}
      control={
        <SegmentedControl
          label={t('stats.measure.label', { chart: title })}
          options={measureOptions}
          value={measure}
          onChange={setMeasure}
        />
      }
    >
      <ChartCard>
        <BreakdownChart
          key={`${getPeriodKey(period)} ${measure}`}
          data={data}
          dimension={dimension}
          measure={measure}
        />
        {rowCount > initialLimit && (
          <View style={styles.actions}>
            {limit > initialLimit && (
              <Button
                variant="text"
                icon="chevron-up"
                label={t('stats.chart.showTop', { total: initialLimit })}
                onPress={() => setLimit(initialLimit)}
              />
            )}
            {rowCount > limit && (
              <Button
                variant="text"
                icon="chevron-down"
                label={
                  rowCount > nextLimit
                    ? t('stats.chart.showMore')
                    : t('stats.chart.showAll', { total: rowCount })
                }
                onPress={() => setLimit(nextLimit)}
              />
            )}
          </View>
        )}
        <MissingDataNote count={missingCount} field={dimension} period={period} />
        {measureField && (
          <MissingDataNote
            count={selectMissingCount(state, period, measureField)}
            field={measureField}
            period={period}
          />
        )}
      </ChartCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  placeholder: { marginVertical: 'auto', padding: spacing.xl, textAlign: 'center' },
  axisTitle: { marginBottom: spacing.xs, textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
