import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { RankedCover } from '@/components/anime/RankedCover';
import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import type { RankedTitle } from '@/hooks/useRankedTitles';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

const CARD_HEIGHT = 76;
const ROW_HEIGHT = CARD_HEIGHT + spacing.sm;

interface RankedRowProps extends RankedTitle {
  /** The rank that the title would have if the current drag ended now. */
  previewRank: number;
  isLast: boolean;
  isDragged: boolean;
  onDrag: (rowOffset: number) => void;
  onMove: (rowOffset: number) => void;
}

export function RankedRow({
  animeId,
  anime,
  title,
  rank,
  previewRank,
  isLast,
  isDragged,
  onDrag,
  onMove,
}: RankedRowProps) {
  const { t } = useTranslation();
  const [translateY] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);
  const getRowOffset = (pageY: number) => Math.round((pageY - startYRef.current) / ROW_HEIGHT);

  useLayoutEffect(() => {
    if (!isDragged) translateY.setValue((previewRank - rank) * ROW_HEIGHT);
  }, [isDragged, previewRank, rank, translateY]);

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      startYRef.current = nativeEvent.pageY;
      onDrag(0);
      // On Android, true stops the scroll view from taking over the gesture.
      return true;
    },
    onResponderMove({ nativeEvent }) {
      translateY.setValue(nativeEvent.pageY - startYRef.current);
      onDrag(getRowOffset(nativeEvent.pageY));
    },
    onResponderRelease: ({ nativeEvent }) => onMove(getRowOffset(nativeEvent.pageY)),
    onResponderTerminate: () => onMove(0),
  };

  return (
    <Animated.View
      role="listitem"
      style={[cardStyles.surface, styles.row, isDragged && styles.dragged, { transform: [{ translateY }] }]}
    >
      <View testID={`top-ten-handle-${animeId}`} style={styles.handle} {...dragHandlers}>
        <Icon name="reorder-two" size={18} />
        <View style={styles.cover}>
          <RankedCover anime={anime} rank={previewRank} />
        </View>
      </View>
      <AppText
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-up"
        label={t('library.topTen.moveUp', { title })}
        disabled={rank === 1}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('library.topTen.moveDown', { title })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: ROW_HEIGHT - CARD_HEIGHT,
    userSelect: 'none',
  },
  dragged: { zIndex: 1, borderColor: colors.accent },
  handle: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: 10,
    cursor: 'pointer',
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
  cover: { width: 42 },
  title: { flex: 1 },
});
