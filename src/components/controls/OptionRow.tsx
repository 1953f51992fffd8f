import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { Icon } from '../Icon';
import { RowLabel } from './RowLabel';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionRowProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  description?: string;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  color?: ColorName;
  leading?: ReactNode;
}

/** One choice or action in a sheet. */
export function OptionRow({
  label,
  description,
  role = 'radio',
  isSelected = false,
  color,
  leading,
  ...props
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      style={[styles.row, isSelected && role === 'radio' && styles.selected]}
    >
      {leading}
      <RowLabel label={label} description={description} color={color} />
      {role === 'checkbox' && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'accentText' : 'secondaryText'}
        />
      )}
      {role === 'radio' && isSelected && <Icon name="checkmark" color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.accentTint },
});
