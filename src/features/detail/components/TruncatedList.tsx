import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SearchableList, type SearchableListProps } from '@/components/controls/SearchableList';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';

import { RowList } from './RowList';

const VISIBLE_ROW_COUNT = 6;
/** A list this short is shown whole, because the button would save little height. */
const MAX_UNTRUNCATED_ROW_COUNT = 8;

interface TruncatedListProps<Item> extends Pick<
  SearchableListProps<Item>,
  'items' | 'renderItem' | 'getSearchKey'
> {
  title: string;
  sheetFooter?: ReactNode;
  /** Receives the items that only the sheet displayed. */
  onSheetClose?: (hiddenItems: readonly Item[]) => void;
}

/** Shows the first rows, and all of them in a virtualized, searchable sheet. */
export function TruncatedList<Item>({
  title,
  sheetFooter,
  onSheetClose,
  ...listProps
}: TruncatedListProps<Item>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { items, renderItem } = listProps;
  const isTruncated = items.length > MAX_UNTRUNCATED_ROW_COUNT;
  const label = t('detail.list.showAll', { total: items.length });
  function closeSheet() {
    setIsSheetOpen(false);
    onSheetClose?.(items.slice(VISIBLE_ROW_COUNT));
  }
  return (
    <>
      <RowList>
        {(isTruncated ? items.slice(0, VISIBLE_ROW_COUNT) : items).map((item, index) => (
          <View key={index}>{renderItem(item)}</View>
        ))}
        {isTruncated && (
          <Button
            variant="text"
            label={label}
            aria-label={`${title}: ${label}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowList>
      {isSheetOpen && (
        <BottomSheet hasListContent title={title} footer={sheetFooter} onClose={closeSheet}>
          <SearchableList
            {...listProps}
            keywordLabel={t('detail.list.keyword')}
            emptyState={<EmptyState icon="search" title={t('detail.list.noMatches')} />}
          />
        </BottomSheet>
      )}
    </>
  );
}
