import { StyleSheet } from 'react-native';

import { SettingsGroup } from '@/components/controls/SettingsGroup';
import { RestorePointsRow } from '@/features/recovery';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectLastExportAt } from '@/store/backup/backupSelectors';
import { spacing } from '@/theme';

import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { MetadataProgress } from './MetadataProgress';
import { UndoImportRow } from './UndoImportRow';

export function DataSection() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lastExportAt = useAppSelector(selectLastExportAt);
  const lastExportText = lastExportAt
    ? t('backup.export.lastExport', { time: formatDateTime(lastExportAt) })
    : t('backup.export.neverExported');

  return (
    <SettingsGroup title={t('backup.sectionTitle')}>
      <ExportRow format="json" description={lastExportText} />
      <ImportRow format="json" />
      <ImportRow format="mal" />
      <ImportRow format="anilist" />
      <ExportRow format="mal" description={t('backup.export.malDescription')} />
      <UndoImportRow />
      <RestorePointsRow />
      <MetadataProgress style={styles.progress} />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ progress: { padding: spacing.lg } });
