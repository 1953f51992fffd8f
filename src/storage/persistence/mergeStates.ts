import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import type { RootState } from '@/store/storeTypes';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

type Properties = Record<string, unknown>;

function isLibraryEntry(value: object): value is LibraryEntry {
  return 'animeId' in value && 'updatedAt' in value;
}

/**
 * Three-way merge of this tab's `local` state with the `stored` state of another tab, both derived from
 * `base`. Where both changed one value, the newer entry has precedence, then an edit over a removal, then `local`.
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

/** An acknowledgement clears only the version that was sent, which is that of the merged entry. */
function alignPendingVersions(library: RootState['library']): RootState['library'] {
  const pendingVersions = Object.fromEntries(
    Object.keys(library.syncProgress.pendingVersions).flatMap((animeId) => {
      const entry = library.entries[Number(animeId)];
      return entry ? [[animeId, entry.updatedAt]] : [];
    }),
  );
  return { ...library, syncProgress: { ...library.syncProgress, pendingVersions } };
}

/** Returns `local` itself when `stored` holds no change to the slice at `key`. */
export function mergeStates(key: keyof RootState, base: object, local: object, stored: object): unknown {
  const merged = mergeValues(base, local, stored);
  return key === 'library' && merged !== local
    ? alignPendingVersions(merged as RootState['library'])
    : merged;
}
