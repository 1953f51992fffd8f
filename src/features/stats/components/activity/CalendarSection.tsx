import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/controls/IconButton';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { selectActivity } from '@/store/stats/statsSelectors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { listHeatMapMonths } from '@mitacho/core/stats/heatMap';
import { DAYS_PER_WEEK } from '@mitacho/core/stats/period';

import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { HeatMapLegend, MonthHeatMap } from '../charts/MonthHeatMap';
import { MonthThumbnails } from '../charts/MonthThumbnails';
import { Section } from '../Section';

/** Seven days of full touch size, and the border. */
const MIN_CARD_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2;

/** Pages through the months of the period that have an active day, starting at the latest. */
export function CalendarSection() {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  const spareWidth = (useLayout().contentWidth - MIN_CARD_WIDTH) / 2 - spacing.lg;
  const activity = selectActivity(state);
  const months = listHeatMapMonths(activity.episodes, period);
  const [selectedMonthIndex, setMonthIndex] = useState<number>();
  const month = months.find(({ index }) => index === selectedMonthIndex) ?? months.at(-1);
  if (!month) return null;

  const renderPageButton = (offset: -1 | 1) => {
    const targetMonth = months[months.indexOf(month) + offset];
    return (
      <IconButton
        isRepeatable
        icon={offset < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(offset < 0 ? 'stats.calendar.earlier' : 'stats.calendar.later')}
        disabled={!targetMonth}
        onPress={() => setMonthIndex(targetMonth?.index)}
      />
    );
  };

  return (
    <Section testID="stats-section-calendar" title={t('stats.calendar.title')}>
      {/* On the narrowest phones the card extends into the gutter, so that each day keeps its touch size. */}
      <Card
        style={[
          styles.card,
          spareWidth < 0
            ? { marginHorizontal: spareWidth }
            : { paddingHorizontal: Math.min(spareWidth, spacing.sm) },
        ]}
      >
        {months.length > 1 && (
          <MonthThumbnails
            episodes={activity.episodes}
            months={months}
            selectedIndex={month.index}
            onSelect={setMonthIndex}
          />
        )}
        <View style={styles.pager}>
          {renderPageButton(-1)}
          <AppText variant="subheading" aria-live="polite">
            {formatPeriod(month)}
          </AppText>
          {renderPageButton(1)}
        </View>
        <MonthHeatMap activity={activity} month={month} />
        <HeatMapLegend />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: 0, paddingVertical: spacing.sm },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
