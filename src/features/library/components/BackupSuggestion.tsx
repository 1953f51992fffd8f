import { memo } from 'react';

import { TitleLanguageOffer, useIsTitleLanguageOffered } from '@/components/anime/TitleLanguageOffer';
import { Banner } from '@/components/feedback/Banner';
import { useLibraryExport } from '@/hooks/useLibraryExport';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectIsBackupSuggested } from '@/store/backup/backupSelectors';
import { backupSuggestionDismissed } from '@/store/backup/backupSlice';

export const BackupSuggestion = memo(function BackupSuggestion() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSuggested = useAppSelector(selectIsBackupSuggested);
  const { exportLibrary, isExporting, hasFailed } = useLibraryExport();
  // One suggestion at a time leaves room for the list.
  if (useIsTitleLanguageOffered()) return <TitleLanguageOffer />;
  if (!isSuggested) return null;

  return (
    <Banner
      testID="backup-suggestion"
      icon={hasFailed ? 'alert-circle-outline' : 'save-outline'}
      tone={hasFailed ? 'danger' : 'accentText'}
      title={t(hasFailed ? 'backup.export.failedTitle' : 'backup.suggestion.title')}
      message={t(hasFailed ? 'backup.export.failedMessage' : 'backup.suggestion.message')}
      action={{
        label: t('backup.suggestion.action'),
        isBusy: isExporting,
        onPress: () => void exportLibrary('json'),
      }}
      onDismiss={() => dispatch(backupSuggestionDismissed())}
    />
  );
});
