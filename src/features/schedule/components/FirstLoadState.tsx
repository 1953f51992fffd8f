import { shallowEqual } from 'react-redux';

import { AnimeRowSkeleton } from '@/components/anime/AnimeRow';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState, RequestErrorState } from '@/components/feedback/EmptyState';
import { ScreenScrollView } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectIsOnline } from '@/store/network/networkSlice';
import { selectScheduleRequest } from '@/store/schedule/refreshSchedule';

/** The body of the screen while no schedule is cached. */
export function FirstLoadState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const request = useAppSelector(selectScheduleRequest, shallowEqual);

  function renderContent() {
    if (!isOnline)
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('schedule.status.needsConnection')}
          message={t('schedule.status.needsConnectionHint')}
        />
      );
    if (request.type !== 'failed') return <AnimeRowSkeleton rowCount={4} />;
    if (request.code === 'provider-not-configured')
      return (
        <EmptyState
          icon="tv-outline"
          title={t('schedule.status.notConfigured')}
          message={t('schedule.status.notConfiguredHint')}
        />
      );
    return (
      <RequestErrorState title={t('schedule.status.loadFailed')} code={request.code} onRetry={onRetry} />
    );
  }

  return (
    <ScreenScrollView>
      {request.type === 'loading' && request.isRateLimited && (
        <Banner tone="warning" icon="hourglass-outline" title={t('common.retrying')} />
      )}
      {renderContent()}
    </ScreenScrollView>
  );
}
