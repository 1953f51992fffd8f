import { memo } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { selectFinishedTitles } from '@/store/stats/statsSelectors';

import { useStatsContext } from '../../hooks/useStatsContext';
import { BacklogSection } from '../activity/BacklogSection';
import { BreakdownSection } from '../BreakdownSection';
import { DeferredSections } from '../DeferredSections';
import { EmptyPeriod } from '../EmptyPeriod';
import { SectionColumn, SectionRow } from '../Section';
import { TotalsSection } from '../TotalsSection';
import { UndatedTitleNotes } from '../UndatedTitleNotes';
import { ViewedTotals } from '../ViewedTotals';

const SecondarySections = memo(function SecondarySections() {
  return (
    <SectionColumn>
      <TotalsSection />
      <BacklogSection />
    </SectionColumn>
  );
});

export const OverviewView = memo(function OverviewView() {
  const { state, period } = useStatsContext();
  // On a wide screen the totals are in the first screenful, and set the height of the genres' card.
  const { isWide } = useLayout();
  return (
    <>
      <ViewedTotals />
      {selectFinishedTitles(state, period).length > 0 ? (
        <SectionRow>
          <BreakdownSection dimension="genre" />
          <DeferredSections isDeferred={!isWide}>
            <SecondarySections />
          </DeferredSections>
        </SectionRow>
      ) : (
        <View>
          <EmptyPeriod reason="nothingFinished" />
          <UndatedTitleNotes />
        </View>
      )}
    </>
  );
});
