import { Image } from 'expo-image';
import { Platform } from 'react-native';

export interface ImageCache {
  /** Removes every cached cover. Rejects when the disk cache could not be cleared. */
  clearImages: () => Promise<void>;
}

export const deviceImageCache: ImageCache = {
  async clearImages() {
    // A browser keeps covers in its HTTP cache, which a page cannot clear.
    if (Platform.OS === 'web') return;
    const [isDiskCleared] = await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    if (!isDiskCleared) throw new Error('Image.clearDiskCache resolved to false');
  },
};
