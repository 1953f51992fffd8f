import { useCallback, useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { editEntries } from '@/store/library/editEntries';
import { overlayOpened } from '@/store/library/entryEditorSlice';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

/** An edit applies only to selected titles among `visibleEntries`, never to ones that a filter hides. */
export function useBulkSelection(visibleEntries: readonly LibraryEntry[]) {
  const dispatch = useAppDispatch();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number> | null>(null);
  const targets = selectedIds ? visibleEntries.filter(({ animeId }) => selectedIds.has(animeId)) : [];
  const isAllSelected = targets.length > 0 && targets.length === visibleEntries.length;
  const startSelection = useCallback(() => setSelectedIds(new Set()), []);
  const stopSelection = useCallback(() => setSelectedIds(null), []);

  const toggleSelection = useCallback((animeId: number) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(animeId)) nextIds.add(animeId);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    selectedCount: targets.length,
    isAllSelected,
    toggleSelection,
    stopSelection,
    startSelection,
    toggleAll: () =>
      setSelectedIds(new Set(isAllSelected ? [] : visibleEntries.map(({ animeId }) => animeId))),
    applyEdit: (edit: EntryEdit) => {
      dispatch(editEntries(targets, edit));
      stopSelection();
    },
    openCompletionDateSheet: () => {
      dispatch(overlayOpened({ type: 'completionDate', animeIds: targets.map(({ animeId }) => animeId) }));
      stopSelection();
    },
  };
}

export type BulkSelection = ReturnType<typeof useBulkSelection>;
