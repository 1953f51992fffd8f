import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { useLayout } from '@/hooks/useLayout';
import { radii, spacing } from '@/theme';

const CELL_PADDING = spacing.md / 2;
/** A cover with its caption. */
const POSTER_ASPECT_RATIO = 0.53;

export function PosterGrid({ children }: { children: ReactNode }) {
  const { posterColumnCount } = useLayout();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        // Rounded down, so that pixel rounding cannot push the last column onto the next line.
        <View style={[styles.cell, { width: `${Math.floor(9_990 / posterColumnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function PosterGridSkeleton() {
  const { posterColumnCount } = useLayout();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={180} height={20} />
      <PosterGrid>
        {Array.from({ length: 2 * posterColumnCount }, (_, index) => (
          <SkeletonBlock
            key={index}
            width="100%"
            aspectRatio={POSTER_ASPECT_RATIO}
            borderRadius={radii.card}
          />
        ))}
      </PosterGrid>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
});
