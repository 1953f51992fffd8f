import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { getSeasonAtIndex, getSeasonIndex, type YearSeason } from '@mitacho/core/catalogue/season';
import type { ChartSortKey } from '@mitacho/core/catalogue/seasonChart';

import { getCachedSeason, getSeason } from '../seasonApi';

export function useSeasonScreen(yearSeason: YearSeason) {
  const router = useRouter();
  const [sortKey, setSortKey] = useState<ChartSortKey>('popularity');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showSeason = ({ year, season }: YearSeason) => {
    setIsPickerOpen(false);
    router.setParams({ year: String(year), season });
  };
  const request = useOnlineQuery(getSeason, yearSeason);
  const { currentData: cachedCopy } = getCachedSeason.useQuery(yearSeason);
  return {
    request,
    /** Undefined while the cache is being read, and null without a copy. */
    copy: request.state.type === 'loaded' ? request.state.data : cachedCopy,
    sortKey,
    setSortKey,
    isPickerOpen,
    setIsPickerOpen,
    showSeason,
    stepSeason: (offset: number) => showSeason(getSeasonAtIndex(getSeasonIndex(yearSeason) + offset)),
  };
}
