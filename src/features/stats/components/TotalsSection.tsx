import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectMissingCount, selectTotals } from '@/store/stats/statsSelectors';
import { MAX_USER_SCORE } from '@mitacho/core/library/libraryEntry';
import { ALL_TIME, convertPeriod } from '@mitacho/core/stats/period';
import { getMeasureValue, MINUTES_PER_HOUR } from '@mitacho/core/stats/summary';
import type { Totals } from '@mitacho/core/stats/totals';

import { MissingDataNote } from './MissingDataNote';
import { Section } from './Section';
import { StatTile, TileRow } from './StatTile';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function TotalsSection() {
  const { t } = useTranslation();
  const { state, period, previousPeriod } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  const totals = selectTotals(state, period);
  const previousTotals = previousPeriod && selectTotals(state, previousPeriod);
  const getValues = (getValue: (totals: Totals) => number | null) => ({
    value: getValue(totals),
    previousValue: previousTotals && getValue(previousTotals),
  });
  const { finished, viewed } = totals;
  const dayCount = viewed.watchedMinutes / MINUTES_PER_DAY;
  const enclosingYear = period.unit === 'season' ? convertPeriod(period, 'year') : null;

  return (
    <Section
      title={t('stats.totals.title')}
      caption={
        previousPeriod ? t('stats.period.comparedWith', { period: formatPeriod(previousPeriod) }) : undefined
      }
    >
      <TileRow>
        <StatTile
          isLarge
          testID="stats-total-time"
          label={t('stats.totals.time')}
          icon="time"
          color="info"
          quantity="hours"
          {...getValues((periodTotals) => getMeasureValue(periodTotals.viewed, 'hours'))}
          caption={dayCount >= 1 ? t('stats.value.days', { value: dayCount.toFixed(1) }) : undefined}
          query={{ scope: 'viewed', period }}
        />
      </TileRow>
      <TileRow>
        <StatTile
          testID="stats-total-titles"
          label={t('stats.totals.finished')}
          icon="albums"
          color="accentText"
          quantity="titles"
          {...getValues((periodTotals) => periodTotals.finished.titleCount)}
          query={{ scope: 'finished', period }}
        />
        <StatTile
          testID="stats-total-episodes"
          label={t('stats.totals.episodes')}
          icon="tv"
          color="accentText"
          quantity="episodes"
          {...getValues((periodTotals) => periodTotals.viewed.episodeCount)}
          caption={viewed.titleCount > finished.titleCount ? t('stats.totals.includesUnfinished') : undefined}
          query={{ scope: 'viewed', period }}
        />
      </TileRow>
      <View>
        <TileRow>
          <StatTile
            testID="stats-mean-score"
            label={t('stats.totals.meanScore')}
            icon="star"
            color="warning"
            quantity="meanScore"
            maxValue={MAX_USER_SCORE}
            {...getValues((periodTotals) => periodTotals.finished.meanScore)}
            caption={t('stats.totals.scoredCount', { count: finished.scoredCount })}
            query={{ scope: 'scored', period }}
          />
          <StatTile
            testID="stats-completion-rate"
            label={t('stats.totals.completionRate')}
            icon="flag"
            color="success"
            quantity="percent"
            maxValue={100}
            {...getValues(({ completionRate }) => completionRate && 100 * completionRate)}
            caption={t('stats.totals.finishedOfStarted', {
              finished: finished.titleCount,
              started: totals.startedCount,
            })}
            query={{ scope: 'started', period }}
          />
        </TileRow>
        <MissingDataNote count={viewed.untimedCount} field="episodeLength" scope="viewed" period={period} />
        <MissingDataNote count={totals.missingProgressCount} field="progress" period={period} />
        {enclosingYear && (
          <MissingDataNote
            count={selectMissingCount(state, enclosingYear, 'finishMonth')}
            field="finishMonth"
            period={enclosingYear}
            scopeLabel={formatPeriod(enclosingYear)}
          />
        )}
        {period.unit !== 'all' && (
          <MissingDataNote
            count={selectMissingCount(state, ALL_TIME, 'finishYear')}
            field="finishYear"
            period={ALL_TIME}
          />
        )}
      </View>
    </Section>
  );
}
