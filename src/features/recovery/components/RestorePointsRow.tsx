import { useState } from 'react';

import { SettingsRow } from '@/components/controls/SettingsGroup';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { applyRestorePoint } from '@/store/storage/restorePoints';
import { selectHasCloudCopy } from '@/store/sync/syncSelectors';

import { RestorePointsSheet } from './RestorePointsSheet';

export function RestorePointsRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCloudCopy = useAppSelector(selectHasCloudCopy);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="time-outline"
        label={t('storage.restorePoints.title')}
        description={t('storage.restorePoints.description')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RestorePointsSheet
          isSyncEnabled={hasCloudCopy}
          onRestore={(key) => dispatch(applyRestorePoint(key))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
