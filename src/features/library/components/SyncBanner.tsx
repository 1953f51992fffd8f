import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/sync/syncSelectors';

const STOPPED_STATUS_TYPES = ['signedOut', 'error', 'conflict', 'missing', 'incomplete'] as const;

/** Shown while sync is on, and has stopped for a reason other than being offline. */
export const SyncBanner = memo(function SyncBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const statusType = useAppSelector((state) =>
    STOPPED_STATUS_TYPES.find((type) => type === selectSyncStatus(state).type),
  );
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
