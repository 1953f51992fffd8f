import { isEqual } from 'es-toolkit/predicate/isEqual';

import { entriesReconciled } from '@/store/library/entriesSlice';
import { restoreEntries } from '@/store/library/restoreEntries';
import type { AppThunk, RootState } from '@/store/storeTypes';
import { type ConfirmedVersion, versionsConfirmed } from '@/store/sync/syncProgressSlice';
import { assembleEntry, getEditTime, normalizeEntry, readGroup } from '@mitacho/core/library/fieldGroups';
import { hasJoinConflict, joinEntries, type JoinSide } from '@mitacho/core/library/joinEntries';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { supersedeCloudVersion } from '@mitacho/core/library/restoreVersion';

import type { RemoteDocument } from '../SyncClient';

/** Returns the cloud versions of the titles that differ on this phone. */
export function findConflictingEntries(state: RootState, documents: RemoteDocument[]): LibraryEntry[] {
  return documents.flatMap(({ animeId, entry }) => {
    const phoneEntry = state.library.entries[animeId];
    return entry && phoneEntry && hasJoinConflict(phoneEntry, entry) ? [entry] : [];
  });
}

function joinVersions(phoneEntry: LibraryEntry, cloudEntry: LibraryEntry, side: JoinSide = 'cloud') {
  const joinedEntry =
    cloudEntry.deleted || side === 'phone'
      ? joinEntries(phoneEntry, normalizeEntry(cloudEntry))
      : joinEntries(cloudEntry, phoneEntry);
  const entry = supersedeCloudVersion(joinedEntry, cloudEntry) ?? joinedEntry;
  // Unlike an undo, a choice does not revert the cloud's edit, so older edits stay replaced.
  return assembleEntry(entry, (group) => {
    const version = readGroup(entry, group);
    const isChosen = version.editTime > getEditTime(cloudEntry, group);
    return isChosen ? { ...version, originalEditTime: version.editTime } : version;
  });
}

/**
 * Prepares the first merge with an account, by the viewer's choices. Edit times are not compared: a title just
 * added on a new phone would overwrite its whole history in the cloud. A tombstone of either side was written
 * in another library, and removes nothing.
 */
export function joinSharedTitles(documents: RemoteDocument[]): AppThunk {
  return (dispatch, getState) => {
    const tombstones = Object.values(getState().library.entries).filter(({ deleted }) => deleted);
    dispatch(restoreEntries(tombstones.map(({ animeId }) => ({ animeId, entry: null }))));
    const { library, syncStatus } = getState();
    const entries: LibraryEntry[] = [];
    const confirmedVersions: ConfirmedVersion[] = [];
    for (const { animeId, entry: cloudEntry, revision } of documents) {
      const phoneEntry = library.entries[animeId];
      if (!phoneEntry || !cloudEntry || isEqual(phoneEntry, cloudEntry)) continue;
      entries.push(joinVersions(phoneEntry, cloudEntry, syncStatus.joinChoices?.[animeId]));
      confirmedVersions.push({ cloudEntry, revision, isPending: true });
    }
    if (entries.length === 0) return;
    dispatch(entriesReconciled({ entries, purgedAnimeIds: [] }));
    dispatch(versionsConfirmed(confirmedVersions));
  };
}
