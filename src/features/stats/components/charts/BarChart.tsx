import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { type Gradient, GradientFill } from './GradientFill';
import { useChartAnimation } from '../../hooks/useChartAnimation';
import { type ChartDatum, getMaxValue } from '../../utils/chartDatum';
import { ChangeLabel } from '../ChangeLabel';
import { TitlesLink } from '../TitlesLink';

const BAR_HEIGHT = 8;

interface BarChartProps {
  data: ChartDatum[];
  gradient: Gradient;
  maxValue?: number;
  /** Puts this icon and the label beside each bar. Without it, the label is above the bar. */
  labelIcon?: IconName;
}

export function BarChart({ data, gradient, maxValue = getMaxValue(data), labelIcon }: BarChartProps) {
  const progress = useChartAnimation();
  const hasChanges = data.some((datum) => datum.change);

  return data.map(({ key, label, caption, value, valueText, change, description, query }) => {
    const bar = (
      <View style={[styles.track, labelIcon && styles.expanded]}>
        {value > 0 && (
          <Animated.View
            testID="stats-bar"
            style={[styles.bar, { width: `${(100 * value) / maxValue}%`, transform: [{ scaleX: progress }] }]}
          >
            <GradientFill {...gradient} direction="right" radius={BAR_HEIGHT / 2} />
          </Animated.View>
        )}
      </View>
    );
    return (
      <TitlesLink key={key} testID={key} aria-label={description} query={query} style={styles.row}>
        <View style={styles.line}>
          {labelIcon && <Icon name={labelIcon} size={13} color={gradient.endColor} />}
          <AppText variant="label" numberOfLines={2} style={labelIcon ? styles.shortLabel : styles.expanded}>
            {label}
          </AppText>
          {labelIcon && bar}
          {caption && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
          <AppText variant="label" style={styles.value}>
            {valueText}
          </AppText>
          {hasChanges && (
            <View style={styles.change}>
              <ChangeLabel change={change} />
            </View>
          )}
        </View>
        {!labelIcon && bar}
      </TitlesLink>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.cover,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  expanded: { flex: 1 },
  shortLabel: { minWidth: 22 },
  value: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
  change: { minWidth: 28, alignItems: 'flex-end' },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.inset },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, transformOrigin: 'left' },
});
