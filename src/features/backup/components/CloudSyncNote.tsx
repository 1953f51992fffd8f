import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';

import { Note } from './Note';

export function CloudSyncNote() {
  const { t } = useTranslation();
  const isSyncEnabled = useAppSelector((state) => state.settings.storageMode === 'cloud');
  return isSyncEnabled ? <Note isWarning text={t('backup.syncWarning')} /> : null;
}
