import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { selectViewedSummary } from '@/store/stats/statsSelectors';
import { spacing } from '@/theme';
import { getMeasureValue, MINUTES_PER_HOUR } from '@mitacho/core/stats/summary';

import { MissingDataNote } from './MissingDataNote';
import { StatTile, TileRow } from './StatTile';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** The time and the episodes of the selected period, including unfinished titles and rewatches. */
export function ViewedTotals() {
  const { t } = useTranslation();
  const { state, period, previousPeriod } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  const summary = selectViewedSummary(state, period);
  const previousSummary = previousPeriod && selectViewedSummary(state, previousPeriod);
  const dayCount = summary.watchedMinutes / MINUTES_PER_DAY;
  return (
    <View>
      <TileRow>
        <StatTile
          isHighlighted
          testID="stats-total-time"
          label={t('stats.totals.time')}
          icon="time"
          color="info"
          quantity="hours"
          value={getMeasureValue(summary, 'hours')}
          previousValue={previousSummary && getMeasureValue(previousSummary, 'hours')}
          caption={dayCount >= 1 ? t('stats.value.nonstopDays', { value: dayCount.toFixed(1) }) : undefined}
          query={{ scope: 'viewed', period }}
        />
        <StatTile
          testID="stats-episode-count"
          label={t('stats.totals.episodes')}
          icon="tv"
          color="accentText"
          quantity="episodes"
          value={summary.episodeCount}
          previousValue={previousSummary?.episodeCount}
          caption={
            summary.titleCount > 0 ? t('stats.totals.acrossTitles', { count: summary.titleCount }) : undefined
          }
          query={{ scope: 'episodes', period }}
        />
      </TileRow>
      {previousPeriod && (
        <AppText variant="caption" color="secondaryText" style={styles.comparison}>
          {t('stats.period.comparedWith', { period: formatPeriod(previousPeriod) })}
        </AppText>
      )}
      <MissingDataNote count={summary.untimedCount} field="episodeLength" scope="viewed" period={period} />
    </View>
  );
}

const styles = StyleSheet.create({ comparison: { marginTop: spacing.sm, paddingHorizontal: spacing.sm } });
