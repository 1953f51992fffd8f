import type { CatalogueIndex } from './CatalogueIndex';
import { getJapanSeason } from '../season/getJapanSeason';

export const POPULAR_TITLE_COUNT = 24;

/** The current season is Japan's at `nowMs`, because a request carries no time zone. */
export function getPopularTitles(index: CatalogueIndex, nowMs: number) {
  const { year, season } = getJapanSeason(nowMs);
  const titles = index.titles.filter(({ isExplicit }) => !isExplicit);
  return {
    thisSeason: titles
      .filter((title) => title.year === year && title.season === season)
      .slice(0, POPULAR_TITLE_COUNT),
    allTime: titles.slice(0, POPULAR_TITLE_COUNT),
  };
}
