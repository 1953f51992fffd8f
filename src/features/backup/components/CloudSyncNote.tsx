import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';

import { Note } from './Note';

export function CloudSyncNote() {
  const { t } = useTranslation();
  const isSyncEnabled = useAppSelector((state) => state.settings.storageMode === 'cloud');
  return isSyncEnabled ? <Note isWarning text={t('backup.syncWarning')} /> : null;
}
