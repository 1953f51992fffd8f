import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { RequestFailureCode } from '@/services/animeApi';
import type { PlaybackEvent } from '@/services/audio';
import type { ThemeSong } from '@mitacho/core/catalogue/animeDetail';

import { getSongKey, usePreviewLookup } from './usePreviewLookup';

export type PreviewState =
  | { type: 'idle' }
  | { type: 'noPreview' }
  | { type: 'loading'; isRateLimited?: boolean }
  | { type: 'progress'; fraction: number }
  /** Without `code`, the audio failed rather than the look-up. */
  | { type: 'failed'; code?: RequestFailureCode };

interface Selection {
  songKey: string;
  lastEvent?: Exclude<PlaybackEvent, { type: 'ended' }>;
}

/** Plays one of `songs` at a time, for as long as the screen is focused and the app is in the foreground. */
export function useSongPreviews(songs: ThemeSong[]) {
  const { audio } = useServices();
  const [selection, setSelection] = useState<Selection>();
  const selectedSong = songs.find((song) => getSongKey(song) === selection?.songKey);
  const songKey = selectedSong && getSongKey(selectedSong);
  const { resultByKey, request } = usePreviewLookup(songs, selectedSong);
  const selectedResult = songKey === undefined ? undefined : resultByKey[songKey];
  // The look-up resumes on reconnection, which must not start playback without a tap.
  if (selection && !selectedResult && request.state.type === 'offline') setSelection(undefined);

  const previewUrl = selection?.lastEvent?.type === 'failed' ? null : selectedResult?.previewUrl;
  useEffect(() => {
    if (!songKey || !previewUrl) return;
    return audio.playPreview(previewUrl, (event) =>
      setSelection(event.type === 'ended' ? undefined : { songKey, lastEvent: event }),
    );
  }, [audio, previewUrl, songKey]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') setSelection(undefined);
      });
      return () => {
        subscription.remove();
        setSelection(undefined);
      };
    }, []),
  );

  function getPreviewState(song: ThemeSong): PreviewState {
    const result = resultByKey[getSongKey(song)];
    if (result && !result.previewUrl) return { type: 'noPreview' };
    if (song !== selectedSong) return { type: 'idle' };
    if (!result && (request.state.type === 'loading' || request.state.type === 'failed'))
      return request.state;
    return selection?.lastEvent ?? { type: 'loading' };
  }

  return {
    getPreviewState,
    getStoreUrl: (song: ThemeSong) => resultByKey[getSongKey(song)]?.musicStoreUrl,
    stopPreviews: (stoppedSongs: readonly ThemeSong[]) => {
      if (selectedSong && stoppedSongs.includes(selectedSong)) setSelection(undefined);
    },
    togglePreview: (song: ThemeSong) => {
      const { type } = getPreviewState(song);
      if (type === 'loading' || type === 'progress') return setSelection(undefined);
      if (request.state.type === 'failed') request.retry();
      setSelection({ songKey: getSongKey(song) });
    },
  };
}
