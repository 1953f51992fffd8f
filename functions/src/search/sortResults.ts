import type { SearchRequest } from '@mitacho/core/catalogue/catalogueApi';
import { MONTHS_PER_SEASON, SEASONS } from '@mitacho/core/catalogue/season';

import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

function getPremiereMs({ airedFrom, year, season }: CatalogueTitle): number | undefined {
  if (airedFrom) return Date.parse(airedFrom);
  return year ? Date.UTC(year, SEASONS.indexOf(season ?? 'winter') * MONTHS_PER_SEASON) : undefined;
}

const VALUE_GETTERS = {
  popularity: (title: CatalogueTitle) => title.memberCount,
  score: (title: CatalogueTitle) => title.communityScore,
  date: getPremiereMs,
};

/** Sorts in descending order. Titles without a value come last, and ties keep the order of `titles`. */
export function sortResults(titles: CatalogueTitle[], sort: SearchRequest['sort']): CatalogueTitle[] {
  if (!sort || sort === 'relevance') return titles;
  const getValue = VALUE_GETTERS[sort];
  return titles
    .map((title) => ({ title, value: getValue(title) ?? Number.MIN_SAFE_INTEGER }))
    .sort((left, right) => right.value - left.value)
    .map(({ title }) => title);
}
