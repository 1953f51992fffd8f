import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/theme';

/** Decorative: show the same value as text beside it. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, color = 'accent' }: { fraction: number; color?: ColorName }) {
  return (
    <View style={styles.track}>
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
