import type { NamedResource } from '@mitacho/core/catalogue/anime';
import {
  hasSearchFilter,
  type SearchFilters,
  type SearchRequest,
} from '@mitacho/core/catalogue/catalogueApi';
import { findMatches, type SearchCorpus } from '@mitacho/core/search/findMatches';

import { getCatalogueSearchKey } from './catalogueSearchKey';
import { createIndexedCorpus } from './createIndexedCorpus';
import { rankMatches } from './rankMatches';
import { sortResults } from './sortResults';
import { type CatalogueIndex, memoizeByIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

const getSearchIndex = memoizeByIndex((index) => {
  const titles = index.titles.filter(({ isExplicit }) => !isExplicit);
  return { titles, corpus: createIndexedCorpus(titles.map(getCatalogueSearchKey)) };
});

function hasGenre({ genres, themes, demographics }: CatalogueTitle, genreId: number): boolean {
  const isGenre = ({ id }: NamedResource) => id === genreId;
  return genres.some(isGenre) || Boolean(themes?.some(isGenre)) || Boolean(demographics?.some(isGenre));
}

function createFilterPredicate({ season, year, genreIds, studioId, mediaType }: SearchFilters) {
  return (title: CatalogueTitle) =>
    (!season || title.season === season) &&
    (!year || title.year === year) &&
    (!mediaType || title.mediaType === mediaType) &&
    (!studioId || title.studios.some(({ id }) => id === studioId)) &&
    (!genreIds || genreIds.every((genreId) => hasGenre(title, genreId)));
}

/** Filters before matching, so that an excluded title cannot displace an approximate match. */
function restrictCorpus({ keys, countSubstrings }: SearchCorpus, isIncluded: boolean[]): SearchCorpus {
  return {
    keys,
    countSubstrings(substrings, minimumCount) {
      const counts = countSubstrings(substrings, minimumCount);
      for (let index = 0; index < counts.length; index += 1) if (!isIncluded[index]) counts[index] = 0;
      return counts;
    },
  };
}

/** Returns every match, best first. It reads only the index, so no keyword reaches a provider. */
export function searchCatalogue(
  index: CatalogueIndex,
  { keyword, sort, ...filters }: SearchRequest,
): CatalogueTitle[] {
  const { titles, corpus } = getSearchIndex(index);
  const matchesFilters = createFilterPredicate(filters);
  if (!keyword) return sortResults(titles.filter(matchesFilters), sort);
  const searchedCorpus = hasSearchFilter(filters)
    ? restrictCorpus(corpus, titles.map(matchesFilters))
    : corpus;
  return sortResults(rankMatches(titles, findMatches(searchedCorpus, keyword), keyword), sort);
}
