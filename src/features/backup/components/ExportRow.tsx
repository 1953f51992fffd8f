import { useState } from 'react';

import { useLibraryExport } from '@/hooks/useLibraryExport';
import { useTranslation } from '@/i18n/useTranslation';
import type { LibraryFileFormat } from '@mitacho/core/backup/planImport';

import { DataRow } from './DataRow';
import { MalExportDialog } from './MalExportDialog';

export function ExportRow({ format, description }: { format: LibraryFileFormat; description: string }) {
  const { t } = useTranslation();
  const { exportLibrary, canExport, isExporting, hasFailed } = useLibraryExport();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmExport(shouldOverwrite?: boolean) {
    setIsConfirming(false);
    void exportLibrary(format, shouldOverwrite);
  }

  return (
    <>
      <DataRow
        operation="export"
        icon={format === 'json' ? 'share-outline' : 'exit-outline'}
        label={t(`backup.export.${format}`)}
        description={canExport ? description : t('backup.export.emptyLibrary')}
        disabled={!canExport}
        isBusy={isExporting}
        hasFailed={hasFailed}
        onPress={() => (format === 'mal' ? setIsConfirming(true) : confirmExport())}
      />
      {isConfirming && <MalExportDialog onConfirm={confirmExport} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
