import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

import { FIRST_REVISION } from './syncProgressSlice';
import type { RootState } from '../storeTypes';

export function isPending(state: RootState, animeId: number): boolean {
  return animeId in state.library.syncProgress.pendingVersions;
}

/** The last version of the title that the server confirmed. */
export function selectCloudEntry({ library }: RootState, animeId: number): LibraryEntry | null {
  if (library.syncProgress.uid === null) return null;
  const pendingVersion = library.syncProgress.pendingVersions[animeId];
  return pendingVersion ? pendingVersion.cloudEntry : (library.entries[animeId] ?? null);
}

/** The newest version of the title that may be in the cloud. */
export function selectPossibleCloudEntry(state: RootState, animeId: number): LibraryEntry | null {
  const cloudEntry = selectCloudEntry(state, animeId);
  const sentEntry = state.library.syncProgress.sentEntries[animeId];
  return sentEntry ? mergeEntries(cloudEntry ?? undefined, sentEntry) : cloudEntry;
}

/** The revision that the next write of the title must have. */
export function selectNextRevision(state: RootState, animeId: number): number {
  if (selectCloudEntry(state, animeId) === null) return FIRST_REVISION;
  return (state.library.syncProgress.revisions[animeId] ?? FIRST_REVISION) + 1;
}
