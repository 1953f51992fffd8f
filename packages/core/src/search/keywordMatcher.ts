import { foldWidthAndCase, normalizeText, splitKeyword } from './normalizeText';
import { romanizeKana } from './romanizeKana';
import type { AnimeCache } from '../catalogue/anime';

/** A private-use character survives normalization, so no match spans two titles. */
const TITLE_SEPARATOR = '\ue000';

const searchTexts = new WeakMap<AnimeCache, string>();

function joinTitles({ titleJa, titleRomaji, titleEn }: AnimeCache): string {
  return [titleJa, titleRomaji, titleEn].join(TITLE_SEPARATOR);
}

export function getSearchText(anime: AnimeCache): string {
  let searchText = searchTexts.get(anime);
  if (searchText === undefined) {
    searchText = normalizeText(joinTitles(anime));
    searchTexts.set(anime, searchText);
  }
  return searchText;
}

/** A kana word also matches its romanized form, which finds a kanji title by its reading. */
function getSpellings(word: string): string[] {
  const reading = romanizeKana(word);
  return reading ? [word, reading] : [word];
}

/** Every word must occur, in any order. A keyword made only of punctuation matches literally. */
export function createKeywordMatcher(keyword: string): (anime: AnimeCache) => boolean {
  const literalKeyword = foldWidthAndCase(keyword);
  if (literalKeyword === '') return () => true;
  const wordSpellings = splitKeyword(keyword).map(getSpellings);
  if (wordSpellings.length === 0)
    return (anime) => foldWidthAndCase(joinTitles(anime)).includes(literalKeyword);
  return (anime) => {
    const searchText = getSearchText(anime);
    return wordSpellings.every((spellings) => spellings.some((spelling) => searchText.includes(spelling)));
  };
}
