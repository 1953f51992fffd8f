import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/controls/OptionRow';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';

import { Note } from './Note';

interface MalExportDialogProps {
  onConfirm: (shouldOverwrite: boolean) => void;
  onCancel: () => void;
}

export function MalExportDialog({ onConfirm, onCancel }: MalExportDialogProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'backup.export' });
  const [shouldOverwrite, setShouldOverwrite] = useState(false);
  return (
    <ConfirmDialog
      title={t('mal')}
      message={t('malContents')}
      confirmLabel={t('confirm')}
      onConfirm={() => onConfirm(shouldOverwrite)}
      onCancel={onCancel}
    >
      <OptionRow
        role="checkbox"
        label={t('overwrite')}
        isSelected={shouldOverwrite}
        onPress={() => setShouldOverwrite(!shouldOverwrite)}
      />
      <Note isWarning={shouldOverwrite} text={t(shouldOverwrite ? 'overwriteOn' : 'overwriteOff')} />
    </ConfirmDialog>
  );
}
