import type { EntryEdit } from '@mitacho/core/library/entryRules';
import type { EntryChange } from '@mitacho/core/library/libraryEntry';
import { countFinishedRewatches, getCurrentProgress } from '@mitacho/core/library/progress';

/** A score, a note or a step of one episode shows in its own control, unless it also changed the status. */
export function needsUndoToast(edit: EntryEdit, changes: EntryChange[]): boolean {
  if (edit.type === 'score' || edit.type === 'note') return false;
  // The catch-up button disappears when it is tapped.
  if (edit.type !== 'progress' || edit.isCatchUp) return true;
  return changes.some(
    ({ previousEntry, entry }) =>
      previousEntry?.status !== entry.status ||
      previousEntry.inactiveReason !== entry.inactiveReason ||
      countFinishedRewatches(previousEntry) !== countFinishedRewatches(entry) ||
      Math.abs(getCurrentProgress(previousEntry, null) - getCurrentProgress(entry, null)) > 1,
  );
}
