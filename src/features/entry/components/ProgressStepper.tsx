import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/controls/TextField';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { stepProgress } from '@/store/library/editProgress';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { spacing } from '@/theme';

import { useEntryEditor } from '../hooks/useEntryEditor';
import { useProgressInput } from '../hooks/useProgressInput';

/** Progress on a title that is not in the library adds it to Watching. */
export function ProgressStepper({ target }: { target: EditTarget }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { progress, episodesTotal, canAdvance } = useEntryEditor(target);
  const input = useProgressInput(target, progress);

  function stepBy(delta: 1 | -1) {
    input.commitDraft();
    dispatch(stepProgress(target, delta));
  }

  return (
    <View style={styles.row}>
      <IconButton
        isRepeatable
        variant="outlined"
        icon="remove"
        label={t('entry.progress.decrease')}
        disabled={progress === 0}
        onPress={() => stepBy(-1)}
        style={styles.button}
      />
      <TextField
        isLabelHidden
        selectTextOnFocus
        label={t('entry.progress.label')}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={9}
        value={input.text}
        error={input.isInvalid ? t('entry.progress.invalid') : undefined}
        onChangeText={input.setText}
        onSubmitEditing={input.commitDraft}
        onBlur={input.commitDraft}
        containerStyle={styles.field}
        style={styles.input}
        trailing={
          <AppText variant="subheading" color="secondaryText" numberOfLines={1} style={styles.total}>
            {`/ ${episodesTotal ?? '?'}`}
          </AppText>
        }
      />
      <IconButton
        isRepeatable
        variant="tinted"
        icon="add"
        label={t('entry.progress.increase')}
        disabled={!canAdvance}
        onPress={() => stepBy(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  button: { width: 56, height: 46 },
  field: { flex: 1 },
  input: { paddingRight: 6, fontWeight: '700', textAlign: 'right' },
  total: { flex: 1, paddingRight: spacing.xl },
});
