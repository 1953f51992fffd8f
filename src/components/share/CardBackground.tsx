import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';

/** The card is laid out at this size, a 4:5 portrait, and scaled to its actual width. */
export const CARD_LAYOUT_SIZE = { width: 360, height: 450 };

const RING_RADII = [112, 156, 200, 244];

function Glow({
  color,
  opacity,
  ...circle
}: {
  color: ColorName;
  opacity: number;
  cx: number;
  cy: number;
  r: number;
}) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...circle} fill={`url(#${gradientId})`} />
    </>
  );
}

export function CardBackground({ color, scale }: { color: ColorName; scale: number }) {
  const { width, height } = CARD_LAYOUT_SIZE;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Glow color="accentFill" opacity={0.95} cx={20} cy={10} r={380} />
        <Glow color={color} opacity={0.5} cx={370} cy={180} r={240} />
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={width / 2}
            cy={170}
            r={radius}
            fill="none"
            stroke={colors.onAccent}
            strokeOpacity={0.07}
          />
        ))}
      </Svg>
    </View>
  );
}
