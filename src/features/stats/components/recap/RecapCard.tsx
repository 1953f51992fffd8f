import { StyleSheet, View } from 'react-native';

import { CARD_LAYOUT_SIZE, CardBackground } from '@/components/share/CardBackground';
import { CardText } from '@/components/share/CardText';
import type { ImageCardProps } from '@/components/share/ShareImageSheet';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { colors } from '@/theme';
import type { Recap } from '@mitacho/core/stats/recap';

import { RecapActivity } from './RecapActivity';
import { getRecapVariant } from './recapVariant';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { CoverStack } from '../CoverStack';

export function RecapCard({ recap, width, onCoverSettled }: ImageCardProps & { recap: Recap }) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const { formatCategory, formatPeriod, formatSummary, formatValue } = useStatsFormatters();
  const { period, summary, topAnime, topGenres } = recap;
  const { labelKey, color } = getRecapVariant(period);
  const scale = width / CARD_LAYOUT_SIZE.width;
  const styles = createStyles(scale);
  return (
    <View aria-hidden style={styles.card}>
      <CardBackground color={color} scale={scale} />
      <View>
        <View style={styles.topLine}>
          <CardText style={styles.small}>{t(labelKey)}</CardText>
          <CardText style={styles.small}>{t('common.appName')}</CardText>
        </View>
        <CardText style={styles.period}>{formatPeriod(period)}</CardText>
      </View>
      <View style={styles.covers}>
        <CoverStack
          animeList={topAnime}
          coverWidth={94 * scale}
          size="large"
          onCoverSettled={onCoverSettled}
        />
        {topAnime[0] && (
          <CardText numberOfLines={1} style={styles.topTitle}>
            {formatTitle(topAnime[0].animeId, topAnime[0])}
          </CardText>
        )}
      </View>
      <View style={styles.figures}>
        {formatSummary(summary, t('stats.recap.finished')).map(({ quantity, label, text }) => (
          <View key={quantity} style={styles.figure}>
            <CardText style={styles.figureValue}>{text}</CardText>
            <CardText color="accentBright" style={styles.small}>
              {label}
            </CardText>
          </View>
        ))}
      </View>
      <RecapActivity recap={recap} scale={scale} textStyle={styles.small} />
      <View style={styles.genres}>
        {topGenres.map((genre) => (
          <View key={genre.category.id} style={styles.genre}>
            <CardText style={styles.small}>{formatCategory('genre', genre.category)}</CardText>
            <CardText color="accentBright" style={styles.small}>
              {formatValue(genre.summary.titleCount, 'titles')}
            </CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

function createStyles(scale: number) {
  const createFont = (size: number) => ({ fontSize: size * scale, lineHeight: size * 1.35 * scale });
  const outline = { borderWidth: scale, borderColor: colors.accentOutline };
  return StyleSheet.create({
    card: {
      width: CARD_LAYOUT_SIZE.width * scale,
      height: CARD_LAYOUT_SIZE.height * scale,
      justifyContent: 'space-between',
      padding: 20 * scale,
      backgroundColor: colors.background,
    },
    topLine: { flexDirection: 'row', justifyContent: 'space-between' },
    small: createFont(11),
    period: createFont(32),
    covers: { alignItems: 'center', gap: 8 * scale },
    topTitle: { ...createFont(13), textAlign: 'center' },
    figures: {
      ...outline,
      flexDirection: 'row',
      padding: 10 * scale,
      borderRadius: 14 * scale,
      backgroundColor: colors.imageScrim,
    },
    figure: { flexGrow: 1, alignItems: 'center' },
    figureValue: createFont(22),
    genres: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 5 * scale },
    genre: {
      ...outline,
      flexDirection: 'row',
      gap: 5 * scale,
      paddingHorizontal: 9 * scale,
      paddingVertical: 4 * scale,
      borderRadius: 12 * scale,
      backgroundColor: colors.accentTint,
    },
  });
}
