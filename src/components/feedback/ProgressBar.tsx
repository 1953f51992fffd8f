import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: show the same value as text beside it. */
export function ProgressBar({ fraction, color = 'accent', style }: ProgressBarProps) {
  return (
    <View style={[styles.track, style]}>
      <View
        style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill },
});
