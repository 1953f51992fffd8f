/** The score of a keyword that equals a name after normalization. */
export const EXACT_SCORE = 1;

/** One way in which a keyword can match a title. */
export interface MatchRule {
  /** A title is a candidate when its key, in lower case, contains at least `minimumCount` of these. */
  substrings: string[];
  minimumCount: number;
  /** Returns the quality of the match, up to `EXACT_SCORE`, or 0 for no match. */
  scoreKey: (key: string) => number;
}

/** Returns the distinct substrings of `length` Latin letters or digits, and each other character. */
export function listGrams(text: string, length: number): string[] {
  const grams = new Set<string>();
  for (const run of text.match(/[a-z\d]+|./gu) ?? [])
    for (let index = 0; index <= Math.max(0, run.length - length); index += 1)
      grams.add(run.slice(index, index + length));
  return [...grams];
}

export function createTermRule(term: string, score: number): MatchRule {
  return { substrings: [term], minimumCount: 1, scoreKey: (key) => (key.includes(term) ? score : 0) };
}
