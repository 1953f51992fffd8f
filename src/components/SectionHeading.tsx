import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.bar} />
      <AppText variant="heading" headingLevel={2} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

/** A small heading above a group of settings or form controls. */
export function GroupLabel({ title }: { title: string }) {
  return (
    <AppText variant="captionBold" color="secondaryText" headingLevel={2} style={styles.groupLabel}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { width: 3, height: 20, borderRadius: 2, backgroundColor: colors.accent },
  title: { flex: 1 },
  groupLabel: { textTransform: 'uppercase', letterSpacing: 1 },
});
