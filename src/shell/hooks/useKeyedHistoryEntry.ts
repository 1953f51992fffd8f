import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * On web, the router saves the first history entry without route keys, so the browser's back button
 * would remount every screen. Setting the current state again replaces that entry with a keyed one.
 * That happens after `delayMs`, or before an earlier input can navigate: a reset on the next screen would
 * leave the first entry as it is, and could overwrite it if it coincided with the back button.
 */
export function useKeyedHistoryEntry(delayMs: number): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const controller = new AbortController();
    const { signal } = controller;
    function replaceEntry() {
      if (signal.aborted) return;
      controller.abort();
      navigation.resetRoot(navigation.getRootState());
    }
    setTimeout(replaceEntry, delayMs);
    for (const type of ['click', 'keydown']) addEventListener(type, replaceEntry, { capture: true, signal });
    return () => controller.abort();
  }, [delayMs, navigation]);
}
