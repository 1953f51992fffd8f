import { StyleSheet, View } from 'react-native';

import { CoverImage, type CoverSource } from '@/components/anime/CoverImage';
import { colors } from '@/theme';

/** The catalogue has no banner art, so the small cover is enlarged and blurred. */
export function Backdrop({ anime, height }: { anime: CoverSource | undefined; height: number }) {
  return (
    <View style={[styles.backdrop, { height }]}>
      {anime?.imageUrl ? <CoverImage anime={anime} blurRadius={12} style={styles.image} /> : null}
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    backgroundColor: colors.group,
  },
  // The overflow hides the blur's transparent edge, and the offset shows the upper middle of the cover.
  image: { width: '120%', marginLeft: '-10%', marginTop: '-30%' },
  scrim: { backgroundColor: colors.imageScrim },
});
