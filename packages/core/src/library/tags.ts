import { uniqBy } from 'es-toolkit/array/uniqBy';

import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from './libraryEntry';

/** Tags that differ only in case or width are the same tag. */
export function getTagKey(tag: string): string {
  return tag.normalize('NFKC').trim().toLowerCase();
}

/** Removes `removedTags`, then adds `addedTags`. Returns `tags` itself when the result would exceed a limit. */
export function changeTags(
  tags: string[] | undefined,
  addedTags: readonly string[],
  removedTags: readonly string[],
): string[] | undefined {
  const removedKeys = new Set(removedTags.map(getTagKey));
  const keptTags = (tags ?? []).filter((tag) => !removedKeys.has(getTagKey(tag)));
  const nextTags = uniqBy([...keptTags, ...addedTags.map((tag) => tag.trim()).filter(Boolean)], getTagKey);
  if (nextTags.length > MAX_TAG_COUNT || nextTags.some((tag) => tag.length > MAX_TAG_LENGTH)) return tags;
  return nextTags.length > 0 ? nextTags : undefined;
}
