import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Banner } from '@/components/feedback/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/network/networkSlice';
import { isScheduleOutdated, selectScheduleRequest } from '@/store/schedule/refreshSchedule';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

const TITLE_KEY_BY_REQUEST_TYPE = {
  idle: 'schedule.status.outdated',
  loaded: 'schedule.status.outdated',
  loading: 'common.retrying',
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
  const request = useAppSelector(selectScheduleRequest, shallowEqual);
  // A routine refresh shows no banner, which would move the list twice.
  const needsBanner =
    request.type === 'loading'
      ? request.isRateLimited
      : request.type === 'failed' || isScheduleOutdated(fetchedAt, nowMs);
  if (isOnline && !needsBanner) return null;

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
      title={t(TITLE_KEY_BY_REQUEST_TYPE[request.type])}
      message={message}
      action={
        request.type === 'loading'
          ? undefined
          : { label: t('common.actions.retry'), onPress: () => void onRetry() }
      }
    />
  );
});
