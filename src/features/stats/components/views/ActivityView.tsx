import { memo } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { useTranslation } from '@/i18n/useTranslation';
import {
  selectActivity,
  selectFinishCounts,
  selectHabits,
  selectViewedSummary,
} from '@/store/stats/statsSelectors';
import { computePace } from '@mitacho/core/stats/habits';
import { getPeriodIndex, getPeriodKey } from '@mitacho/core/stats/period';
import { getPeriodCount } from '@mitacho/core/stats/periodCounts';
import { findRecapPeriods } from '@mitacho/core/stats/recap';

import { useStatsContext } from '../../hooks/useStatsContext';
import { BacklogSection } from '../activity/BacklogSection';
import { CalendarSection } from '../activity/CalendarSection';
import { FinishesSection } from '../activity/FinishesSection';
import { HabitsSection } from '../activity/HabitsSection';
import { TimelineSection } from '../activity/TimelineSection';
import { DeferredSections } from '../DeferredSections';
import { EmptyPeriod } from '../EmptyPeriod';
import { RecapSection } from '../recap/RecapSection';
import { SectionRow } from '../Section';
import { UndatedTitleNotes } from '../UndatedTitleNotes';
import { ViewedTotals } from '../ViewedTotals';

const SecondarySections = memo(function SecondarySections() {
  const { state, period, today } = useStatsContext();
  const activity = selectActivity(state);
  const habits = selectHabits(state, period);
  const finishCounts = selectFinishCounts(state);
  const recapPeriods = findRecapPeriods(finishCounts, activity, period, today);
  const hasFinishes =
    (period.unit === 'all' ? finishCounts.year.size : getPeriodCount(finishCounts, period)) > 0;
  return (
    <>
      {habits && (
        <SectionRow>
          <CalendarSection key={getPeriodKey(period)} />
          <HabitsSection habits={habits} />
        </SectionRow>
      )}
      <BacklogSection pace={computePace(activity, getPeriodIndex(today, 'day'))} />
      <SectionRow>
        {recapPeriods.length > 0 && <RecapSection periods={recapPeriods} />}
        {hasFinishes && period.unit !== 'month' && <FinishesSection />}
      </SectionRow>
    </>
  );
});

export const ActivityView = memo(function ActivityView() {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();

  function renderTimeline() {
    if (period.unit !== 'all' && selectViewedSummary(state, period).episodeCount === 0)
      return <EmptyPeriod reason="nothingWatched" />;
    if (selectActivity(state).episodes.month.size > 0) return <TimelineSection />;
    return (
      <View>
        <Banner
          icon="calendar-outline"
          title={t('stats.activity.emptyTitle')}
          message={t('stats.activity.emptyMessage')}
        />
        <UndatedTitleNotes />
      </View>
    );
  }

  return (
    <>
      <ViewedTotals />
      {renderTimeline()}
      <DeferredSections>
        <SecondarySections />
      </DeferredSections>
    </>
  );
});
