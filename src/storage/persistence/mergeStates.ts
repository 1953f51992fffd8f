import { unionBy } from 'es-toolkit/array/unionBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import type { RecentChange } from '@/store/undo/recentChangesSlice';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

type Properties = Record<string, unknown>;

function isLibraryEntry(value: object): value is LibraryEntry {
  return 'animeId' in value && 'updatedAt' in value;
}

function isRecentChange(value: object): value is RecentChange & Properties {
  return 'edit' in value && 'changes' in value;
}

/** Both tabs receive another phone's edits in the same second, so their records of different titles share an id. */
function mergeRecentChanges(local: RecentChange, stored: RecentChange): RecentChange {
  if (local.edit.type !== 'sync' || stored.edit.type !== 'sync') return local;
  return { ...stored, changes: unionBy(stored.changes, local.changes, ({ entry }) => entry.animeId) };
}

/**
 * Three-way merge of this tab's `local` state with the `stored` state of another tab, both derived from
 * `base`. Where both changed one value, entries are merged by field group; otherwise an edit has precedence over
 * a removal, and then `local`.
 * Unchanged parts of `local` keep their identity, so their rows do not render again.
 */
function mergeValues(base: unknown, local: unknown, stored: unknown): unknown {
  if (isEqual(base, stored)) return local;
  if (!isPlainObject(local) || !isPlainObject(stored)) {
    return local === undefined || isEqual(base, local) ? stored : local;
  }
  if (isLibraryEntry(local) && isLibraryEntry(stored)) {
    return isEqual(base, local) ? stored : mergeEntries(stored, local);
  }
  if (isRecentChange(local) && isRecentChange(stored)) {
    return isEqual(base, local) ? stored : mergeRecentChanges(local, stored);
  }
  return mergeProperties(isPlainObject(base) ? base : {}, local, stored);
}

function mergeProperties(base: Properties, local: Properties, stored: Properties): Properties {
  const merged: Properties = {};
  for (const name of Object.keys({ ...local, ...stored })) {
    const value = mergeValues(base[name], local[name], stored[name]);
    if (value !== undefined) merged[name] = value;
  }
  return merged;
}

/** Returns `local` itself when `stored` holds no change. */
export function mergeStates(base: object, local: object, stored: object): unknown {
  return mergeValues(base, local, stored);
}
