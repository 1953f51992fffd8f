import { useState } from 'react';

import { SettingsRow } from '@/components/controls/SettingsGroup';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectImportUndo } from '@/store/backup/backupSelectors';
import { undoImport } from '@/store/backup/importEntries';
import { MAX_SYNCED_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { CloudSyncNote } from './CloudSyncNote';
import { Note } from './Note';

export function UndoImportRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDateTime } = useFormatters();
  const lastImportAt = useAppSelector((state) => state.backup.lastImportAt);
  const { changes, editedCount, removedCount, exceedsEntryLimit } = useAppSelector(selectImportUndo);
  const [isConfirming, setIsConfirming] = useState(false);
  if (changes.length === 0) return null;

  const revertedCount = changes.length - removedCount;
  const summary = [
    lastImportAt && t('backup.undo.importedAt', { time: formatDateTime(lastImportAt) }),
    removedCount > 0 && t('backup.undo.removed', { count: removedCount }),
    revertedCount > 0 && t('backup.undo.reverted', { count: revertedCount }),
  ]
    .filter(Boolean)
    .join('\n');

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
          exceedsEntryLimit ? t('backup.exceedsEntryLimit', { limit: MAX_SYNCED_ENTRY_COUNT }) : summary
        }
        disabled={exceedsEntryLimit}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('backup.undo.title')}
          message={summary}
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
