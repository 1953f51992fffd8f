import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectHasMissingMetadata, selectMetadataRefresh } from '@/store/metadata/metadataSelectors';
import { refreshMetadata } from '@/store/metadata/refreshMetadata';

/** Shown only while rows lack their titles. A routine refresh of known titles shows no banner. */
export const MetadataBanner = memo(function MetadataBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { phase, loadedCount, totalCount } = useAppSelector(selectMetadataRefresh);
  const isVisible = useAppSelector((state) => phase !== 'idle' && selectHasMissingMetadata(state));
  if (!isVisible) return null;
  if (phase === 'loading')
    return (
      <Banner
        icon="cloud-download-outline"
        title={t('library.metadata.loading', { loadedCount, totalCount })}
      />
    );
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('library.metadata.failed')}
      action={{ label: t('common.actions.retry'), onPress: () => void dispatch(refreshMetadata()) }}
    />
  );
});
