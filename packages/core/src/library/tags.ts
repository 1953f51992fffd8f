import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';

import { type LibraryEntry, MAX_TAG_COUNT, MAX_TAG_LENGTH } from './libraryEntry';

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

export interface TagCount {
  tag: string;
  count: number;
}

/** Returns each tag of `entries` in its first spelling, the most used first. */
export function countTags(entries: readonly LibraryEntry[]): TagCount[] {
  const countsByKey = new Map<string, TagCount>();
  const getKey = memoize(getTagKey);
  for (const { tags = [] } of entries)
    for (const tag of tags) {
      const tagCount = countsByKey.get(getKey(tag));
      if (tagCount) tagCount.count += 1;
      else countsByKey.set(getKey(tag), { tag, count: 1 });
    }
  return [...countsByKey.values()].sort((left, right) => right.count - left.count);
}
