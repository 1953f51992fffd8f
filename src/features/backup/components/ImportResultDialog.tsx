import { TitleLanguageOffer } from '@/components/anime/TitleLanguageOffer';
import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectImportedMetadataCounts } from '@/store/backup/backupSelectors';
import type { ImportPlan } from '@mitacho/core/backup/planImport';

import { ChangeCounts } from './ChangeCounts';
import { MetadataProgress } from './MetadataProgress';
import { Note } from './Note';
import type { ImportOutcome } from '../hooks/useImportCommit';

interface ImportResultDialogProps {
  plan: ImportPlan;
  outcome: ImportOutcome;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function ImportResultDialog({ plan, outcome, onOpenLibrary, onClose }: ImportResultDialogProps) {
  const { t } = useTranslation();
  const { notFoundCount } = useAppSelector(selectImportedMetadataCounts);

  const footer = (
    <>
      <Button label={t('backup.result.openLibrary')} onPress={onOpenLibrary} />
      <Button variant="secondary" label={t('common.actions.done')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet
      isDialog
      testID="import-result"
      title={t(`backup.result.${outcome}`)}
      footer={footer}
      onClose={onClose}
    >
      <ChangeCounts plan={plan} stage="result" />
      {outcome === 'notSaved' && <Note isWarning text={t('backup.result.notSavedMessage')} />}
      {outcome !== 'unchanged' && (
        <>
          <MetadataProgress />
          <TitleLanguageOffer />
          {notFoundCount > 0 && <Note text={t('backup.metadata.notFound', { count: notFoundCount })} />}
          <Note text={t('backup.result.undoHint')} />
        </>
      )}
    </BottomSheet>
  );
}
