import { uniq } from 'es-toolkit/array/uniq';

import type { LibraryEntry } from './libraryEntry';
import type { AnimeCache, MetadataByAnimeId } from '../catalogue/anime';
import { createScannedCorpus, findClosestMatches, findDirectMatches } from '../search/findMatches';
import { foldWidthAndCase, normalizeText } from '../search/normalizeText';
import { getSearchKey } from '../search/titleKeys';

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
    if (text === '') return text;
    searchText = normalizeText(text);
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

/** Caches the texts of a title that are not stored, which would otherwise delay the first keystroke. */
export function indexEntry(entry: LibraryEntry, anime: AnimeCache | undefined): void {
  getEntrySearchText(entry);
  if (anime) getSearchKey(anime);
}

/**
 * Returns the entries with each word of `keyword` in a title, the note or a tag, or else those whose title is
 * closest to the whole keyword. A word of punctuation or emoji alone is ignored beside other words, and
 * otherwise matches literally.
 * @param formatUnknownTitle Returns the name that the screens give a title without metadata.
 */
export function searchEntries(
  entries: readonly LibraryEntry[],
  metadata: MetadataByAnimeId,
  keyword: string,
  formatUnknownTitle: (animeId: number) => string,
): readonly LibraryEntry[] {
  const allWords = uniq(foldWidthAndCase(keyword).split(/\s+/).filter(Boolean));
  if (allWords.length === 0) return entries;
  const textWords = allWords.filter((word) => normalizeText(word) !== '');
  const corpus = createScannedCorpus(
    entries.map(({ animeId }) => {
      const anime = metadata[animeId];
      return anime ? getSearchKey(anime) : '';
    }),
  );

  let isMatchByIndex = entries.map(() => true);
  for (const word of textWords.length > 0 ? textWords : allWords) {
    const normalizedWord = normalizeText(word);
    const titleScores = findDirectMatches(corpus, word);
    const previousMatches = isMatchByIndex;
    isMatchByIndex = entries.map(
      (entry, index) =>
        previousMatches[index] === true &&
        (titleScores.has(index) ||
          (normalizedWord
            ? getEntrySearchText(entry).includes(normalizedWord)
            : foldWidthAndCase(joinEntryTexts(entry)).includes(word)) ||
          (corpus.keys[index] === '' && foldWidthAndCase(formatUnknownTitle(entry.animeId)).includes(word))),
    );
    if (!isMatchByIndex.includes(true)) {
      const scores = findClosestMatches(corpus, keyword);
      return entries.filter((_entry, index) => scores.has(index));
    }
  }
  return entries.filter((_entry, index) => isMatchByIndex[index]);
}
