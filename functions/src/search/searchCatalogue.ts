import {
  hasSearchFilter,
  type SearchFilters,
  type SearchRequest,
} from '@mitacho/core/catalogue/catalogueApi';
import { findMatches, type SearchCorpus } from '@mitacho/core/search/findMatches';
import { createSearchKey } from '@mitacho/core/search/searchKey';

import { createIndexedCorpus } from './createIndexedCorpus';
import { rankMatches } from './rankMatches';
import { type CatalogueIndex, memoizeByIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

const getSearchIndex = memoizeByIndex((index) => {
  const titles = index.titles.filter(({ isExplicit }) => !isExplicit);
  return { titles, corpus: createIndexedCorpus(titles.map(createSearchKey)) };
});

function createFilterPredicate({ season, year, genreIds, studioId }: SearchFilters) {
  return (title: CatalogueTitle) =>
    (!season || title.season === season) &&
    (!year || title.year === year) &&
    (!studioId || title.studios.some(({ id }) => id === studioId)) &&
    (!genreIds || genreIds.every((genreId) => title.genres.some(({ id }) => id === genreId)));
}

/** Filters before matching, so that an excluded title cannot displace an approximate match. */
function restrictCorpus({ keys, countSubstrings }: SearchCorpus, isIncluded: boolean[]): SearchCorpus {
  return {
    keys,
    countSubstrings: (substrings) =>
      countSubstrings(substrings).map((count, index) => (isIncluded[index] ? count : 0)),
  };
}

/** Returns every match, best first. It reads only the index, so no keyword reaches a provider. */
export function searchCatalogue(
  index: CatalogueIndex,
  { keyword, ...filters }: SearchRequest,
): CatalogueTitle[] {
  const { titles, corpus } = getSearchIndex(index);
  const matchesFilters = createFilterPredicate(filters);
  if (!keyword) return titles.filter(matchesFilters);
  const searchedCorpus = hasSearchFilter(filters)
    ? restrictCorpus(corpus, titles.map(matchesFilters))
    : corpus;
  return rankMatches(titles, findMatches(searchedCorpus, keyword), keyword);
}
