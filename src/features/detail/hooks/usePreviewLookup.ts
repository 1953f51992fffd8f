import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { getPreview } from '@/store/detail/detailApi';
import type { ThemeSong } from '@mitacho/core/catalogue/animeDetail';

/** All viewers share the music catalogue's quota, so the other songs are looked up when tapped. */
const PREFETCHED_SONG_COUNT = 4;

export const getSongKey = ({ kind, order, song }: ThemeSong) => `${kind}${order} ${song}`;

/** Looks up one song at a time: `selectedSong` first, then the first songs of the list. A failure pauses the queue. */
export function usePreviewLookup(songs: ThemeSong[], selectedSong: ThemeSong | undefined) {
  const [resultByKey, setResultByKey] = useState<Record<string, ThemeSong>>({});
  const pendingSong = [selectedSong, ...songs.slice(0, PREFETCHED_SONG_COUNT)].find(
    (song) => song && !resultByKey[getSongKey(song)],
  );
  const request = useOnlineQuery(
    getPreview,
    pendingSong ? { ...pendingSong, isPrefetch: pendingSong !== selectedSong } : skipToken,
  );
  if (pendingSong && request.state.type === 'loaded')
    setResultByKey({ ...resultByKey, [getSongKey(pendingSong)]: request.state.data });
  return { resultByKey, request };
}
