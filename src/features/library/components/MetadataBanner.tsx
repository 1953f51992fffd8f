import { memo } from 'react';
import { shallowEqual } from 'react-redux';

import { Banner } from '@/components/feedback/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectHasMissingMetadata } from '@/store/metadata/metadataSelectors';
import { refreshMetadata, selectMetadataRefresh } from '@/store/metadata/refreshMetadata';

/** Shown only while rows lack their titles. A routine refresh of known titles shows no banner. */
export const MetadataBanner = memo(function MetadataBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { type, loadedCount, totalCount } = useAppSelector(selectMetadataRefresh, shallowEqual);
  const isVisible = useAppSelector(
    (state) => (type === 'loading' || type === 'failed') && selectHasMissingMetadata(state),
  );
  if (!isVisible) return null;
  if (type === 'loading')
    return (
      <Banner
        icon="cloud-download-outline"
        title={t('library.metadata.loading', { percent: Math.floor((100 * loadedCount) / totalCount) })}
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
