import { clamp } from 'es-toolkit/math/clamp';

import { entriesEdited } from '@/store/library/entriesSlice';
import type { AppThunk } from '@/store/storeTypes';
import { selectPossibleCloudEntry } from '@/store/sync/cloudVersions';
import { clockMeasured } from '@/store/sync/syncProgressSlice';
import { correctEditTimes } from '@mitacho/core/library/correctEditTimes';
import { isSameVersion } from '@mitacho/core/library/fieldGroups';

/** Records the offset of `serverTimeMs`, which answers a request sent at `requestTimeMs` by the phone's clock. */
export function correctClock(serverTimeMs: number, requestTimeMs: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { clockOffsetMs: previousOffsetMs, pendingVersions, lastReadAt } = state.library.syncProgress;
    // The server read its clock at some time during the request. An offset that fits this interval is kept.
    const offsetMs = clamp(previousOffsetMs ?? 0, serverTimeMs - Date.now(), serverTimeMs - requestTimeMs);
    if (offsetMs === previousOffsetMs) return;
    dispatch(clockMeasured(offsetMs));
    if (offsetMs === (previousOffsetMs ?? 0)) return;

    // Edits before the first measurement lack the whole offset, though joining compares no times. After a
    // later change of the clock, only an edit time in the future is known to be wrong.
    const shiftMs = previousOffsetMs === undefined && lastReadAt !== null ? offsetMs : 0;
    const correctTime = (timeMs: number) => Math.min(timeMs + shiftMs, Date.now() + offsetMs);
    const correctedEntries = Object.keys(pendingVersions).flatMap((key) => {
      const entry = state.library.entries[Number(key)];
      if (!entry) return [];
      const correctedEntry = correctEditTimes(
        entry,
        selectPossibleCloudEntry(state, entry.animeId),
        correctTime,
      );
      return isSameVersion(entry, correctedEntry) ? [] : [correctedEntry];
    });
    if (correctedEntries.length > 0) dispatch(entriesEdited(correctedEntries));
  };
}
