import { compact } from 'es-toolkit/array/compact';

import { foldWidthAndCase, hasJapaneseScript } from './normalizeText';
import { createPhoneticText, romanizeWords } from './phoneticText';
import { createAbbreviationRule, createInitialsRule } from './rules/createAbbreviationRule';
import { createLiteralRule } from './rules/createLiteralRule';
import { createLoanwordRule, createOverlapRule, createReadingRule } from './rules/createPhoneticRules';
import { createTypoRule } from './rules/createTypoRule';
import { EXACT_SCORE, type MatchRule } from './rules/MatchRule';
import { formatTerm, getPhoneticNames } from './searchKey';

/** Bounds the work of each approximate rule, whatever the keyword. */
const MAX_CANDIDATE_COUNT = 100;
const MIN_APPROXIMATE_SCORE = 0.52;
/** An approximate match is noise beside a match that is better by more than this. */
const MAX_SCORE_GAP = 0.21;
const YEAR_BONUS = 0.2;
const SEQUEL_BONUS = 0.1;
const TRAILING_YEAR = /^(.*\D)\(?((?:19|20)\d\d)年?\)?$/;

export interface SearchCorpus {
  /** The results of `createSearchKey`. Among equal candidates, the earlier ones are preferred. */
  keys: readonly string[];
  /**
   * Returns for each key how many of `substrings` it contains in lower case. A count may be too high, and
   * one below `minimumCount` may be too low.
   */
  countSubstrings: (substrings: string[], minimumCount: number) => Uint16Array;
}

/** Returns the indexes of the `maxCount` keys that contain the most substrings of `rule`. */
function findCandidates(
  corpus: SearchCorpus,
  { substrings, minimumCount }: MatchRule,
  maxCount: number,
): number[] {
  const counts = corpus.countSubstrings(substrings, minimumCount);
  const indexesByMissingCount: number[][] = [];
  for (let index = 0; index < counts.length; index += 1) {
    const count = counts[index] ?? 0;
    if (count < minimumCount) continue;
    const indexes = (indexesByMissingCount[substrings.length - count] ??= []);
    if (indexes.length < maxCount) indexes.push(index);
  }
  return indexesByMissingCount
    .reduce((candidates, indexes) => candidates.concat(indexes), [])
    .slice(0, maxCount);
}

/** A year or a sequel number at the end of a keyword chooses among the titles that the rest of it matches. */
function parseKeyword(keyword: string) {
  const foldedKeyword = foldWidthAndCase(keyword);
  const [, name = foldedKeyword, year] = TRAILING_YEAR.exec(foldedKeyword) ?? [];
  const words = romanizeWords(name);
  const sequelNumber = words.length > 1 ? /^\d{1,2}$/.exec(words.at(-1) ?? '')?.[0] : undefined;
  const sequelPattern =
    sequelNumber && new RegExp(`(?<!\\d|${createPhoneticText(['part'])})${sequelNumber}\\D`);
  const getBonus = (key: string) =>
    (year && key.includes(formatTerm(year)) ? YEAR_BONUS : 0) +
    (sequelPattern && sequelPattern.test(getPhoneticNames(key)) ? SEQUEL_BONUS : 0);
  return {
    words,
    seriesWords: sequelNumber ? words.slice(0, -1) : words,
    hasKana: /[ぁ-ヶ]/.test(name),
    getBonus,
  };
}

function matchKeyword(
  corpus: SearchCorpus,
  keyword: string,
  needsApproximateMatches: (directMatchCount: number) => boolean,
): Map<number, number> {
  const { words, seriesWords, hasKana, getBonus } = parseKeyword(keyword);
  let bestScore = 0;
  function applyRules(rules: (MatchRule | undefined)[], maxCandidateCount: number, minimumScore: number) {
    const scores = new Map<number, number>();
    for (const rule of compact(rules))
      for (const index of findCandidates(corpus, rule, maxCandidateCount)) {
        const key = corpus.keys[index] ?? '';
        const ruleScore = rule.scoreKey(key);
        if (ruleScore <= minimumScore) continue;
        const score = Math.max(ruleScore + getBonus(key), scores.get(index) ?? 0);
        scores.set(index, score);
        bestScore = Math.max(bestScore, score);
      }
    return scores;
  }

  const scores = applyRules([createLiteralRule(keyword), createReadingRule(words)], Infinity, 0);
  if (!needsApproximateMatches(scores.size)) return scores;
  const approximateRules = [
    createOverlapRule(words),
    createAbbreviationRule(seriesWords, !hasJapaneseScript(keyword)),
    hasKana ? createLoanwordRule(seriesWords) : createInitialsRule(seriesWords),
    seriesWords === words ? undefined : createReadingRule(seriesWords),
    bestScore < EXACT_SCORE ? createTypoRule(keyword) : undefined,
  ];
  for (const [index, score] of applyRules(approximateRules, MAX_CANDIDATE_COUNT, MIN_APPROXIMATE_SCORE))
    if (score > (scores.get(index) ?? bestScore - MAX_SCORE_GAP)) scores.set(index, score);
  return scores;
}

/** Returns the score of each direct and each approximate match, by the index of its key. */
export function findMatches(corpus: SearchCorpus, keyword: string): Map<number, number> {
  return matchKeyword(corpus, keyword, () => true);
}

/** Returns only the keys that contain `keyword` as it is written or read. */
export function findDirectMatches(corpus: SearchCorpus, keyword: string): Map<number, number> {
  return matchKeyword(corpus, keyword, () => false);
}

/** For a list that is not ordered by score: approximate matches appear only when there is no direct one. */
export function findClosestMatches(corpus: SearchCorpus, keyword: string): Map<number, number> {
  return matchKeyword(corpus, keyword, (directMatchCount) => directMatchCount === 0);
}

/** A corpus without an index, for a list on the phone. */
export function createScannedCorpus(keys: readonly string[]): SearchCorpus {
  const texts = keys.map((key) => key.toLowerCase());
  function countSubstrings(substrings: string[], minimumCount: number): Uint16Array {
    const counts = new Uint16Array(texts.length);
    const substringCount = substrings.length;
    texts.forEach((text, textIndex) => {
      let count = substringCount;
      for (let index = 0; index < substringCount && count >= minimumCount; index += 1)
        if (!text.includes(substrings[index] ?? '')) count -= 1;
      counts[textIndex] = count;
    });
    return counts;
  }
  return { keys, countSubstrings };
}
