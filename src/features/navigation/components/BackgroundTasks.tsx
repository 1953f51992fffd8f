import { usePathname } from 'expo-router';

import { useScheduleRefresh } from '@/features/schedule';
import { useAppSelector } from '@/hooks/useStore';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { selectEntries } from '@/store/library/librarySelectors';

import { useKeyedHistoryEntry } from '../hooks/useKeyedHistoryEntry';
import { useMetadataRefresh } from '../hooks/useMetadataRefresh';
import { useModulePreload } from '../hooks/useModulePreload';

/** A component of its own, so that these subscriptions do not render the navigator again. */
export function BackgroundTasks() {
  const isLibraryOpen = usePathname() === '/';
  useMetadataRefresh();
  // Any title enables the request, so that it reveals nothing about statuses.
  useScheduleRefresh(useAppSelector((state) => isLibraryOpen && selectEntries(state).length > 0));
  useSyncEngine();
  useModulePreload(isLibraryOpen);
  useKeyedHistoryEntry();
  return null;
}
