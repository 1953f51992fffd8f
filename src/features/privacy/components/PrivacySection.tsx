import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/SectionHeading';
import { colors, radii, spacing } from '@/theme';

interface PrivacySectionProps {
  title: string;
  trailing?: ReactNode;
  /** Shown below the panel. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function PrivacySection({ title, trailing, footer, children, testID }: PrivacySectionProps) {
  return (
    <View testID={testID} style={styles.section}>
      <SectionHeading title={title} trailing={trailing} />
      <View style={styles.panel}>{children}</View>
      {footer}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.groupBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.group,
  },
  divider: { height: 1, backgroundColor: colors.groupBorder },
});
