import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

interface SearchBannerProps {
  isOnline: boolean;
  /** The request whose data the screen shows. */
  request: OnlineQuery<unknown>;
}

export function SearchBanner({ isOnline, request: { state } }: SearchBannerProps) {
  const { t } = useTranslation();
  const props = { tone: 'warning', style: styles.banner } as const;
  if (!isOnline) return <Banner {...props} icon="cloud-offline-outline" title={t('search.offline.title')} />;
  if (state.type === 'loading' && state.isRateLimited)
    return <Banner {...props} icon="hourglass-outline" title={t('common.retrying')} />;
  return null;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs } });
