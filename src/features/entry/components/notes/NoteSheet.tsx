import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { Banner } from '@/components/feedback/Banner';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { MAX_NOTE_LENGTH } from '@mitacho/core/library/libraryEntry';

import { DiscardTextDialog } from './DiscardTextDialog';
import { useNoteDraft } from '../../hooks/useNoteDraft';

/** Of the window. The whole field then fits above the keyboard of a small phone. */
const INPUT_HEIGHT_FRACTION = 0.24;

export function NoteSheet({ animeId, onClose }: { animeId: number; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { height } = useWindowDimensions();
  const { text, hasRemoteText, isRemoved, excessLength, setText, addTitleAgain } = useNoteDraft(animeId);
  const [isNewNote] = useState(text === '');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsavedText = excessLength > 0 || (isRemoved && text !== '');
  const requestClose = () => (hasUnsavedText ? setIsConfirming(true) : onClose());
  return (
    <>
      <BottomSheet
        title={t('entry.note.label')}
        onClose={requestClose}
        footer={<Button label={t('common.actions.done')} onPress={requestClose} />}
      >
        {isRemoved && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t('entry.note.removed')}
            action={{ label: t('entry.note.addAgain'), onPress: addTitleAgain }}
          />
        )}
        {hasRemoteText && <Banner icon="git-merge-outline" title={t('entry.note.remoteChange')} />}
        <View style={styles.field}>
          <TextField
            isLabelHidden
            multiline
            autoCorrect
            autoCapitalize="sentences"
            autoFocus={isNewNote}
            label={t('entry.note.label')}
            placeholder={t('entry.note.placeholder')}
            value={text}
            error={
              excessLength > 0 ? t('entry.note.tooLong', { limit: MAX_NOTE_LENGTH, excessLength }) : undefined
            }
            onChangeText={setText}
            style={[styles.input, { height: height * INPUT_HEIGHT_FRACTION }]}
          />
          <View style={styles.captions}>
            <AppText variant="caption" color="secondaryText" style={styles.hint}>
              {!hasUnsavedText && t('entry.note.hint')}
            </AppText>
            <AppText variant="caption" color={excessLength > 0 ? 'danger' : 'secondaryText'}>
              {`${formatNumber(text.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
            </AppText>
          </View>
        </View>
      </BottomSheet>
      {isConfirming && <DiscardTextDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { paddingVertical: 10, textAlignVertical: 'top' },
  captions: { flexDirection: 'row', gap: spacing.md },
  hint: { flex: 1 },
});
