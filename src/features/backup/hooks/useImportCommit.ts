import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { importEntries } from '@/store/backup/importEntries';
import { selectHasWriteFailed } from '@/store/storage/storageStatusSlice';
import { flushStorage } from '@/store/storage/storageThunks';
import type { ImportMode, ImportPlan, ImportSource } from '@mitacho/core/backup/planImport';

export type ImportOutcome = 'saving' | 'complete' | 'unchanged' | 'notSaved';

export function useImportCommit() {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const [appliedPlan, setAppliedPlan] = useState<ImportPlan | null>(null);
  const [isWriteSettled, setIsWriteSettled] = useState(false);

  async function commitImport(source: ImportSource, mode: ImportMode) {
    const plan = dispatch(importEntries(source, mode));
    if (plan.exceedsEntryLimit) return;
    // A second tap before the next render gives an empty plan, which must not replace the first.
    setAppliedPlan((firstPlan) => firstPlan ?? plan);
    // `hasWriteFailed` reports a failure, and also the automatic retry that succeeds.
    await dispatch(flushStorage()).catch(() => undefined);
    setIsWriteSettled(true);
  }

  function getOutcome(): ImportOutcome {
    if (appliedPlan?.changes.length === 0) return 'unchanged';
    if (!isWriteSettled) return 'saving';
    return hasWriteFailed ? 'notSaved' : 'complete';
  }

  return { appliedPlan, outcome: getOutcome(), commitImport };
}
