import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { setProgress } from '@/store/library/editEntries';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { selectEntry } from '@/store/library/librarySelectors';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { parseWholeNumber } from '@mitacho/core/library/parseWholeNumber';

interface Draft {
  text: string;
  /** The entry version on which the draft is based. Any other edit, such as a removal, supersedes the draft. */
  baseEntry: LibraryEntry | undefined;
}

export function useProgressInput(target: EditTarget, entry: LibraryEntry | undefined) {
  const dispatch = useAppDispatch();
  const [lastDraft, setDraft] = useState<Draft>();
  const draft = lastDraft?.baseEntry === entry ? lastDraft : undefined;
  const typedEpisodes = draft ? parseWholeNumber(draft.text) : null;
  const isInvalid = draft !== undefined && draft.text.trim() !== '' && typedEpisodes === null;

  function commitDraft() {
    if (!draft || isInvalid) return;
    setDraft(undefined);
    dispatch((_, getState) => {
      const isCurrent = selectEntry(getState(), target.animeId) === draft.baseEntry;
      if (isCurrent && typedEpisodes !== null) dispatch(setProgress(target, typedEpisodes));
    });
  }

  // A focused input receives no blur event when its sheet or screen closes.
  const commitOnUnmount = useEffectEvent(commitDraft);
  useEffect(() => () => commitOnUnmount(), []);

  return {
    text: draft?.text ?? String(entry?.watchedEpisodes ?? 0),
    isInvalid,
    setText: (text: string) => setDraft({ text, baseEntry: entry }),
    commitDraft,
  };
}
