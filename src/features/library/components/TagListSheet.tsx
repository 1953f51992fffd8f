import { useState } from 'react';

import { OptionRow } from '@/components/controls/OptionRow';
import { SearchableList } from '@/components/controls/SearchableList';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { replaceTag } from '@/store/library/replaceTag';
import { selectTagCounts } from '@/store/library/tagSelectors';
import type { TagCount } from '@mitacho/core/library/tags';
import { createNameKey } from '@mitacho/core/search/searchKey';

import { TagRenameDialog } from './TagRenameDialog';

const getSearchKey = ({ tag }: TagCount) => createNameKey(tag);

interface TagListSheetProps {
  onTagReplaced: (tag: string, newTag: string | null) => void;
  onClose: () => void;
}

export function TagListSheet({ onTagReplaced, onClose }: TagListSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tagCounts = useAppSelector(selectTagCounts);
  const [editedTag, setEditedTag] = useState<TagCount>();
  return (
    <>
      <BottomSheet hasListContent title={t('library.tags.title')} onClose={onClose}>
        <SearchableList
          items={tagCounts}
          getSearchKey={getSearchKey}
          keywordLabel={t('library.tags.find')}
          renderItem={(item) => (
            <OptionRow
              role="button"
              label={item.tag}
              description={t('common.titleCount', { count: item.count })}
              leading={<Icon name="pricetag-outline" color="accentText" />}
              onPress={() => setEditedTag(item)}
            />
          )}
          emptyState={
            <EmptyState
              icon="pricetags-outline"
              title={t('library.tags.emptyTitle')}
              message={t('library.tags.emptyMessage')}
            />
          }
        />
      </BottomSheet>
      {editedTag && (
        <TagRenameDialog
          {...editedTag}
          onReplace={(newTag) => {
            setEditedTag(undefined);
            dispatch(replaceTag(editedTag.tag, newTag));
            onTagReplaced(editedTag.tag, newTag);
          }}
          onClose={() => setEditedTag(undefined)}
        />
      )}
    </>
  );
}
