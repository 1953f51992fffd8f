import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { useAppResume } from '@/hooks/useAppResume';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { undoChange } from '@/store/undo/undoChange';
import { type UndoToastContent, undoToastDismissed, undoToastShown } from '@/store/undo/undoToastSlice';
import { colors, contentWidths, radii, shadows, spacing } from '@/theme';
import type { EntryChange } from '@mitacho/core/library/libraryEntry';

import { useEntryEditor } from '../hooks/useEntryEditor';
import { useFinishToast } from '../hooks/useFinishToast';
import { describeChange } from '../utils/describeChange';

const TOAST_DURATION_MS = 10_000;
const TAB_BAR_CLEARANCE = 72;

export function UndoToast({ change, outcome, firstChange }: UndoToastContent & { firstChange: EntryChange }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const { hasTopNavigation } = useLayout();
  const isAboveTabBar = useSegments()[0] === '(tabs)' && !hasTopNavigation;
  const { changes } = change;
  const { title } = useEntryEditor({ animeId: firstChange.entry.animeId });
  const message = outcome ? t(`undo.outcome.${outcome}`) : describeChange(t, change);
  const finishToast = useFinishToast(change, firstChange);
  const { summary, openDateSheet, replaceKeptDates } = outcome ? {} : finishToast;

  const dismissToast = () => dispatch(undoToastDismissed());
  // The timer does not run while the app is suspended, which can be for days.
  useAppResume(dismissToast);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary ? `${message}. ${summary}` : message);
    const timer = setTimeout(() => dispatch(undoToastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, message, summary, change]);

  function handleUndo() {
    const result = dispatch(undoChange(change.id));
    if (result && result !== 'reverted') dispatch(undoToastShown({ change, outcome: result }));
  }

  return (
    <View style={[styles.container, { bottom: bottom + (isAboveTabBar ? TAB_BAR_CLEARANCE : spacing.md) }]}>
      <View role="status" testID="undo-toast" style={styles.toast}>
        <Touchable
          aria-label={t('common.actions.dismiss')}
          style={StyleSheet.absoluteFill}
          onPress={dismissToast}
        />
        <View style={[styles.text, replaceKeptDates && styles.fullWidthText]}>
          <AppText variant="captionBold">{message}</AppText>
          {summary && (
            <AppText variant="caption" color={replaceKeptDates ? 'warning' : 'bodyText'}>
              {summary}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {changes.length === 1 ? title : t('common.titleCount', { count: changes.length })}
          </AppText>
        </View>
        <View style={styles.actions}>
          {replaceKeptDates && (
            <Button variant="text" label={t('entry.toast.useToday')} onPress={replaceKeptDates} />
          )}
          {openDateSheet && (
            <Button variant="text" label={t('entry.toast.changeDate')} onPress={openDateSheet} />
          )}
          {!outcome && <Button variant="text" label={t('common.actions.undo')} onPress={handleUndo} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: contentWidths.dialog,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 6,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
    boxShadow: shadows.overlay,
  },
  text: {
    flexBasis: 130,
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  fullWidthText: { flexBasis: '100%' },
  actions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', justifyContent: 'flex-end' },
});
