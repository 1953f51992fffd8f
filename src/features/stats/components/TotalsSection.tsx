import { View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { selectTotals } from '@/store/stats/statsSelectors';
import { MAX_USER_SCORE } from '@mitacho/core/library/libraryEntry';
import type { Totals } from '@mitacho/core/stats/totals';

import { MissingDataNote } from './MissingDataNote';
import { Section } from './Section';
import { StatTile, TileRow } from './StatTile';
import { UndatedTitleNotes } from './UndatedTitleNotes';
import { useStatsContext } from '../hooks/useStatsContext';

export function TotalsSection() {
  const { t } = useTranslation();
  const { state, period, previousPeriod } = useStatsContext();
  const totals = selectTotals(state, period);
  const previousTotals = previousPeriod && selectTotals(state, previousPeriod);
  const getValues = (getValue: (totals: Totals) => number | null) => ({
    value: getValue(totals),
    previousValue: previousTotals && getValue(previousTotals),
  });
  const { titleCount, scoredCount } = totals.finished;

  return (
    <Section title={t('stats.totals.title')}>
      {previousPeriod && (
        <TileRow>
          <StatTile
            testID="stats-total-titles"
            label={t('stats.totals.finished')}
            icon="albums"
            color="accentText"
            quantity="titles"
            {...getValues(({ finished }) => finished.titleCount)}
            query={{ scope: 'finished', period }}
          />
        </TileRow>
      )}
      <View>
        <TileRow>
          {scoredCount > 0 && (
            <StatTile
              testID="stats-mean-score"
              label={t('stats.totals.meanScore')}
              icon="star"
              color="warning"
              quantity="meanScore"
              maxValue={MAX_USER_SCORE}
              {...getValues(({ finished }) => finished.meanScore)}
              caption={t('stats.totals.scoredCount', { count: scoredCount })}
              query={{ scope: 'scored', period }}
            />
          )}
          <StatTile
            testID="stats-completion-rate"
            label={t('stats.totals.completionRate')}
            icon="flag"
            color="success"
            quantity="percent"
            maxValue={100}
            {...getValues(({ completionRate }) => completionRate && 100 * completionRate)}
            caption={t('stats.totals.finishedOfStarted', {
              finished: titleCount,
              started: totals.startedCount,
            })}
            query={{ scope: 'started', period }}
          />
        </TileRow>
        <MissingDataNote count={totals.missingProgressCount} field="progress" period={period} />
        <UndatedTitleNotes />
      </View>
    </Section>
  );
}
