import { z } from 'zod';

import { getSeasonAtIndex, getSeasonIndex } from '@mitacho/core/catalogue/season';

import type { CacheLookup } from '../cache/ProviderCache';
import { memoizeByIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

const prequelTableSchema = z.record(
  z.string(),
  z.object({ prequelIds: z.array(z.int()), checkedAtMs: z.number() }),
);

/** The prequels of one season's titles, by `animeId`. */
export type PrequelTable = z.infer<typeof prequelTableSchema>;

export function getPrequelTableLookup(seasonIndex: number): CacheLookup<PrequelTable> {
  const { year, season } = getSeasonAtIndex(seasonIndex);
  return { key: `season-prequels-${year}-${season}`, schema: prequelTableSchema };
}

/** Omits explicit titles, and keeps the order of popularity. */
export const getTitlesBySeasonIndex = memoizeByIndex(({ titles }) => {
  const titlesBySeasonIndex = new Map<number, CatalogueTitle[]>();
  for (const title of titles) {
    const { year, season, isExplicit } = title;
    if (isExplicit || year === null || season === null) continue;
    const seasonIndex = getSeasonIndex({ year, season });
    const seasonTitles = titlesBySeasonIndex.get(seasonIndex) ?? [];
    seasonTitles.push(title);
    titlesBySeasonIndex.set(seasonIndex, seasonTitles);
  }
  return titlesBySeasonIndex;
});
