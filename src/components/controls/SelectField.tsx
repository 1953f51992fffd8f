import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface SelectFieldProps extends Omit<TouchableProps, 'children'> {
  label: string;
  value: string;
  isActive?: boolean;
}

/** Shows a field's name and value. Pressing it opens the field's picker. */
export function SelectField({ label, value, isActive = false, style, ...props }: SelectFieldProps) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      {...props}
      style={[cardStyles.surface, styles.field, isActive && cardStyles.selected, style]}
    >
      <AppText variant="captionBold" color={isActive ? 'accentText' : 'secondaryText'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <Icon name="chevron-down" size={15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  label: { textTransform: 'uppercase', letterSpacing: 0.4 },
  value: { flexGrow: 1, flexShrink: 1, fontSize: 13, textAlign: 'right' },
});
