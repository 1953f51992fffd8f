import { MAX_SEARCH_RESULT_COUNT } from '@mitacho/core/catalogue/catalogueApi';
import { foldWidthAndCase, normalizeText } from '@mitacho/core/search/normalizeText';
import { createConsonantText, romanizeWords } from '@mitacho/core/search/phoneticText';
import { EXACT_SCORE } from '@mitacho/core/search/rules/MatchRule';
import { getMainNames, listPunctuation } from '@mitacho/core/search/searchKey';

import type { CatalogueTitle } from '../catalogue/CatalogueProvider';

/** Added for each factor of ten in members, so that a series precedes a special that matches slightly better. */
const POPULARITY_WEIGHT = 0.09;
/** Two titles of similar popularity that share a name are usually unrelated. */
const MIN_SERIES_MEMBER_RATIO = 30;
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
  const isReading = ({ titleJa, searchData }: CatalogueTitle) =>
    !punctuation &&
    [searchData?.calendar?.reading, searchData?.community?.reading].some(
      (reading) => reading && normalizeText(reading) === normalizedKeyword,
    ) &&
    !normalizeText(titleJa ?? '')
      .slice(0, -1)
      .startsWith(normalizedKeyword);
  return (title) => (isReading(title) ? BONUSES.verbatim : Math.max(...getMainNames(title).map(scoreName)));
}

/**
 * Moves a series with a Latin name, such as ONE PIECE, before a far less popular title that is named with its
 * kana spelling. That title's romanization, "One Piece Recap", confirms what the kana stand for.
 */
function promoteTranscribedSeries(rankedTitles: CatalogueTitle[], keyword: string): CatalogueTitle[] {
  const [firstTitle] = rankedTitles;
  if (!firstTitle || !/^[ぁ-ー\s]+$/.test(foldWidthAndCase(keyword))) return rankedTitles;
  const consonants = createConsonantText(romanizeWords(keyword));
  const firstRomaji = normalizeText(firstTitle.titleRomaji);
  const series = rankedTitles
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .find(
      ({ titleJa, memberCount }) =>
        memberCount > MIN_SERIES_MEMBER_RATIO * firstTitle.memberCount &&
        titleJa &&
        firstRomaji.startsWith(normalizeText(titleJa)) &&
        createConsonantText(romanizeWords(titleJa)) === consonants,
    );
  return series ? [series, ...rankedTitles.filter((title) => title !== series)] : rankedTitles;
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
  const rankedTitles = matches
    .sort((left, right) => right.relevance - left.relevance)
    .map(({ title }) => title);
  return promoteTranscribedSeries(rankedTitles, keyword).concat(otherTitles);
}
