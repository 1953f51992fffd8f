import type { AudioService } from './AudioService';
import type { NetworkLog } from '../network/NetworkLog';

export function createAudioService(networkLog: NetworkLog): AudioService {
  return {
    playPreview(url, listener) {
      const controller = new AbortController();
      const { signal } = controller;
      // The first screen needs no player.
      import('./startPlayback')
        .then(({ startPlayback }) => {
          if (signal.aborted) return;
          networkLog.recordRequest({ purpose: 'previewAudio', method: 'GET', url });
          signal.addEventListener('abort', startPlayback(url, listener));
        })
        .catch(() => signal.aborted || listener({ type: 'failed' }));
      return () => controller.abort();
    },
  };
}
