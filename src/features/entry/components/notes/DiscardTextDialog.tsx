import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useTranslation } from '@/i18n/useTranslation';

export function DiscardTextDialog({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('entry.discardText.title')}
      message={t('entry.discardText.message')}
      confirmLabel={t('entry.discardText.confirm')}
      cancelLabel={t('entry.discardText.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
