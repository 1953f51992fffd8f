import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  /** Read instead of `label` when the icon carries part of the meaning. */
  accessibleLabel?: string;
  icon?: IconName;
  /** A coloured tag has a dark fill, which also keeps it legible over a cover. */
  color?: ColorName;
}

export function Tag({ label, accessibleLabel, icon, color }: TagProps) {
  return (
    <View
      {...(accessibleLabel && { accessible: true, role: 'img', 'aria-label': accessibleLabel })}
      style={[styles.tag, color && styles.dark]}
    >
      {icon && <Icon name={icon} size={11} color={color ?? 'bodyText'} />}
      <AppText
        variant="badge"
        color={color ?? 'bodyText'}
        numberOfLines={1}
        style={[styles.label, !color && styles.regular]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.border,
  },
  dark: { backgroundColor: colors.imageBadge },
  label: { flexShrink: 1 },
  regular: { fontWeight: '400' },
});
