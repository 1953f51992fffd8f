import { uniq } from 'es-toolkit/array/uniq';

import { createTermRule, EXACT_SCORE, type MatchRule } from './MatchRule';
import { splitKeyword } from '../normalizeText';
import { getNormalizedNames, listPunctuation } from '../searchKey';

const SCORES = {
  exact: EXACT_SCORE,
  prefix: 0.85,
  substring: 0.75,
  insideLatinWord: 0.6,
  wordsInAnyOrder: 0.65,
};

/** Every word occurs as typed, in any order. A keyword made only of punctuation matches that punctuation. */
export function createLiteralRule(keyword: string): MatchRule | undefined {
  const words = splitKeyword(keyword);
  if (words.length === 0) {
    const [punctuation] = listPunctuation(keyword);
    return punctuation ? createTermRule(punctuation, SCORES.exact) : undefined;
  }

  const substrings = uniq(words);
  const phrase = words.join('');
  const prefix = `\n${phrase}`;
  const line = `\n${phrase}\n`;
  // The phonetic rule raises a Latin match that starts at a word.
  const substringScore = /^[a-z]/.test(phrase) ? SCORES.insideLatinWord : SCORES.substring;
  function scoreKey(key: string): number {
    const names = getNormalizedNames(key);
    if (names.includes(prefix)) return names.includes(line) ? SCORES.exact : SCORES.prefix;
    if (!substrings.every((word) => names.includes(word))) return 0;
    return words.length > 1 && !names.includes(phrase)
      ? Math.min(substringScore, SCORES.wordsInAnyOrder)
      : substringScore;
  }
  return { substrings, minimumCount: substrings.length, scoreKey };
}
