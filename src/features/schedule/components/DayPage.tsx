import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { LIST_RENDER_PROPS } from '@/components/listRenderProps';
import { REFRESH_CONTROL_COLORS } from '@/components/refreshControl';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { spacing } from '@/theme';
import type { BroadcastDay } from '@mitacho/core/schedule/broadcastTime';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

import { DayDivider, DayFooter, DayHeader } from './DayLabels';
import { EmptyDay } from './EmptyDay';
import { ScheduleRow } from './ScheduleRow';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import type { ScheduleActions } from '../hooks/useScheduleScreen';
import { buildDayItems, type DayItem } from '../utils/buildDayItems';
import { joinParts } from '../utils/createScheduleFormatters';

/** Of the hidden rows, only the one above the marker is mounted. Its measurement positions the later rows. */
const FIRST_FRAME_PROPS = { drawDistance: 10 };

interface DayPageProps extends BroadcastDay {
  rows: EpisodeRow[];
  nowMs: number;
  fetchedAt: string;
  isToday: boolean;
  /** Each change scrolls to the now marker. */
  scrollToNowCount: number;
  actions: ScheduleActions;
}

export const DayPage = memo(function DayPage({
  rows,
  nowMs,
  fetchedAt,
  isToday,
  scrollToNowCount,
  actions,
  ...day
}: DayPageProps) {
  const listRef = useRef<FlashListRef<DayItem>>(null);
  const { listColumnCount } = useLayout();
  const { formatCountdown, formatTonight } = useScheduleFormatters();
  const filter = useAppSelector((state) => state.scheduleFilter);
  const [hasLayout, setHasLayout] = useState(false);
  const [hasLoaded, setHasLoaded] = useState(false);
  const { isPending: isRefreshing, runOperation } = useAsyncOperation();
  const items = buildDayItems(rows, nowMs, isToday);
  const nowIndex = items.findIndex((item) => item.type === 'now');
  // The first layout must measure a row, or the earlier rows keep a default height and shift while scrolling.
  const [initialScrollIndex] = useState(nowIndex > 0 ? Math.min(nowIndex, items.length - 2) : undefined);

  const scrollToNow = useLatestCallback(() => {
    if (nowIndex > 0) void listRef.current?.scrollToIndex({ index: nowIndex, animated: false });
    else listRef.current?.scrollToTop({ animated: false });
  });
  // `initialScrollIndex` alone leaves a gap below the marker in the first frame, so this runs before the paint.
  // Loading measures more earlier rows, and until then a native scroll view clamps the offset.
  // Another filter gives another list, in which the previous scroll offset is invalid.
  useLayoutEffect(() => {
    if (hasLayout) scrollToNow();
  }, [hasLayout, hasLoaded, isToday, scrollToNowCount, filter, scrollToNow]);

  function describeCountdown({ airing }: EpisodeRow): string | null {
    const countdown = formatCountdown(airing, nowMs);
    return countdown && joinParts([formatTonight(airing, nowMs), countdown]);
  }

  const handleRefresh = () => void runOperation(actions.reloadSchedule);

  return (
    <FlashList
      {...LIST_RENDER_PROPS}
      {...(!hasLoaded && FIRST_FRAME_PROPS)}
      ref={listRef}
      testID={`schedule-list-${day.weekday}`}
      data={items}
      initialScrollIndex={initialScrollIndex}
      numColumns={listColumnCount}
      keyExtractor={(item) => (item.type === 'row' ? item.row.key : item.type)}
      getItemType={(item) => item.type}
      overrideItemLayout={(layout, item) => {
        layout.span = item.type === 'row' ? 1 : listColumnCount;
      }}
      renderItem={({ item }) =>
        item.type === 'row' ? (
          <ScheduleRow
            row={item.row}
            phase={item.phase}
            countdown={describeCountdown(item.row)}
            actions={actions}
          />
        ) : (
          <DayDivider type={item.type} nowMs={nowMs} />
        )
      }
      ListHeaderComponent={<DayHeader day={day} rowCount={rows.length} isToday={isToday} nowMs={nowMs} />}
      ListEmptyComponent={<EmptyDay onOpenChannelFilter={actions.openChannelFilter} />}
      ListFooterComponent={
        <DayFooter fetchedAt={fetchedAt} isRefreshing={isRefreshing} onRefresh={handleRefresh} />
      }
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} {...REFRESH_CONTROL_COLORS} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onCommitLayoutEffect={() => setHasLayout(true)}
      onLoad={() => setHasLoaded(true)}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  // Each item supplies the rest of the gutter, which also separates two columns.
  content: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.lg },
});
