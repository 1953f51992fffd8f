import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { TextField } from '@/components/controls/TextField';
import { Icon } from '@/components/Icon';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectTagCounts } from '@/store/library/tagSelectors';
import { spacing } from '@/theme';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@mitacho/core/library/libraryEntry';
import { findTagError, parseTagInput, suggestTags } from '@mitacho/core/library/tagInput';

import { DiscardTextDialog } from './DiscardTextDialog';

interface TagSheetProps {
  title: string;
  description?: string;
  tags: readonly string[];
  onAdd: (tags: string[]) => void;
  onRemove: (tag: string) => void;
  onClose: () => void;
  /** Rendered below the suggestions. */
  children?: ReactNode;
}

/** Closing adds the typed tags, or asks first when they exceed a limit. */
export function TagSheet({ title, description, tags, onAdd, onRemove, onClose, children }: TagSheetProps) {
  const { t } = useTranslation();
  const tagCounts = useAppSelector(selectTagCounts);
  const libraryTags = useMemo(() => tagCounts.map(({ tag }) => tag), [tagCounts]);
  const [text, setText] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const typedTags = parseTagInput(text, libraryTags);
  const error = findTagError(tags, typedTags);
  const suggestions = suggestTags(text, libraryTags, tags);

  function addTags(addedTags: string[]) {
    setText('');
    if (addedTags.length > 0) onAdd(addedTags);
  }
  function submitText() {
    if (!error) addTags(typedTags);
  }
  function requestClose() {
    if (error) return setIsConfirming(true);
    addTags(typedTags);
    onClose();
  }

  const editor = (
    <View style={styles.editor}>
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag}
              isSelected
              label={tag}
              aria-label={t('entry.tags.remove', { tag })}
              trailing={<Icon name="close" size={15} color="onAccent" />}
              onPress={() => onRemove(tag)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        isLabelHidden
        icon="pricetag-outline"
        label={t('entry.tags.input')}
        placeholder={t('entry.tags.input')}
        enterKeyHint="done"
        // react-native-web does not implement `submitBehavior`.
        blurOnSubmit={false}
        value={text}
        error={
          error &&
          t(`entry.tags.errors.${error}`, { limit: error === 'length' ? MAX_TAG_LENGTH : MAX_TAG_COUNT })
        }
        onChangeText={setText}
        onSubmitEditing={submitText}
        trailing={
          typedTags.length > 0 && (
            <Button
              variant="text"
              label={t('entry.tags.submit')}
              disabled={Boolean(error)}
              onPress={submitText}
            />
          )
        }
      />
      <View style={styles.suggestions}>
        {suggestions.length > 0 ? (
          <>
            <GroupLabel title={t('entry.tags.suggestions')} />
            <ChipGroup>
              {suggestions.map((tag) => (
                <Chip
                  key={tag}
                  icon="add"
                  label={tag}
                  aria-label={t('entry.tags.add', { tag })}
                  onPress={() => addTags([tag])}
                />
              ))}
            </ChipGroup>
          </>
        ) : (
          <AppText variant="caption" color="secondaryText">
            {t('entry.tags.hint')}
          </AppText>
        )}
      </View>
    </View>
  );
  return (
    <>
      <BottomSheet
        title={title}
        onClose={requestClose}
        footer={<Button label={t('common.actions.done')} onPress={requestClose} />}
      >
        {description && <AppText color="secondaryText">{description}</AppText>}
        {editor}
        {children}
      </BottomSheet>
      {isConfirming && <DiscardTextDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  // Reserves one row, so that the field keeps its position while typing narrows the suggestions.
  suggestions: { minHeight: 64, gap: spacing.xs },
});
