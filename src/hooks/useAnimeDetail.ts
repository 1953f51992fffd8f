import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';

import { type CachedDetail, readCachedDetail } from '@/storage/detailCache';
import { getDetail } from '@/store/detail/detailApi';
import { listIncompleteSections } from '@/store/detail/detailSections';
import { canGainEpisodes } from '@mitacho/core/catalogue/animeDetail';
import { DAY_MS, isExpired } from '@mitacho/core/duration';

import { useBusyRetry } from './useBusyRetry';
import { useOnlineQuery } from './useOnlineQuery';
import { useServices } from './useServices';

const DETAIL_MAX_AGE_MS = 7 * DAY_MS;

function isCurrent({ receivedAt, detail }: CachedDetail): boolean {
  const { anime, episodes } = detail;
  // A copy that release 1.0 cached has no `airingStatus`.
  const isGrowing = anime.airingStatus
    ? canGainEpisodes(anime, Date.now())
    : episodes.length < (anime.episodesTotal ?? Infinity);
  return (
    !isExpired(receivedAt, isGrowing ? DAY_MS : DETAIL_MAX_AGE_MS, Date.now()) &&
    listIncompleteSections(detail).length === 0
  );
}

/** Returns the cached copy as soon as it is read, and requests a new one when it is old or incomplete. */
export function useAnimeDetail(animeId: number, { isCacheOnly = false } = {}) {
  const { storage } = useServices();
  const [cacheRead, setCacheRead] = useState<{ copy: CachedDetail | null; needsRequest: boolean }>();
  useEffect(() => {
    void readCachedDetail(storage, animeId).then((copy) =>
      setCacheRead({ copy, needsRequest: !copy || !isCurrent(copy) }),
    );
  }, [animeId, storage]);

  const isSkipped = isCacheOnly || !cacheRead?.needsRequest;
  const { state, retry } = useOnlineQuery(getDetail, isSkipped ? skipToken : animeId);
  const isBusy = useBusyRetry({ state, retry });
  const requestState: typeof state = isBusy ? { type: 'loading', isRateLimited: true } : state;
  // The latest copy stays on screen while a retry is pending, has failed or is offline.
  if (state.type === 'loaded' && state.data !== cacheRead?.copy)
    setCacheRead({ copy: state.data, needsRequest: true });

  return {
    detail: cacheRead?.copy?.detail,
    receivedAt: cacheRead?.copy?.receivedAt,
    /** Undefined while the cache is being read, and when its copy is current. */
    requestState: cacheRead?.needsRequest ? requestState : undefined,
    /** Requests a new copy, even when the cached one is current. */
    retry: () =>
      cacheRead?.needsRequest === false ? setCacheRead({ ...cacheRead, needsRequest: true }) : retry(),
  };
}

export type AnimeDetailQuery = ReturnType<typeof useAnimeDetail>;
