import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/Card';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';

/** A card of rows that use `rowStyles.row`. */
export function RowList({ children }: { children: ReactNode }) {
  return (
    <View style={[cardStyles.surface, styles.card]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.groupBorder,
  },
  text: { flex: 1, gap: 2 },
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  // Hides the divider of the last row.
  rows: { marginBottom: -1 },
});
