import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { deleteCloudData, replaceSyncCode, unlinkAccount } from '@/sync/engine/syncAccount';

import { ConfirmOperationDialog } from './ConfirmOperationDialog';
import { IconParagraph } from './IconParagraph';
import { JoinSheet } from './JoinSheet';
import { ResumeDialog } from './ResumeDialog';
import { SyncCodeCard } from './SyncCodeCard';
import { SyncCodeSheet } from './SyncCodeSheet';
import { SyncSetupSheet } from './SyncSetupSheet';
import { UnsentChangesWarning } from './UnsentChangesWarning';
import type { SyncSheetName } from '../hooks/useStorageSection';

interface SyncSheetProps {
  name: SyncSheetName;
  onChange: (name: SyncSheetName | null) => void;
}

/** Renders the sheet called `name`, and defines which sheet follows it. */
export function SyncSheet({ name, onChange }: SyncSheetProps) {
  const { t } = useTranslation();
  const closeSheet = () => onChange(null);
  const showCode = () => onChange('code');
  switch (name) {
    case 'setup':
    case 'reconnect':
      return (
        <SyncSetupSheet
          isCodeRevoked={name === 'reconnect'}
          onStarted={showCode}
          onJoin={() => onChange('join')}
          onClose={closeSheet}
        />
      );
    case 'resume':
      return <ResumeDialog onClose={closeSheet} />;
    case 'join':
    case 'switchLibrary':
      return <JoinSheet hasExistingCloudCopy={name === 'switchLibrary'} onClose={closeSheet} />;
    case 'code':
      return <SyncCodeSheet onReplace={() => onChange('replaceCode')} onClose={closeSheet} />;
    case 'replaceCode':
      return (
        <ConfirmOperationDialog
          title={t('sync.code.replaceTitle')}
          message={t('sync.code.replaceMessage')}
          confirmLabel={t('sync.code.replace')}
          createOperation={replaceSyncCode}
          onSuccess={showCode}
          onCancel={showCode}
        />
      );
    case 'unlink':
      return (
        <ConfirmOperationDialog
          title={t('sync.unlink.title')}
          message={t('sync.unlink.message')}
          confirmLabel={t('sync.unlink.confirm')}
          createOperation={unlinkAccount}
          onSuccess={closeSheet}
          onCancel={closeSheet}
        >
          <UnsentChangesWarning consequence={t('sync.unlink.unsentHint')} />
          <SyncCodeCard buttonVariant="secondary" />
        </ConfirmOperationDialog>
      );
    case 'deletion':
      return (
        <ConfirmOperationDialog
          title={t('sync.deletion.title')}
          message={t('sync.deletion.message')}
          confirmLabel={t('sync.deletion.action')}
          createOperation={deleteCloudData}
          onSuccess={() => onChange('deletionDone')}
          onCancel={closeSheet}
        />
      );
    case 'deletionDone':
      return (
        <BottomSheet
          isDialog
          title={t('sync.deletion.done')}
          onClose={closeSheet}
          footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
        >
          <IconParagraph icon="phone-portrait-outline" text={t('sync.deletion.doneHint')} />
        </BottomSheet>
      );
  }
}
