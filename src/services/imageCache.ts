import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { CoverStore } from './covers';

export interface ImageCache {
  /** Removes every stored or cached cover. Rejects when the disk cache could not be cleared. */
  clearImages: () => Promise<void>;
}

export function createImageCache(covers: CoverStore): ImageCache {
  return {
    async clearImages() {
      await covers.retainCovers(() => false);
      // A browser keeps other covers in its HTTP cache, which a page cannot clear.
      if (Platform.OS === 'web') return;
      const [isDiskCleared] = await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
      if (!isDiskCleared) throw new Error('Image.clearDiskCache resolved to false');
    },
  };
}
