import { type AudioPlayer, type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { PlaybackEvent } from '@/services/audio';
import { createAudioService } from '@/services/audio';
import { createNetworkLog } from '@/services/networkLog';

const PREVIEW_URL = 'https://audio.test/preview.m4a';

function startPreview() {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  const player = {
    paused: false,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
  const networkLog = createNetworkLog();
  const events: PlaybackEvent[] = [];
  const stopPreview = createAudioService(networkLog).playPreview(PREVIEW_URL, (event) => events.push(event));
  const emitStatus = (status: Partial<AudioStatus>) =>
    listeners.forEach((listener) => listener({ isLoaded: true, currentTime: 0, duration: 90, ...status }));
  return { player, networkLog, events, stopPreview, emitStatus };
}

beforeEach(() => jest.useFakeTimers());

it('plays with the silent switch on, sends constant headers and records the request', () => {
  const { player, networkLog, emitStatus } = startPreview();
  emitStatus({ isLoaded: false });
  expect(player.play).not.toHaveBeenCalled();
  emitStatus({});
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: false }),
  );
  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[0]).toEqual({
    uri: PREVIEW_URL,
    headers: { 'User-Agent': 'Mitacho', 'Accept-Language': 'ja' },
  });
  expect(networkLog.getRecords()).toMatchObject([{ purpose: 'previewAudio', url: PREVIEW_URL }]);
});

it('ends a longer file at 30 seconds, and releases the player once', () => {
  const { player, events, stopPreview, emitStatus } = startPreview();
  for (const currentTime of [0, 15, 30, 31]) emitStatus({ currentTime });
  stopPreview();
  expect(events).toEqual([{ type: 'progress', fraction: 0.5 }, { type: 'ended' }]);
  expect([player.pause, player.remove, player.release].map(({ mock }) => mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});

it('continues through buffering, and ends when the system pauses the player', () => {
  const { player, events, emitStatus } = startPreview();
  for (const currentTime of [0, 3]) emitStatus({ currentTime });
  player.paused = true;
  emitStatus({ currentTime: 3, isBuffering: true });
  expect(events).toHaveLength(1);
  emitStatus({ currentTime: 3 });
  expect(events.at(-1)).toEqual({ type: 'ended' });
});

it('fails on a player error and on a stall, and emits nothing after it is stopped', () => {
  const [failing, stalling, stopped] = [startPreview(), startPreview(), startPreview()];
  failing.emitStatus({ error: 'Source error' });
  stopped.stopPreview();
  jest.advanceTimersByTime(15_000);
  expect([failing.events, stalling.events, stopped.events]).toEqual([
    [{ type: 'failed' }],
    [{ type: 'failed' }],
    [],
  ]);
});

it('never plays when it is stopped before the source has loaded', () => {
  const { player, stopPreview, emitStatus } = startPreview();
  stopPreview();
  emitStatus({});
  expect(player.play).not.toHaveBeenCalled();
});

it('fails when the player cannot be created', () => {
  jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
    throw new Error('No audio session');
  });
  expect(startPreview().events).toEqual([{ type: 'failed' }]);
});
