import { Switch, View } from 'react-native';

import { colors } from '@/theme';

/** Decorative: the enclosing control has the role and handles the tap. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={isOn}
        trackColor={{ false: colors.border, true: colors.accentFill }}
        thumbColor={colors.onAccent}
        ios_backgroundColor={colors.border}
      />
    </View>
  );
}
