import { uniq } from 'es-toolkit/array/uniq';

import type { LibraryEntry } from './libraryEntry';
import type { MetadataByAnimeId } from '../catalogue/anime';
import { createScannedCorpus, findClosestMatches, findDirectMatches } from '../search/findMatches';
import { foldWidthAndCase, normalizeText } from '../search/normalizeText';
import { getMainNames } from '../search/searchKey';
import { getSearchKey, hasCurrentKeys } from '../search/titleKeys';

/** A private-use character survives normalization, so no match spans two fields. */
const FIELD_SEPARATOR = '\ue000';
/** A key takes 0.3 ms to compute without a JIT compiler, and a keystroke has 100 ms. */
const MAX_COMPUTED_KEY_COUNT = 200;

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

/** Caches the normalized note and tags, which would otherwise delay the first keystroke. */
export function indexEntry(entry: LibraryEntry): void {
  getEntrySearchText(entry);
}

/**
 * True after a large import or an upgrade, until the background task has stored the keys. Meanwhile a title
 * without a key matches only as it is written.
 */
export function isAwaitingSearchKeys(entries: readonly LibraryEntry[], metadata: MetadataByAnimeId): boolean {
  const entriesWithoutKeys = entries.filter(({ animeId }) => {
    const anime = metadata[animeId];
    return anime && !hasCurrentKeys(anime);
  });
  return entriesWithoutKeys.length > MAX_COMPUTED_KEY_COUNT;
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
  const canComputeKeys = !isAwaitingSearchKeys(entries, metadata);
  function joinNames({ animeId }: LibraryEntry): string {
    const anime = metadata[animeId];
    return anime ? getMainNames(anime).join(FIELD_SEPARATOR) : formatUnknownTitle(animeId);
  }
  const corpus = createScannedCorpus(
    entries.map(({ animeId }) => {
      const anime = metadata[animeId];
      return anime && (canComputeKeys || hasCurrentKeys(anime)) ? getSearchKey(anime) : '';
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
          (corpus.keys[index] === '' && foldWidthAndCase(joinNames(entry)).includes(word))),
    );
    if (!isMatchByIndex.includes(true)) {
      const scores = findClosestMatches(corpus, keyword);
      return entries.filter((_entry, index) => scores.has(index));
    }
  }
  return entries.filter((_entry, index) => isMatchByIndex[index]);
}
