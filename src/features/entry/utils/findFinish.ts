import { type EntryChange, isWatchedStatus } from '@mitacho/core/library/libraryEntry';
import { getActiveRewatch } from '@mitacho/core/library/progress';
import type { RecordedEdit } from '@mitacho/core/library/revertChange';

interface Finish {
  /** Undefined for the first viewing. */
  rewatchIndex?: number;
  /** The finish date is that of an earlier finish, which a status change does not replace. */
  hasKeptDate: boolean;
}

/** Returns the viewing that `edit` finished, if any. */
export function findFinish(edit: RecordedEdit, { previousEntry, entry }: EntryChange): Finish | undefined {
  if (edit.type === 'status') {
    const wasWatched = previousEntry !== null && isWatchedStatus(previousEntry.status);
    return isWatchedStatus(entry.status) && !wasWatched
      ? { hasKeptDate: Boolean(previousEntry?.completedAt) }
      : undefined;
  }
  if (previousEntry && getActiveRewatch(previousEntry) && entry.rewatches?.at(-1)?.state === 'finished')
    return { rewatchIndex: entry.rewatches.length - 1, hasKeptDate: false };
  return undefined;
}
