import { StyleSheet } from 'react-native';

import { type ColorName, colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** One short word below the icon. */
  caption?: string;
  variant?: 'plain' | 'outlined' | 'tinted';
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  caption,
  variant = 'plain',
  color,
  iconSize = caption ? 16 : 22,
  style,
  ...props
}: IconButtonProps) {
  const contentColor = color ?? (variant === 'tinted' ? 'accentText' : 'bodyText');
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={contentColor} />
      {caption !== undefined && (
        <AppText
          variant="badge"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {caption}
        </AppText>
      )}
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
