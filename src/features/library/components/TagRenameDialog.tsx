import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectTagCounts } from '@/store/library/tagSelectors';
import { MAX_TAG_LENGTH } from '@mitacho/core/library/libraryEntry';
import { parseTagInput } from '@mitacho/core/library/tagInput';
import { getTagKey, type TagCount } from '@mitacho/core/library/tags';

interface TagRenameDialogProps extends TagCount {
  /** Null deletes the tag. */
  onReplace: (newTag: string | null) => void;
  onClose: () => void;
}

export function TagRenameDialog({ tag, count, onReplace, onClose }: TagRenameDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(tag);
  const [error, setError] = useState<string>();
  const [newTag = '', ...extraTags] = text === tag ? [tag] : parseTagInput(text, []);
  const mergedTag = useAppSelector(selectTagCounts).find(
    (other) => other.tag !== tag && getTagKey(other.tag) === getTagKey(newTag),
  )?.tag;

  function submitName() {
    if (newTag === '') setError(t('library.tags.emptyName'));
    else if (extraTags.length > 0) setError(t('library.tags.severalNames'));
    else if (newTag.length > MAX_TAG_LENGTH) setError(t('library.tags.longName', { limit: MAX_TAG_LENGTH }));
    else onReplace(mergedTag ?? newTag);
  }

  const footer = (
    <>
      <Button
        label={
          mergedTag
            ? t('library.tags.merge', { tag: mergedTag })
            : t('library.tags.rename', { titleCount: t('common.titleCount', { count }) })
        }
        onPress={submitName}
      />
      <Button variant="danger" label={t('library.tags.delete')} onPress={() => onReplace(null)} />
    </>
  );
  return (
    <BottomSheet isDialog title={t('library.tags.edit')} footer={footer} onClose={onClose}>
      <TextField
        label={t('library.tags.name')}
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
