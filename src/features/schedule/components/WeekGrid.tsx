import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { LIST_RENDER_PROPS } from '@/components/listRenderProps';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { colors, spacing } from '@/theme';
import { getAiringPhase } from '@mitacho/core/schedule/airings';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

import { DayDivider, DayFooter } from './DayLabels';
import { PILL_MARGIN } from './DaySwitcher';
import { EmptyDay } from './EmptyDay';
import { GridCell } from './GridCell';
import type { ScheduleActions } from '../hooks/useScheduleScreen';
import { buildGridLines, type GridLine } from '../utils/buildGridLines';

interface WeekGridProps {
  rowsByWeekday: EpisodeRow[][];
  todayWeekday: number | null;
  nowMs: number;
  fetchedAt: string;
  /** Each change scrolls to today's first episode that has not ended, or else to its last. */
  scrollToNowCount: number;
  actions: ScheduleActions;
}

/** Seven columns under the day switcher, which serves as their header. */
export function WeekGrid({
  rowsByWeekday,
  todayWeekday,
  nowMs,
  fetchedAt,
  scrollToNowCount,
  actions,
}: WeekGridProps) {
  const listRef = useRef<FlashListRef<GridLine>>(null);
  const { isPending: isRefreshing, runOperation } = useAsyncOperation();
  const lines = useMemo(() => buildGridLines(rowsByWeekday), [rowsByWeekday]);

  const scrollToNow = useLatestCallback(() => {
    if (todayWeekday === null) return;
    const rows = rowsByWeekday[todayWeekday] ?? [];
    const currentIndex = rows.findIndex(({ airing }) => airing.endMs > nowMs);
    const index = currentIndex === -1 ? rows.length - 1 : currentIndex;
    if (index !== -1) void listRef.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => {
    if (scrollToNowCount > 0) scrollToNow();
  }, [scrollToNowCount, scrollToNow]);

  return (
    <FlashList
      {...LIST_RENDER_PROPS}
      ref={listRef}
      testID="schedule-grid"
      data={lines}
      extraData={nowMs}
      renderItem={({ item: line }) => (
        <View style={styles.line}>
          {line.map((row, weekday) => (
            <View key={weekday} style={[styles.cell, weekday === todayWeekday && styles.todayCell]}>
              {row && <GridCell airing={row.airing} phase={getAiringPhase(row.airing, nowMs)} />}
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={<DayDivider type="now" nowMs={nowMs} />}
      ListEmptyComponent={<EmptyDay isWeek onOpenChannelFilter={actions.openChannelFilter} />}
      ListFooterComponent={
        <DayFooter
          fetchedAt={fetchedAt}
          isRefreshing={isRefreshing}
          onRefresh={() => void runOperation(actions.reloadSchedule)}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - PILL_MARGIN, paddingBottom: spacing.lg },
  line: { flexDirection: 'row' },
  cell: { flex: 1, padding: PILL_MARGIN },
  todayCell: { backgroundColor: colors.accentTint },
});
