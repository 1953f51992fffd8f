import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

const CONTROL_WIDTH = 174;
const CONTROL_HEIGHT = 50;

interface SectionProps extends Pick<ViewProps, 'children' | 'testID'> {
  title: string;
  /** Shown beside the title when there is no `control`. */
  caption?: string;
  control?: ReactNode;
}

export function Section({ title, caption, control, children, testID }: SectionProps) {
  const { isWide } = useLayout();
  const captionText = caption ? (
    <AppText variant="caption" color="secondaryText" style={styles.caption}>
      {caption}
    </AppText>
  ) : null;
  return (
    <View testID={testID} style={styles.section}>
      <View style={isWide && styles.alignedHeading}>
        <SectionHeading
          title={title}
          trailing={control ? <View style={styles.control}>{control}</View> : captionText}
        />
      </View>
      {children}
    </View>
  );
}

/** Lays out its children side by side on a wide screen, and one above another on a phone. */
export function SectionRow({ children, gap = spacing.xl }: { children: ReactNode; gap?: number }) {
  const { isWide } = useLayout();
  const cells = Children.map(
    children,
    (child) => child && <View style={isWide && styles.wideCell}>{child}</View>,
  );
  return cells?.length ? <View style={[{ gap }, isWide && styles.row]}>{cells}</View> : null;
}

/** Stacks sections at their own heights within one cell of a `SectionRow`. */
export function SectionColumn({ children }: { children: ReactNode }) {
  return <View style={styles.column}>{children}</View>;
}

/** Has half the usual padding, so that six columns of full touch size fit in 320 points. */
export function ChartCard({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card style={styles.chartCard}>
      {title && (
        <AppText variant="captionBold" color="bodyText" headingLevel={3} style={styles.chartTitle}>
          {title}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: spacing.md },
  alignedHeading: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
  control: { width: '52%', minWidth: CONTROL_WIDTH, maxWidth: 270 },
  caption: { maxWidth: '65%' },
  row: { flexDirection: 'row' },
  chartTitle: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  column: { gap: spacing.xl },
  wideCell: { flex: 1 },
  chartCard: { flexGrow: 1, padding: spacing.sm },
});
