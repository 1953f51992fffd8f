import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import type { AnimeCardProps } from './AnimeRow';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { CoverImage } from './CoverImage';
import { Touchable } from '../controls/Touchable';

interface PosterCardProps extends AnimeCardProps {
  /** Tags drawn over the top of the cover. */
  badges?: ReactNode;
}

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
          <AppText variant="captionBold" numberOfLines={2} style={styles.title}>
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

const styles = StyleSheet.create({
  main: { flexGrow: 1, borderRadius: radii.card, userSelect: 'none' },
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
  caption: { gap: spacing.xs, padding: spacing.sm },
  title: { minHeight: 32 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs, paddingTop: 0 },
});
