import { removeNoteSections } from '@mitacho/core/library/noteVersions';

import { editEntries } from './editEntries';
import { selectEntry } from './librarySelectors';
import type { AppThunk } from '../storeTypes';

export interface NoteSession {
  /** The stored note when the editor last read or wrote it. */
  storedText: string;
  /** The draft of the last save. */
  draftText?: string;
  /** What another phone or tab wrote during the session, which the editor does not show. */
  remoteText?: string;
}

/** Saves `draftText` without replacing text that arrived since `session`. Returns the next session. */
export function saveNoteDraft(
  animeId: number,
  draftText: string,
  session: NoteSession,
): AppThunk<NoteSession> {
  return (dispatch, getState) => {
    const readNote = () => selectEntry(getState(), animeId)?.note ?? '';
    const remoteText =
      readNote() === session.storedText
        ? session.remoteText
        : removeNoteSections(readNote(), session.draftText ?? '') || undefined;
    dispatch(editEntries([{ animeId }], { type: 'note', note: draftText, concurrentText: remoteText }));
    return { storedText: readNote(), draftText, remoteText };
  };
}
