import { useEffect, useState } from 'react';

import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { getImportTimeMs } from '@/store/backup/importEntries';
import { selectEntriesByAnimeId } from '@/store/library/librarySelectors';
import { runInTimeSlices } from '@mitacho/core/backup/incrementalTask';
import {
  type ImportMode,
  type ImportPlan,
  type ImportSource,
  planImportIncrementally,
} from '@mitacho/core/backup/planImport';

/** Plans in time slices. Returns undefined until the first plan is ready, and then the latest one. */
export function useImportPreview(source: ImportSource, mode: ImportMode): ImportPlan | undefined {
  const store = useAppStore();
  const storedEntries = useAppSelector(selectEntriesByAnimeId);
  const [plan, setPlan] = useState<ImportPlan>();
  useEffect(() => {
    let isCurrent = true;
    const task = planImportIncrementally(storedEntries, source, mode, getImportTimeMs(store.getState()));
    void runInTimeSlices(task).then((nextPlan) => isCurrent && setPlan(nextPlan));
    return () => {
      isCurrent = false;
    };
  }, [store, storedEntries, source, mode]);
  return plan;
}
