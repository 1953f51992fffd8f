import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import {
  EntryLink,
  EntryLinks,
  ProgressStepper,
  RewatchBar,
  StatusSelector,
  useEntryEditor,
} from '@/features/entry';
import { TitleReminderSwitch } from '@/features/reminders';
import { AiringStatus } from '@/features/schedule';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { spacing } from '@/theme';
import { getCompletionDate } from '@mitacho/core/library/completionDate';
import { isWatchedStatus } from '@mitacho/core/library/libraryEntry';

/** Renders nothing for an id that is neither in the library nor known to the catalogue. */
export const EntryPanel = memo(function EntryPanel({ target }: { target: EditTarget }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { entry, anime, activeRewatch, applyEdit, openEntrySheet } = useEntryEditor(target);
  if (!entry && !anime) return null;

  const completionDate = entry && isWatchedStatus(entry.status) && getCompletionDate(entry);
  const summary = [
    entry?.inactiveReason && t(`common.inactiveReason.${entry.inactiveReason}`),
    entry?.userScore && t('entry.score.value', { score: entry.userScore }),
    completionDate && t('entry.toast.finished', { date: formatDate(completionDate) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.panel}>
      <AiringStatus isDetailed animeId={target.animeId} />
      <StatusSelector target={target} />
      <RewatchBar target={target} />
      <ProgressStepper target={target} />
      {entry && isWatchedStatus(entry.status) && !activeRewatch && (
        <Button
          variant="secondary"
          icon="repeat"
          label={t('entry.rewatch')}
          onPress={() => applyEdit({ type: 'rewatch' })}
        />
      )}
      <EntryLinks animeId={target.animeId}>
        <EntryLink
          icon="create-outline"
          label={t('detail.editEntry')}
          value={summary}
          onPress={openEntrySheet}
        />
      </EntryLinks>
      <TitleReminderSwitch animeId={target.animeId} />
    </View>
  );
});

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
