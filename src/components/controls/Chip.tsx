import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  icon?: IconName;
  /** Drawn after the label, such as a count or a chevron. */
  trailing?: ReactNode;
}

/** A pill that is 36 high inside a touch target of full size. */
export function Chip({
  label,
  isSelected = false,
  role = 'button',
  icon,
  trailing,
  style,
  ...props
}: ChipProps) {
  const color = isSelected ? 'onAccent' : 'bodyText';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' || role === 'tab' ? undefined : isSelected}
      aria-selected={role === 'tab' ? isSelected : undefined}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[cardStyles.surface, styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  label: { flexShrink: 1, fontSize: 13 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
