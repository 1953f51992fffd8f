export type PlaybackEvent =
  /** `fraction` is from 0 to 1. */
  { type: 'progress'; fraction: number } | { type: 'ended' } | { type: 'failed' };

export interface AudioService {
  /** Streams at most the first 30 seconds of `url`. Returns the stop function, which emits no event. */
  playPreview: (url: string, listener: (event: PlaybackEvent) => void) => () => void;
}
