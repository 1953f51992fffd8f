import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { EntryEdit } from './entryRules';
import {
  assembleEntry,
  createTombstone,
  getOriginalEditTime,
  getUngroupedFields,
  type GroupVersion,
  hasSameGroupContent,
  readGroup,
} from './fieldGroups';
import {
  countWatchRecords,
  type EntryChange,
  FIELD_GROUPS,
  type FieldGroup,
  isWatchedStatus,
  type LibraryEntry,
  MAX_WATCH_RECORD_COUNT,
} from './libraryEntry';
import { revertSyncChange } from './revertSyncChange';
import { listRevertUnits } from './revertUnits';
import { spreadObjects } from '../ownProperties';

/** An edit on this phone, or a merge in which another phone's edit replaced some values. */
export type RecordedEdit = EntryEdit | { type: 'sync' };

export interface RevertibleChange extends EntryChange {
  /** What was stored when the change added a removed title again. */
  previousTombstone?: LibraryEntry;
}

/** Later edits replaced some of a `partial` change, and all of a `superseded` one. */
export type RevertOutcome = 'reverted' | 'partial' | 'superseded';

interface RevertInput {
  edit: EntryEdit;
  before: LibraryEntry;
  after: LibraryEntry;
  current: LibraryEntry;
  laterChanges: readonly RevertibleChange[];
}

function getEntryBefore({ previousEntry, previousTombstone, entry }: RevertibleChange): LibraryEntry {
  return previousEntry ?? previousTombstone ?? createTombstone(entry.animeId, undefined, entry.id);
}

function holdsSameEdit(left: LibraryEntry, right: LibraryEntry, group: FieldGroup): boolean {
  return (
    getOriginalEditTime(left, group) === getOriginalEditTime(right, group) &&
    hasSameGroupContent(left, right, group)
  );
}

/** Rejects a mixture of reverted values and later edits that the entry rules would not produce. */
function isConsistent(entry: LibraryEntry, { after, current }: RevertInput): boolean {
  const contradictsStatus = isWatchedStatus(entry.status)
    ? !isWatchedStatus(after.status) && entry.watchedEpisodes < current.watchedEpisodes
    : entry.rewatches?.at(-1)?.state === 'active';
  return (
    !contradictsStatus &&
    (entry.watchLog?.at(-1)?.[2] ?? 0) <= entry.watchedEpisodes &&
    countWatchRecords(entry) <= MAX_WATCH_RECORD_COUNT
  );
}

/** `outcome` is absent when the change left the content of `group` as it was. */
function revertGroup(
  group: FieldGroup,
  input: RevertInput,
): { version: GroupVersion; outcome?: RevertOutcome } {
  const { edit, before, after, current, laterChanges } = input;
  const isChanged = !hasSameGroupContent(before, after, group);
  if (holdsSameEdit(after, current, group))
    return { version: readGroup(before, group), outcome: isChanged ? 'reverted' : undefined };
  const version = readGroup(current, group);
  if (!isChanged) return { version };
  // Equal content with an edit time that no change here produced: another phone made the same choice.
  if (
    hasSameGroupContent(after, current, group) &&
    laterChanges.every((change) => holdsSameEdit(getEntryBefore(change), change.entry, group))
  )
    return { version, outcome: 'superseded' };

  let entry = current;
  let outcome: RevertOutcome = 'reverted';
  for (const { readValue, revertValue, isPrimary } of listRevertUnits(group, edit, before, after)) {
    const hasSameValue = (left: LibraryEntry, right: LibraryEntry) =>
      isEqual(readValue(left), readValue(right));
    if (hasSameValue(before, after)) continue;
    const isUntouched =
      hasSameValue(after, current) &&
      laterChanges.every((change) => hasSameValue(getEntryBefore(change), change.entry));
    const revertedEntry = revertValue(entry);
    if (isUntouched && hasSameValue(revertedEntry, before) && isConsistent(revertedEntry, input))
      entry = revertedEntry;
    else if (isPrimary) return { version, outcome: 'superseded' };
    else outcome = 'partial';
  }
  if (entry === current) return { version, outcome: 'superseded' };
  // The group still holds the later edit, so it keeps that edit's time.
  return { version: { ...version, content: readGroup(entry, group).content }, outcome };
}

/**
 * Returns `storedEntry` without `change`, where a null entry is an absent title. Every later edit is kept: the
 * `laterChanges` of this title on this phone, and whatever else `storedEntry` has received since.
 */
export function revertChange(
  edit: RecordedEdit,
  change: RevertibleChange,
  storedEntry: LibraryEntry | undefined,
  laterChanges: readonly RevertibleChange[],
): { entry: LibraryEntry | null; outcome: RevertOutcome } {
  const after = change.entry;
  const unchangedResult = { entry: storedEntry ?? null, outcome: 'superseded' } as const;
  // The tombstone of a removal can have been purged.
  const current = storedEntry ?? (after.deleted && laterChanges.length === 0 ? after : undefined);
  if (!current) return unchangedResult;
  if (edit.type === 'sync') {
    const entry = revertSyncChange(getEntryBefore(change), after, current);
    return entry ? { entry, outcome: 'reverted' } : unchangedResult;
  }
  if (current === after || FIELD_GROUPS.every((group) => holdsSameEdit(after, current, group)))
    return { entry: change.previousEntry ?? change.previousTombstone ?? null, outcome: 'reverted' };
  const isRemovedLater = current.deleted && !holdsSameEdit(after, current, 'viewing');
  // Removing an added title would take its later edits with it.
  if (!change.previousEntry || isRemovedLater) return unchangedResult;

  const before = change.previousEntry;
  const outcomes = new Set<RevertOutcome>();
  const entry = assembleEntry(
    current,
    (group) => {
      const { version, outcome } = revertGroup(group, { edit, before, after, current, laterChanges });
      if (outcome) outcomes.add(outcome);
      return version;
    },
    spreadObjects(getUngroupedFields(before), getUngroupedFields(current)),
  );
  const [outcome = 'reverted'] = outcomes;
  if (outcomes.size > 1) return { entry, outcome: 'partial' };
  return outcome === 'superseded' ? unchangedResult : { entry, outcome };
}
