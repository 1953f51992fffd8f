import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { type ColorName, colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';
import {
  DAYS_PER_WEEK,
  type HeatMapCell,
  type HeatMapMonth,
  MAX_HEAT_LEVEL,
  MAX_WEEKS_PER_MONTH,
} from '@mitacho/core/stats/heatMap';
import { getPeriodKey } from '@mitacho/core/stats/period';

import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { useOpenTitles, TitlesLink } from '../TitlesLink';

const CELL_SIZE = 10;
const LEVEL_COLORS: ColorName[] = ['accent', 'accentText', 'accentBright'];

/** A cell grows as well as brightens with its count, so that the level does not depend on colour. */
function Cell({ count, column, row }: Omit<HeatMapCell, 'period'>) {
  const [centerX, centerY] = [(column + 0.5) * CELL_SIZE, (row + 0.5) * CELL_SIZE];
  if (count === 0) return <Circle cx={centerX} cy={centerY} r={1.2} fill={colors.faint} />;
  const size = 5.2 + Math.min(count, MAX_HEAT_LEVEL);
  return (
    <Rect
      x={centerX - size / 2}
      y={centerY - size / 2}
      width={size}
      height={size}
      rx={2}
      fill={colors[LEVEL_COLORS[count - 1] ?? 'primaryText']}
    />
  );
}

/** The cells are a shortcut for touch. The heading opens the month's list, which has a day picker of full size. */
export function MonthHeatMap({ month }: { month: HeatMapMonth }) {
  const { t } = useTranslation();
  const { describeValue, formatPeriod, formatShortPeriod, formatValue, joinPhrases } = useStatsFormatters();
  const openTitles = useOpenTitles();
  const activeCells = month.cells.filter((cell) => cell.count > 0);
  const testID = `stats-calendar-${getPeriodKey(month.period)}`;

  return (
    <>
      <TitlesLink
        testID={testID}
        aria-label={joinPhrases(
          formatPeriod(month.period),
          describeValue(month.count, 'titles'),
          activeCells.length > 0 ? t('stats.calendar.dayCount', { count: activeCells.length }) : undefined,
        )}
        query={{ scope: 'finished', period: month.period }}
        style={styles.heading}
      >
        <AppText variant="captionBold" color="bodyText" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatShortPeriod(month.period)}
        </AppText>
        <AppText
          variant="captionBold"
          color={month.count > 0 ? 'accentText' : 'secondaryText'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatValue(month.count, 'titles')}
        </AppText>
      </TitlesLink>
      <View aria-hidden testID={`${testID}-grid`} style={styles.grid}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${DAYS_PER_WEEK * CELL_SIZE} ${MAX_WEEKS_PER_MONTH * CELL_SIZE}`}
        >
          {month.cells.map(({ period, ...cell }) => (
            <Cell key={period.index} {...cell} />
          ))}
        </Svg>
        {activeCells.map(({ period, column, row }) => (
          <Touchable
            key={period.index}
            role="none"
            tabIndex={-1}
            style={[
              styles.cellTarget,
              { left: `${(100 * column) / DAYS_PER_WEEK}%`, top: `${(100 * row) / MAX_WEEKS_PER_MONTH}%` },
            ]}
            onPress={() => openTitles({ scope: 'finished', period })}
          />
        ))}
      </View>
    </>
  );
}

export function HeatMapLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="secondaryText">
        {t('stats.calendar.legend')}
      </AppText>
      <View style={styles.levels}>
        {range(1, MAX_HEAT_LEVEL + 1).map((count) => (
          <View key={count} style={styles.level}>
            <Svg width={14} height={14} viewBox={`0 0 ${CELL_SIZE} ${CELL_SIZE}`}>
              <Cell count={count} column={0} row={0} />
            </Svg>
            <AppText variant="caption" color="secondaryText">
              {count === MAX_HEAT_LEVEL ? t('stats.value.openRange', { min: count }) : count}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingBottom: 6,
  },
  grid: { aspectRatio: DAYS_PER_WEEK / MAX_WEEKS_PER_MONTH },
  cellTarget: { position: 'absolute', width: `${100 / DAYS_PER_WEEK}%`, aspectRatio: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  levels: { flexDirection: 'row', gap: spacing.sm },
  level: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
