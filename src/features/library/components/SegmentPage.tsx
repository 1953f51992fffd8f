import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KEYBOARD_DISMISS_MODE } from '@/components/keyboard';
import { LIST_RENDER_PROPS } from '@/components/listRenderProps';
import { SectionHeading } from '@/components/SectionHeading';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing, TOAST_CLEARANCE } from '@/theme';
import type { LibraryContext } from '@mitacho/core/library/libraryContext';
import type { LibraryEntry, LibraryStatus } from '@mitacho/core/library/libraryEntry';
import type { SortKey } from '@mitacho/core/library/sortOrder';

import { EmptySegment, NoMatches } from './EmptySegment';
import { ITEM_MARGIN, LibraryItem } from './LibraryItem';
import { TopTenStrip } from './TopTenStrip';
import type { MatchingIds } from '../hooks/useLibraryQuery';
import { useSegmentList } from '../hooks/useSegmentList';
import type { ListItem } from '../utils/buildListItems';

const POSITION_ANCHORING = { disabled: true };

const getItemType = (item: ListItem) => typeof item;
const setItemSpan: FlashListProps<ListItem>['overrideItemLayout'] = (layout, item, _index, columnCount) => {
  layout.span = typeof item === 'number' ? 1 : columnCount;
};

interface SegmentProps {
  context: LibraryContext;
  status: LibraryStatus;
  selectedIds: ReadonlySet<number> | null;
  onToggleSelection: (animeId: number) => void;
}

interface SegmentListProps extends SegmentProps {
  items: ListItem[];
  arrangementKey: string;
  sortKey: SortKey;
  hasQuery: boolean;
  pinEntry: (entry: LibraryEntry) => void;
}

const SegmentList = memo(function SegmentList({
  status,
  items,
  arrangementKey,
  sortKey,
  hasQuery,
  context: { airedEpisodeCountByAnimeId },
  pinEntry,
  selectedIds,
  onToggleSelection,
}: SegmentListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const arrangementKeyRef = useRef(arrangementKey);
  const firstVisibleIndexRef = useRef(0);
  const layout = useAppSelector((state) => state.libraryView.layout);
  const { listColumnCount, posterColumnCount } = useLayout();

  useEffect(() => {
    if (arrangementKeyRef.current !== arrangementKey) listRef.current?.scrollToTop({ animated: false });
    arrangementKeyRef.current = arrangementKey;
  }, [arrangementKey]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      typeof item === 'number' ? (
        <LibraryItem
          animeId={item}
          segment={status}
          layout={layout}
          sortKey={sortKey}
          airedEpisodeCount={airedEpisodeCountByAnimeId.get(item) ?? null}
          isSelected={selectedIds?.has(item)}
          onToggleSelection={onToggleSelection}
          onBeforeIncrement={pinEntry}
        />
      ) : (
        <View style={styles.heading}>
          <SectionHeading
            title={item === 'rewatching' ? t('library.rewatching') : t(`common.inactiveReason.${item}`)}
          />
        </View>
      ),
    [airedEpisodeCountByAnimeId, layout, onToggleSelection, pinEntry, selectedIds, sortKey, status, t],
  );

  function recordScrollPosition() {
    firstVisibleIndexRef.current = listRef.current?.getFirstVisibleIndex() ?? 0;
  }

  // A change of `layout` mounts a new list, which continues at the title that the previous one showed first.
  function restoreScrollPosition() {
    const index = firstVisibleIndexRef.current;
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <FlashList
      {...LIST_RENDER_PROPS}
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
      ListHeaderComponent={status === 'favourite' && !hasQuery && !selectedIds ? <TopTenStrip /> : null}
      onScroll={recordScrollPosition}
      onLoad={restoreScrollPosition}
    />
  );
});

interface SegmentPageProps extends SegmentProps {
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
  const { hasEntries, ...list } = useSegmentList(props.status, matchingIds, queryKey, props.context);
  if (list.items.length > 0) return <SegmentList {...props} {...list} hasQuery={matchingIds !== null} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {props.status === 'favourite' && !matchingIds && !props.selectedIds && <TopTenStrip />}
      {hasEntries ? <NoMatches onClearQuery={onClearQuery} /> : <EmptySegment status={props.status} />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - ITEM_MARGIN, paddingBottom: TOAST_CLEARANCE },
  heading: { padding: ITEM_MARGIN, paddingTop: spacing.lg },
});
