import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenDetail } from '@/hooks/useOpenDetail';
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
import { getBroadcastDate, getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';
import {
  buildScheduleWeek,
  filterLibraryRows,
  getDisplayedWeekStart,
} from '@mitacho/core/schedule/buildScheduleWeek';

import { useCalendarExport } from './useCalendarExport';
import { useScheduleRefresh } from './useScheduleRefresh';

/** Keeps its identity across a day switch, so that the memoized pages do not render again. */
export interface ScheduleActions {
  openDetail: (animeId: number) => void;
  addToCalendar: (airing: Airing) => void;
  openChannelFilter: () => void;
  reloadSchedule: () => Promise<void>;
}

export function useScheduleScreen() {
  const dispatch = useAppDispatch();
  const openDetail = useOpenDetail();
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
  const weekStart = getDisplayedWeekStart(airings, fetchedAt, today.weekStart);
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
  const [scrollToNowCount, setScrollToNowCount] = useState(0);
  const [activeSheet, setActiveSheet] = useState<'channels' | 'calendar' | null>(null);

  const { shareAirings } = calendarExport;
  const actions = useMemo(
    (): ScheduleActions => ({
      openDetail,
      addToCalendar: (airing) => void shareAirings([airing]),
      openChannelFilter: () => setActiveSheet('channels'),
      reloadSchedule: () => dispatch(refreshSchedule({ isForced: true })),
    }),
    [dispatch, openDetail, shareAirings],
  );

  return {
    nowMs,
    fetchedAt,
    weekStart,
    rowsByWeekday,
    /** Null when the displayed week is not the current one. */
    todayWeekday: weekStart === today.weekStart ? today.weekday : null,
    selectedWeekday: selection?.todayDate === todayDate ? selection.weekday : today.weekday,
    selectWeekday: useCallback((weekday: number) => setSelection({ weekday, todayDate }), [todayDate]),
    scrollToNowCount,
    scrollToNow: () => {
      setSelection(null);
      setScrollToNowCount((count) => count + 1);
    },
    activeSheet,
    setActiveSheet,
    calendarExport,
    actions,
  };
}
