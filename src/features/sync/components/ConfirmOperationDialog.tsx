import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import type { AppThunk } from '@/store/storeTypes';

import { ErrorText } from './ErrorText';
import { useSyncOperation } from '../hooks/useSyncOperation';

interface ConfirmOperationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  createOperation: () => AppThunk<Promise<void>>;
  onSuccess: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Confirms an account operation that cannot be undone, and stays open when it fails. */
export function ConfirmOperationDialog({
  createOperation,
  onSuccess,
  children,
  ...props
}: ConfirmOperationDialogProps) {
  const { isBusy, errorMessage, startOperation } = useSyncOperation({ onSuccess });
  return (
    <ConfirmDialog {...props} isDestructive isBusy={isBusy} onConfirm={() => startOperation(createOperation)}>
      <ErrorText message={errorMessage} />
      {children}
    </ConfirmDialog>
  );
}
