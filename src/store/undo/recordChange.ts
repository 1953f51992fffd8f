import { takeWhile } from 'es-toolkit/array/takeWhile';

import { HOUR_MS, isExpired } from '@mitacho/core/duration';
import { isSameVersion } from '@mitacho/core/library/fieldGroups';
import { getCurrentProgress } from '@mitacho/core/library/progress';
import type { RecordedEdit, RevertibleChange } from '@mitacho/core/library/revertChange';
import { findReplacedValue } from '@mitacho/core/library/revertSyncChange';
import { formatTimestamp } from '@mitacho/core/primitives';

import { needsUndoToast } from './needsUndoToast';
import { changeRecorded, changeRemoved, type RecentChange, selectRecentChanges } from './recentChangesSlice';
import { undoToastShown } from './undoToastSlice';
import type { AppThunk } from '../storeTypes';

/** Last week's episode and today's stay separate changes. */
const MAX_COALESCING_INTERVAL_MS = HOUR_MS;
/** More titles form one change, so that a bulk edit does not evict the other recent changes. */
const MAX_SEPARATE_SYNC_CHANGE_COUNT = 10;
/** A bulk edit is sent title by title, so it arrives in several merges. */
const SYNC_GROUPING_INTERVAL_MS = 15_000;

/**
 * Returns the title's change when `change` is a keystroke in a note, or +1s that changed nothing else. One that
 * also added or moved the title stays apart, so that its Undo does not take the later episodes.
 */
function getCoalescibleChange({ edit, changes }: RecentChange): RevertibleChange | undefined {
  const [change] = changes;
  if (changes.length !== 1 || !change?.previousEntry) return undefined;
  const { previousEntry, entry } = change;
  const isAdvance =
    edit.type === 'progress' &&
    edit.isDated &&
    previousEntry.status === entry.status &&
    previousEntry.inactiveReason === entry.inactiveReason &&
    getCurrentProgress(entry, null) > getCurrentProgress(previousEntry, null);
  return edit.type === 'note' || isAdvance ? change : undefined;
}

/** Returns null when `change` does not continue `lastChange`. */
function coalesceChanges(lastChange: RecentChange, change: RecentChange): RecentChange | null {
  const earlier = getCoalescibleChange(lastChange);
  const later = getCoalescibleChange(change);
  const isContinuation =
    earlier &&
    later?.previousEntry &&
    lastChange.edit.type === change.edit.type &&
    Date.parse(change.changedAt) - Date.parse(lastChange.changedAt) < MAX_COALESCING_INTERVAL_MS &&
    isSameVersion(earlier.entry, later.previousEntry);
  return isContinuation
    ? { ...change, id: lastChange.id, changes: [{ ...earlier, entry: later.entry }] }
    : null;
}

export function recordChange(edit: RecordedEdit, changes: RevertibleChange[]): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const [lastChange] = selectRecentChanges(getState());
    // Seconds keep the ids of two browser tabs apart, and within the range of keys that an object orders.
    const id = Math.max(Math.floor(nowMs / 1_000), (lastChange?.id ?? 0) + 1);
    const change: RecentChange = { id, changedAt: formatTimestamp(nowMs), edit, changes };
    const hasToast = edit.type !== 'sync' && needsUndoToast(edit, changes);
    // The change that the toast names must not grow while its Undo is offered.
    const canCoalesce = !hasToast && lastChange && getState().undoToast?.change.id !== lastChange.id;
    dispatch(changeRecorded((canCoalesce ? coalesceChanges(lastChange, change) : null) ?? change));
    if (hasToast) dispatch(undoToastShown({ change }));
  };
}

/** Returns the latest recorded merges that `changes` continues. No title occurs twice among them and `changes`. */
function listContinuedChanges(recentChanges: RecentChange[], changes: RevertibleChange[]): RecentChange[] {
  const animeIds = new Set(changes.map(({ entry }) => entry.animeId));
  return takeWhile(recentChanges, ({ edit, changedAt, changes: earlierChanges }) => {
    if (edit.type !== 'sync' || isExpired(changedAt, SYNC_GROUPING_INTERVAL_MS, Date.now())) return false;
    const expectedCount = animeIds.size + earlierChanges.length;
    for (const { entry } of earlierChanges) animeIds.add(entry.animeId);
    return animeIds.size === expectedCount;
  });
}

/** Records those of `changes` in which the later edit of another phone replaced progress, watch dates or tags. */
export function recordSyncChanges(changes: RevertibleChange[]): AppThunk {
  return (dispatch, getState) => {
    const lossyChanges = changes.filter(
      ({ previousEntry, entry }) => previousEntry && findReplacedValue(previousEntry, entry),
    );
    if (lossyChanges.length === 0) return;
    const continuedChanges = listContinuedChanges(selectRecentChanges(getState()), lossyChanges);
    const groupedChanges = [...continuedChanges.flatMap((change) => change.changes), ...lossyChanges];
    if (groupedChanges.length > MAX_SEPARATE_SYNC_CHANGE_COUNT) {
      dispatch(recordChange({ type: 'sync' }, groupedChanges));
      for (const { id } of continuedChanges) dispatch(changeRemoved(id));
    } else {
      for (const change of lossyChanges) dispatch(recordChange({ type: 'sync' }, [change]));
    }
  };
}
