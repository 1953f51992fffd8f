import { INACTIVE_REASONS, type LibraryEntry, type LibraryStatus } from '@mitacho/core/library/libraryEntry';

const HEADINGS = ['rewatching', ...INACTIVE_REASONS] as const;

/** An `animeId`, or the heading of a group. Primitives let the list skip rows that did not change. */
export type ListItem = number | (typeof HEADINGS)[number];

/** In Watching, active titles come first, then the rewatched, on-hold and dropped ones under their headings. */
export function buildListItems(sortedEntries: readonly LibraryEntry[], segment: LibraryStatus): ListItem[] {
  if (segment !== 'watching') return sortedEntries.map((entry) => entry.animeId);
  return [undefined, ...HEADINGS].flatMap((heading) => {
    const animeIds = sortedEntries
      .filter((entry) => (entry.status === 'watching' ? entry.inactiveReason : 'rewatching') === heading)
      .map((entry) => entry.animeId);
    return heading && animeIds.length > 0 ? [heading, ...animeIds] : animeIds;
  });
}
