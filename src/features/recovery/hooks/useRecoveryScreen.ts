import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import { createRecoveryFile } from '@/storage/commits/createRecoveryFile';
import type { StoreLoader } from '@/storage/persistence/StoreLoader';

type RecoveryAction = 'retry' | 'save' | 'discard';

export function useRecoveryScreen(loader: StoreLoader) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { isPending, hasFailed, runOperation } = useAsyncOperation();
  const [lastAction, setLastAction] = useState<RecoveryAction>();
  const [savedEntryCount, setSavedEntryCount] = useState<number>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function runAction(action: RecoveryAction, task: () => Promise<unknown>) {
    void runOperation(() => {
      setLastAction(action);
      return task().finally(() => setIsConfirmingDiscard(false));
    });
  }

  async function shareRecoveryFile() {
    const { file, entryCount } = createRecoveryFile(await loader.readRawLibrary(), Date.now());
    await files.shareFile(file);
    if (await files.confirmFileSaved(t)) setSavedEntryCount(entryCount);
  }

  return {
    pendingAction: isPending ? lastAction : undefined,
    failedAction: hasFailed ? lastAction : undefined,
    savedEntryCount,
    isConfirmingDiscard,
    setIsConfirmingDiscard,
    retryLoad: () => runAction('retry', loader.retryLoad),
    saveRawData: () => runAction('save', shareRecoveryFile),
    discardLibrary: () => runAction('discard', loader.discardLibrary),
  };
}
