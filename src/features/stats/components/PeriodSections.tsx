import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { selectFinishedTitles } from '@/store/stats/statsSelectors';
import { ALL_TIME, type Period } from '@mitacho/core/stats/period';

import { BacklogSection } from './BacklogSection';
import { BreakdownSection } from './BreakdownSection';
import { CalendarSection } from './CalendarSection';
import { HistorySection } from './HistorySection';
import { RecapSection } from './recap/RecapSection';
import { SectionRow } from './Section';
import { TotalsSection } from './TotalsSection';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

export const PrimarySections = memo(function PrimarySections({
  onChangePeriod,
}: {
  onChangePeriod: (period: Period) => void;
}) {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  return (
    <SectionRow>
      {selectFinishedTitles(state, period).length > 0 ? (
        <BreakdownSection dimension="genre" />
      ) : (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('stats.period.empty', { period: formatPeriod(period) })}
        >
          <Button
            variant="secondary"
            label={t('stats.period.showAllTime')}
            onPress={() => onChangePeriod(ALL_TIME)}
          />
        </EmptyState>
      )}
      <>
        <TotalsSection />
        <BacklogSection />
      </>
    </SectionRow>
  );
});

export const SecondarySections = memo(function SecondarySections() {
  const { state, period } = useStatsContext();
  if (selectFinishedTitles(state, period).length === 0) return null;
  return (
    <>
      <SectionRow>
        <RecapSection />
        <HistorySection />
      </SectionRow>
      <CalendarSection />
      <SectionRow>
        <BreakdownSection dimension="studio" />
        <BreakdownSection dimension="score" />
      </SectionRow>
      <SectionRow>
        <BreakdownSection dimension="format" />
        <BreakdownSection dimension="length" />
      </SectionRow>
      <BreakdownSection dimension="releaseYear" />
    </>
  );
});
