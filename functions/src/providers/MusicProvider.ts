import type { ProviderRequestOptions } from './ProviderTransport';

export interface MusicTrack {
  trackId: number;
  title: string;
  artist: string;
  previewUrl: string;
  storeUrl: string;
}

export interface MusicProvider {
  /** Returns only the tracks that have a preview and a store page. */
  searchTracks(term: string, options?: ProviderRequestOptions): Promise<MusicTrack[]>;
}
