import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectPendingCount } from '@/store/sync/syncSelectors';

/** Counts the titles with unsent edits, if there are any. `consequence` says what happens to them. */
export function UnsentChangesWarning({ consequence }: { consequence: string }) {
  const { t } = useTranslation();
  const count = useAppSelector(selectPendingCount);
  if (count === 0) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="warning"
      title={t('sync.unlink.unsent', { count })}
      message={consequence}
    />
  );
}
