import { useCallback, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editEntries } from '@/store/library/editEntries';
import { overlayOpened } from '@/store/library/entryEditorSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { isWatchedStatus, type LibraryEntry, type LibraryStatus } from '@mitacho/core/library/libraryEntry';

/**
 * A selection lasts until `stopSelection`, across searches, filters and segments.
 * @param listedEntries The entries that `segment` currently lists.
 */
export function useBulkSelection(segment: LibraryStatus, listedEntries: readonly LibraryEntry[]) {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectEntries);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number> | null>(null);
  const filterSelected = (candidates: readonly LibraryEntry[]) =>
    selectedIds ? candidates.filter(({ animeId }) => selectedIds.has(animeId)) : [];
  const selectedEntries = filterSelected(entries);
  // "Select all" in Watching must not include a rewatched Favourite in a removal or a status change.
  const ownEntries = selectedIds ? listedEntries.filter(({ status }) => status === segment) : [];
  const isAllSelected = ownEntries.length > 0 && filterSelected(ownEntries).length === ownEntries.length;
  const finishedIds = selectedEntries
    .filter(({ status }) => isWatchedStatus(status))
    .map(({ animeId }) => animeId);
  const startSelection = useCallback(() => setSelectedIds(new Set()), []);
  const stopSelection = useCallback(() => setSelectedIds(null), []);

  const toggleSelection = useCallback((animeId: number) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(animeId)) nextIds.add(animeId);
      return nextIds;
    });
  }, []);

  function updateSelection(operation: 'add' | 'delete', changedEntries: readonly LibraryEntry[]) {
    const nextIds = new Set(selectedIds);
    for (const { animeId } of changedEntries) nextIds[operation](animeId);
    setSelectedIds(nextIds);
  }

  return {
    selectedIds,
    selectedEntries,
    hiddenCount: selectedEntries.length - filterSelected(listedEntries).length,
    isAllSelected,
    toggleSelection,
    stopSelection,
    startSelection,
    toggleAll: () => (isAllSelected ? startSelection() : updateSelection('add', ownEntries)),
    applyEdit: (edit: EntryEdit) => {
      dispatch(editEntries(selectedEntries, edit));
      // A title that has left its segment would otherwise take part, unseen, in the next edit.
      const hasLeftSegment = ({ status }: LibraryEntry) =>
        edit.type === 'remove' || (edit.type === 'status' && edit.status !== status);
      updateSelection('delete', selectedEntries.filter(hasLeftSegment));
    },
    hasFinishedTitles: finishedIds.length > 0,
    openCompletionDateSheet: () =>
      void dispatch(overlayOpened({ type: 'completionDate', animeIds: finishedIds })),
  };
}

export type BulkSelection = ReturnType<typeof useBulkSelection>;
