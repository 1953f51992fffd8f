import { createSearchKey, KEY_VERSION } from './searchKey';
import { createTitleSortKey } from './titleSortKey';
import type { AnimeCache, TitleKeys, TitleLanguage } from '../catalogue/anime';

const SOURCE_FIELDS = ['titleJa', 'titleRomaji', 'titleEn', 'titleReading', 'year', 'airedFrom'] as const;

/** Holds the keys that were needed before they were stored. */
const computedKeys = new WeakMap<AnimeCache, Partial<TitleKeys>>();

export function hasCurrentKeys(anime: AnimeCache): boolean {
  return anime.titleKeys?.version === KEY_VERSION;
}

export function hasSameKeySource(left: AnimeCache, right: AnimeCache): boolean {
  return SOURCE_FIELDS.every((field) => left[field] === right[field]);
}

function getKey(anime: AnimeCache, name: 'search' | TitleLanguage): string {
  if (anime.titleKeys?.version === KEY_VERSION) return anime.titleKeys[name];
  const keys = computedKeys.get(anime) ?? {};
  computedKeys.set(anime, keys);
  return (keys[name] ??= name === 'search' ? createSearchKey(anime) : createTitleSortKey(anime, name));
}

export const getSearchKey = (anime: AnimeCache): string => getKey(anime, 'search');
export const getSortKey: (anime: AnimeCache, titleLanguage: TitleLanguage) => string = getKey;

export function getTitleKeys(anime: AnimeCache): TitleKeys {
  return {
    version: KEY_VERSION,
    search: getKey(anime, 'search'),
    ja: getKey(anime, 'ja'),
    romaji: getKey(anime, 'romaji'),
    en: getKey(anime, 'en'),
  };
}
