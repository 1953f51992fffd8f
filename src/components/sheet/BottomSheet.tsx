import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { colors, contentWidths, radii, shadows, spacing } from '@/theme';

import { AppText } from '../AppText';
import { SheetSurface } from './SheetSurface';
import { TapGuard } from './TapGuard';
import { IconButton } from '../controls/IconButton';
import { createLazyModule } from '../createLazyModule';

/** The gesture and animation libraries are too large for the first screen, and a sheet works without them. */
export const draggableSheetModule = createLazyModule(() => import('./DraggableSheetSurface'));

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for children that are a virtualized list. */
  hasListContent?: boolean;
  /** Centres the sheet on phones too. */
  isDialog?: boolean;
  testID?: string;
}

/** Open while it is mounted. The scrim, Escape and Android's back button call `onClose`. */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
  hasListContent,
  isDialog,
  testID,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCentered = useLayout().isWide || isDialog;
  // Chosen once: replacing the surface would remount the content.
  const [Surface] = useState(
    () => (!isCentered && draggableSheetModule.getLoaded()?.DraggableSheetSurface) || SheetSurface,
  );

  const header = (
    <View collapsable={false} style={styles.header}>
      {!isCentered && <View style={styles.dragHandle} />}
      <AppText variant="heading" headingLevel={1} numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
    </View>
  );

  // Without a native transition, iOS can replace one Modal with another in a single update.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          testID={testID}
          style={[
            styles.viewport,
            isCentered && styles.centeredViewport,
            { marginTop: insets.top + spacing.xl },
          ]}
        >
          <Surface
            header={header}
            onClose={onClose}
            style={[
              styles.surface,
              isCentered ? styles.centeredSurface : { paddingBottom: insets.bottom },
              hasListContent && styles.tallSurface,
            ]}
          >
            {hasListContent ? (
              <View style={styles.listContent}>{children}</View>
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
          </Surface>
          {isDialog ? (
            <TapGuard />
          ) : (
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              testID="sheet-scrim"
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredViewport: { justifyContent: 'center', padding: spacing.lg, paddingBottom: spacing.xxl },
  surface: {
    width: '100%',
    flexShrink: 1,
    // The surface precedes the scrim so that it receives the initial focus.
    zIndex: 1,
    borderTopWidth: 1,
    borderColor: colors.groupBorder,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.group,
    boxShadow: shadows.overlay,
  },
  centeredSurface: { maxWidth: contentWidths.dialog, borderWidth: 1, borderRadius: radii.sheet },
  tallSurface: { height: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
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
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  listContent: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
