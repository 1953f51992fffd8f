import type { AudioService, PlaybackEvent } from '@/services/audio';

export function createFakeAudio() {
  const listenerByUrl = new Map<string, (event: PlaybackEvent) => void>();
  const audio: AudioService = {
    playPreview(url, listener) {
      listenerByUrl.set(url, listener);
      return () => listenerByUrl.delete(url);
    },
  };
  return {
    ...audio,
    getPlayingUrls: () => [...listenerByUrl.keys()],
    emitEvent: (event: PlaybackEvent) => listenerByUrl.forEach((listener) => listener(event)),
  };
}
