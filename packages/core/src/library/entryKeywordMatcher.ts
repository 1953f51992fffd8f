import type { LibraryEntry } from './libraryEntry';
import type { AnimeCache } from '../catalogue/anime';
import { createKeywordMatcher, getSearchText } from '../search/keywordMatcher';
import { foldWidthAndCase, normalizeText } from '../search/normalizeText';

/** A private-use character survives normalization, so no match spans two fields. */
const FIELD_SEPARATOR = '\ue000';

const searchTexts = new WeakMap<LibraryEntry, string>();

function joinEntryTexts({ fallbackTitle, note, tags }: LibraryEntry): string {
  return (fallbackTitle ?? note ?? tags) ? [fallbackTitle, note, ...(tags ?? [])].join(FIELD_SEPARATOR) : '';
}

function getEntrySearchText(entry: LibraryEntry): string {
  let searchText = searchTexts.get(entry);
  if (searchText === undefined) {
    const text = joinEntryTexts(entry);
    searchText = text && normalizeText(text);
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

/** Caches the normalized texts of a title, which would otherwise delay the first keystroke. */
export function indexEntry(entry: LibraryEntry, anime: AnimeCache | undefined): void {
  getEntrySearchText(entry);
  if (anime) getSearchText(anime);
}

/**
 * Each word of `keyword` must occur in a title, the note or a tag. A word of punctuation or emoji alone is
 * ignored beside other words, and otherwise matches literally.
 * @param formatUnknownTitle Returns the name that the screens give a title without metadata.
 */
export function createEntryKeywordMatcher(keyword: string, formatUnknownTitle: (animeId: number) => string) {
  const allWords = foldWidthAndCase(keyword).split(/\s+/).filter(Boolean);
  const textWords = allWords.filter((word) => normalizeText(word) !== '');
  const words = (textWords.length > 0 ? textWords : allWords).map((literal) => ({
    literal,
    normalized: normalizeText(literal),
    matchesTitle: createKeywordMatcher(literal),
  }));
  return (entry: LibraryEntry, anime: AnimeCache | undefined): boolean =>
    words.every(
      ({ literal, normalized, matchesTitle }) =>
        (normalized
          ? getEntrySearchText(entry).includes(normalized)
          : foldWidthAndCase(joinEntryTexts(entry)).includes(literal)) ||
        (anime ? matchesTitle(anime) : foldWidthAndCase(formatUnknownTitle(entry.animeId)).includes(literal)),
    );
}
