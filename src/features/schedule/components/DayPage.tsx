import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { LIST_RENDER_PROPS } from '@/components/listRenderProps';
import { REFRESH_CONTROL_COLORS } from '@/components/refreshControl';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import type { BroadcastDay } from '@mitacho/core/schedule/broadcastTime';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

import { DayDivider, DayFooter, DayHeader } from './DayLabels';
import { EmptyDay } from './EmptyDay';
import { ScheduleRow } from './ScheduleRow';
import { useNowScroll } from '../hooks/useNowScroll';
import { useScheduleFormatters } from '../hooks/useScheduleFormatters';
import type { ScheduleActions } from '../hooks/useScheduleScreen';
import { buildDayItems } from '../utils/buildDayItems';
import { joinParts } from '../utils/createScheduleFormatters';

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
  const { listColumnCount } = useLayout();
  const { formatCountdown, formatTonight } = useScheduleFormatters();
  const { isPending: isRefreshing, runOperation } = useAsyncOperation();
  const items = buildDayItems(rows, nowMs, isToday);
  const nowScrollProps = useNowScroll(items, isToday, scrollToNowCount);

  function describeCountdown({ airing }: EpisodeRow): string | null {
    const countdown = formatCountdown(airing, nowMs);
    return countdown && joinParts([formatTonight(airing, nowMs), countdown]);
  }

  const handleRefresh = () => void runOperation(actions.reloadSchedule);

  return (
    <FlashList
      {...LIST_RENDER_PROPS}
      {...nowScrollProps}
      testID={`schedule-list-${day.weekday}`}
      data={items}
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
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  // Each item supplies the rest of the gutter, which also separates two columns.
  content: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.lg },
});
