import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { spacing } from '@/theme';

interface SearchBannerProps {
  isOnline: boolean;
  /** The request whose data the screen shows. */
  request: OnlineQuery<unknown>;
  isPartial: boolean;
}

export function SearchBanner({ isOnline, request: { state, retry }, isPartial }: SearchBannerProps) {
  const { t } = useTranslation();
  const props = { tone: 'warning', style: styles.banner } as const;
  if (!isOnline) return <Banner {...props} icon="cloud-offline-outline" title={t('search.offline.title')} />;
  if (state.type === 'loading' && state.isRateLimited)
    return <Banner {...props} icon="hourglass-outline" title={t('common.retrying')} />;
  if (!isPartial) return null;
  return (
    <Banner
      {...props}
      icon="alert-circle-outline"
      title={t('search.results.partial')}
      message={t('search.results.partialHint')}
      action={{ label: t('common.actions.retry'), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs } });
