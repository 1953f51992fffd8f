import { useMemo, useState } from 'react';

import { useApiRequest } from '@/hooks/useApiRequest';
import { useServices } from '@/hooks/useServices';
import type { RequestOptions } from '@/services/animeApi';
import type { ThemeSong } from '@mitacho/core/catalogue/animeDetail';

import { getSongKey } from '../utils/getSongKey';

/** All viewers share the music catalogue's quota, so the other songs are looked up when tapped. */
const PREFETCHED_SONG_COUNT = 4;

/** Looks up one song at a time: `selectedSong` first, then the first songs of the list. A failure pauses the queue. */
export function usePreviewLookup(songs: ThemeSong[], selectedSong: ThemeSong | undefined) {
  const { animeApi } = useServices();
  const [resultByKey, setResultByKey] = useState<Record<string, ThemeSong>>({});
  const pendingSong = [selectedSong, ...songs.slice(0, PREFETCHED_SONG_COUNT)].find(
    (song) => song && !resultByKey[getSongKey(song)],
  );
  const sendRequest = useMemo(
    () =>
      pendingSong &&
      (async (options: RequestOptions) => {
        const result = await animeApi.getPreview(pendingSong, options);
        setResultByKey((results) => ({ ...results, [getSongKey(pendingSong)]: result }));
      }),
    [animeApi, pendingSong],
  );
  return { resultByKey, request: useApiRequest(sendRequest) };
}
