import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/controls/SettingsGroup';

import { StorageModeOptions } from './StorageModeOptions';
import { SyncSheet } from './SyncSheet';
import { SyncStatusRow } from './SyncStatusRow';
import { useStorageSection } from '../hooks/useStorageSection';

export function StorageSection() {
  const { t } = useTranslation();
  const { isCloudMode, isSyncing, canDeleteCloudData, sheetName, setSheetName, selectMode } =
    useStorageSection();
  return (
    <>
      <SettingsGroup title={t('sync.title')}>
        <StorageModeOptions selectedMode={isCloudMode ? 'cloud' : 'local'} onSelect={selectMode} />
        {isCloudMode && <SyncStatusRow onCodeRevoked={() => setSheetName('reconnect')} />}
        {isSyncing && (
          <SettingsRow
            testID="sync-code-row"
            icon="key-outline"
            label={t('sync.code.title')}
            description={t('sync.code.rowHint')}
            onPress={() => setSheetName('code')}
          />
        )}
        {isSyncing && (
          <SettingsRow
            testID="sync-join-row"
            icon="enter-outline"
            label={t('sync.join.title')}
            description={t('sync.join.rowHint')}
            onPress={() => setSheetName('switchLibrary')}
          />
        )}
        {canDeleteCloudData && (
          <SettingsRow
            testID="sync-deletion-row"
            isDestructive
            icon="trash-outline"
            label={t('sync.deletion.action')}
            description={isCloudMode ? undefined : t('sync.deletion.pausedHint')}
            onPress={() => setSheetName('deletion')}
          />
        )}
      </SettingsGroup>
      {sheetName && <SyncSheet name={sheetName} onChange={setSheetName} />}
    </>
  );
}
