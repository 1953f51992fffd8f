import { ProgressBar } from '@/components/feedback/ProgressBar';
import { useTranslation } from '@/i18n/useTranslation';
import type { ImportFormat } from '@mitacho/core/backup/planImport';

import { DataRow } from './DataRow';
import { ImportDialog } from './ImportDialog';
import { ImportProblemDialog } from './ImportProblemDialog';
import { useImportPicker } from '../hooks/useImportPicker';

/** `format` selects only the wording: every row accepts every kind of file. */
export function ImportRow({ format }: { format: ImportFormat }) {
  const { t } = useTranslation();
  const { pickedImport, isReading, progress, hasFailed, pickFile, closeDialog } = useImportPicker();
  return (
    <>
      <DataRow
        operation="import"
        icon={format === 'json' ? 'download-outline' : 'enter-outline'}
        label={t(`backup.import.${format}`)}
        description={
          progress === undefined
            ? t(`backup.import.${format}Description`)
            : t('backup.import.progress', { percent: Math.floor(progress * 100) })
        }
        isBusy={isReading}
        hasFailed={hasFailed}
        onPress={() => void pickFile()}
      />
      {progress !== undefined && <ProgressBar fraction={progress} />}
      {pickedImport?.file && <ImportDialog file={pickedImport.file} onClose={closeDialog} />}
      {pickedImport?.problem && <ImportProblemDialog problem={pickedImport.problem} onClose={closeDialog} />}
    </>
  );
}
