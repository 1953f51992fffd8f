import { createTermRule, type MatchRule } from './MatchRule';
import { createPhoneticText, isWordStart, NON_ROMAJI_PATTERN } from '../phoneticText';
import { formatTerm, getPhoneticNames, INITIALS_PATTERN, markInitials } from '../searchKey';

const BASE_SCORE = 0.86;
const PENALTIES = { fragment: 0.02, laterStart: 0.04, insideWord: 0.06, singleSyllable: 0.05 };
const MAX_PENALTY = 0.2;
/** Latin letters give shorter syllables than kana, so their weakest matches are mostly chance. */
const MAX_LATIN_PENALTY = 0.185;
const MAX_SYLLABLE_COUNT = 8;
const CONSONANTS = 'bcdfghjklmnpqrstvwxyz';
const SYLLABLE = new RegExp(`[${CONSONANTS}]?[aeiou]|.`, 'gu');

/** Returns the lowest penalty with which `syllables` occur in `name` as ordered fragments. */
function findLowestPenalty(syllables: string[], name: string): number {
  const text = name.toLowerCase();
  let lowestPenalty = Infinity;
  function matchFragments(syllableIndex: number, minimumIndex: number, penalty: number) {
    if (penalty > MAX_PENALTY || penalty >= lowestPenalty) return;
    const syllable = syllables[syllableIndex];
    if (syllable === undefined) {
      lowestPenalty = penalty;
      return;
    }
    for (
      let index = text.indexOf(syllable, minimumIndex);
      index >= 0;
      index = text.indexOf(syllable, index + 1)
    ) {
      const isAtWordStart = isWordStart(name, index);
      const fragmentPenalty =
        penalty +
        PENALTIES.fragment +
        (isAtWordStart ? 0 : PENALTIES.insideWord) +
        (syllableIndex === 0 && index > 0 ? PENALTIES.laterStart : 0);
      let endIndex = index + syllable.length;
      // A lone consonant is an initial, which `createInitialsRule` compares more strictly.
      if ((isAtWordStart || syllableIndex === syllables.length - 1) && !CONSONANTS.includes(syllable))
        matchFragments(
          syllableIndex + 1,
          endIndex,
          fragmentPenalty + (syllable <= 'zz' ? PENALTIES.singleSyllable : PENALTIES.fragment),
        );
      for (let nextIndex = syllableIndex + 1; nextIndex < syllables.length; nextIndex += 1) {
        const nextSyllable = syllables[nextIndex] ?? '';
        if (!text.startsWith(nextSyllable, endIndex)) break;
        endIndex += nextSyllable.length;
        matchFragments(nextIndex + 1, endIndex, fragmentPenalty);
      }
    }
  }
  matchFragments(0, 0, 0);
  return lowestPenalty;
}

/** The keyword joins the starts of a name's words, in order: まどマギ, 転スラ, konosuba. */
export function createAbbreviationRule(words: string[], isLatin: boolean): MatchRule | undefined {
  const syllables: string[] = createPhoneticText(words).toLowerCase().match(SYLLABLE) ?? [];
  if (NON_ROMAJI_PATTERN.test(words.join(''))) return undefined;
  if (syllables.length < 2 || syllables.length > MAX_SYLLABLE_COUNT) return undefined;
  function scoreKey(key: string): number {
    const names = getPhoneticNames(key).split('\n');
    const penalty = Math.min(...names.map((name) => findLowestPenalty(syllables, name)));
    return penalty > (isLatin ? MAX_LATIN_PENALTY : MAX_PENALTY) ? 0 : BASE_SCORE - penalty;
  }
  // Each syllable must occur. Candidates that also hold adjacent ones together come first.
  const pairs = syllables.slice(1).flatMap((syllable, index) => {
    const pair = `${syllables[index]}${syllable}`;
    return /^[a-z]+$/.test(pair) && (index === 0 || index === syllables.length - 2) ? [pair] : [];
  });
  return { substrings: [...syllables, ...pairs], minimumCount: syllables.length, scoreKey };
}

/** The keyword is the initials of a whole name: SnK, OPM. */
export function createInitialsRule(words: string[]): MatchRule | undefined {
  const initials = words.join('');
  return INITIALS_PATTERN.test(initials)
    ? createTermRule(formatTerm(markInitials(initials)), BASE_SCORE)
    : undefined;
}
