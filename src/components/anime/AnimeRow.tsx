import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_ASPECT_RATIO, radii, spacing } from '@/theme';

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

export function AnimeRow({
  anime,
  title,
  isSelected,
  children,
  actions,
  style,
  testID,
  ...props
}: AnimeCardProps) {
  return (
    <View testID={testID} style={[cardStyles.surface, styles.row, isSelected && cardStyles.selected, style]}>
      <Touchable {...props} style={styles.main}>
        <CoverImage anime={anime} style={styles.cover} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          {children}
        </View>
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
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
    userSelect: 'none',
  },
  cover: { width: COVER_WIDTH },
  text: { flex: 1, gap: 6 },
  actions: { justifyContent: 'center', gap: spacing.sm, paddingRight: 10 },
  skeletonList: { gap: spacing.md },
});
