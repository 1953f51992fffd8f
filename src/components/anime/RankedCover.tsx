import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { AppText } from '../AppText';
import { CoverImage } from './CoverImage';

interface RankedCoverProps extends Omit<ComponentProps<typeof CoverImage>, 'style'> {
  rank: number;
  /** Multiplies the badge's size and the corner radius. */
  scale?: number;
}

/** A cover of its parent's width, with its position in the Top 10. */
export function RankedCover({ rank, scale = 1, ...props }: RankedCoverProps) {
  const radius = radii.cover * scale;
  const badgeSize = 20 * scale;
  return (
    <View>
      <CoverImage {...props} style={[styles.cover, { borderRadius: radius }]} />
      <View
        style={[
          styles.badge,
          rank === 1 && styles.firstBadge,
          {
            width: badgeSize,
            height: badgeSize,
            borderTopLeftRadius: radius,
            borderBottomRightRadius: radius,
          },
        ]}
      >
        <AppText
          variant="captionBold"
          color={rank === 1 ? 'background' : 'onAccent'}
          allowFontScaling={false}
          style={{ fontSize: 12 * scale, lineHeight: 16 * scale }}
        >
          {rank}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%' },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  firstBadge: { backgroundColor: colors.warning },
});
