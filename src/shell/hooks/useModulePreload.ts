import { useEffect } from 'react';
import { Platform } from 'react-native';

import { draggableSheetModule } from '@/components/sheet/BottomSheet';

import { lazyScreenModules } from '../components/createLazyScreen';

/** On web, a visit that only records an episode ends before the download starts. */
const PRELOAD_DELAY_MS = Platform.OS === 'web' ? 8_000 : 1_000;
/** Lets the screen that is being opened load and render first. */
const SCREEN_RENDER_DELAY_MS = 1_000;

/** A phone has every screen in its one bundle. A screen reports its own download failure when it is opened. */
function preloadScreens() {
  return Promise.allSettled(Platform.OS === 'web' ? lazyScreenModules.map(({ load }) => load()) : []);
}

/** Loads the remaining code after a delay, or once the viewer leaves Library, so that it works offline too. */
export function useModulePreload(isLibraryOpen: boolean): void {
  useEffect(() => {
    if (isLibraryOpen) return;
    const timer = setTimeout(() => void preloadScreens(), SCREEN_RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLibraryOpen]);
  useEffect(() => {
    const timer = setTimeout(
      () => void Promise.allSettled([preloadScreens(), draggableSheetModule.load()]),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
