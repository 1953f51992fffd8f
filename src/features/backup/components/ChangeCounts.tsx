import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, radii, spacing } from '@/theme';
import type { ImportPlan } from '@mitacho/core/backup/planImport';

const COLUMNS = [
  { changeType: 'added', color: 'success' },
  { changeType: 'updated', color: 'info' },
  { changeType: 'removed', color: 'danger' },
] as const;

export function ChangeCounts({ plan, stage }: { plan: ImportPlan; stage: 'preview' | 'result' }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.table}>
      {COLUMNS.map(({ changeType, color }, index) => {
        const count = plan[`${changeType}Count`];
        return (
          <View key={changeType} accessible style={[styles.column, index > 0 && styles.dividedColumn]}>
            <AppText
              testID={`import-${changeType}-count`}
              variant="heading"
              color={count > 0 ? color : 'secondaryText'}
            >
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`backup.${stage}.counts.${changeType}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  column: { flex: 1, alignItems: 'center' },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.groupBorder },
});
