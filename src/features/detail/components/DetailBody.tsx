import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState, RequestErrorState } from '@/components/feedback/EmptyState';
import { SavedCopyBanner } from '@/components/feedback/SavedCopyBanner';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import type { AnimeDetailQuery } from '@/hooks/useAnimeDetail';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { selectIsOnline } from '@/store/network/networkSlice';
import { radii, spacing } from '@/theme';

import { DetailSections } from './DetailSections';

/** Reading the cache usually takes one frame, for which a skeleton would only flash. */
const SKELETON_DELAY_MS = 400;

function StatusBanner({ query: { receivedAt, requestState, retry } }: { query: AnimeDetailQuery }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (requestState?.type === 'loading' && requestState.isRateLimited)
    return <Banner tone="warning" icon="hourglass-outline" title={t('common.retrying')} />;
  if (!receivedAt || (isOnline && requestState?.type !== 'failed')) return null;
  return <SavedCopyBanner receivedAt={receivedAt} isOnline={isOnline} onRetry={retry} />;
}

function CacheReadPlaceholder() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <SectionsSkeleton />;
}

function Placeholder({ query: { requestState, retry } }: { query: AnimeDetailQuery }) {
  const { t } = useTranslation();
  if (!requestState) return <CacheReadPlaceholder />;
  if (requestState.type === 'offline')
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('detail.status.offline')}
        message={t('detail.status.offlineHint')}
      />
    );
  if (requestState.type !== 'failed') return <SectionsSkeleton />;
  if (requestState.code === 'not-found')
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('detail.status.notFound')}
        message={t('detail.status.notFoundHint')}
      />
    );
  return <RequestErrorState title={t('detail.status.loadFailed')} code={requestState.code} onRetry={retry} />;
}

/** The alternative to the pull gesture, which browsers and screen readers lack. */
function RefreshLine({ query: { receivedAt, requestState, retry } }: { query: AnimeDetailQuery }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!receivedAt || requestState?.type === 'failed') return null;
  return (
    <View style={styles.refreshLine}>
      <AppText variant="caption" color="secondaryText">
        {t('detail.status.checkedAt', { date: formatDateTime(receivedAt) })}
      </AppText>
      <Button
        variant="text"
        icon="refresh"
        label={t('detail.status.refresh')}
        isBusy={requestState?.type === 'loading'}
        onPress={retry}
      />
    </View>
  );
}

function SectionsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={120} height={20} />
      <SkeletonBlock width="100%" height={12} />
      <SkeletonBlock width="100%" height={12} />
      <SkeletonBlock width="60%" height={12} />
      <SkeletonBlock width="100%" height={220} borderRadius={radii.card} />
    </Skeleton>
  );
}

/** Everything below the header: the sections, or the reason why they are missing. */
export function DetailBody({ target, query }: { target: EditTarget; query: AnimeDetailQuery }) {
  const { detail } = query;
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <View style={styles.body}>
      <StatusBanner query={query} />
      {detail ? (
        <DetailSections
          target={target}
          detail={detail}
          isRefreshing={query.requestState?.type === 'loading'}
          isRateLimited={query.requestState?.type === 'loading' && query.requestState.isRateLimited}
          showsDegradation={isOnline && query.requestState?.type !== 'failed'}
          onRetry={query.retry}
        />
      ) : (
        <Placeholder query={query} />
      )}
      {detail && isOnline && <RefreshLine query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xl, marginTop: spacing.sm },
  refreshLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  skeleton: { gap: spacing.md },
});
