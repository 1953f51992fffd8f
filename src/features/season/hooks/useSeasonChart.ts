import { useMemo, useState } from 'react';

import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectEntries, selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import type { SeasonTitle } from '@mitacho/core/catalogue/catalogueApi';
import {
  buildSeasonChart,
  type ChartGroupKey,
  type ChartOrder,
  type ChartSortKey,
} from '@mitacho/core/catalogue/seasonChart';
import { buildTasteProfile } from '@mitacho/core/catalogue/tasteProfile';

export function useSeasonChart(titles: SeasonTitle[], sortKey: ChartSortKey) {
  const store = useAppStore();
  const entries = useAppSelector(selectEntriesByAnimeId);
  const [formatKey, setFormatKey] = useState<ChartGroupKey>();

  // The profile is built when the order is chosen, so that an edit does not move rows under the finger.
  const order = useMemo((): ChartOrder => {
    if (sortKey !== 'forYou') return { key: sortKey };
    const state = store.getState();
    // A title must not be the reason for itself.
    const seasonIds = new Set(titles.map(({ animeId }) => animeId));
    const otherEntries = selectEntries(state).filter(({ animeId }) => !seasonIds.has(animeId));
    return { key: sortKey, profile: buildTasteProfile(otherEntries, selectMetadataByAnimeId(state)) };
  }, [sortKey, store, titles]);

  const formatGroups = useMemo(() => buildSeasonChart(titles, {}, { key: 'popularity' }), [titles]);
  const groups = useMemo(() => {
    const formatTitles = formatGroups.find(({ key }) => key === formatKey)?.items.map(({ anime }) => anime);
    return buildSeasonChart(formatTitles ?? titles, entries, order);
  }, [entries, formatGroups, formatKey, order, titles]);

  return { groups, formatGroups, formatKey, setFormatKey };
}
