import { uniq } from 'es-toolkit';

import { foldWidthAndCase, normalizeText, splitKeyword } from '@mitacho/core/search/normalizeText';

import {
  convertToLiteralText,
  getMainNames,
  orderByRank,
  type SearchDocument,
  type SearchIndex,
} from './searchIndex';

const RANKS = { verbatim: 0, samePunctuation: 1, exact: 2, prefix: 3, substring: 4, wordsInAnyOrder: 5 };

function extractPunctuation(text: string): string {
  return text.normalize('NFKC').replace(/[^\p{P}\p{S}]/gu, '');
}

/** Separates titles that are equal after normalization, such as けいおん! and its sequel けいおん!!. */
function rankExactMatch({ title }: SearchDocument, keyword: string): number {
  const names = getMainNames(title).filter((name) => normalizeText(name) === normalizeText(keyword));
  if (names.map(foldWidthAndCase).includes(foldWidthAndCase(keyword))) return RANKS.verbatim;
  const punctuation = extractPunctuation(keyword);
  return punctuation && names.map(extractPunctuation).includes(punctuation)
    ? RANKS.samePunctuation
    : RANKS.exact;
}

/** Returns the documents that contain every word of `keyword`, best match first. */
export function findKeywordMatches(searchIndex: SearchIndex, keyword: string): SearchDocument[] {
  const normalizedWords = splitKeyword(keyword);
  const isLiteral = normalizedWords.length === 0;
  const phrase = isLiteral ? convertToLiteralText(keyword) : normalizedWords.join('');
  // The longest word rejects the most documents.
  const words = isLiteral
    ? [phrase]
    : uniq(normalizedWords).sort((left, right) => right.length - left.length);
  const prefixPattern = `\n${phrase}`;
  const exactPattern = `\n${phrase}\n`;

  return orderByRank(searchIndex.findCandidates([words]), (document) => {
    const text = isLiteral ? document.literalText : document.normalizedText;
    for (const word of words) if (!text.includes(word)) return undefined;
    if (text.includes(prefixPattern))
      return text.includes(exactPattern) ? rankExactMatch(document, keyword) : RANKS.prefix;
    return words[0] === phrase || text.includes(phrase) ? RANKS.substring : RANKS.wordsInAnyOrder;
  });
}
