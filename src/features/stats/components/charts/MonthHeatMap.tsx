import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import type { Activity } from '@mitacho/core/stats/activity';
import { type HeatMapCell, listHeatMapCells } from '@mitacho/core/stats/heatMap';
import {
  type CalendarPeriod,
  DAYS_PER_WEEK,
  getDateRange,
  getPeriodIndex,
  getStartDate,
} from '@mitacho/core/stats/period';
import { getPeriodCount } from '@mitacho/core/stats/periodCounts';

import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { getHeatLevel, HEAT_LEVELS } from '../../utils/heatLevels';
import { RecordsLink } from '../RecordsLink';

function DayCell({ cell: { period, count }, minuteCount }: { cell: HeatMapCell; minuteCount: number }) {
  const { describeActivity, formatPeriod, joinPhrases } = useStatsFormatters();
  const todayIndex = getPeriodIndex(useStatsContext().today, 'day');
  const level = getHeatLevel(count);
  const fill = count === 0 && period.index > todayIndex ? 'transparent' : level.fill;
  const content = (
    <View
      style={[styles.day, { backgroundColor: colors[fill] }, period.index === todayIndex && styles.today]}
    >
      <AppText
        variant={count > 0 ? 'label' : 'caption'}
        color={level.text}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {getStartDate(period).day}
      </AppText>
    </View>
  );
  if (count === 0)
    return (
      <View aria-hidden style={styles.cell}>
        {content}
      </View>
    );
  return (
    <RecordsLink
      aria-label={joinPhrases(formatPeriod(period), describeActivity(count, minuteCount))}
      query={getDateRange(period)}
      style={styles.cell}
    >
      {content}
    </RecordsLink>
  );
}

/** A calendar of one month. Each day with an episode opens its records. */
export function MonthHeatMap({ activity, month }: { activity: Activity; month: CalendarPeriod }) {
  const { formatShortWeekday } = useStatsFormatters();
  const cells = listHeatMapCells(activity.episodes, month);

  function renderCell(row: number, column: number) {
    const cell = cells.find((candidate) => candidate.row === row && candidate.column === column);
    if (!cell) return <View key={column} style={styles.cell} />;
    return <DayCell key={column} cell={cell} minuteCount={getPeriodCount(activity.minutes, cell.period)} />;
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {range(DAYS_PER_WEEK).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.weekday}
          >
            {formatShortWeekday(weekday)}
          </AppText>
        ))}
      </View>
      {range((cells.at(-1)?.row ?? 0) + 1).map((row) => (
        <View key={row} style={styles.week}>
          {range(DAYS_PER_WEEK).map((column) => renderCell(row, column))}
        </View>
      ))}
    </View>
  );
}

export function HeatMapLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="secondaryText" style={styles.legendTitle}>
        {t('stats.calendar.legend')}
      </AppText>
      {HEAT_LEVELS.map(({ minCount, fill }) => (
        <View key={minCount} style={styles.level}>
          <View style={[styles.swatch, { backgroundColor: colors[fill] }]} />
          <AppText variant="caption" color="secondaryText">
            {minCount === 1 ? minCount : t('stats.value.openRange', { min: minCount })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.xs, textAlign: 'center' },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.cover },
  today: { borderWidth: 1.5, borderColor: colors.primaryText },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, padding: spacing.sm },
  legendTitle: { flexGrow: 1 },
  level: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
