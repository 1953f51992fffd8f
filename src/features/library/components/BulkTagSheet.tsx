import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { GroupLabel } from '@/components/SectionHeading';
import { TagSheet } from '@/features/entry';
import { useTranslation } from '@/i18n/useTranslation';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { type LibraryEntry, MAX_TAG_COUNT } from '@mitacho/core/library/libraryEntry';
import { findTagError } from '@mitacho/core/library/tagInput';
import { countTags } from '@mitacho/core/library/tags';

interface BulkTagSheetProps {
  title: string;
  entries: LibraryEntry[];
  onEdit: (edit: EntryEdit) => void;
  onClose: () => void;
}

export function BulkTagSheet({ title, entries, onEdit, onClose }: BulkTagSheetProps) {
  const { t } = useTranslation();
  const [hasRefusedTitles, setHasRefusedTitles] = useState(false);
  const [commonTags, partialTags] = partition(countTags(entries), ({ count }) => count === entries.length);
  const removeTag = (tag: string) => onEdit({ type: 'tags', addedTags: [], removedTags: [tag] });

  function addTags(addedTags: string[]) {
    setHasRefusedTitles(entries.some(({ tags = [] }) => findTagError(tags, addedTags)));
    onEdit({ type: 'tags', addedTags, removedTags: [] });
  }

  return (
    <TagSheet
      title={title}
      description={t('library.selection.tagsHint')}
      tags={commonTags.map(({ tag }) => tag)}
      onAdd={addTags}
      onRemove={removeTag}
      onClose={onClose}
    >
      {hasRefusedTitles && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('library.selection.tagLimit', { limit: MAX_TAG_COUNT })}
        />
      )}
      {partialTags.length > 0 && (
        <View>
          <GroupLabel title={t('library.selection.addToAll')} />
          {partialTags.map(({ tag, count }) => (
            <View key={tag} style={styles.row}>
              <AppText variant="label" numberOfLines={2} style={styles.name}>
                {tag}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {t('common.titleCount', { count })}
              </AppText>
              <IconButton
                icon="add-circle-outline"
                color="accentText"
                label={t('library.selection.addTagToAll', { tag })}
                onPress={() => addTags([tag])}
              />
              <IconButton
                icon="close"
                label={t('entry.tags.remove', { tag })}
                onPress={() => removeTag(tag)}
              />
            </View>
          ))}
        </View>
      )}
    </TagSheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, name: { flex: 1 } });
