import { Banner } from '@/components/feedback/Banner';
import { useTranslation } from '@/i18n/useTranslation';

import type { useCalendarExport } from '../hooks/useCalendarExport';

export function CalendarFailureBanner({
  calendarExport,
}: {
  calendarExport: ReturnType<typeof useCalendarExport>;
}) {
  const { t } = useTranslation();
  if (!calendarExport.hasFailed) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('schedule.calendar.failed')}
      message={calendarExport.hasEventDialog ? t('schedule.calendar.failedHint') : undefined}
      onDismiss={calendarExport.resetOperation}
    />
  );
}
