import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { colors, contentWidths, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppText } from './AppText';
import { BackButton } from './controls/BackButton';
import { SCREEN_KEYBOARD_BEHAVIOR } from './keyboard';

interface ScreenProps {
  title: string;
  /** A sub-page has a back button and, unless `isFullWidth` is set, a narrower column. */
  isSubPage?: boolean;
  isFullWidth?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** Safe areas, a header and a centred column. The children supply their own gutter. */
export function Screen({
  title,
  isSubPage = false,
  isFullWidth = !isSubPage,
  headerActions,
  children,
}: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const { isWide } = useLayout();
  return (
    <KeyboardAvoidingView
      behavior={SCREEN_KEYBOARD_BEHAVIOR}
      role="main"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, !isFullWidth && styles.textColumn]}>
        <View style={[styles.header, isWide && styles.wideHeader]}>
          {isSubPage && <BackButton />}
          <AppText
            variant={isWide ? 'display' : 'title'}
            headingLevel={1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={[styles.title, isSubPage && styles.subPageTitle]}
          >
            {title}
          </AppText>
          {headerActions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A scrolling body with the gutter, the spacing between sections and the bottom safe area. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: bottom + spacing.xl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: contentWidths.page },
  textColumn: { maxWidth: contentWidths.text },
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wideHeader: { marginTop: spacing.md, marginBottom: spacing.xs },
  title: { flex: 1 },
  subPageTitle: { marginLeft: spacing.xs },
  scrollContent: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
