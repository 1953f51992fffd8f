import { useRouter } from 'expo-router';
import { memo } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectStoppedSyncType } from '@/store/sync/syncSelectors';

export const SyncBanner = memo(function SyncBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const statusType = useAppSelector(selectStoppedSyncType);
  if (!statusType) return null;
  return (
    <Banner
      testID="library-sync-banner"
      tone="warning"
      icon="cloud-offline-outline"
      title={t(`sync.status.${statusType}`)}
      action={{ label: t('sync.status.review'), onPress: () => router.navigate('/settings') }}
    />
  );
});
