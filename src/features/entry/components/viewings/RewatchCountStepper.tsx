import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { type LibraryEntry, MAX_REWATCH_COUNT } from '@mitacho/core/library/libraryEntry';
import { countFinishedRewatches } from '@mitacho/core/library/progress';

export function RewatchCountStepper({
  entry,
  onChange,
}: {
  entry: LibraryEntry;
  onChange: (count: number) => void;
}) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = countFinishedRewatches(entry);
  const hasUndatedRewatch = entry.rewatches?.some(
    ({ state, finishedOn, watchLog }) => state === 'finished' && !finishedOn && !watchLog,
  );
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label">{t('entry.rewatchCount.label')}</AppText>
        <AppText variant="caption" color="secondaryText">
          {t('entry.rewatchCount.hint')}
        </AppText>
      </View>
      <IconButton
        isRepeatable
        variant="outlined"
        icon="remove"
        label={t('entry.rewatchCount.decrease')}
        disabled={count === 0}
        onPress={() => (hasUndatedRewatch ? onChange(count - 1) : setIsConfirming(true))}
      />
      <AppText variant="subheading" testID="rewatch-count" aria-live="polite" style={styles.count}>
        {count}
      </AppText>
      <IconButton
        isRepeatable
        variant="tinted"
        icon="add"
        label={t('entry.rewatchCount.increase')}
        disabled={entry.rewatches?.length === MAX_REWATCH_COUNT}
        onPress={() => onChange(count + 1)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('entry.rewatchCount.removeTitle')}
          message={t('entry.rewatchCount.removeMessage')}
          confirmLabel={t('entry.rewatchCount.remove')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onChange(count - 1);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  count: { minWidth: 28, textAlign: 'center' },
});
