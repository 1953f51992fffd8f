import type { ViewProps } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';

import { Banner } from './Banner';

interface SavedCopyBannerProps extends Pick<ViewProps, 'style'> {
  receivedAt: string;
  /** When true, the cause is a failed request. */
  isOnline: boolean;
  onRetry: () => void;
}

/** Says why a screen shows its saved copy, and how old that is. */
export function SavedCopyBanner({ receivedAt, isOnline, onRetry, style }: SavedCopyBannerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t(isOnline ? 'detail.status.refreshFailed' : 'detail.status.offline')}
      message={t('detail.status.lastUpdated', { date: formatDateTime(receivedAt) })}
      action={isOnline ? { label: t('common.actions.retry'), onPress: onRetry } : undefined}
      style={style}
    />
  );
}
