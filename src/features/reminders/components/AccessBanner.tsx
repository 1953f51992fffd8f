import { Banner } from '@/components/feedback/Banner';
import { useTranslation } from '@/i18n/useTranslation';

import type { useNotificationAccess } from '../hooks/useNotificationAccess';

/** Says why reminders would not arrive, or not on time. */
export function AccessBanner({ access }: { access: ReturnType<typeof useNotificationAccess> }) {
  const { t } = useTranslation();
  const { restriction, hasFailed, openSettings } = access;
  if (restriction === 'denied' || (restriction && !hasFailed))
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title={t(`reminders.${restriction}.title`)}
        message={t(`reminders.${restriction}.message`)}
        action={{ label: t('reminders.openSettings'), onPress: openSettings }}
      />
    );
  return (
    hasFailed && (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t('reminders.failed.title')}
        message={t('reminders.failed.message')}
      />
    )
  );
}
