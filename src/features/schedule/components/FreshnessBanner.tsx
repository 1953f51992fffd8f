import { memo } from 'react';
import { shallowEqual } from 'react-redux';

import { Banner } from '@/components/feedback/Banner';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectIsOnline } from '@/store/network/networkSlice';
import { isScheduleOutdated, selectScheduleRequest } from '@/store/schedule/refreshSchedule';
import { MINUTE_MS } from '@mitacho/core/duration';

import { useScheduleFormatters } from '../hooks/useScheduleFormatters';

const TITLE_KEY_BY_REQUEST_TYPE = {
  idle: 'schedule.status.outdated',
  loaded: 'schedule.status.outdated',
  loading: 'schedule.status.updating',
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
  const retry = useAsyncOperation();
  const isRateLimited = request.type === 'loading' && request.isRateLimited;
  // Set when the server answered with its last copy, because the calendar is failing.
  const retryAt = request.type === 'loaded' ? request.data.retryAt : undefined;
  // A routine refresh shows no banner, which would move the list twice.
  const needsBanner =
    request.type === 'loading'
      ? isRateLimited || retry.isPending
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

  function describeAttempt(): string | null {
    if (retryAt)
      return Date.parse(retryAt) - nowMs > MINUTE_MS
        ? t('schedule.status.providerFailedUntil', { date: formatDateTime(Date.parse(retryAt) + MINUTE_MS) })
        : t('schedule.status.providerFailed');
    if (retry.status !== 'succeeded') return null;
    return t(request.type === 'failed' ? 'schedule.status.retryFailed' : 'schedule.status.nothingNewer');
  }

  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t(
        isRateLimited ? 'common.retrying' : TITLE_KEY_BY_REQUEST_TYPE[retryAt ? 'failed' : request.type],
      )}
      message={[message, describeAttempt()].filter(Boolean).join('\n')}
      action={{
        label: t('common.actions.retry'),
        isBusy: request.type === 'loading',
        onPress: () => void retry.runOperation(onRetry),
      }}
    />
  );
});
