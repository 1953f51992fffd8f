import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useReminderScheduling, useScheduleRefresh } from '@/features/schedule';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntries } from '@/store/library/librarySelectors';

import { useKeyedHistoryEntry } from '../hooks/useKeyedHistoryEntry';
import { useMetadataRefresh } from '../hooks/useMetadataRefresh';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { useTitleKeyRefresh } from '../hooks/useTitleKeyRefresh';
import { useScreenPreload } from '../screenLoader';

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
  return null;
}

/** Starts after the first screen has been painted. Its subscriptions do not render the navigator again. */
export function BackgroundTasks() {
  const [hasStarted, setHasStarted] = useState(false);
  useKeyedHistoryEntry(START_DELAY_MS);
  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasStarted && <RunningTasks />;
}
