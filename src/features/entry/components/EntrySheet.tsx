import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { spacing } from '@/theme';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { INACTIVE_REASONS, isWatchedStatus } from '@mitacho/core/library/libraryEntry';

import { FinishDateField } from './dates/FinishDateField';
import { EntryLinks } from './EntryLinks';
import { ProgressStepper } from './ProgressStepper';
import { ScorePicker } from './ScorePicker';
import { StatusSelector } from './StatusSelector';
import { RewatchBar } from './viewings/RewatchBar';
import { useEntryEditor } from '../hooks/useEntryEditor';

export function EntrySheet({ target, onClose }: { target: EditTarget; onClose: () => void }) {
  const { t } = useTranslation();
  const { entry, title, activeRewatch, applyEdit } = useEntryEditor(target);

  // The sheet closes so that the undo toast is visible.
  function applyAndClose(edit: EntryEdit) {
    onClose();
    applyEdit(edit);
  }

  return (
    <BottomSheet title={title} onClose={onClose} testID="entry-sheet">
      <View style={styles.group}>
        <StatusSelector target={target} onSelected={onClose} />
        {entry?.status === 'watching' && (
          <SegmentedControl
            label={t('entry.activity.label')}
            options={[
              { value: 'active', label: t('entry.activity.active') },
              ...INACTIVE_REASONS.map((value) => ({ value, label: t(`common.inactiveReason.${value}`) })),
            ]}
            value={entry.inactiveReason ?? 'active'}
            onChange={(value) =>
              applyAndClose({ type: 'inactiveReason', inactiveReason: value === 'active' ? null : value })
            }
          />
        )}
        {entry && <FinishDateField entry={entry} />}
      </View>
      <View style={styles.group}>
        <GroupLabel title={t(activeRewatch ? 'entry.viewings.active' : 'entry.progress.label')} />
        <RewatchBar target={target} onEnded={onClose} />
        <ProgressStepper target={target} />
      </View>
      {entry && (
        <ScorePicker
          userScore={entry.userScore}
          onChange={(userScore) => applyEdit({ type: 'score', userScore })}
        />
      )}
      <EntryLinks animeId={target.animeId} />
      {entry && (
        <View style={styles.actions}>
          {isWatchedStatus(entry.status) && !activeRewatch && (
            <Button
              variant="secondary"
              icon="repeat"
              label={t('entry.rewatch')}
              style={styles.action}
              onPress={() => applyAndClose({ type: 'rewatch' })}
            />
          )}
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('entry.remove')}
            style={styles.action}
            onPress={() => applyAndClose({ type: 'remove' })}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
