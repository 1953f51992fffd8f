import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_ASPECT_RATIO, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { CoverImage, type CoverSource } from './CoverImage';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';

const COVER_WIDTH = 64;

export interface AnimeCardProps extends Omit<TouchableProps, 'children'> {
  anime: CoverSource | undefined;
  title: string;
  isSelected?: boolean;
  /** The lines under the title. */
  children?: ReactNode;
  /** Controls of their own, kept outside the main touch target. */
  actions?: ReactNode;
}

interface AnimeRowProps extends AnimeCardProps {
  /** A smaller cover and tighter lines, with the last line at the bottom of the card. */
  isCompact?: boolean;
  /** Drawn over the top of the cover. */
  badge?: ReactNode;
  /** Positioned absolutely within the cover. */
  coverLabel?: ReactNode;
  /** An absolutely positioned control above the main touch target. */
  overlay?: ReactNode;
}

export function AnimeRow({
  isCompact,
  badge,
  coverLabel,
  overlay,
  anime,
  title,
  isSelected,
  children,
  actions,
  style,
  testID,
  ...props
}: AnimeRowProps) {
  const cover = <CoverImage anime={anime} style={isCompact ? styles.compactCover : styles.cover} />;
  return (
    <View testID={testID} style={[cardStyles.surface, styles.row, isSelected && cardStyles.selected, style]}>
      <Touchable
        {...props}
        style={[styles.main, isCompact && [styles.compactMain, !actions && styles.withoutActions]]}
      >
        {coverLabel ? (
          <View>
            {cover}
            {coverLabel}
          </View>
        ) : (
          cover
        )}
        <View style={[styles.text, isCompact && styles.compactText]}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          {children}
        </View>
        {badge && <View style={styles.badge}>{badge}</View>}
      </Touchable>
      {overlay}
      {actions && <View style={isCompact ? styles.compactActions : styles.actions}>{actions}</View>}
    </View>
  );
}

export function AnimeRowSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton style={styles.skeletonList}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[cardStyles.surface, styles.row]}>
          <View style={styles.main}>
            <SkeletonBlock width={COVER_WIDTH} aspectRatio={COVER_ASPECT_RATIO} borderRadius={radii.cover} />
            <View style={styles.text}>
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width="60%" height={12} />
            </View>
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.card,
  },
  cover: { width: COVER_WIDTH },
  text: { flex: 1, gap: 6 },
  actions: { justifyContent: 'center', gap: spacing.sm, paddingRight: 10 },
  compactMain: { alignItems: 'flex-start', gap: 10, padding: spacing.sm, paddingRight: spacing.xs },
  // Lines keep their width, and so the row its height, while the actions are hidden.
  withoutActions: { paddingRight: MIN_TOUCH_SIZE + spacing.md },
  compactCover: { width: 58 },
  compactText: { alignSelf: 'stretch', gap: 2 },
  compactActions: { justifyContent: 'space-between', paddingRight: spacing.sm, paddingBottom: spacing.sm },
  badge: { position: 'absolute', top: 10, left: 10 },
  skeletonList: { gap: spacing.md },
});
