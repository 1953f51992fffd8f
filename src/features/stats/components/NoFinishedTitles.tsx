import { useRouter } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';

/** Replaces the counts of finished titles. `isCompact` leaves room for the activity below it. */
export function NoFinishedTitles({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const content = {
    icon: 'stats-chart-outline',
    title: t('stats.empty.title'),
    message: t('stats.empty.message'),
  } as const;
  if (isCompact) return <Banner {...content} />;
  return (
    <EmptyState {...content}>
      <Button icon="search" label={t('stats.empty.action')} onPress={() => router.navigate('/search')} />
    </EmptyState>
  );
}
