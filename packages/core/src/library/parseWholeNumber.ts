/** Accepts full-width digits and thousands separators. Returns null for any other text. */
export function parseWholeNumber(text: string): number | null {
  const asciiText = text.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(asciiText) ? Number(asciiText.replaceAll(',', '')) : null;
}
