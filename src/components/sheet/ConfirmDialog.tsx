import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { AppText } from '../AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from '../controls/Button';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.actions.cancel')}
        disabled={isBusy}
        onPress={onCancel}
      />
    </>
  );
  return (
    <BottomSheet isDialog title={title} footer={footer} onClose={() => !isBusy && onCancel()}>
      <AppText color="bodyText">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
