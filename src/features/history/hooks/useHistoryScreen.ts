import { sumBy } from 'es-toolkit/math/sumBy';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { z } from 'zod';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppSelector } from '@/hooks/useStore';
import { selectHistoryDays } from '@/store/library/watchHistory';
import { formatLocalDate } from '@mitacho/core/library/completionDate';
import { filterHistoryDays, type HistoryDay, type HistoryRecord } from '@mitacho/core/library/watchHistory';
import { calendarDateSchema } from '@mitacho/core/primitives';

import { buildHistoryItems, PAGE_ITEM_COUNT } from '../utils/buildHistoryItems';

const filterSchema = z.object({
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  weekday: z
    .string()
    .regex(/^[0-6]$/)
    .transform(Number)
    .optional(),
});

/** Advances only while the screen is focused, so that an edit on a screen above it regroups nothing. */
function useVisibleDays(): HistoryDay[] {
  const isFocused = useIsFocused();
  const currentDays = useAppSelector((state) => (isFocused ? selectHistoryDays(state) : undefined));
  const [days, setDays] = useState(currentDays ?? []);
  if (currentDays && currentDays !== days) setDays(currentDays);
  return days;
}

export function useHistoryScreen() {
  const router = useRouter();
  const { from, to, weekday } = useLocalSearchParams();
  const filter = useMemo(() => filterSchema.safeParse({ from, to, weekday }).data, [from, to, weekday]);
  const allDays = useVisibleDays();
  const days = useMemo(() => (filter ? filterHistoryDays(allDays, filter) : []), [allDays, filter]);
  const [maxItemCount, setMaxItemCount] = useState(PAGE_ITEM_COUNT);
  const items = useMemo(() => buildHistoryItems(days, maxItemCount), [days, maxItemCount]);
  const [editedRecord, setEditedRecord] = useState<HistoryRecord>();

  return {
    /** Undefined when a route parameter is invalid. */
    filter,
    isFiltered: (from ?? to ?? weekday) !== undefined,
    items,
    today: formatLocalDate(useCurrentTime()),
    totals: {
      episodes: sumBy(days, (day) => day.episodeCount),
      finishes: sumBy(days, (day) => day.finishCount),
      days: days.length,
    },
    editedRecord,
    setEditedRecord,
    appendPage: () => setMaxItemCount(items.length + PAGE_ITEM_COUNT),
    clearFilter: () => router.setParams({ from: undefined, to: undefined, weekday: undefined }),
  };
}
