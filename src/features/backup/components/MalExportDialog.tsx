import { useState } from 'react';

import { OptionRow } from '@/components/controls/OptionRow';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useTranslation } from '@/i18n/useTranslation';

import { Note } from './Note';

interface MalExportDialogProps {
  onConfirm: (shouldOverwrite: boolean) => void;
  onCancel: () => void;
}

export function MalExportDialog({ onConfirm, onCancel }: MalExportDialogProps) {
  const { t } = useTranslation();
  const [shouldOverwrite, setShouldOverwrite] = useState(false);
  return (
    <ConfirmDialog
      title={t('backup.export.mal')}
      message={t('backup.export.malContents')}
      confirmLabel={t('backup.export.confirm')}
      onConfirm={() => onConfirm(shouldOverwrite)}
      onCancel={onCancel}
    >
      <OptionRow
        role="checkbox"
        label={t('backup.export.overwrite')}
        isSelected={shouldOverwrite}
        onPress={() => setShouldOverwrite(!shouldOverwrite)}
      />
      <Note
        isWarning={shouldOverwrite}
        text={t(shouldOverwrite ? 'backup.export.overwriteOn' : 'backup.export.overwriteOff')}
      />
    </ConfirmDialog>
  );
}
