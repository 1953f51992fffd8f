import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';

const DIRECTIONS = {
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
  up: { x1: 0, y1: 1, x2: 0, y2: 0 },
  diagonal: { x1: 0, y1: 0, x2: 1, y2: 1 },
};

export interface Gradient {
  startColor: ColorName;
  endColor: ColorName;
}

interface GradientFillProps extends Gradient {
  direction: keyof typeof DIRECTIONS;
  radius?: number;
  opacity?: number;
}

/** A rectangle that fills its parent. */
export const GradientFill = memo(function GradientFill({
  startColor,
  endColor,
  direction,
  radius = 0,
  opacity = 1,
}: GradientFillProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...DIRECTIONS[direction]}>
            <Stop offset={0} stopColor={colors[startColor]} />
            <Stop offset={1} stopColor={colors[endColor]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" rx={radius} opacity={opacity} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { pointerEvents: 'none' } });
