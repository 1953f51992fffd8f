import { compact, uniq } from 'es-toolkit';

import { foldWidthAndCase, normalizeText } from '@mitacho/core/search/normalizeText';

import { createNgramFilter, type NgramFilter } from './createNgramFilter';
import { memoizeByIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

/** Both texts hold every name of the title between line feeds, so one scan covers all of them. */
export interface SearchDocument {
  title: CatalogueTitle;
  normalizedText: string;
  /** Keeps punctuation, for a keyword that has nothing else. */
  literalText: string;
}

export function getMainNames({ titleJa, titleRomaji, titleEn }: CatalogueTitle): string[] {
  return compact([titleJa, titleRomaji, titleEn]);
}

export function convertToLiteralText(text: string): string {
  return foldWidthAndCase(text).replace(/\s+/g, '');
}

function createSearchDocument(title: CatalogueTitle): SearchDocument {
  const names = uniq([...getMainNames(title), ...title.synonyms]);
  const joinNames = (convertName: (name: string) => string) =>
    ['', ...uniq(names.map(convertName)), ''].join('\n');
  return { title, normalizedText: joinNames(normalizeText), literalText: joinNames(convertToLiteralText) };
}

export interface SearchIndex {
  /** Returns documents from the most to the least popular. */
  findCandidates: NgramFilter<SearchDocument>;
}

export const getSearchIndex = memoizeByIndex((index): SearchIndex => {
  const documents = index.titles.filter(({ isExplicit }) => !isExplicit).map(createSearchDocument);
  return {
    findCandidates: createNgramFilter(documents, ({ normalizedText, literalText }) => [
      normalizedText,
      literalText,
    ]),
  };
});

/** Orders `documents` by ascending rank, keeps their order within a rank, and drops those without one. */
export function orderByRank(
  documents: readonly SearchDocument[],
  getRank: (document: SearchDocument) => number | undefined,
): SearchDocument[] {
  const documentsByRank: SearchDocument[][] = [];
  for (const document of documents) {
    const rank = getRank(document);
    if (rank !== undefined) (documentsByRank[rank] ??= []).push(document);
  }
  return documentsByRank.reduce((ordered, group) => ordered.concat(group), []);
}
