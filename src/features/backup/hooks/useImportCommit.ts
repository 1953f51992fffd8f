import { router } from 'expo-router';
import { useState } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectIsFirstImport } from '@/store/backup/backupSelectors';
import { importEntriesInTimeSlices } from '@/store/backup/importEntries';
import { segmentSelected } from '@/store/library/libraryViewSlice';
import { selectHasWriteFailed } from '@/store/storage/storageStatusSlice';
import { tryFlushStorage } from '@/store/storage/storageThunks';
import {
  countChangedTitles,
  type ImportMode,
  type ImportPlan,
  type ImportSource,
} from '@mitacho/core/backup/planImport';

export type ImportOutcome = 'saving' | 'complete' | 'unchanged' | 'notSaved';

/** After a first import, Library opens on the first of these that has a title. */
const SEGMENT_PRIORITY = ['watching', 'completed', 'favourite', 'want'] as const;

export function useImportCommit(file: ImportSource, onClose: () => void) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const [isFirstImport] = useState(() => selectIsFirstImport(store.getState(), file.entries));
  const [appliedPlan, setAppliedPlan] = useState<ImportPlan | null>(null);
  const { isPending, runOperation } = useAsyncOperation();

  function openLibrary() {
    onClose();
    router.dismissTo('/');
  }

  const commitImport = (source: ImportSource, mode: ImportMode) =>
    runOperation(async () => {
      const plan = await dispatch(importEntriesInTimeSlices(source, mode));
      if (plan.exceedsEntryLimit) return;
      if (!isFirstImport) setAppliedPlan(plan);
      await dispatch(tryFlushStorage());
      if (!isFirstImport) return;
      const status = SEGMENT_PRIORITY.find((name) => source.entries.some((entry) => entry.status === name));
      if (status) dispatch(segmentSelected(status));
      if (selectHasWriteFailed(store.getState())) setAppliedPlan(plan);
      else openLibrary();
    });

  function getOutcome(): ImportOutcome {
    if (appliedPlan && countChangedTitles(appliedPlan) === 0) return 'unchanged';
    if (isPending) return 'saving';
    return hasWriteFailed ? 'notSaved' : 'complete';
  }

  return { isFirstImport, isBusy: isPending, appliedPlan, outcome: getOutcome(), commitImport, openLibrary };
}
