import { useState } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n/useTranslation';
import { createRecoveryFile } from '@/storage/persistence/recovery/createRecoveryFile';
import { salvageLibrary } from '@/storage/persistence/recovery/salvageLibrary';
import type { StoreLoader } from '@/storage/persistence/StoreLoader';
import { listRestorePoints, readRestorePoint } from '@/storage/restorePoints/readRestorePoints';
import { writeRestorePoint } from '@/storage/restorePoints/writeRestorePoint';

import { useStorageRead } from './useStorageRead';

type RecoveryAction = 'retry' | 'save' | 'recover' | 'discard';

export function useRecoveryScreen(loader: StoreLoader) {
  const { t } = useTranslation();
  const { files, storage } = useServices();
  const salvage = useStorageRead(salvageLibrary);
  const restorePoints = useStorageRead(listRestorePoints);
  const { isPending, hasFailed, runOperation } = useAsyncOperation();
  const [lastAction, setLastAction] = useState<RecoveryAction>();
  const [savedEntryCount, setSavedEntryCount] = useState<number>();
  const [dialog, setDialog] = useState<'recover' | 'restorePoints' | 'discard'>();

  function runAction(action: RecoveryAction, task: () => Promise<unknown>) {
    void runOperation(() => {
      setLastAction(action);
      return task().finally(() => setDialog(undefined));
    });
  }

  async function shareRecoveryFile() {
    const library = await salvageLibrary(storage);
    await files.shareFile(createRecoveryFile(library, Date.now()));
    if (await files.confirmFileSaved(t)) setSavedEntryCount(library.entryCount);
  }

  function retryLoad() {
    salvage.startRead();
    restorePoints.startRead();
    return loader.retryLoad();
  }

  async function recoverEntries() {
    await loader.replaceLibrary((await salvageLibrary(storage)).entries);
  }

  /** What remains of the damaged library becomes a restore point first. */
  async function applyRestorePoint(key: string) {
    const entries = await readRestorePoint(storage, key);
    const library = await salvageLibrary(storage).catch(() => null);
    if (library) await writeRestorePoint(storage, library.entries, 'restore');
    await loader.replaceLibrary(entries);
  }

  return {
    pendingAction: isPending ? lastAction : undefined,
    failedAction: hasFailed ? lastAction : undefined,
    savedEntryCount,
    salvagedLibrary: salvage.result,
    hasRestorePoints: Boolean(restorePoints.result?.length),
    dialog,
    setDialog,
    applyRestorePoint,
    recoverEntries: () => runAction('recover', recoverEntries),
    retryLoad: () => runAction('retry', retryLoad),
    saveRawData: () => runAction('save', shareRecoveryFile),
    discardLibrary: () => runAction('discard', loader.discardLibrary),
  };
}
