import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { useLayout } from '@/hooks/useLayout';
import { selectFinishCounts, selectMissingCount } from '@/store/stats/statsSelectors';
import { colors, radii, spacing } from '@/theme';
import { computeHeatMap, type HeatMapMonth } from '@mitacho/core/stats/heatMap';
import { listYears } from '@mitacho/core/stats/history';
import { getIndexRange, getPeriodIndex, MONTHS_PER_YEAR } from '@mitacho/core/stats/period';

import { HeatMapLegend, MonthHeatMap } from './charts/MonthHeatMap';
import { MissingDataNote } from './MissingDataNote';
import { ChartCard, Section } from './Section';
import { useChartAnimation } from '../hooks/useChartAnimation';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

function MonthGrid({ months }: { months: HeatMapMonth[] }) {
  const { isWide } = useLayout();
  return (
    <Animated.View style={[styles.months, { opacity: useChartAnimation() }]}>
      {months.map((month) => (
        <View key={month.period.index} style={[styles.month, isWide && styles.wideMonth]}>
          <MonthHeatMap month={month} />
        </View>
      ))}
    </Animated.View>
  );
}

export function CalendarSection() {
  const { t } = useTranslation();
  const { state, period, today } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  const counts = selectFinishCounts(state);
  // In all time, page 0 is the last twelve months and each later page is a past year.
  const pastYears = listYears(counts, today).filter((year) => year.index < today.year);
  const [selectedPageIndex, setPageIndex] = useState(0);
  const pageIndex = Math.min(selectedPageIndex, pastYears.length);
  const shownPeriod = period.unit === 'all' ? pastYears[pageIndex - 1] : period;
  const nextMonthIndex = getPeriodIndex(today, 'month') + 1;
  const monthRange: [number, number] = shownPeriod
    ? getIndexRange(shownPeriod, 'month')
    : [nextMonthIndex - MONTHS_PER_YEAR, nextMonthIndex];
  const notePeriod = shownPeriod ?? period;

  return (
    <Section title={t('stats.calendar.title')}>
      <ChartCard>
        {period.unit === 'all' && (
          <View style={styles.pager}>
            <IconButton
              isRepeatable
              icon="chevron-back"
              label={t('stats.calendar.earlier')}
              disabled={pageIndex === pastYears.length}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
            <AppText variant="label" aria-live="polite">
              {shownPeriod ? formatPeriod(shownPeriod) : t('stats.calendar.recentMonths')}
            </AppText>
            <IconButton
              isRepeatable
              icon="chevron-forward"
              label={t('stats.calendar.later')}
              disabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          </View>
        )}
        <MonthGrid key={monthRange.join()} months={computeHeatMap(counts, monthRange)} />
        <HeatMapLegend />
        <MissingDataNote
          count={selectMissingCount(state, notePeriod, 'finishDay')}
          field="finishDay"
          period={notePeriod}
        />
      </ChartCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  month: { width: '33.3%', paddingHorizontal: 6 },
  wideMonth: { width: '16.6%', paddingHorizontal: spacing.md },
});
