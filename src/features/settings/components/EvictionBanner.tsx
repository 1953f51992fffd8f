import { useEffect, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntries } from '@/store/library/librarySelectors';
import { selectIsCloudMode } from '@/store/sync/syncSelectors';

/** Firefox shows a permission prompt, so persistence is not requested for an empty library. */
export function EvictionBanner() {
  const { t } = useTranslation();
  const { installation } = useServices();
  const hasEntries = useAppSelector((state) => selectEntries(state).length > 0);
  const isCloudMode = useAppSelector(selectIsCloudMode);
  const [isEvictable, setIsEvictable] = useState(false);
  useEffect(() => {
    if (hasEntries) installation.isStorageEvictable().then(setIsEvictable, () => setIsEvictable(true));
  }, [hasEntries, installation]);

  if (!hasEntries || !isEvictable) return null;
  return (
    <Banner
      testID="eviction-banner"
      icon="warning-outline"
      tone="warning"
      title={t('settings.eviction.title')}
      message={t(isCloudMode ? 'settings.eviction.cloudMessage' : 'settings.eviction.message')}
    />
  );
}
