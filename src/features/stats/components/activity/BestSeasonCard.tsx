import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { selectFinishCounts, selectRecapCovers } from '@/store/stats/statsSelectors';
import { colors, radii, spacing } from '@/theme';
import { convertPeriod } from '@mitacho/core/stats/period';
import { findPeakPeriod } from '@mitacho/core/stats/periodCounts';

import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { CoverStack } from '../CoverStack';
import { RecordsLink } from '../RecordsLink';

/** A selected season is compared with the other seasons of its year. */
export function BestSeasonCard() {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();
  const { describeValue, formatPeriod, joinPhrases } = useStatsFormatters();
  const year = period.unit === 'all' ? null : convertPeriod(period, 'year');
  const bestSeason = findPeakPeriod(selectFinishCounts(state), 'season', year ?? period);
  if (!bestSeason) return null;

  const label = year
    ? t('stats.history.bestSeasonOf', { period: formatPeriod(year) })
    : t('stats.history.bestSeason');
  const seasonName = formatPeriod(bestSeason.period);
  const countText = describeValue(bestSeason.count, 'titles');
  return (
    <RecordsLink
      testID="stats-best-season"
      aria-label={joinPhrases(label, seasonName, countText)}
      query={{ scope: 'finished', period: bestSeason.period }}
      style={styles.card}
    >
      <Icon name="trophy" size={24} color="warning" />
      <View style={styles.text}>
        <AppText variant="captionBold" color="warning">
          {label}
        </AppText>
        <AppText variant="subheading">{seasonName}</AppText>
        <AppText variant="caption" color="secondaryText">
          {countText}
        </AppText>
      </View>
      <CoverStack animeList={selectRecapCovers(state, bestSeason.period)} coverWidth={38} />
    </RecordsLink>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
});
