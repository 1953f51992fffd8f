import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';
import { ALL_TIME } from '@mitacho/core/stats/period';

import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

export function EmptyPeriod({ reason }: { reason: 'nothingFinished' | 'nothingWatched' }) {
  const { t } = useTranslation();
  const { period, setPeriod } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={t(`stats.period.${reason}`, { period: formatPeriod(period) })}
    >
      <Button variant="secondary" label={t('stats.period.showAllTime')} onPress={() => setPeriod(ALL_TIME)} />
    </EmptyState>
  );
}
