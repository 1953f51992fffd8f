import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { ImportFile } from '@mitacho/core/backup/parseImportFile';
import type { ImportMode, ImportSource } from '@mitacho/core/backup/planImport';

import { ImportModeCard } from './ImportModeCard';
import { Note } from './Note';
import { Omissions } from './Omissions';
import { StatusCounts } from './StatusCounts';

interface ImportPreviewSheetProps {
  file: ImportFile;
  /** Merge and Replace would give the same result, so one button replaces them. */
  isFirstImport: boolean;
  isBusy: boolean;
  onConfirm: (source: ImportSource, mode: ImportMode) => void;
  onClose: () => void;
}

export function ImportPreviewSheet({ isFirstImport, onClose, ...cardProps }: ImportPreviewSheetProps) {
  const { t } = useTranslation();
  const { file, isBusy, onConfirm } = cardProps;
  const { format, duplicateCount, omissions, hasUncertainIds } = file;
  const entries = file.entries.filter((entry) => !entry.deleted);
  // Replacing the library with a list of which nothing could be read would only empty it.
  const canImport = entries.length > 0 || omissions.length === 0;
  const footer = isFirstImport && canImport && (
    <Button
      testID="import-confirm"
      label={t('backup.preview.importAll', { count: entries.length })}
      isBusy={isBusy}
      onPress={() => onConfirm(file, 'merge')}
    />
  );
  return (
    <BottomSheet
      testID="import-preview"
      title={t('backup.preview.title', { count: entries.length })}
      footer={footer || undefined}
      onClose={() => !isBusy && onClose()}
    >
      <StatusCounts entries={entries} />
      {format !== 'json' && <Note text={t(`backup.preview.unsupported.${format}`)} />}
      {duplicateCount > 0 && <Note text={t('backup.preview.duplicates', { count: duplicateCount })} />}
      {hasUncertainIds && <Note isWarning text={t('backup.preview.uncertainIds')} />}
      <Omissions omissions={omissions} />
      {!isFirstImport && canImport && (
        <>
          <ImportModeCard mode="merge" {...cardProps} />
          <ImportModeCard mode="replace" {...cardProps} />
        </>
      )}
    </BottomSheet>
  );
}
