import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[cardStyles.surface, cardStyles.panel, style]} />;
}

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  panel: { borderRadius: radii.panel, padding: spacing.lg },
});
