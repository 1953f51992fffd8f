import { normalizeText } from '@mitacho/core/search/normalizeText';

/** Logos use these for their shape (PSYЯEN, ∀), so transliteration by sound would give other letters. */
const LATIN_BY_STYLIZED_LETTER: Record<string, string> = {
  Я: 'R',
  И: 'N',
  Д: 'A',
  Λ: 'A',
  Δ: 'A',
  '∀': 'A',
  Ξ: 'E',
  Σ: 'E',
  Ǝ: 'E',
  '∃': 'E',
  Ø: 'O',
  Φ: 'O',
  Χ: 'X',
  '×': 'X',
};

/** Returns the form in which two providers' spellings of a title are compared. */
export function createMatchKey(title: string): string {
  return normalizeText(
    [...title].map((character) => LATIN_BY_STYLIZED_LETTER[character.toUpperCase()] ?? character).join(''),
  );
}
