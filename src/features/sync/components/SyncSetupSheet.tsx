import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { startSyncing } from '@/sync/engine/syncAccount';

import { ErrorText } from './ErrorText';
import { IconParagraph } from './IconParagraph';
import { useSyncOperation } from '../hooks/useSyncOperation';

interface SyncSetupSheetProps {
  isCodeRevoked: boolean;
  onStarted: () => void;
  onJoin: () => void;
  onClose: () => void;
}

export function SyncSetupSheet({ isCodeRevoked, onStarted, onJoin, onClose }: SyncSetupSheetProps) {
  const { t } = useTranslation();
  const { isBusy, errorMessage, startOperation } = useSyncOperation({ onSuccess: onStarted });
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button
        variant={isCodeRevoked ? 'secondary' : 'primary'}
        label={t('sync.setup.start')}
        isBusy={isBusy}
        onPress={() => startOperation(startSyncing)}
      />
      <Button
        variant={isCodeRevoked ? 'primary' : 'secondary'}
        label={t('sync.setup.join')}
        disabled={isBusy}
        onPress={onJoin}
      />
    </>
  );
  return (
    <BottomSheet title={t('sync.mode.cloud')} footer={footer} onClose={onClose}>
      {isCodeRevoked && (
        <Banner
          icon="key-outline"
          tone="warning"
          title={t('sync.setup.codeRevoked')}
          message={t('sync.setup.codeRevokedHint')}
        />
      )}
      <IconParagraph icon="cloud-outline" text={t('sync.setup.stored')} />
      <IconParagraph icon="lock-closed-outline" text={t('sync.setup.encrypted')} />
      <IconParagraph icon="shield-checkmark-outline" text={t('sync.setup.notStored')} />
    </BottomSheet>
  );
}
