import { MAX_SEARCH_RESULT_COUNT } from '@mitacho/core/catalogue/catalogueApi';
import { foldWidthAndCase, normalizeText } from '@mitacho/core/search/normalizeText';
import { EXACT_SCORE } from '@mitacho/core/search/rules/MatchRule';
import { getMainNames, listPunctuation } from '@mitacho/core/search/searchKey';

import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

/** Added for each factor of ten in members, so that a series precedes a special that matches slightly better. */
const POPULARITY_WEIGHT = 0.09;
const BONUSES = { verbatim: 3, samePunctuation: 2, exact: 1 };

/** An exact title comes first. Punctuation separates けいおん! from its sequel けいおん!!. */
function createExactTitleScorer(keyword: string): (title: CatalogueTitle) => number {
  const foldedKeyword = foldWidthAndCase(keyword);
  const normalizedKeyword = normalizeText(keyword);
  const punctuation = listPunctuation(keyword).join('');
  function scoreName(name: string): number {
    if (foldWidthAndCase(name) === foldedKeyword) return BONUSES.verbatim;
    if (normalizedKeyword === '' || normalizeText(name) !== normalizedKeyword) return 0;
    return punctuation && listPunctuation(name).join('') === punctuation
      ? BONUSES.samePunctuation
      : BONUSES.exact;
  }
  // The reading of ONE PIECE is as exact as the name of a special that is written ワンピース.
  // A sequel that extends the keyword only shares the reading of its series.
  const isReading = ({ titleJa, titleReading, searchData }: CatalogueTitle) =>
    !punctuation &&
    [titleReading, searchData?.community?.reading].some(
      (reading) => reading && normalizeText(reading) === normalizedKeyword,
    ) &&
    !normalizeText(titleJa ?? '')
      .slice(0, -1)
      .startsWith(normalizedKeyword);
  return (title) => (isReading(title) ? BONUSES.verbatim : Math.max(...getMainNames(title).map(scoreName)));
}

/**
 * Returns the `titles` at the indexes of `scores`. The first `MAX_SEARCH_RESULT_COUNT` are the best by match
 * quality and popularity, in order. The others, up to 25,000 for one letter, need not be sorted.
 */
export function rankMatches(
  titles: readonly CatalogueTitle[],
  scores: Map<number, number>,
  keyword: string,
): CatalogueTitle[] {
  const scoreExactTitle = createExactTitleScorer(keyword);
  const matches: { title: CatalogueTitle; relevance: number }[] = [];
  const otherTitles: CatalogueTitle[] = [];
  let minimumRelevance = Infinity;
  scores.forEach((score, index) => {
    const title = titles[index];
    if (!title) return;
    const popularity = POPULARITY_WEIGHT * Math.log10(title.memberCount + 1);
    const relevance = score + popularity + (score >= EXACT_SCORE ? scoreExactTitle(title) : 0);
    if (matches.length < MAX_SEARCH_RESULT_COUNT) minimumRelevance = Math.min(minimumRelevance, relevance);
    if (relevance >= minimumRelevance) matches.push({ title, relevance });
    else otherTitles.push(title);
  });
  return matches
    .sort((left, right) => right.relevance - left.relevance)
    .map(({ title }) => title)
    .concat(otherTitles);
}
