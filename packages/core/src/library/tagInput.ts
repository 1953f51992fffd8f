import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from './libraryEntry';
import { getTagKey } from './tags';
import { normalizeText } from '../search/normalizeText';

const MAX_SUGGESTION_COUNT = 12;
const TAG_SEPARATORS = /[,，、､\n\t]|\s(?=[#＃][^\d\s])/;
/** Rows show a tag after a hash sign, so viewers type one too. */
const HASH_PREFIX = /^[#＃]\s*(?=\S)/;

/** Splits `text` at commas and between hashtags. A tag that is in `libraryTags` takes its spelling from there. */
export function parseTagInput(text: string, libraryTags: readonly string[]): string[] {
  const findLibraryTag = (tag: string) =>
    libraryTags.find((libraryTag) => getTagKey(libraryTag) === getTagKey(tag));
  return text
    .split(TAG_SEPARATORS)
    .map((tag) => tag.trim())
    .filter(Boolean)
    .map((tag) => {
      const name = tag.replace(HASH_PREFIX, '');
      return findLibraryTag(tag) ?? findLibraryTag(name) ?? name;
    });
}

/** Returns the limit for which `changeTags` would refuse `addedTags`. */
export function findTagError(
  tags: readonly string[],
  addedTags: readonly string[],
): 'length' | 'count' | undefined {
  if (addedTags.length === 0) return undefined;
  if (addedTags.some((tag) => tag.length > MAX_TAG_LENGTH)) return 'length';
  return new Set([...tags, ...addedTags].map(getTagKey)).size > MAX_TAG_COUNT ? 'count' : undefined;
}

/** Returns the first of `libraryTags` that contain `text` in any kana form, and that can be added to `tags`. */
export function suggestTags(text: string, libraryTags: readonly string[], tags: readonly string[]): string[] {
  if (tags.length >= MAX_TAG_COUNT || TAG_SEPARATORS.test(text)) return [];
  const usedKeys = new Set(tags.map(getTagKey));
  // `normalizeText` removes symbols, of which a tag such as ★ consists.
  const foldText = normalizeText(text) === '' ? getTagKey : normalizeText;
  const keyword = foldText(text);
  return libraryTags
    .filter((tag) => !usedKeys.has(getTagKey(tag)) && foldText(tag).includes(keyword))
    .slice(0, MAX_SUGGESTION_COUNT);
}
