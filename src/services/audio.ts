import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { NetworkLog } from './networkLog';
import { CONSTANT_HEADERS } from './requestPolicy';

export type PlaybackEvent =
  /** `fraction` is from 0 to 1. */
  { type: 'progress'; fraction: number } | { type: 'ended' } | { type: 'failed' };

export interface AudioService {
  /** Streams at most the first 30 seconds of `url`. Returns the stop function, which emits no event. */
  playPreview: (url: string, listener: (event: PlaybackEvent) => void) => () => void;
}

const PREVIEW_DURATION_SECONDS = 30;
const STATUS_INTERVAL_MS = 200;
const STALL_TIMEOUT_MS = 15_000;

/** Returns the stop function. */
function startPlayback(url: string, listener: (event: PlaybackEvent) => void): () => void {
  // A rejection leaves the system's default mode, in which the preview still plays.
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: 'doNotMix',
  }).catch(() => undefined);

  const player = createAudioPlayer(
    { uri: url, headers: CONSTANT_HEADERS },
    { updateInterval: STATUS_INTERVAL_MS },
  );
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  const startStallTimer = () => setTimeout(() => finishPlayback({ type: 'failed' }), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  let phase: 'loading' | 'playing' | 'stopped' = 'loading';
  let positionSeconds = 0;

  function stopPlayback() {
    if (phase === 'stopped') return;
    phase = 'stopped';
    clearTimeout(stallTimer);
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  function finishPlayback(event: PlaybackEvent) {
    stopPlayback();
    listener(event);
  }

  function handleStatus({ error, isLoaded, isBuffering, didJustFinish, currentTime, duration }: AudioStatus) {
    if (error) return finishPlayback({ type: 'failed' });
    if (phase === 'loading') {
      // On web, play() on a source that then fails or is stopped raises an uncaught error.
      if (!isLoaded) return;
      phase = 'playing';
      return player.play();
    }
    // The system pauses the player for a call, or when headphones are disconnected.
    const isInterrupted = positionSeconds > 0 && player.paused && !isBuffering;
    if (didJustFinish || isInterrupted || currentTime >= PREVIEW_DURATION_SECONDS)
      return finishPlayback({ type: 'ended' });
    if (currentTime <= positionSeconds) return;

    positionSeconds = currentTime;
    clearTimeout(stallTimer);
    stallTimer = startStallTimer();
    const endSeconds = duration > 0 ? Math.min(duration, PREVIEW_DURATION_SECONDS) : PREVIEW_DURATION_SECONDS;
    listener({ type: 'progress', fraction: currentTime / endSeconds });
  }

  return stopPlayback;
}

export function createAudioService(networkLog: NetworkLog): AudioService {
  return {
    playPreview(url, listener) {
      networkLog.recordRequest({ purpose: 'previewAudio', method: 'GET', url });
      try {
        return startPlayback(url, listener);
      } catch {
        listener({ type: 'failed' });
        return () => undefined;
      }
    },
  };
}
