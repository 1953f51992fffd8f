import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, COVER_ASPECT_RATIO, radii, spacing } from '@/theme';

import type { AnimeCardProps } from './AnimeRow';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { CoverImage } from './CoverImage';
import { Touchable } from '../controls/Touchable';

interface PosterCardProps extends AnimeCardProps {
  /** Tags drawn over the top of the cover. */
  badges?: ReactNode;
}

/** Draws `actions` over the bottom of the cover. */
export function PosterCard({
  anime,
  title,
  isSelected,
  badges,
  children,
  actions,
  style,
  testID,
  ...props
}: PosterCardProps) {
  return (
    <View testID={testID} style={[cardStyles.surface, isSelected && cardStyles.selected, style]}>
      <Touchable {...props} style={styles.main}>
        <CoverImage anime={anime} size="large" style={styles.cover} />
        <View style={styles.caption}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {children}
        </View>
        {badges && <View style={styles.badges}>{badges}</View>}
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

/** A dark backing that keeps a control legible over any cover. */
export function CoverAction({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.coverAction, style]} />;
}

const styles = StyleSheet.create({
  main: { flexGrow: 1, borderRadius: radii.card },
  cover: {
    width: '100%',
    borderRadius: radii.card - 1,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  badges: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  caption: { flexGrow: 1, gap: spacing.xs, padding: 10 },
  title: { flexGrow: 1, fontSize: 13, lineHeight: 18 },
  actions: {
    position: 'absolute',
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 6,
    pointerEvents: 'box-none',
  },
  coverAction: { borderRadius: radii.card, backgroundColor: colors.imageBadge },
});
