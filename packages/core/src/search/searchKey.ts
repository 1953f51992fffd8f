import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { foldWidthAndCase, normalizeText } from './normalizeText';
import { createConsonantText, createPhoneticText, romanizeWords } from './phoneticText';
import type { AnimeTitles } from '../catalogue/anime';

/** Increase it when a search key or a sort key changes for any title: stored keys are then computed again. */
export const KEY_VERSION = 1;

const MAX_CONSONANT_WORD_COUNT = 6;
export const INITIALS_PATTERN = /^[a-z]{2}[a-z\d]{0,5}$/;

export interface SearchableTitle extends AnimeTitles {
  year: number | null;
  titleReading?: string;
  synonyms?: readonly string[];
}

export function getMainNames({ titleJa, titleRomaji, titleEn }: AnimeTitles): string[] {
  return compact([titleJa, titleRomaji, titleEn]);
}

/** Each run of punctuation, for a keyword that has nothing else. */
export function listPunctuation(text: string): string[] {
  return (
    foldWidthAndCase(text)
      .replace(/\s+/g, '')
      .match(/[\p{P}\p{S}]+/gu) ?? []
  );
}

/** Marks a term that is only compared whole. */
export function formatTerm(term: string | number): string {
  return ` ${term} `;
}

/** Separates initials from the consonants of a loanword. */
export function markInitials(initials: string): string {
  return `${initials}\ue000`;
}

/**
 * Precomputes all that a keyword is compared with, as three sections between tabs: the normalized names and
 * the phonetic names, each between line feeds, and then whole terms.
 */
export function createSearchKey(title: SearchableTitle): string {
  const names = uniq(compact([...getMainNames(title), title.titleReading, ...(title.synonyms ?? [])]));
  const nameWords = names.map(romanizeWords);
  // Only a title that is written in Latin letters in Japan lacks a kana spelling.
  const latinWords = /^[a-z]/.test(normalizeText(names[0] ?? '')) ? (nameWords[0] ?? []) : [];
  const consonantTerms = latinWords
    .slice(0, MAX_CONSONANT_WORD_COUNT)
    .map((_word, index) => createConsonantText(latinWords.slice(0, index + 1)));
  const initials = nameWords
    .map((words) => words.map((word) => (/^\d/.test(word) ? word : word[0])).join(''))
    .filter((term) => INITIALS_PATTERN.test(term));
  const joinLines = (lines: string[]) => `\n${uniq(lines).join('\n')}\n`;
  return [
    joinLines(names.map(normalizeText)),
    joinLines(nameWords.map(createPhoneticText)),
    formatTerm(
      uniq(
        compact([
          title.year,
          ...consonantTerms,
          ...initials.map(markInitials),
          ...names.flatMap(listPunctuation),
        ]),
      ).join(' '),
    ),
  ].join('\t');
}

export function createNameKey(name: string): string {
  return createSearchKey({ titleJa: null, titleRomaji: name, titleEn: null, year: null });
}

export function getNormalizedNames(key: string): string {
  return key.slice(0, key.indexOf('\t'));
}

export function getPhoneticNames(key: string): string {
  return key.slice(key.indexOf('\t') + 1, key.lastIndexOf('\t'));
}
