import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/controls/BackButton';
import { colors, COMPACT_FONT_SCALE_LIMIT, contentWidths, MIN_TOUCH_SIZE, spacing } from '@/theme';

export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

/** Keeps the back button in view. Its fill and the title fade in as the header scrolls under it. */
export const TopBar = memo(function TopBar({
  title,
  scrollOffset,
}: {
  title: string;
  scrollOffset: Animated.Value;
}) {
  const { top } = useSafeAreaInsets();
  const createFade = (inputRange: number[]) => ({
    opacity: scrollOffset.interpolate({ inputRange, outputRange: [0, 1], extrapolate: 'clamp' }),
  });
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, createFade([0, 60])]} />
      <View style={styles.content}>
        <BackButton />
        <Animated.View aria-hidden style={[styles.title, createFade([80, 120])]}>
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {title}
          </AppText>
        </Animated.View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, alignItems: 'center' },
  fill: { borderBottomWidth: 1, borderColor: colors.surface, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: contentWidths.page,
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
