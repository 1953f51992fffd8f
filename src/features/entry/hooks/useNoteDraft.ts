import { throttle } from 'es-toolkit/function/throttle';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useAppDispatch } from '@/hooks/useStore';
import { type NoteSession, saveNoteDraft } from '@/store/library/saveNoteDraft';
import { tryFlushStorage } from '@/store/storage/storageThunks';
import { MAX_NOTE_LENGTH } from '@mitacho/core/library/libraryEntry';

import { useEntryEditor } from './useEntryEditor';

/** Each save is a storage commit and, with sync, a document write. */
const SAVE_INTERVAL_MS = 500;

/** From the first keystroke only typing changes `text`, because replacing it would end IME composition. */
export function useNoteDraft(animeId: number) {
  const dispatch = useAppDispatch();
  const { entry, applyEdit } = useEntryEditor({ animeId });
  const storedText = entry?.note ?? '';
  const [initialStatus] = useState(entry?.status ?? 'want');
  const [typedText, setTypedText] = useState<string>();
  const [hasRemoteText, setHasRemoteText] = useState(false);
  const sessionRef = useRef<NoteSession>({ storedText });
  const text = typedText ?? storedText;

  const saveText = useLatestCallback((draftText: string) => {
    sessionRef.current = dispatch(saveNoteDraft(animeId, draftText, sessionRef.current));
    setHasRemoteText(sessionRef.current.remoteText !== undefined);
  });
  const [scheduleSave] = useState(() => throttle(saveText, SAVE_INTERVAL_MS));

  // Timers stop in the background, where the system can end the process.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      scheduleSave.flush();
      void dispatch(tryFlushStorage());
    });
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [dispatch, scheduleSave]);

  return {
    text,
    hasRemoteText,
    isRemoved: !entry,
    /** A merged note above the limit can still be shortened. */
    excessLength: Math.max(0, text.length - Math.max(MAX_NOTE_LENGTH, storedText.length)),
    setText: (draftText: string) => {
      if (typedText === undefined) sessionRef.current = { storedText };
      setTypedText(draftText);
      scheduleSave(draftText);
    },
    addTitleAgain: () => {
      applyEdit({ type: 'status', status: initialStatus });
      saveText(text);
    },
  };
}
