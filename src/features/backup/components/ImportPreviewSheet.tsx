import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/sheet/BottomSheet';
import type { ImportFile } from '@mitacho/core/backup/parseImportFile';
import type { ImportMode } from '@mitacho/core/backup/planImport';

import { ImportModeCard } from './ImportModeCard';
import { Note } from './Note';
import { StatusCounts } from './StatusCounts';

interface ImportPreviewSheetProps {
  file: ImportFile;
  onSelectMode: (mode: ImportMode) => void;
  onClose: () => void;
}

export function ImportPreviewSheet({ file, onSelectMode, onClose }: ImportPreviewSheetProps) {
  const { t } = useTranslation();
  const { duplicateCount, missingIdCount, hasUncertainIds } = file;
  const entries = file.entries.filter((entry) => !entry.deleted);
  return (
    <BottomSheet
      testID="import-preview"
      title={t('backup.preview.title', { count: entries.length })}
      onClose={onClose}
    >
      <StatusCounts entries={entries} />
      {duplicateCount > 0 && <Note text={t('backup.preview.duplicates', { count: duplicateCount })} />}
      {missingIdCount > 0 && (
        <Note isWarning text={t('backup.preview.missingIds', { count: missingIdCount })} />
      )}
      {hasUncertainIds && <Note isWarning text={t('backup.preview.uncertainIds')} />}
      <ImportModeCard source={file} mode="merge" onSelect={onSelectMode} />
      <ImportModeCard source={file} mode="replace" onSelect={onSelectMode} />
    </BottomSheet>
  );
}
