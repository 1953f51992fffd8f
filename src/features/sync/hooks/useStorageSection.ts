import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectHasCloudCopy,
  selectIsCloudMode,
  selectPendingCount,
  selectSyncStatus,
} from '@/store/sync/syncSelectors';
import { pauseSync, resumeSync } from '@/sync/engine/syncAccount';
import type { Settings } from '@mitacho/core/settings';

export type SyncSheetName =
  | 'setup'
  | 'resume'
  | 'reconnect'
  | 'join'
  | 'switchLibrary'
  | 'code'
  | 'replaceCode'
  | 'unlink'
  | 'deletion'
  | 'deletionDone';

export function useStorageSection(isJoinRequested: boolean) {
  const dispatch = useAppDispatch();
  const isCloudMode = useAppSelector(selectIsCloudMode);
  const hasCloudCopy = useAppSelector(selectHasCloudCopy);
  const isSignedOut = useAppSelector((state) => selectSyncStatus(state).type === 'signedOut');
  const isCodeRequired = useAppSelector((state) => {
    const status = selectSyncStatus(state);
    return status.type === 'error' && status.errorCode === 'codeRequired';
  });
  const hasPendingChanges = useAppSelector((state) => selectPendingCount(state) > 0);
  const joinSheetName = hasCloudCopy ? 'switchLibrary' : 'join';
  const [sheetName, setSheetName] = useState<SyncSheetName | null>(isJoinRequested ? joinSheetName : null);

  function selectMode(mode: Settings['storageMode']) {
    if (mode === 'local') dispatch(pauseSync());
    else if (isCloudMode) return;
    else if (hasPendingChanges) setSheetName('resume');
    else if (hasCloudCopy) dispatch(resumeSync());
    else setSheetName('setup');
  }

  return {
    isCloudMode,
    isSyncing: isCloudMode && !isSignedOut,
    hasCloudCopy,
    isCodeRequired,
    canDeleteCloudData: hasCloudCopy && !isSignedOut,
    sheetName,
    setSheetName,
    selectMode,
  };
}
