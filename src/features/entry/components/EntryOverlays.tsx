import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet, HasOpenSheetContext } from '@/components/sheet/BottomSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { overlayClosed } from '@/store/library/entryEditorSlice';
import { MAX_LIBRARY_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { CompletionPrompt } from './CompletionPrompt';
import { CompletionDateSheet } from './dates/CompletionDateSheet';
import { EntrySheet } from './EntrySheet';
import { RecentChangesSheet } from './RecentChangesSheet';
import { QuickAddSheet } from './StatusSheet';
import { UndoToast } from './UndoToast';

/** Mounted once above every screen, because `KeyboardAvoidingView` misses a keyboard that opened before it mounted. */
export function EntryOverlays() {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        <ActiveOverlay />
      </View>
    </KeyboardAvoidingView>
  );
}

/** The toast and its timer wait while a sheet is open. */
function ActiveOverlay() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const overlay = useAppSelector((state) => state.entryEditor.overlay);
  const toast = useAppSelector((state) => state.undoToast);
  const hasOpenSheet = use(HasOpenSheetContext);
  const closeOverlay = () => void dispatch(overlayClosed());

  if (!overlay) {
    const firstChange = toast?.change.changes[0];
    return firstChange && !hasOpenSheet && <UndoToast {...toast} firstChange={firstChange} />;
  }
  switch (overlay.type) {
    case 'entry':
      return <EntrySheet target={overlay.target} onClose={closeOverlay} />;
    case 'status':
      return <QuickAddSheet target={overlay.target} onClose={closeOverlay} />;
    case 'completionDate':
      return (
        <CompletionDateSheet
          animeIds={overlay.animeIds}
          rewatchIndex={overlay.rewatchIndex}
          onClose={closeOverlay}
        />
      );
    case 'completionPrompt':
      return <CompletionPrompt animeId={overlay.animeId} onClose={closeOverlay} />;
    case 'recentChanges':
      return <RecentChangesSheet onClose={closeOverlay} />;
    case 'entryLimit':
      return (
        <BottomSheet isDialog title={t('entry.limit.title')} onClose={closeOverlay}>
          <AppText color="bodyText">{t('entry.limit.message', { limit: MAX_LIBRARY_ENTRY_COUNT })}</AppText>
        </BottomSheet>
      );
  }
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
