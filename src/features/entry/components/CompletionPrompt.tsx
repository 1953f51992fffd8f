import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';

import { useEntryEditor } from '../hooks/useEntryEditor';

export function CompletionPrompt({ animeId, onClose }: { animeId: number; onClose: () => void }) {
  const { t } = useTranslation();
  const { title, applyEdit } = useEntryEditor({ animeId });
  return (
    <ConfirmDialog
      title={t('entry.completionPrompt.title')}
      message={t('entry.completionPrompt.message', { title })}
      confirmLabel={t('entry.completionPrompt.confirm')}
      cancelLabel={t('entry.completionPrompt.cancel')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        applyEdit({ type: 'status', status: 'completed' });
      }}
    />
  );
}
