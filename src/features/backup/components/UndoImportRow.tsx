import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/controls/SettingsGroup';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectImportUndo } from '@/store/backup/backupSelectors';
import { undoImport } from '@/store/backup/importEntries';
import { MAX_SYNCED_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { CloudSyncNote } from './CloudSyncNote';
import { Note } from './Note';

export function UndoImportRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { changes, editedCount, exceedsEntryLimit } = useAppSelector(selectImportUndo);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = changes.length;
  if (count === 0) return null;

  function confirmUndo() {
    setIsConfirming(false);
    dispatch(undoImport());
  }

  return (
    <>
      <SettingsRow
        icon="arrow-undo-outline"
        label={t('backup.undo.label')}
        description={
          exceedsEntryLimit
            ? t('backup.exceedsEntryLimit', { limit: MAX_SYNCED_ENTRY_COUNT })
            : t('backup.undo.description', { count })
        }
        disabled={exceedsEntryLimit}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('backup.undo.title')}
          message={t('backup.undo.message', { count })}
          confirmLabel={t('backup.undo.confirm')}
          onConfirm={confirmUndo}
          onCancel={() => setIsConfirming(false)}
        >
          {editedCount > 0 && <Note text={t('backup.undo.edited', { count: editedCount })} />}
          <CloudSyncNote />
        </ConfirmDialog>
      )}
    </>
  );
}
