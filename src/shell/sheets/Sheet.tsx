import { useEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTiming } from '@/components/animation';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import type { BottomSheetProps } from '@/components/sheet/BottomSheet';
import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, contentWidths, radii, shadows, spacing } from '@/theme';

import { ModalLayer } from './ModalLayer';
import { useSheetDrag } from './useSheetDrag';

const ENTRY_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;
const TALL_SURFACE_HEIGHT = 720;

interface SheetProps extends BottomSheetProps {
  id: string;
  isOpen: boolean;
  isTop: boolean;
  onExited: (id: string) => void;
}

export function Sheet({
  id,
  isOpen,
  isTop,
  onExited,
  title,
  onClose,
  children,
  footer,
  hasListContent,
  isDialog,
  testID,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCentered = useLayout().isWide || isDialog;
  const isMotionReduced = useReducedMotion();
  const { dragOffset, dragHandlers } = useSheetDrag(onClose);
  const [visibility] = useState(() => new Animated.Value(0));
  const [height, setHeight] = useState(TALL_SURFACE_HEIGHT);
  const [hasEntered, setHasEntered] = useState(false);
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const durationMs = isOpen ? ENTRY_DURATION_MS : EXIT_DURATION_MS;
    const animation = createTiming(visibility, isOpen ? 1 : 0, isMotionReduced ? 0 : durationMs);
    animation.start(({ finished }) => {
      if (!finished) return;
      if (isOpen) setHasEntered(true);
      else onExited(id);
    });
    return () => animation.stop();
  }, [id, isMotionReduced, isOpen, onExited, visibility]);

  useEffect(() => {
    if (isTop && titleRef.current && Platform.OS !== 'web')
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, [isTop]);

  const slideOffset = visibility.interpolate({
    inputRange: [0, 1],
    outputRange: [isCentered ? spacing.lg : height, 0],
  });
  return (
    <ModalLayer title={title} isOpen={isOpen} isTop={isTop} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: visibility }]}>
        {!isDialog && (
          <Touchable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            testID="sheet-scrim"
            style={styles.fill}
            onPress={onClose}
          />
        )}
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
        <View
          style={[
            styles.viewport,
            isCentered && styles.centeredViewport,
            { marginTop: insets.top + spacing.xl },
          ]}
        >
          <Animated.View
            testID={testID}
            style={[
              styles.surface,
              isCentered ? styles.centeredSurface : { paddingBottom: insets.bottom },
              hasListContent && styles.tallSurface,
              {
                opacity: isCentered ? visibility : 1,
                transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
              },
            ]}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          >
            <View testID="sheet-header" style={styles.header} {...(!isCentered && dragHandlers)}>
              {!isCentered && <View style={styles.dragHandle} />}
              <View ref={titleRef} accessible style={styles.fill}>
                <AppText variant="heading" headingLevel={1} numberOfLines={3}>
                  {title}
                </AppText>
              </View>
              <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
            </View>
            {hasListContent ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {/* A browser finds a tap's target when the touch ends, by when another control has slid under it. */}
      {Platform.OS === 'web' && !hasEntered && (
        <View testID="sheet-input-blocker" style={StyleSheet.absoluteFill} />
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  viewport: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredViewport: { justifyContent: 'center', padding: spacing.lg, paddingBottom: spacing.xxl },
  surface: {
    width: '100%',
    flexShrink: 1,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderColor: colors.groupBorder,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.group,
    boxShadow: shadows.overlay,
  },
  centeredSurface: { maxWidth: contentWidths.dialog, borderWidth: 1, borderRadius: radii.sheet },
  tallSurface: { height: TALL_SURFACE_HEIGHT },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  dragHandle: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: radii.pill,
    backgroundColor: colors.faint,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
