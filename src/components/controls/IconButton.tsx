import { StyleSheet } from 'react-native';

import { type ColorName, colors, MIN_TOUCH_SIZE, radii } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'outlined' | 'tinted';
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = 22,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={color ?? (variant === 'tinted' ? 'accentText' : 'bodyText')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  outlined: { backgroundColor: colors.group, borderWidth: 1, borderColor: colors.groupBorder },
  tinted: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentOutline },
});
