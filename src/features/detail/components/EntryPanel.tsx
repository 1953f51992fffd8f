import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { ProgressStepper, StatusSelector, useEntryEditor } from '@/features/entry';
import { AiringStatus } from '@/features/schedule';
import { useFormatters } from '@/hooks/useFormatters';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { getCompletionDate } from '@mitacho/core/library/completionDate';

/** Renders nothing for an id that is neither in the library nor known to the catalogue. */
export function EntryPanel({ target }: { target: EditTarget }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { entry, anime, openEntrySheet } = useEntryEditor(target);
  if (!entry && !anime) return null;

  const completionDate = entry && getCompletionDate(entry);
  const summary = [
    entry?.inactiveReason && t(`common.inactiveReason.${entry.inactiveReason}`),
    entry?.userScore && t('entry.score.value', { score: entry.userScore }),
    completionDate && t('detail.finishedOn', { date: formatDate(completionDate) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.panel}>
      <AiringStatus isDetailed animeId={target.animeId} />
      <StatusSelector target={target} />
      <ProgressStepper target={target} />
      {entry && (
        <Touchable style={[cardStyles.surface, styles.editRow]} onPress={openEntrySheet}>
          <Icon name="create-outline" size={18} color="accentText" />
          <View style={styles.editText}>
            <AppText variant="label">{t('detail.editEntry')}</AppText>
            {summary ? (
              <AppText variant="caption" color="secondaryText">
                {summary}
              </AppText>
            ) : null}
          </View>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  editRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  editText: { flex: 1 },
});
