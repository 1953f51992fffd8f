import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { editEntries } from '@/store/library/editEntries';
import { type EditTarget, overlayOpened } from '@/store/library/entryEditorSlice';
import { selectEntry } from '@/store/library/librarySelectors';
import { selectMetadata } from '@/store/metadata/metadataSelectors';
import type { EntryEdit } from '@mitacho/core/library/entryRules';

export function useEntryEditor(target: EditTarget) {
  const dispatch = useAppDispatch();
  const formatTitle = useTitleFormatter();
  const entry = useAppSelector((state) => selectEntry(state, target.animeId));
  const anime = useAppSelector((state) => target.anime ?? selectMetadata(state, target.animeId));
  return {
    entry,
    anime,
    title: formatTitle(target.animeId, anime),
    applyEdit: (edit: EntryEdit) => dispatch(editEntries([target], edit)),
    openEntrySheet: () => void dispatch(overlayOpened({ type: 'entry', target })),
    openStatusSheet: () => void dispatch(overlayOpened({ type: 'status', target })),
  };
}
