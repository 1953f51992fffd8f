import { chunk } from 'es-toolkit/array/chunk';
import { memo } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useTranslation } from '@/i18n/useTranslation';
import {
  selectBreakdown,
  selectFinishedTitles,
  selectInactiveSummary,
  selectMostRewatched,
} from '@/store/stats/statsSelectors';
import type { Dimension } from '@mitacho/core/stats/dimensions';

import { useStatsContext } from '../../hooks/useStatsContext';
import { BreakdownSection } from '../BreakdownSection';
import { DeferredSections } from '../DeferredSections';
import { EmptyPeriod } from '../EmptyPeriod';
import { SectionRow } from '../Section';
import { InactiveSection } from '../taste/InactiveSection';
import { RewatchedSection } from '../taste/RewatchedSection';
import { ScoreComparisonSection } from '../taste/ScoreComparisonSection';

/** Lays out, in pairs, those of `dimensions` that have data. */
function Breakdowns({ dimensions }: { dimensions: Dimension[] }) {
  const { state, period } = useStatsContext();
  const shownDimensions = dimensions.filter(
    (dimension) => selectBreakdown(state, period, dimension).rows.length > 0,
  );
  return chunk(shownDimensions, 2).map((pair) => (
    <SectionRow key={pair[0]}>
      {pair.map((dimension) => (
        <BreakdownSection key={dimension} dimension={dimension} />
      ))}
    </SectionRow>
  ));
}

const SecondarySections = memo(function SecondarySections() {
  const { state, period } = useStatsContext();
  const mostRewatched = selectMostRewatched(state, period);
  const { onHoldCount, droppedCount } = selectInactiveSummary(state);
  return (
    <>
      <ScoreComparisonSection />
      <Breakdowns dimensions={['demographic', 'source']} />
      <SectionRow>
        {mostRewatched.length > 0 && <RewatchedSection rankedTitles={mostRewatched} />}
        {onHoldCount + droppedCount > 0 && <InactiveSection />}
      </SectionRow>
      <Breakdowns dimensions={['studio', 'format', 'score', 'length', 'releaseYear']} />
    </>
  );
});

export const TasteView = memo(function TasteView() {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();
  const hasScores = selectBreakdown(state, period, 'score').rows.length > 0;
  return (
    <>
      {selectFinishedTitles(state, period).length === 0 ? (
        <EmptyPeriod reason="nothingFinished" />
      ) : (
        !hasScores && <Banner icon="star-outline" title={t('stats.comparison.needsScores')} />
      )}
      <Breakdowns dimensions={['theme', 'tag']} />
      <DeferredSections>
        <SecondarySections />
      </DeferredSections>
    </>
  );
});
