import { uniq, withTimeout } from 'es-toolkit';

import {
  hasSearchFilter,
  type SearchFilters,
  type SearchRequest,
} from '@mitacho/core/catalogue/catalogueApi';
import { hasJapaneseScript, normalizeText } from '@mitacho/core/search/normalizeText';
import { romanizeKana } from '@mitacho/core/search/romanizeKana';

import { findKeywordMatches } from './findKeywordMatches';
import { findTypoMatches } from './findTypoMatches';
import { getSearchIndex, type SearchDocument, type SearchIndex } from './searchIndex';
import type { CatalogueIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../catalogue/CatalogueProvider';
import { logWarning } from '../logger';
import type { CommunityProvider } from '../providers/CommunityProvider';

const FALLBACK_MATCH_THRESHOLD = 5;
export const FALLBACK_TIMEOUT_MS = 1_500;

export type FallbackProvider = Pick<CommunityProvider, 'searchWorks'>;

export interface SearchResult {
  /** Every match, best first. */
  titles: CatalogueTitle[];
  isPartial: boolean;
}

function createFilterPredicate({ season, year, genreIds, studioId }: SearchFilters) {
  return (title: CatalogueTitle) =>
    !title.isExplicit &&
    (!season || title.season === season) &&
    (!year || title.year === year) &&
    (!studioId || title.studios.some(({ id }) => id === studioId)) &&
    (!genreIds || genreIds.every((genreId) => title.genres.some(({ id }) => id === genreId)));
}

const getTitles = (documents: SearchDocument[]) => documents.map(({ title }) => title);

/** Finds 進撃の巨人 by しんげき without a provider, through its romaji title. */
function findRomajiMatches(searchIndex: SearchIndex, keyword: string): SearchDocument[] {
  const reading = romanizeKana(normalizeText(keyword));
  if (!reading) return [];
  // A reading inside a word is a false positive: なると is not a part of "Lunar Tower".
  return findKeywordMatches(searchIndex, reading).filter(({ title }) =>
    title.titleRomaji
      .toLowerCase()
      .split(/\W+/)
      .some((_word, index, words) => words.slice(index).join('').startsWith(reading)),
  );
}

function isProbableTypo(keyword: string, matches: SearchDocument[]): boolean {
  if (hasJapaneseScript(keyword)) return matches.length === 0;
  // A Latin typo can span two words of a few titles by accident, as "narto" does in "Lunar Tower".
  const prefixPattern = `\n${normalizeText(keyword)}`;
  return (
    matches.length < FALLBACK_MATCH_THRESHOLD &&
    !matches.some(({ normalizedText }) => normalizedText.includes(prefixPattern))
  );
}

/** Resolves with undefined when `provider` fails or is slow. */
async function findFallbackTitles(index: CatalogueIndex, provider: FallbackProvider, keyword: string) {
  const controller = new AbortController();
  try {
    const works = await withTimeout(
      () => provider.searchWorks(keyword, controller.signal),
      FALLBACK_TIMEOUT_MS,
    );
    return works.flatMap(({ animeId }) => (animeId === null ? [] : (index.getTitle(animeId) ?? [])));
  } catch (error) {
    controller.abort();
    logWarning('Search fallback failed', error);
    return undefined;
  }
}

/** Lists the index's matches, then matches by Japanese reading, then typo matches. */
export async function searchCatalogue(
  index: CatalogueIndex,
  { keyword, ...filters }: SearchRequest,
  fallbackProvider?: FallbackProvider,
): Promise<SearchResult> {
  const applyFilters = (titles: readonly CatalogueTitle[]) => titles.filter(createFilterPredicate(filters));
  if (!keyword) return { titles: applyFilters(index.titles), isPartial: false };

  const searchIndex = getSearchIndex(index);
  const matches = findKeywordMatches(searchIndex, keyword);
  // The search index holds no explicit title, so a request without filters needs no second pass.
  const titles = hasSearchFilter(filters) ? applyFilters(getTitles(matches)) : getTitles(matches);
  if (titles.length >= FALLBACK_MATCH_THRESHOLD) return { titles, isPartial: false };

  const fallbackTitles =
    fallbackProvider && hasJapaneseScript(keyword)
      ? await findFallbackTitles(index, fallbackProvider, keyword)
      : [];
  const readingTitles = [...(fallbackTitles ?? []), ...getTitles(findRomajiMatches(searchIndex, keyword))];
  const typoMatches =
    readingTitles.length === 0 && isProbableTypo(keyword, matches)
      ? findTypoMatches(searchIndex, keyword)
      : [];
  const additionalTitles = applyFilters([...readingTitles, ...getTitles(typoMatches)]);
  return { titles: uniq([...titles, ...additionalTitles]), isPartial: !fallbackTitles };
}
