import { listGrams, type MatchRule } from './MatchRule';
import { createConsonantText, createPhoneticText, isWordStart, NON_ROMAJI_PATTERN } from '../phoneticText';
import { formatTerm, getNormalizedNames, getPhoneticNames } from '../searchKey';

const SCORES = { exact: 0.97, prefix: 0.83, wordStart: 0.79, substring: 0.62, loanword: 0.8 };
/** A shorter reading, such as "ai", occurs in too many unrelated titles. */
const MIN_READING_LENGTH = 3;
const MIN_SUBSTRING_LENGTH = 7;
const MIN_CONSONANT_COUNT = 3;
const MIN_CONSONANTS_PER_VOWEL = 0.6;
const MIN_NAME_SIMILARITY = 0.33;
/** Left to the typo rule, since so few trigrams match some title by chance. */
const SHORT_WORD_PATTERN = /^[a-z]{1,7}$/;
const MIN_GRAM_COUNT = 4;
/** Of the grams beyond `MIN_GRAM_COUNT`. */
const MIN_GRAM_SHARE = 0.4;

function isNonRomajiWord([word = '', otherWord]: string[]): boolean {
  return otherWord === undefined && NON_ROMAJI_PATTERN.test(word);
}

/** The keyword sounds like a name or a part of it: しんげき and Shingeki, エバ and エヴァ, 2期 and II. */
export function createReadingRule(words: string[]): MatchRule | undefined {
  const phrase = createPhoneticText(words).toLowerCase();
  if (phrase === '' || (phrase.length < MIN_READING_LENGTH && /^[a-z\d]+$/.test(phrase))) return undefined;
  // `phrase` is no measure of the keyword's length, since a vowel is added to each consonant.
  const canMatchInsideWord =
    Math.min(phrase.length, words.join('').length) >= MIN_SUBSTRING_LENGTH && !isNonRomajiWord(words);
  function scoreKey(key: string): number {
    const names = getPhoneticNames(key);
    const text = names.toLowerCase();
    if (text.includes(`\n${phrase}\n`)) return SCORES.exact;
    let score = 0;
    for (let index = text.indexOf(phrase); index >= 0; index = text.indexOf(phrase, index + 1)) {
      if (text[index - 1] === '\n') return SCORES.prefix;
      if (isWordStart(names, index)) score = SCORES.wordStart;
      else if (canMatchInsideWord) score ||= SCORES.substring;
    }
    return score;
  }
  return { substrings: [phrase], minimumCount: 1, scoreKey };
}

/** A kana keyword transcribes the first words of a Latin title: ワンピース and ONE PIECE. */
export function createLoanwordRule(words: string[]): MatchRule | undefined {
  const consonants = createConsonantText(words);
  const romaji = words.join('');
  const vowelCount = romaji.replace(/[^aeiou]/g, '').length;
  if (consonants.length < Math.max(MIN_CONSONANT_COUNT, vowelCount * MIN_CONSONANTS_PER_VOWEL))
    return undefined;
  const term = formatTerm(consonants);
  // The consonants omit "h" and a leading vowel, so these are compared with the name itself.
  const needsLetterH = /(?:^|[^cs])h/.test(romaji);
  const needsLeadingConsonant = /^[^aeiouhwy]/.test(romaji);
  function scoreKey(key: string): number {
    const [, name = ''] = getNormalizedNames(key).split('\n');
    if ((needsLetterH && !name.includes('h')) || (needsLeadingConsonant && /^[aeiouhy]/.test(name))) return 0;
    return key.includes(term) ? SCORES.loanword : 0;
  }
  return { substrings: [term], minimumCount: 1, scoreKey };
}

/** The keyword shares most of its trigrams and kanji with a title, as another database's spelling does. */
export function createOverlapRule(words: string[]): MatchRule | undefined {
  const phrase = createPhoneticText(words).toLowerCase();
  const grams = listGrams(phrase, 3);
  if (grams.length < MIN_GRAM_COUNT || SHORT_WORD_PATTERN.test(words.join(' ')) || isNonRomajiWord(words))
    return undefined;
  const minimumCount = MIN_GRAM_COUNT + Math.round((grams.length - MIN_GRAM_COUNT) * MIN_GRAM_SHARE);
  function scoreKey(key: string): number {
    const text = getPhoneticNames(key).toLowerCase();
    const sharedGrams = grams.filter((gram) => text.includes(gram));
    if (sharedGrams.length < minimumCount) return 0;
    let bestSimilarity = 0;
    for (const name of text.split('\n')) {
      let sharedCount = 0;
      for (const gram of sharedGrams) if (name.includes(gram)) sharedCount += 1;
      const keywordShare = sharedCount / grams.length;
      const nameShare = Math.min(1, (keywordShare * phrase.length) / (name.length || 1));
      bestSimilarity = Math.max(bestSimilarity, 0.35 * keywordShare + 0.25 * nameShare);
    }
    // A few trigrams occur by chance in any title with many long names.
    if (bestSimilarity < MIN_NAME_SIMILARITY && sharedGrams.length < grams.length) return 0;
    // The share over all names lets a keyword mix scripts, as 鬼滅のやいば does.
    return bestSimilarity + (0.35 * sharedGrams.length) / grams.length;
  }
  return { substrings: grams, minimumCount, scoreKey };
}
