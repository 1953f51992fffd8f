import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import type { AppThunk } from '@/store/storeTypes';
import { getSyncErrorCode } from '@/sync/SyncClient';

interface OperationCallbacks {
  onSuccess?: () => void;
  /** Handles the `signedOut` error in place of its message. */
  onSignedOut?: () => void;
}

/** Dispatches account thunks, and translates their errors. */
export function useSyncOperation({ onSuccess, onSignedOut }: OperationCallbacks) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPending, hasFailed, error, runOperation, resetOperation } = useAsyncOperation();

  function handleError(cause: unknown) {
    if (getSyncErrorCode(cause) !== 'signedOut' || !onSignedOut) throw cause;
    onSignedOut();
  }

  return {
    isBusy: isPending,
    errorMessage: hasFailed ? t(`sync.errors.${getSyncErrorCode(error)}`) : undefined,
    clearError: resetOperation,
    /** `signal` is aborted on unmount, after which `onSuccess` is not called. */
    startOperation: (createThunk: (signal: AbortSignal) => AppThunk<Promise<void>>) =>
      void runOperation((signal) =>
        dispatch(createThunk(signal)).then(() => signal.aborted || onSuccess?.(), handleError),
      ),
  };
}
