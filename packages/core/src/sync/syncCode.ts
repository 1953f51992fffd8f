import { z } from 'zod';

/** Crockford's base32, which omits I, L, O and U. */
export const SYNC_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 100 bits, at 5 bits per character. */
export const SYNC_CODE_LENGTH = 20;

// White space, zero-width characters and dashes. A Japanese keyboard types U+30FC for the hyphen key.
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015\u2060\u2212\u30fc-]/g;

/** The canonical form: upper case, without separators. */
export const syncCodeSchema = z.string().regex(new RegExp(`^[${SYNC_CODE_ALPHABET}]{${SYNC_CODE_LENGTH}}$`));

export type SyncCodeProblem =
  { type: 'invalidCharacter'; character: string } | { type: 'invalidLength'; length: number };

/** Converts typed or pasted `text` to the canonical form, or names what is wrong with it. */
export function parseSyncCode(text: string): { code: string } | { problem: SyncCodeProblem } {
  const code = text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const character = [...code].find((candidate) => !SYNC_CODE_ALPHABET.includes(candidate));
  if (character) return { problem: { type: 'invalidCharacter', character } };
  if (code.length !== SYNC_CODE_LENGTH) return { problem: { type: 'invalidLength', length: code.length } };
  return { code };
}

/** Separates a canonical `code` into groups of four characters. */
export function formatSyncCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
