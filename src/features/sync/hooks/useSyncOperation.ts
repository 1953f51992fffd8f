import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useStore';
import type { AppThunk } from '@/store/storeTypes';
import { getSyncErrorCode, type SyncErrorCode } from '@/sync/SyncClient';

interface OperationCallbacks {
  onSuccess?: () => void;
  /** Handles the `signedOut` error in place of its message. */
  onSignedOut?: () => void;
}

/** Runs one account operation at a time, and holds its busy state and error message. */
export function useSyncOperation({ onSuccess, onSignedOut }: OperationCallbacks) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<SyncErrorCode>();
  // Two taps can arrive before the render that disables the button, and would create two accounts.
  const isRunningRef = useRef(false);

  async function runOperation(operation: AppThunk<Promise<void>>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorCode(undefined);
    try {
      await dispatch(operation);
      onSuccess?.();
    } catch (error) {
      const code = getSyncErrorCode(error);
      if (code === 'signedOut' && onSignedOut) onSignedOut();
      else setErrorCode(code);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    errorMessage: errorCode && t(`sync.errors.${errorCode}`),
    clearError: () => setErrorCode(undefined),
    startOperation: (operation: AppThunk<Promise<void>>) => void runOperation(operation),
  };
}
