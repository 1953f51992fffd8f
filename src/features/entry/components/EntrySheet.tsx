import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SelectField } from '@/components/controls/SelectField';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { type EditTarget, overlayOpened } from '@/store/library/entryEditorSlice';
import { spacing } from '@/theme';
import { getCompletionDate } from '@mitacho/core/library/completionDate';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { INACTIVE_REASONS, isWatchedStatus } from '@mitacho/core/library/libraryEntry';

import { ProgressStepper } from './ProgressStepper';
import { ScorePicker } from './ScorePicker';
import { StatusSelector } from './StatusSelector';
import { useEntryEditor } from '../hooks/useEntryEditor';

export function EntrySheet({ target, onClose }: { target: EditTarget; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const { entry, title, applyEdit } = useEntryEditor(target);
  const completionDate = entry && getCompletionDate(entry);

  // The sheet closes so that the undo toast is visible.
  function applyAndClose(edit: EntryEdit) {
    onClose();
    applyEdit(edit);
  }

  return (
    <BottomSheet title={title} onClose={onClose} testID="entry-sheet">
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
      {entry && isWatchedStatus(entry.status) && (
        <SelectField
          label={t('entry.completionDate.label')}
          value={completionDate ? formatDate(completionDate) : t('entry.date.unknown')}
          onPress={() => dispatch(overlayOpened({ type: 'completionDate', animeIds: [target.animeId] }))}
        />
      )}
      <View style={styles.group}>
        <GroupLabel title={t('entry.progress.label')} />
        <ProgressStepper target={target} />
      </View>
      {entry && (
        <>
          <ScorePicker
            userScore={entry.userScore}
            onChange={(userScore) => applyEdit({ type: 'score', userScore })}
          />
          <View style={styles.group}>
            {isWatchedStatus(entry.status) && (
              <Button
                variant="secondary"
                icon="repeat"
                label={t('entry.rewatch')}
                onPress={() => applyAndClose({ type: 'rewatch' })}
              />
            )}
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('entry.remove')}
              onPress={() => applyAndClose({ type: 'remove' })}
            />
          </View>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
