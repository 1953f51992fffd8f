import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useLayout } from '@/hooks/useLayout';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { type Gradient, GradientFill } from './GradientFill';
import { useChartAnimation } from '../../hooks/useChartAnimation';
import { type ChartDatum, getMaxValue } from '../../utils/chartDatum';
import { ChangeLabel } from '../ChangeLabel';
import { RecordsLink } from '../RecordsLink';

const BAR_HEIGHT = 8;

interface BarChartProps {
  data: ChartDatum[];
  gradient: Gradient;
  maxValue?: number;
  /** Puts a short label beside each bar instead of above it. */
  isInline?: boolean;
  labelIcon?: IconName;
}

export function BarChart({
  data,
  gradient,
  maxValue = getMaxValue(data.map(({ value }) => value)),
  isInline,
  labelIcon,
}: BarChartProps) {
  const progress = useChartAnimation();
  const { fontScale } = useLayout();
  const hasChanges = data.some((datum) => datum.change);

  return data.map(({ key, label, caption, value, valueText, change, description, query }) => {
    const bar = (
      <View style={[styles.track, isInline && styles.expanded]}>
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
      <RecordsLink key={key} testID={key} aria-label={description} query={query} style={styles.row}>
        <View style={styles.line}>
          {labelIcon && <Icon name={labelIcon} size={13} color={gradient.endColor} />}
          <AppText
            variant="label"
            numberOfLines={2}
            style={isInline ? { minWidth: (labelIcon ? 22 : 36) * fontScale } : styles.expanded}
          >
            {label}
          </AppText>
          {isInline && bar}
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
        {!isInline && bar}
      </RecordsLink>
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
  value: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
  change: { minWidth: 28, alignItems: 'flex-end' },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.inset },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, transformOrigin: 'left' },
});
