import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SelectField } from '@/components/controls/SelectField';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, spacing } from '@/theme';
import { getPeriodIndex, shiftPeriod } from '@mitacho/core/stats/period';

import { PeriodSheet } from './PeriodSheet';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

export function PeriodBar() {
  const { t } = useTranslation();
  const { period, setPeriod, today } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  const { isWide } = useLayout();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <SelectField
        testID="stats-period"
        label={t('stats.period.label')}
        value={formatPeriod(period)}
        isActive={period.unit !== 'all'}
        onPress={() => setSheetOpen(true)}
        style={[styles.field, isWide && styles.wideField]}
      />
      {period.unit !== 'all' && (
        <>
          <IconButton
            variant="outlined"
            isRepeatable
            icon="chevron-back"
            label={t('stats.period.previous')}
            onPress={() => setPeriod(shiftPeriod(period, -1))}
          />
          <IconButton
            variant="outlined"
            isRepeatable
            icon="chevron-forward"
            label={t('stats.period.next')}
            disabled={period.index >= getPeriodIndex(today, period.unit)}
            onPress={() => setPeriod(shiftPeriod(period, 1))}
          />
        </>
      )}
      {isSheetOpen && (
        <PeriodSheet
          onSelect={(selectedPeriod) => {
            setSheetOpen(false);
            setPeriod(selectedPeriod);
          }}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  field: { flex: 1 },
  wideField: { maxWidth: 280 },
});
