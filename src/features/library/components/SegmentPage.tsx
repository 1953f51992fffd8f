import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KEYBOARD_DISMISS_MODE } from '@/components/keyboard';
import { SectionHeading } from '@/components/SectionHeading';
import { useLayout } from '@/hooks/useLayout';
import { useListRenderProps } from '@/hooks/useListRenderProps';
import { useAppSelector } from '@/hooks/useStore';
import { spacing, TOAST_CLEARANCE } from '@/theme';
import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';

import { EmptySegment, NoMatches } from './EmptySegment';
import { ITEM_MARGIN, LibraryItem } from './LibraryItem';
import { RandomPickButton } from './RandomPickButton';
import type { MatchingIds } from '../hooks/useLibraryQuery';
import { useSegmentList } from '../hooks/useSegmentList';
import type { ListItem } from '../utils/buildListItems';

const POSITION_ANCHORING = { disabled: true };

const getItemType = (item: ListItem) => typeof item;
const setItemSpan: FlashListProps<ListItem>['overrideItemLayout'] = (layout, item, _index, columnCount) => {
  layout.span = typeof item === 'number' ? 1 : columnCount;
};

interface SelectionProps {
  status: LibraryStatus;
  selectedIds: ReadonlySet<number> | null;
  onToggleSelection: (animeId: number) => void;
}

interface SegmentListProps extends SelectionProps {
  items: ListItem[];
  arrangementKey: string;
  pinEntry: (entry: LibraryEntry) => void;
}

const SegmentList = memo(function SegmentList({
  status,
  items,
  arrangementKey,
  pinEntry,
  selectedIds,
  onToggleSelection,
}: SegmentListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const arrangementKeyRef = useRef(arrangementKey);
  const layout = useAppSelector((state) => state.libraryView.layout);
  const { listColumnCount, posterColumnCount } = useLayout();
  const listRenderProps = useListRenderProps();

  useEffect(() => {
    if (arrangementKeyRef.current !== arrangementKey) listRef.current?.scrollToTop({ animated: false });
    arrangementKeyRef.current = arrangementKey;
  }, [arrangementKey]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      typeof item === 'number' ? (
        <LibraryItem
          animeId={item}
          layout={layout}
          isSelected={selectedIds?.has(item)}
          onToggleSelection={onToggleSelection}
          onBeforeIncrement={pinEntry}
        />
      ) : (
        <View style={styles.heading}>
          <SectionHeading title={t(`common.inactiveReason.${item}`)} />
        </View>
      ),
    [layout, onToggleSelection, pinEntry, selectedIds, t],
  );

  return (
    <FlashList
      {...listRenderProps}
      key={layout}
      ref={listRef}
      testID={`library-list-${status}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={String}
      getItemType={getItemType}
      numColumns={layout === 'grid' ? posterColumnCount : listColumnCount}
      overrideItemLayout={setItemSpan}
      maintainVisibleContentPosition={POSITION_ANCHORING}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        status === 'want' && !selectedIds && items.length > 1 ? <RandomPickButton items={items} /> : null
      }
    />
  );
});

interface SegmentPageProps extends SelectionProps {
  matchingIds: MatchingIds;
  queryKey: string;
  onClearQuery: () => void;
}

export const SegmentPage = memo(function SegmentPage({
  matchingIds,
  queryKey,
  onClearQuery,
  ...props
}: SegmentPageProps) {
  const { hasEntries, ...list } = useSegmentList(props.status, matchingIds, queryKey);
  if (list.items.length > 0) return <SegmentList {...props} {...list} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {hasEntries ? <NoMatches onClearQuery={onClearQuery} /> : <EmptySegment status={props.status} />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - ITEM_MARGIN, paddingBottom: TOAST_CLEARANCE },
  heading: { padding: ITEM_MARGIN, paddingTop: spacing.lg },
});
