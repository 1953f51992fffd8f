import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { useLibraryExport } from '@/hooks/useLibraryExport';
import type { LibraryFileFormat } from '@mitacho/core/backup/planImport';

import { DataRow } from './DataRow';

interface ExportRowProps {
  format: LibraryFileFormat;
  icon: IconName;
  description: string;
}

export function ExportRow({ format, icon, description }: ExportRowProps) {
  const { t } = useTranslation();
  const { exportLibrary, canExport, isExporting, hasFailed } = useLibraryExport();
  return (
    <DataRow
      operation="export"
      icon={icon}
      label={t(`backup.export.${format}`)}
      description={canExport ? description : t('backup.export.emptyLibrary')}
      disabled={!canExport}
      isBusy={isExporting}
      hasFailed={hasFailed}
      onPress={() => void exportLibrary(format)}
    />
  );
}
