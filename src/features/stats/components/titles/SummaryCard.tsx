import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/theme';
import type { Summary } from '@mitacho/core/stats/summary';

import { useStatsFormatters } from '../../hooks/useStatsFormatters';

export function SummaryCard({ summary }: { summary: Summary }) {
  const { formatSummary } = useStatsFormatters();
  return (
    <Card style={styles.card}>
      {formatSummary(summary).map(({ quantity, label, text }) => (
        <View accessible key={quantity} style={styles.figure}>
          <AppText testID={`stats-summary-${quantity}`} variant="heading">
            {text}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.md },
  figure: { flexGrow: 1, alignItems: 'center' },
});
