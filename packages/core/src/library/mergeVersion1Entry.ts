import { assembleEntry, createTombstone, hasSameGroupContent, readGroup } from './fieldGroups';
import { fillVersion2Fields } from './joinEntries';
import type { LibraryEntry } from './libraryEntry';
import { mergeEntries } from './mergeEntries';
import { supersedeCloudVersion } from './restoreVersion';

/**
 * Merges `remoteEntry`, which release 1.0 wrote with one edit time for all of its fields. Comparing it with
 * `baseEntry`, the cloud version before it, shows which groups were edited, a cleared score included.
 */
export function mergeVersion1Entry(
  localEntry: LibraryEntry | null,
  baseEntry: LibraryEntry | null,
  remoteEntry: LibraryEntry,
): LibraryEntry {
  if (!localEntry || remoteEntry.deleted) return mergeEntries(localEntry ?? undefined, remoteEntry);
  const previousEntry = baseEntry ?? createTombstone(remoteEntry.animeId);
  const filledEntry = fillVersion2Fields(remoteEntry, localEntry);
  const isScoreEdited = remoteEntry.userScore !== readGroup(previousEntry, 'rating').content.userScore;
  // A later write with no visible change is an edit back to the same values, such as an undone removal.
  const isViewingEdited =
    !hasSameGroupContent(remoteEntry, previousEntry, 'viewing') ||
    (!isScoreEdited && remoteEntry.updatedAt > previousEntry.updatedAt);
  const isEdited = { viewing: isViewingEdited, rating: isScoreEdited, note: false, tags: false };
  const editedEntry = assembleEntry(remoteEntry, (group) => {
    if (!isEdited[group]) return readGroup(previousEntry, group);
    const editTime = remoteEntry.updatedAt;
    return { content: readGroup(filledEntry, group).content, editTime, originalEditTime: editTime };
  });
  const mergedEntry = mergeEntries(localEntry, editedEntry);
  // The rules, and a phone that lacks `baseEntry`, take `updatedAt` for the edit time of every field.
  const supersedingEntry = supersedeCloudVersion(mergedEntry, remoteEntry) ?? mergedEntry;
  return assembleEntry(mergedEntry, (group) => {
    const keepsEditTime = group !== 'viewing' && hasSameGroupContent(mergedEntry, remoteEntry, group);
    return readGroup(keepsEditTime ? mergedEntry : supersedingEntry, group);
  });
}
