import { SettingsGroup, SettingsRow } from '@/components/controls/SettingsGroup';
import { useTranslation } from '@/i18n/useTranslation';

import { StorageModeOptions } from './StorageModeOptions';
import { SyncSheet } from './SyncSheet';
import { SyncStatusRow } from './SyncStatusRow';
import { useStorageSection } from '../hooks/useStorageSection';

export function StorageSection({ isJoinRequested }: { isJoinRequested: boolean }) {
  const { t } = useTranslation();
  const {
    isCloudMode,
    isSyncing,
    hasCloudCopy,
    isCodeRequired,
    canDeleteCloudData,
    sheetName,
    setSheetName,
    selectMode,
  } = useStorageSection(isJoinRequested);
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
            onPress={() => setSheetName(isCodeRequired ? 'join' : 'switchLibrary')}
          />
        )}
        {isCloudMode && !hasCloudCopy && (
          <SettingsRow
            testID="sync-upload-row"
            icon="cloud-upload-outline"
            label={t('sync.setup.upload')}
            description={t('sync.setup.uploadHint')}
            onPress={() => setSheetName('setup')}
          />
        )}
        {hasCloudCopy && (
          <SettingsRow
            testID="sync-unlink-row"
            icon="unlink-outline"
            label={t('sync.unlink.action')}
            description={t('sync.unlink.rowHint')}
            onPress={() => setSheetName('unlink')}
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
