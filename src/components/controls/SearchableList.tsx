import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { normalizeText, splitKeyword } from '@mitacho/core/search/normalizeText';

import { KEYBOARD_DISMISS_MODE } from '../keyboard';
import { SearchField } from './TextField';

export interface SearchableListProps<Item> {
  items: readonly Item[];
  /** Must keep its identity between renders. */
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  keywordLabel: string;
  emptyState: ReactElement;
}

/** A keyword field above a virtualized list, as the content of a sheet. */
export function SearchableList<Item>({
  items,
  getSearchText,
  renderItem,
  keywordLabel,
  emptyState,
}: SearchableListProps<Item>) {
  const [keyword, setKeyword] = useState('');
  const hasKeyword = keyword !== '';
  const searchTexts = useMemo(
    () => (hasKeyword ? items.map((item) => normalizeText(getSearchText(item))) : []),
    [getSearchText, hasKeyword, items],
  );
  const matches = useMemo(() => {
    const words = splitKeyword(keyword);
    return items.filter((_, index) => words.every((word) => searchTexts[index]?.includes(word)));
  }, [items, keyword, searchTexts]);

  return (
    <>
      <SearchField
        label={keywordLabel}
        value={keyword}
        onChangeText={setKeyword}
        containerStyle={styles.field}
      />
      <FlashList
        // A new keyword starts at the top of its list.
        key={keyword}
        // Rows without a control give the keyboard no other way to scroll.
        tabIndex={0}
        data={matches}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
