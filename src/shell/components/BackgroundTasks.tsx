import { useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useReminderScheduling, useScheduleRefresh } from '@/features/schedule';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntries } from '@/store/library/librarySelectors';

import { useMetadataRefresh } from '../hooks/useMetadataRefresh';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { useTitleKeyRefresh } from '../hooks/useTitleKeyRefresh';
import { useScreenPreload } from '../screenLoader';

/**
 * On web, the router saves the first history entry without route keys, so the browser's back button
 * would remount every screen. Setting the current state again replaces that entry with a keyed one.
 */
function useKeyedHistoryEntry(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS === 'web') navigation.resetRoot(navigation.getRootState());
  }, [navigation]);
}

const START_DELAY_MS = 300;

function RunningTasks() {
  const isLibraryOpen = usePathname() === '/';
  useMetadataRefresh();
  useTitleKeyRefresh();
  // Any title enables the request, so that it reveals nothing about statuses.
  useScheduleRefresh(useAppSelector((state) => isLibraryOpen && selectEntries(state).length > 0));
  useReminderScheduling();
  useSyncEngine();
  useScreenPreload();
  useKeyedHistoryEntry();
  return null;
}

/** Starts after the first screen has been painted. Its subscriptions do not render the navigator again. */
export function BackgroundTasks() {
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasStarted && <RunningTasks />;
}
