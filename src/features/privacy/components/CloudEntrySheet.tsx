import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useEntryEditor } from '@/features/entry';
import { useTranslation } from '@/i18n/useTranslation';
import { getSyncErrorCode } from '@/sync/SyncClient';
import { radii } from '@/theme';
import { splitEntry } from '@mitacho/core/sync/entryFields';

import { DocumentFields } from './DocumentFields';
import { useCloudEntry } from '../hooks/useCloudEntry';

function EntryTitle({ animeId }: { animeId: number }) {
  return <AppText variant="heading">{useEntryEditor({ animeId }).title}</AppText>;
}

export function CloudEntrySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { entry, read, hasOtherEntries, retryRead, selectNextEntry } = useCloudEntry();
  const footer = hasOtherEntries && (
    <Button
      variant="secondary"
      label={t('privacy.cloudEntry.next')}
      disabled={read?.isPending}
      onPress={selectNextEntry}
    />
  );

  return (
    <BottomSheet testID="cloud-entry" title={t('privacy.cloudEntry.title')} footer={footer} onClose={onClose}>
      {entry ? (
        <EntryTitle animeId={entry.animeId} />
      ) : (
        <AppText color="bodyText">{t('privacy.cloudEntry.emptyLibrary')}</AppText>
      )}
      {entry && !read && (
        <DocumentFields isPreview document={{ plainFields: splitEntry(entry).plainFields }} />
      )}
      {read?.isPending && (
        <Skeleton>
          <SkeletonBlock width="100%" height={420} borderRadius={radii.input} />
        </Skeleton>
      )}
      {read?.hasFailed && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('privacy.cloudEntry.failed')}
          message={t(`sync.errors.${getSyncErrorCode(read.error)}`)}
          action={{ label: t('common.actions.retry'), onPress: retryRead }}
        />
      )}
      {read?.result === null && <AppText color="bodyText">{t('privacy.cloudEntry.notUploaded')}</AppText>}
      {read?.result && <DocumentFields document={read.result} />}
    </BottomSheet>
  );
}
