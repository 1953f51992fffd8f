import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

/** react-native-web's `Switch` contains an input, which cannot be nested in the enclosing control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onAccent },
});
