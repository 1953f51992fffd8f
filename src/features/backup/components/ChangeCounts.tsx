import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import type { ImportChangeType, ImportPlan } from '@mitacho/core/backup/planImport';

const COLUMNS = [
  { changeType: 'added', color: 'success' },
  { changeType: 'updated', color: 'info' },
  { changeType: 'removed', color: 'danger' },
  { changeType: 'kept', color: 'primaryText' },
] as const;

interface ChangeCountsProps {
  /** Undefined while it is being computed. */
  plan: ImportPlan | undefined;
  stage: 'preview' | 'result';
  onOpenTitles?: (changeType: ImportChangeType) => void;
}

export function ChangeCounts({ plan, stage, onOpenTitles }: ChangeCountsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View aria-busy={!plan} style={styles.table}>
      {COLUMNS.map(({ changeType, color }, index) => {
        const count = plan?.titles[changeType].length;
        if (changeType === 'kept' && !count) return null;
        const style = [styles.column, index > 0 && styles.dividedColumn];
        const openTitles = count && onOpenTitles ? () => onOpenTitles(changeType) : undefined;
        const content = (
          <>
            <View style={styles.count}>
              <AppText
                testID={`import-${changeType}-count`}
                variant="heading"
                color={count ? color : 'secondaryText'}
              >
                {count === undefined ? '…' : formatNumber(count)}
              </AppText>
              {openTitles && <Icon name="chevron-forward" size={14} />}
            </View>
            <AppText variant="caption" color="secondaryText" style={styles.label}>
              {t(`backup.${stage}.counts.${changeType}`)}
            </AppText>
          </>
        );
        return openTitles ? (
          <Touchable key={changeType} style={style} onPress={openTitles}>
            {content}
          </Touchable>
        ) : (
          <View key={changeType} accessible style={style}>
            {content}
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
  column: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.groupBorder },
  count: { flexDirection: 'row', alignItems: 'center' },
  label: { textAlign: 'center' },
});
