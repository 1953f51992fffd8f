import { useEffect } from 'react';
import { Platform } from 'react-native';

import { draggableSheetModule } from '@/components/sheet/BottomSheet';

import { lazyScreenModules } from '../components/createLazyScreen';

const PRELOAD_DELAY_MS = 3_000;

/** Loads the remaining code once the first screen has settled, so that every screen opens offline too. */
export function useModulePreload(): void {
  useEffect(() => {
    // A phone has every screen in its one bundle.
    const modules = [...(Platform.OS === 'web' ? lazyScreenModules : []), draggableSheetModule];
    async function preloadModules() {
      // A screen reports its own download failure when it is opened.
      for (const lazyModule of modules) await lazyModule.load().catch(() => undefined);
    }
    const timer = setTimeout(() => void preloadModules(), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
