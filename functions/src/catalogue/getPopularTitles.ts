import { getSeasonOfMonth } from '@mitacho/core/catalogue/season';
import { JAPAN_UTC_OFFSET_MS } from '@mitacho/core/schedule/broadcastTime';

import type { CatalogueIndex } from './CatalogueIndex';

export const POPULAR_TITLE_COUNT = 24;

/** The current season is Japan's at `nowMs`, because a request carries no time zone. */
export function getPopularTitles(index: CatalogueIndex, nowMs: number) {
  const japanDate = new Date(nowMs + JAPAN_UTC_OFFSET_MS);
  const year = japanDate.getUTCFullYear();
  const season = getSeasonOfMonth(japanDate.getUTCMonth() + 1);
  const titles = index.titles.filter(({ isExplicit }) => !isExplicit);
  return {
    thisSeason: titles
      .filter((title) => title.year === year && title.season === season)
      .slice(0, POPULAR_TITLE_COUNT),
    allTime: titles.slice(0, POPULAR_TITLE_COUNT),
  };
}
