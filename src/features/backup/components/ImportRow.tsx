import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import type { LibraryFileFormat } from '@mitacho/core/backup/planImport';

import { DataRow } from './DataRow';
import { ImportDialog } from './ImportDialog';
import { useImportPicker } from '../hooks/useImportPicker';

/** `format` selects only the wording: either row accepts either kind of file. */
export function ImportRow({ format, icon }: { format: LibraryFileFormat; icon: IconName }) {
  const { t } = useTranslation();
  const { pickedImport, isReading, hasFailed, pickFile, closeDialog } = useImportPicker();
  return (
    <>
      <DataRow
        operation="import"
        icon={icon}
        label={t(`backup.import.${format}`)}
        description={t(`backup.import.${format}Description`)}
        isBusy={isReading}
        hasFailed={hasFailed}
        onPress={() => void pickFile()}
      />
      {pickedImport && <ImportDialog result={pickedImport} onClose={closeDialog} />}
    </>
  );
}
