import { FlashList } from '@shopify/flash-list';
import { once } from 'es-toolkit/function/once';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { createScannedCorpus, findClosestMatches } from '@mitacho/core/search/findMatches';

import { KEYBOARD_DISMISS_MODE } from '../keyboard';
import { LIST_FOCUS_PROPS } from '../listFocusProps';
import { SearchField } from './TextField';

export interface SearchableListProps<Item> {
  items: readonly Item[];
  /** Returns a key from `searchKey.ts`. Must keep its identity between renders. */
  getSearchKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  keywordLabel: string;
  emptyState: ReactElement;
}

/** A keyword field above a virtualized list, as the content of a sheet. */
export function SearchableList<Item>({
  items,
  getSearchKey,
  renderItem,
  keywordLabel,
  emptyState,
}: SearchableListProps<Item>) {
  const [keyword, setKeyword] = useState('');
  const getCorpus = useMemo(
    () => once(() => createScannedCorpus(items.map(getSearchKey))),
    [getSearchKey, items],
  );
  const matches = useMemo(() => {
    if (keyword.trim() === '') return items;
    const scores = findClosestMatches(getCorpus(), keyword);
    return items.filter((_, index) => scores.has(index));
  }, [getCorpus, items, keyword]);

  return (
    <>
      <SearchField
        label={keywordLabel}
        value={keyword}
        onChangeText={setKeyword}
        containerStyle={styles.field}
      />
      <FlashList
        {...LIST_FOCUS_PROPS}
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
