import { StyleSheet, View } from 'react-native';

import { StatusIcon } from '@/components/anime/StatusIcon';
import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { INACTIVE_REASONS, LIBRARY_STATUSES, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { Note } from './Note';

export function StatusCounts({ entries }: { entries: readonly LibraryEntry[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [onHoldCount = 0, droppedCount = 0] = INACTIVE_REASONS.map(
    (reason) => entries.filter((entry) => entry.inactiveReason === reason).length,
  );
  const inactiveKey = onHoldCount === 0 ? 'dropped' : droppedCount === 0 ? 'onHold' : 'both';
  return (
    <>
      <View style={styles.statuses}>
        {LIBRARY_STATUSES.map((status) => (
          <View key={status} accessible style={styles.status}>
            <View style={styles.count}>
              <StatusIcon status={status} size={14} />
              <AppText testID={`import-status-count-${status}`} variant="heading">
                {formatNumber(entries.filter((entry) => entry.status === status).length)}
              </AppText>
            </View>
            <AppText variant="caption" color="secondaryText">
              {t(`common.status.${status}`)}
            </AppText>
          </View>
        ))}
      </View>
      {onHoldCount + droppedCount > 0 && (
        <Note text={t(`backup.preview.inactiveCounts.${inactiveKey}`, { onHoldCount, droppedCount })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statuses: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: spacing.xs },
  status: { alignItems: 'center' },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
