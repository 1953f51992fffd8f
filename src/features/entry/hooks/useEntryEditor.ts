import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { editEntries } from '@/store/library/editEntries';
import { type EditTarget, overlayOpened } from '@/store/library/entryEditorSlice';
import { selectEntry } from '@/store/library/librarySelectors';
import { selectMetadata } from '@/store/metadata/metadataSelectors';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { getActiveRewatch, getCurrentProgress } from '@mitacho/core/library/progress';

export function useEntryEditor(target: EditTarget) {
  const dispatch = useAppDispatch();
  const formatTitle = useTitleFormatter();
  const entry = useAppSelector((state) => selectEntry(state, target.animeId));
  const anime = useAppSelector((state) => target.anime ?? selectMetadata(state, target.animeId));
  const episodesTotal = anime?.episodesTotal ?? null;
  const progress = entry ? getCurrentProgress(entry, episodesTotal) : 0;
  const activeRewatch = entry && getActiveRewatch(entry);
  return {
    entry,
    anime,
    episodesTotal,
    /** Of the active rewatch, or else of the first viewing. */
    progress,
    activeRewatch,
    /** At the total, +1 still has the finish to offer. */
    canAdvance: progress !== episodesTotal || entry?.status === 'watching' || activeRewatch !== undefined,
    title: formatTitle(target.animeId, anime),
    applyEdit: (edit: EntryEdit) => dispatch(editEntries([target], edit)),
    openEntrySheet: () => void dispatch(overlayOpened({ type: 'entry', target })),
    openStatusSheet: () => void dispatch(overlayOpened({ type: 'status', target })),
  };
}
