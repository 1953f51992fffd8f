import { useState } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { importEntries } from '@/store/backup/importEntries';
import { selectHasWriteFailed } from '@/store/storage/storageStatusSlice';
import { tryFlushStorage } from '@/store/storage/storageThunks';
import type { ImportMode, ImportPlan, ImportSource } from '@mitacho/core/backup/planImport';

export type ImportOutcome = 'saving' | 'complete' | 'unchanged' | 'notSaved';

export function useImportCommit() {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const [appliedPlan, setAppliedPlan] = useState<ImportPlan | null>(null);
  const { isPending, runOperation } = useAsyncOperation();

  const commitImport = (source: ImportSource, mode: ImportMode) =>
    runOperation(async () => {
      const plan = dispatch(importEntries(source, mode));
      if (plan.exceedsEntryLimit) return;
      setAppliedPlan(plan);
      await dispatch(tryFlushStorage());
    });

  function getOutcome(): ImportOutcome {
    if (appliedPlan?.changes.length === 0) return 'unchanged';
    if (isPending) return 'saving';
    return hasWriteFailed ? 'notSaved' : 'complete';
  }

  return { appliedPlan, outcome: getOutcome(), commitImport };
}
