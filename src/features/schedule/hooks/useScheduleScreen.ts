import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import { refreshSchedule } from '@/store/schedule/refreshSchedule';
import {
  selectAirings,
  selectChannelFilter,
  selectIsLibraryOnly,
  selectScheduleFetchedAt,
} from '@/store/schedule/scheduleSelectors';
import type { Airing } from '@mitacho/core/schedule/airings';
import { addWeeks, getBroadcastDate, getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';
import {
  buildScheduleWeek,
  filterLibraryRows,
  getDisplayedWeekStart,
} from '@mitacho/core/schedule/buildScheduleWeek';

import { useCalendarExport } from './useCalendarExport';
import { useScheduleRefresh } from './useScheduleRefresh';

/** Keeps its identity across a day switch, so that the memoized pages do not render again. */
export interface ScheduleActions {
  addToCalendar: (airing: Airing) => void;
  openChannelFilter: () => void;
  reloadSchedule: () => Promise<void>;
}

export function useScheduleScreen() {
  const dispatch = useAppDispatch();
  const calendarExport = useCalendarExport();
  const nowMs = useCurrentTime();
  useScheduleRefresh(useIsFocused());

  const fetchedAt = useAppSelector(selectScheduleFetchedAt);
  const airings = useAppSelector(selectAirings);
  const channelFilter = useAppSelector(selectChannelFilter);
  // Null without the library filter, so that an edit in another tab does not render this one.
  const libraryEntries = useAppSelector((state) =>
    selectIsLibraryOnly(state) ? selectEntriesByAnimeId(state) : null,
  );

  const today = getBroadcastTime(nowMs);
  const todayDate = getBroadcastDate(today);
  const nextWeekStart = addWeeks(today.weekStart, 1);
  const defaultWeekStart = getDisplayedWeekStart(airings, fetchedAt, today.weekStart);
  const hasNextWeek = defaultWeekStart === today.weekStart && airings.at(-1)?.weekStart === nextWeekStart;
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(null);
  const isNextWeek = hasNextWeek && selectedWeekStart === nextWeekStart;
  const weekStart = isNextWeek ? nextWeekStart : defaultWeekStart;
  const allRows = useMemo(
    () => buildScheduleWeek(airings, weekStart, channelFilter),
    [airings, weekStart, channelFilter],
  );
  const rowsByWeekday = useMemo(
    () => (libraryEntries ? allRows.map((rows) => filterLibraryRows(rows, libraryEntries)) : allRows),
    [allRows, libraryEntries],
  );

  // A selection holds only for the broadcast day on which it was made.
  const [selection, setSelection] = useState<{ weekday: number; todayDate: string } | null>(null);
  const canShowGrid = useLayout().listColumnCount > 1;
  const [isGridPreferred, setIsGridPreferred] = useState(true);
  const [scrollToNowCount, setScrollToNowCount] = useState(0);
  const [activeSheet, setActiveSheet] = useState<'channels' | 'calendar' | null>(null);

  const { addAiring } = calendarExport;
  const actions = useMemo(
    (): ScheduleActions => ({
      addToCalendar: addAiring,
      openChannelFilter: () => setActiveSheet('channels'),
      reloadSchedule: () => dispatch(refreshSchedule({ isForced: true })),
    }),
    [addAiring, dispatch],
  );

  return {
    nowMs,
    fetchedAt,
    weekStart,
    rowsByWeekday,
    hasNextWeek,
    isNextWeek,
    toggleWeek: () => setSelectedWeekStart(isNextWeek ? null : nextWeekStart),
    canShowGrid,
    isGrid: canShowGrid && isGridPreferred,
    setIsGridPreferred,
    /** Null when the displayed week is not the current one. */
    todayWeekday: weekStart === today.weekStart ? today.weekday : null,
    selectedWeekday: selection?.todayDate === todayDate ? selection.weekday : today.weekday,
    selectWeekday: useCallback((weekday: number) => setSelection({ weekday, todayDate }), [todayDate]),
    scrollToNowCount,
    scrollToNow: () => {
      setSelection(null);
      setSelectedWeekStart(null);
      setScrollToNowCount((count) => count + 1);
    },
    activeSheet,
    setActiveSheet,
    calendarExport,
    actions,
  };
}
