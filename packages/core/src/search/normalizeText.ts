import { toKatakana } from 'wanakana';

// U+0300 to U+036F are the Latin diacritics. The kana voicing marks, U+3099 and U+309A, are kept.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\p{P}\p{S}\p{Z}\p{Cc}\p{Cf}]/gu;

/**
 * Returns the form in which a keyword and a title are compared: NFKC, lower case, full-width
 * katakana, and no spaces, punctuation or Latin diacritics. Punctuation alone gives "".
 */
export function normalizeText(text: string): string {
  const foldedText = text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '').normalize('NFC');
  return foldedText.replace(/[ぁ-ゖ]+/g, (hiragana) => toKatakana(hiragana, { passRomaji: true }));
}

/** Folds only width and case, for comparisons in which punctuation is significant. */
export function foldWidthAndCase(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

/** Splits `keyword` at white space and returns its non-empty normalized words. */
export function splitKeyword(keyword: string): string[] {
  return keyword.split(/\s+/).map(normalizeText).filter(Boolean);
}

export function hasJapaneseScript(text: string): boolean {
  return /[\u3005\u3040-\u30ff\u3400-\u9fff\uff66-\uff9f]/.test(text);
}
