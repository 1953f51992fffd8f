import { Animated, StyleSheet, View } from 'react-native';

import { StatusIcon } from '@/components/anime/StatusIcon';
import { AppText } from '@/components/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntriesByStatus } from '@/store/library/librarySelectors';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing, statusColorNames } from '@/theme';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';
import { ALL_TIME } from '@mitacho/core/stats/period';

import { GradientFill } from './charts/GradientFill';
import { RecordsLink } from './RecordsLink';
import { ChartCard } from './Section';
import { useChartAnimation } from '../hooks/useChartAnimation';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

const BAR_HEIGHT = 6;

export function StatusCounts() {
  const { t } = useTranslation();
  const { describeValue, formatValue, joinPhrases } = useStatsFormatters();
  const progress = useChartAnimation();
  const entriesByStatus = selectEntriesByStatus(useStatsContext().state);
  const counts = LIBRARY_STATUSES.map((status) => ({
    status,
    count: entriesByStatus[status].length,
    label: t(`common.status.${status}`),
    color: statusColorNames[status],
  }));
  return (
    <ChartCard>
      <View style={styles.columns}>
        {counts.map(({ status, count, label }) => (
          <RecordsLink
            key={status}
            aria-label={joinPhrases(label, describeValue(count, 'titles'))}
            query={{ scope: status, period: ALL_TIME }}
            style={styles.column}
          >
            <View style={styles.count}>
              <StatusIcon status={status} size={13} />
              <AppText
                testID={`stats-status-count-${status}`}
                variant="heading"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatValue(count, 'titles')}
              </AppText>
            </View>
            <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {label}
            </AppText>
          </RecordsLink>
        ))}
      </View>
      <Animated.View style={[styles.bar, { transform: [{ scaleX: progress }] }]}>
        {counts
          .filter(({ count }) => count > 0)
          .map(({ status, count, color }) => (
            <View key={status} style={[styles.segment, { flex: count }]}>
              <GradientFill startColor={color} endColor={color} direction="right" radius={BAR_HEIGHT / 2} />
            </View>
          ))}
      </Animated.View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap' },
  column: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: 3,
    margin: spacing.sm,
    marginTop: spacing.xs,
    transformOrigin: 'left',
  },
  segment: { minWidth: BAR_HEIGHT },
});
