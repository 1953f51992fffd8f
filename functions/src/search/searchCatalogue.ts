import { at } from 'es-toolkit';

import { hasSearchFilter, type SearchRequest } from '@mitacho/core/catalogue/catalogueApi';
import { findMatches, type SearchCorpus } from '@mitacho/core/search/findMatches';

import { getCatalogueSearchKey } from './catalogueSearchKey';
import { createFilterIndex } from './createFilterIndex';
import { createIndexedCorpus } from './createIndexedCorpus';
import { rankMatches } from './rankMatches';
import { sortResults } from './sortResults';
import { type CatalogueIndex, memoizeByIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

const getSearchIndex = memoizeByIndex((index) => {
  const titles = index.titles.filter(({ isExplicit }) => !isExplicit);
  return {
    titles,
    corpus: createIndexedCorpus(titles.map(getCatalogueSearchKey)),
    findFilteredIndexes: createFilterIndex(titles),
  };
});

/** Filters before matching, so that an excluded title cannot displace an approximate match. */
function restrictCorpus({ keys, countSubstrings }: SearchCorpus, includedIndexes: number[]): SearchCorpus {
  return {
    keys,
    countSubstrings(substrings, minimumCount) {
      const counts = countSubstrings(substrings, minimumCount);
      const includedCounts = new Uint16Array(counts.length);
      for (const index of includedIndexes) includedCounts[index] = counts[index] ?? 0;
      return includedCounts;
    },
  };
}

/** Returns every match, best first. It reads only the index, so no keyword reaches a provider. */
export function searchCatalogue(
  index: CatalogueIndex,
  { keyword, sort, ...filters }: SearchRequest,
): CatalogueTitle[] {
  const { titles, corpus, findFilteredIndexes } = getSearchIndex(index);
  if (!keyword) return sortResults(at(titles, findFilteredIndexes(filters)), sort);
  const searchedCorpus = hasSearchFilter(filters)
    ? restrictCorpus(corpus, findFilteredIndexes(filters))
    : corpus;
  return sortResults(rankMatches(titles, findMatches(searchedCorpus, keyword), keyword), sort);
}
