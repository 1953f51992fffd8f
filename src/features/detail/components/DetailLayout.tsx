import { type ReactNode, useState } from 'react';
import { Animated, KeyboardAvoidingView, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverImage } from '@/components/anime/CoverImage';
import { SCREEN_KEYBOARD_BEHAVIOR } from '@/components/keyboard';
import { REFRESH_CONTROL_COLORS } from '@/components/refreshControl';
import { useLayout } from '@/hooks/useLayout';
import { colors, contentWidths, radii, spacing, TOAST_CLEARANCE } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { Backdrop } from './Backdrop';
import { TOP_BAR_HEIGHT, TopBar } from './TopBar';

/** How far the backdrop extends below the top of the cover. */
const BACKDROP_OVERLAP = { phone: 76, wide: 110 };

interface DetailLayoutProps {
  anime: AnimeCache | undefined;
  title: string;
  titleBlock: ReactNode;
  facts: ReactNode;
  actions: ReactNode;
  children: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** One column on phones. From tablet width, the cover and the actions form a sidebar. */
export function DetailLayout({
  anime,
  title,
  titleBlock,
  facts,
  actions,
  children,
  isRefreshing,
  onRefresh,
}: DetailLayoutProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [handleScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
      useNativeDriver: Platform.OS !== 'web',
    }),
  );
  const paddingTop = top + TOP_BAR_HEIGHT + spacing.xs;
  const cover = (
    <CoverImage
      anime={anime}
      size="large"
      needsExactSize
      style={[styles.cover, isWide && styles.wideCover]}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior={SCREEN_KEYBOARD_BEHAVIOR}
      role="main"
      testID="detail-screen"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <TopBar title={title} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={styles.scrollView}
        refreshControl={
          <RefreshControl
            {...REFRESH_CONTROL_COLORS}
            refreshing={isRefreshing}
            progressViewOffset={paddingTop}
            onRefresh={onRefresh}
          />
        }
      >
        <Backdrop anime={anime} height={paddingTop + BACKDROP_OVERLAP[isWide ? 'wide' : 'phone']} />
        <View
          style={[
            styles.page,
            isWide && styles.widePage,
            { paddingTop, paddingBottom: bottom + TOAST_CLEARANCE },
          ]}
        >
          {isWide ? (
            <View style={styles.sidebar}>
              {cover}
              {actions}
            </View>
          ) : (
            <View style={styles.header}>
              {cover}
              <View style={styles.headerText}>{titleBlock}</View>
            </View>
          )}
          <View style={[styles.column, isWide && styles.wideColumn]}>
            {isWide && titleBlock}
            {facts}
            {!isWide && <View style={styles.actions}>{actions}</View>}
            {children}
          </View>
        </View>
      </Animated.ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  page: {
    width: '100%',
    maxWidth: contentWidths.page,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  widePage: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  sidebar: { width: 280, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  headerText: { flex: 1, marginTop: BACKDROP_OVERLAP.phone + spacing.md },
  cover: { width: 108, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  wideCover: { width: '100%', marginBottom: spacing.sm, borderRadius: radii.panel },
  column: { gap: spacing.lg },
  wideColumn: { flex: 1, marginTop: BACKDROP_OVERLAP.wide + spacing.xl },
  actions: { gap: spacing.sm },
});
