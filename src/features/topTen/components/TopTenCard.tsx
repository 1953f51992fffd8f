import { StyleSheet, View } from 'react-native';

import { RankedCover } from '@/components/anime/RankedCover';
import { CARD_LAYOUT_SIZE, CardBackground } from '@/components/share/CardBackground';
import { CardText } from '@/components/share/CardText';
import type { ImageCardProps } from '@/components/share/ShareImageSheet';
import type { RankedTitle } from '@/hooks/useRankedTitles';
import { useTranslation } from '@/i18n/useTranslation';
import { colors } from '@/theme';

export const CARD_COVER_COUNT = 3;

/** The first titles are posters, and the others a list, which leaves room for whole names. */
export function TopTenCard({
  rankedTitles,
  width,
  onCoverSettled,
}: ImageCardProps & { rankedTitles: RankedTitle[] }) {
  const { t } = useTranslation();
  const scale = width / CARD_LAYOUT_SIZE.width;
  const styles = createStyles(scale);
  const listedTitles = rankedTitles.slice(CARD_COVER_COUNT);
  return (
    <View aria-hidden style={styles.card}>
      <CardBackground color="favourite" scale={scale} />
      <View style={styles.header}>
        <CardText style={styles.heading}>{t('library.topTen.title')}</CardText>
        <CardText style={styles.text}>{t('common.appName')}</CardText>
      </View>
      <View style={styles.body}>
        <View style={styles.posters}>
          {rankedTitles.slice(0, CARD_COVER_COUNT).map(({ animeId, anime, rank, title }) => (
            <View key={animeId} style={styles.poster}>
              <RankedCover
                anime={anime}
                rank={rank}
                size="large"
                scale={1.25 * scale}
                onSettled={onCoverSettled}
              />
              <CardText numberOfLines={2} style={[styles.text, styles.posterTitle]}>
                {title}
              </CardText>
            </View>
          ))}
        </View>
        {listedTitles.length > 0 && (
          <View style={styles.list}>
            {listedTitles.map(({ animeId, rank, title }) => (
              <View key={animeId} style={styles.line}>
                <CardText color="accentBright" style={[styles.text, styles.rank]}>
                  {rank}
                </CardText>
                <CardText numberOfLines={1} style={[styles.text, styles.lineTitle]}>
                  {title}
                </CardText>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

function createStyles(scale: number) {
  return StyleSheet.create({
    card: {
      width: CARD_LAYOUT_SIZE.width * scale,
      height: CARD_LAYOUT_SIZE.height * scale,
      padding: 18 * scale,
      backgroundColor: colors.background,
    },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    heading: { fontSize: 24 * scale, lineHeight: 32 * scale },
    text: { fontSize: 11 * scale, lineHeight: 15 * scale },
    body: { flex: 1, justifyContent: 'center', gap: 10 * scale, paddingTop: 8 * scale },
    posters: { flexDirection: 'row', justifyContent: 'center', gap: 12 * scale },
    poster: { width: 100 * scale, gap: 5 * scale },
    posterTitle: { textAlign: 'center' },
    list: {
      gap: 7 * scale,
      padding: 11 * scale,
      borderWidth: scale,
      borderColor: colors.accentOutline,
      borderRadius: 14 * scale,
      backgroundColor: colors.imageScrim,
    },
    line: { flexDirection: 'row', gap: 8 * scale },
    rank: { width: 18 * scale, textAlign: 'right' },
    lineTitle: { flex: 1 },
  });
}
