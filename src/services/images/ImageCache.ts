export interface ImageCache {
  /** Removes every cached cover. Rejects when the disk cache could not be cleared. */
  clearImages: () => Promise<void>;
}
