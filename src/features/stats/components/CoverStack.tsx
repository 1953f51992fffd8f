import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { CardText } from '@/components/share/CardText';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { colors, COVER_ASPECT_RATIO } from '@/theme';
import type { AnimeCache, CoverSize } from '@mitacho/core/catalogue/anime';

/** By rank. `offset` is the horizontal distance from the centre, in widths of the first cover. */
const POSITIONS = [
  { offset: 0, scale: 1 },
  { offset: 0.66, scale: 0.84 },
  { offset: -0.66, scale: 0.84 },
  { offset: 1.16, scale: 0.68 },
  { offset: -1.16, scale: 0.68 },
];

interface CoverStackProps {
  /** Best first; at most five are drawn. */
  animeList: AnimeCache[];
  coverWidth: number;
  size?: CoverSize;
  onCoverSettled?: (animeId: number) => void;
}

/** Replaces a cover that is neither stored nor available. */
function TitleCard({ anime, width }: { anime: AnimeCache; width: number }) {
  const formatTitle = useTitleFormatter();
  const fontSize = width / 8;
  return (
    <View testID="title-card" style={[StyleSheet.absoluteFill, styles.titleCard, { padding: width / 12 }]}>
      <CardText
        numberOfLines={6}
        color="onAccent"
        style={[styles.title, { fontSize, lineHeight: 1.3 * fontSize }]}
      >
        {formatTitle(anime.animeId, anime)}
      </CardText>
    </View>
  );
}

/** Overlapping covers, with the first in front and the others receding to both sides. */
export function CoverStack({ animeList, coverWidth, size, onCoverSettled }: CoverStackProps) {
  const covers = POSITIONS.slice(0, animeList.length).map(({ offset, scale }, rank) => ({
    rank,
    left: (offset - scale / 2) * coverWidth,
    top: ((1 - scale) * coverWidth) / COVER_ASPECT_RATIO / 2,
    width: scale * coverWidth,
  }));
  const minLeft = Math.min(0, ...covers.map(({ left }) => left));
  const maxRight = Math.max(0, ...covers.map(({ left, width }) => left + width));
  const frame = { borderRadius: coverWidth / 10, borderWidth: coverWidth / 50 };
  return (
    <View style={{ width: maxRight - minLeft, height: coverWidth / COVER_ASPECT_RATIO }}>
      {covers.reverse().map(({ rank, left, ...bounds }) => (
        <CoverImage
          key={rank}
          anime={animeList[rank]}
          size={size}
          fallback={animeList[rank] && <TitleCard anime={animeList[rank]} width={bounds.width} />}
          onSettled={onCoverSettled}
          style={[styles.cover, frame, bounds, { left: left - minLeft }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', borderColor: colors.inset },
  titleCard: { justifyContent: 'center', backgroundColor: colors.accentFill },
  title: { textAlign: 'center' },
});
