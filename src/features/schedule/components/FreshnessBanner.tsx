import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/network/networkSlice';
import { isScheduleOutdated } from '@/store/schedule/refreshSchedule';
import { selectScheduleRequest } from '@/store/schedule/scheduleSelectors';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

const TITLE_KEY_BY_PHASE = {
  idle: 'schedule.status.outdated',
  loading: 'schedule.status.outdated',
  retrying: 'common.retrying',
  failed: 'schedule.status.refreshFailed',
} as const;

interface FreshnessBannerProps {
  weekStart: string;
  fetchedAt: string;
  nowMs: number;
  onRetry: () => Promise<void>;
}

/** Names the cached week and its date whenever the displayed schedule may not be current. */
export const FreshnessBanner = memo(function FreshnessBanner({
  weekStart,
  fetchedAt,
  nowMs,
  onRetry,
}: FreshnessBannerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatDay } = useScheduleFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  const { phase } = useAppSelector(selectScheduleRequest);
  // A routine refresh shows no banner, which would move the list twice.
  if (isOnline && (phase === 'loading' || (phase === 'idle' && !isScheduleOutdated(fetchedAt, nowMs))))
    return null;

  const message = t('schedule.status.cachedWeek', {
    week: formatDay({ weekStart, weekday: 0 }),
    date: formatDateTime(fetchedAt),
  });
  if (!isOnline)
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('schedule.status.offline')}
        message={message}
      />
    );
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t(TITLE_KEY_BY_PHASE[phase])}
      message={message}
      action={
        phase === 'retrying' ? undefined : { label: t('common.actions.retry'), onPress: () => void onRetry() }
      }
    />
  );
});
