import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { getSeasonAtIndex, getSeasonIndex, type YearSeason } from '@mitacho/core/catalogue/season';
import type { ChartSortKey } from '@mitacho/core/catalogue/seasonChart';

import { getSeason } from '../seasonApi';

export function useSeasonScreen(yearSeason: YearSeason) {
  const router = useRouter();
  const [sortKey, setSortKey] = useState<ChartSortKey>('popularity');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showSeason = ({ year, season }: YearSeason) => {
    setIsPickerOpen(false);
    router.setParams({ year: String(year), season });
  };
  return {
    request: useOnlineQuery(getSeason, yearSeason),
    sortKey,
    setSortKey,
    isPickerOpen,
    setIsPickerOpen,
    showSeason,
    stepSeason: (offset: number) => showSeason(getSeasonAtIndex(getSeasonIndex(yearSeason) + offset)),
  };
}
