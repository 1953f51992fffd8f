import { compact, uniq } from 'es-toolkit';

import type { SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

type Facets = Partial<Pick<CatalogueTitle, 'season' | 'year' | 'mediaType'>> & {
  genreIds?: readonly number[];
  studioIds: readonly number[];
};

function listTerms({ season, year, mediaType, genreIds = [], studioIds }: Facets): string[] {
  return uniq(
    compact([
      season && `season:${season}`,
      year && `year:${year}`,
      mediaType && `mediaType:${mediaType}`,
      ...genreIds.map((genreId) => `genre:${genreId}`),
      ...studioIds.map((studioId) => `studio:${studioId}`),
    ]),
  );
}

/**
 * Builds an inverted index of the filters' values, since testing 30,000 titles takes 20 ms.
 * The returned function lists the indexes of the `titles` that pass every filter, in ascending order.
 */
export function createFilterIndex(titles: readonly CatalogueTitle[]): (filters: SearchFilters) => number[] {
  const indexesByTerm = new Map<string, number[]>();
  titles.forEach(({ season, year, mediaType, genres, themes = [], demographics = [], studios }, index) => {
    const genreIds = [...genres, ...themes, ...demographics].map(({ id }) => id);
    const studioIds = studios.map(({ id }) => id);
    for (const term of listTerms({ season, year, mediaType, genreIds, studioIds })) {
      const indexes = indexesByTerm.get(term) ?? [];
      indexes.push(index);
      indexesByTerm.set(term, indexes);
    }
  });

  return (filters) => {
    const terms = listTerms({ ...filters, studioIds: compact([filters.studioId]) });
    const counts = new Uint16Array(titles.length);
    for (const term of terms)
      for (const index of indexesByTerm.get(term) ?? []) counts[index] = (counts[index] ?? 0) + 1;
    const indexes: number[] = [];
    for (let index = 0; index < counts.length; index += 1)
      if (counts[index] === terms.length) indexes.push(index);
    return indexes;
  };
}
