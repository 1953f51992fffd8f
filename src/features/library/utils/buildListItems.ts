import { INACTIVE_REASONS, type InactiveReason, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

/** An `animeId`, or the heading of a group. Primitives let the list skip rows that did not change. */
export type ListItem = number | InactiveReason;

/** Active titles come first, then the on-hold and the dropped ones under their headings. */
export function buildListItems(sortedEntries: readonly LibraryEntry[]): ListItem[] {
  return [undefined, ...INACTIVE_REASONS].flatMap((reason) => {
    const animeIds = sortedEntries
      .filter((entry) => entry.inactiveReason === reason)
      .map((entry) => entry.animeId);
    return reason && animeIds.length > 0 ? [reason, ...animeIds] : animeIds;
  });
}
