import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { commitProgressDraft } from '@/store/library/editProgress';
import { type EditTarget, progressDraftChanged } from '@/store/library/entryEditorSlice';
import { parseWholeNumber } from '@mitacho/core/library/parseWholeNumber';

export function useProgressInput(target: EditTarget, watchedEpisodes: number) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.entryEditor.progressDraft);
  const overlay = useAppSelector((state) => state.entryEditor.overlay);
  const text = draft?.target.animeId === target.animeId ? draft.text : String(watchedEpisodes);
  const isInvalid = text.trim() !== '' && parseWholeNumber(text) === null;

  // A focused input receives no blur event when its sheet or screen closes.
  useEffect(() => () => dispatch(commitProgressDraft()), [dispatch, overlay]);

  return {
    text,
    isInvalid,
    setText: (typedText: string) => dispatch(progressDraftChanged({ target, text: typedText })),
    commitDraft: () => {
      if (!isInvalid) dispatch(commitProgressDraft());
    },
  };
}
