import { StyleSheet } from 'react-native';

import { RowLabel } from '@/components/controls/RowLabel';
import { SwitchIndicator } from '@/components/controls/SwitchIndicator';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

interface SwitchRowProps {
  icon?: IconName;
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, label, description, isOn, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {icon && <Icon name={icon} color="accentText" />}
      <RowLabel label={label} description={description} numberOfLines={2} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.tag,
  },
});
