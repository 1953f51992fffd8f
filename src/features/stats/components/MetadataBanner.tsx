import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Banner } from '@/components/feedback/Banner';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { refreshMetadata, selectMetadataRefresh } from '@/store/metadata/refreshMetadata';
import { selectIsOnline } from '@/store/network/networkSlice';
import { selectPendingMetadataCount } from '@/store/stats/statsSelectors';
import { spacing } from '@/theme';

import { useStatsContext } from '../hooks/useStatsContext';

/** Explains why the numbers are incomplete while some titles have no metadata yet. */
export function MetadataBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { type, loadedCount, totalCount } = useAppSelector(selectMetadataRefresh, shallowEqual);
  const count = selectPendingMetadataCount(useStatsContext().state);
  if (count === 0) return null;

  const missingTitle = t('stats.metadata.missing', { count });
  if (!isOnline)
    return (
      <Banner
        icon="cloud-offline-outline"
        tone="warning"
        title={missingTitle}
        message={t('stats.metadata.offlineMessage')}
      />
    );
  if (type === 'failed') {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        title={missingTitle}
        message={t('stats.metadata.failedMessage')}
        action={{ label: t('common.actions.retry'), onPress: () => void dispatch(refreshMetadata()) }}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Banner
        icon="cloud-download-outline"
        title={t('stats.metadata.loading', { count })}
        message={t('stats.metadata.loadingMessage')}
      />
      <ProgressBar fraction={type === 'loading' ? loadedCount / totalCount : 0} />
    </View>
  );
}

const styles = StyleSheet.create({ loading: { gap: spacing.sm } });
