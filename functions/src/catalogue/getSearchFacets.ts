import { countBy, uniq, uniqBy } from 'es-toolkit';

import type { NamedResource } from '@mitacho/core/catalogue/anime';
import { type SearchFacets, searchRequestSchema } from '@mitacho/core/catalogue/catalogueApi';

import { memoizeByIndex } from './CatalogueIndex';

/** Returns each resource of `occurrences` once, from the most to the least frequent. */
function rankResources(occurrences: NamedResource[]): NamedResource[] {
  const countsById = countBy(occurrences, ({ id }) => id);
  const getCount = ({ id }: NamedResource) => countsById[id] ?? 0;
  return uniqBy(occurrences, ({ id }) => id).sort((left, right) => getCount(right) - getCount(left));
}

/** Lists only filter values that a search accepts and that match at least one title. */
export const getSearchFacets = memoizeByIndex((index): SearchFacets => {
  const titles = index.titles.filter(({ isExplicit }) => !isExplicit);
  return {
    genres: rankResources(titles.flatMap(({ genres }) => genres)),
    themes: rankResources(titles.flatMap(({ themes }) => themes ?? [])),
    demographics: rankResources(titles.flatMap(({ demographics }) => demographics ?? [])),
    studios: rankResources(titles.flatMap(({ studios }) => studios)),
    years: uniq(titles.flatMap(({ year }) => year ?? []))
      .filter((year) => searchRequestSchema.safeParse({ year }).success)
      .sort((left, right) => right - left),
  };
});
