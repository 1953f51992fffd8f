import { escapeRegExp, once, uniq, without } from 'es-toolkit';

import { splitKeyword } from '@mitacho/core/search/normalizeText';

import { orderByRank, type SearchDocument, type SearchIndex } from './searchIndex';

const RANKS = { exact: 0, prefix: 1, substring: 2, wordsInAnyOrder: 3 };
// One edit turns a shorter text into a part of too many unrelated titles.
const MIN_EXACT_LENGTH = 4;
const MIN_PARTIAL_LENGTH = 5;
// The size of the pattern is quadratic in the length of the text.
const MAX_LENGTH = 64;

/** Matches `characters` with one of them deleted, replaced or transposed, or with one inserted. */
function buildOneEditPattern(characters: string[]): string {
  const escaped = characters.map(escapeRegExp);
  const alternatives = escaped.map((character, index) => {
    const [next = '', ...rest] = escaped.slice(index + 1);
    const edits = `.?${next}|${next}${character}|.${character}${next}`;
    return `${escaped.slice(0, index).join('')}(?:${edits})${rest.join('')}`;
  });
  return `(?:${alternatives.join('|')})`;
}

function createTypoMatcher(word: string) {
  const characters = [...word];
  // One edit changes at most two adjacent characters, so both parts around one such pair are intact.
  const intactParts = characters
    .slice(1)
    .map((_, index) => [characters.slice(0, index).join(''), characters.slice(index + 2).join('')]);

  function createTest(minLength: number, start = '', end = '') {
    const getRegExp = once(() => new RegExp(start + buildOneEditPattern(characters) + end, 'mu'));
    return (text: string) => characters.length >= minLength && getRegExp().test(text);
  }

  return {
    word,
    intactParts,
    isExactMatch: createTest(MIN_EXACT_LENGTH, '^', '$'),
    isPrefixMatch: createTest(MIN_PARTIAL_LENGTH, '^'),
    isSubstringMatch: createTest(MIN_PARTIAL_LENGTH),
  };
}

/** Returns the documents that match `keyword` after one letter of it is corrected, best match first. */
export function findTypoMatches(searchIndex: SearchIndex, keyword: string): SearchDocument[] {
  const words = splitKeyword(keyword);
  const phrase = words.join('');
  if (phrase.length < MIN_EXACT_LENGTH || phrase.length > MAX_LENGTH) return [];
  const phraseMatcher = createTypoMatcher(phrase);
  const wordMatchers = words.length > 1 ? uniq(words).map(createTypoMatcher) : [];

  function hasWordsInAnyOrder(text: string): boolean {
    const firstMissing = wordMatchers.find(({ word }) => !text.includes(word));
    if (!firstMissing || firstMissing !== wordMatchers.findLast(({ word }) => !text.includes(word)))
      return false;
    return firstMissing.isSubstringMatch(text);
  }

  const candidates = searchIndex.findCandidates([
    ...phraseMatcher.intactParts,
    ...wordMatchers
      .filter(({ word }) => word.length >= MIN_PARTIAL_LENGTH)
      .flatMap(({ word, intactParts }) => intactParts.map((parts) => [...parts, ...without(words, word)])),
  ]);
  return orderByRank(candidates, ({ normalizedText: text }) => {
    if (phrase.length < MIN_PARTIAL_LENGTH) return phraseMatcher.isExactMatch(text) ? RANKS.exact : undefined;
    if (!phraseMatcher.isSubstringMatch(text))
      return hasWordsInAnyOrder(text) ? RANKS.wordsInAnyOrder : undefined;
    if (phraseMatcher.isExactMatch(text)) return RANKS.exact;
    return phraseMatcher.isPrefixMatch(text) ? RANKS.prefix : RANKS.substring;
  });
}
