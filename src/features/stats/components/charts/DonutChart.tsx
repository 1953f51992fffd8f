import { sumBy } from 'es-toolkit/math/sumBy';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { type ColorName, colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { useChartAnimation } from '../../hooks/useChartAnimation';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import type { ChartDatum } from '../../utils/chartDatum';
import { ChangeLabel } from '../ChangeLabel';
import { RecordsLink } from '../RecordsLink';

const SLICE_COLORS: ColorName[] = ['accent', 'info', 'favourite', 'warning', 'success', 'accentBright'];
const RADIUS = 43;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 2;

const getSliceColor = (sliceIndex: number) => colors[SLICE_COLORS[sliceIndex] ?? 'secondaryText'];
const sumValues = (data: ChartDatum[]) => sumBy(data, (datum) => datum.value);

/** `data` is in descending order. The slices run clockwise in the order of the legend. */
export function DonutChart({ data }: { data: ChartDatum[] }) {
  const progress = useChartAnimation();
  const { formatAmount } = useStatsFormatters();
  const total = sumValues(data) || 1;
  const [largestDatum] = data;
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-180deg', '-90deg'] });
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.donut}>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress, transform: [{ rotate }] }]}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            {data.map(({ key, value }, sliceIndex) => {
              const arcLength = (CIRCUMFERENCE * value) / total;
              const gap = value === total ? 0 : Math.min(SLICE_GAP, arcLength / 2);
              return (
                <Circle
                  key={key}
                  cx={50}
                  cy={50}
                  r={RADIUS}
                  fill="none"
                  stroke={getSliceColor(sliceIndex)}
                  strokeWidth={13}
                  strokeDasharray={[arcLength - gap, CIRCUMFERENCE - arcLength + gap]}
                  strokeDashoffset={(CIRCUMFERENCE * sumValues(data.slice(sliceIndex))) / total}
                />
              );
            })}
          </Svg>
        </Animated.View>
        <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatAmount((100 * (largestDatum?.value ?? 0)) / total, 'percent')}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {largestDatum?.label}
        </AppText>
      </View>
      <View style={styles.expanded}>
        {data.map(({ key, label, valueText, change, description, query }, sliceIndex) => (
          <RecordsLink key={key} testID={key} aria-label={description} query={query} style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: getSliceColor(sliceIndex) }]} />
            <AppText variant="label" style={styles.expanded}>
              {label}
            </AppText>
            <View style={styles.legendValue}>
              <AppText variant="label">{valueText}</AppText>
              <ChangeLabel change={change} />
            </View>
          </RecordsLink>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 20, paddingHorizontal: spacing.sm },
  donut: {
    width: '40%',
    maxWidth: 190,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
  expanded: { flex: 1 },
  legendRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendValue: { alignItems: 'flex-end' },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
