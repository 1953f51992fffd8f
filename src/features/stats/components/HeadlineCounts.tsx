import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { selectFinishedTitles } from '@/store/stats/statsSelectors';
import { colors, radii, spacing } from '@/theme';
import { getSeasonOfMonth, type Season } from '@mitacho/core/catalogue/season';
import { ALL_TIME, getPeriodOfDate, type Period } from '@mitacho/core/stats/period';

import { GradientFill } from './charts/GradientFill';
import { RecordsLink } from './RecordsLink';
import { useStatsContext } from '../hooks/useStatsContext';
import { useStatsFormatters } from '../hooks/useStatsFormatters';

const SEASON_ICONS: Record<Season, IconName> = {
  winter: 'snow',
  spring: 'flower',
  summer: 'sunny',
  fall: 'leaf',
};

interface HeadlineCountProps {
  label: string;
  caption: string;
  icon: IconName;
  period: Period;
  isHighlighted?: boolean;
  testID: string;
}

function HeadlineCount({ label, caption, icon, period, isHighlighted, testID }: HeadlineCountProps) {
  const { describeValue, formatValue, joinPhrases } = useStatsFormatters();
  const count = selectFinishedTitles(useStatsContext().state, period).length;
  return (
    <RecordsLink
      aria-label={joinPhrases(label, describeValue(count, 'titles'), caption)}
      query={{ scope: 'finished', period }}
      style={[cardStyles.surface, styles.tile, isHighlighted && styles.highlightedTile]}
    >
      {isHighlighted && (
        <GradientFill startColor="accentFill" endColor="background" direction="diagonal" opacity={0.6} />
      )}
      <View style={styles.watermark}>
        <Icon name={icon} size={84} color="accentBright" />
      </View>
      <AppText variant="captionBold" color={isHighlighted ? 'onAccent' : 'bodyText'} style={styles.label}>
        {label}
      </AppText>
      <AppText testID={testID} variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
        {formatValue(count, 'titles')}
      </AppText>
      <AppText variant="caption" color={isHighlighted ? 'onAccent' : 'secondaryText'}>
        {caption}
      </AppText>
    </RecordsLink>
  );
}

/** Neither count follows the selected period. */
export function HeadlineCounts() {
  const { t } = useTranslation();
  const { today } = useStatsContext();
  const { formatPeriod } = useStatsFormatters();
  const season = getPeriodOfDate(today, 'season');
  return (
    <View style={styles.row}>
      <HeadlineCount
        isHighlighted
        testID="stats-season-count"
        label={t('stats.headline.season')}
        caption={formatPeriod(season)}
        icon={SEASON_ICONS[getSeasonOfMonth(today.month)]}
        period={season}
      />
      <HeadlineCount
        testID="stats-all-time-count"
        label={t('stats.headline.allTime')}
        caption={t('stats.headline.allTimeCaption')}
        icon="albums"
        period={ALL_TIME}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, overflow: 'hidden', padding: spacing.md, borderRadius: radii.panel },
  highlightedTile: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  watermark: { position: 'absolute', right: -14, bottom: -20, opacity: 0.13 },
  label: { flexGrow: 1 },
  count: { fontSize: 34, lineHeight: 44 },
});
