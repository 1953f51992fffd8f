import { useCallback, useEffect, useState } from 'react';

import { useApiRequest } from '@/hooks/useApiRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import type { RequestOptions } from '@/services/animeApi';
import { type CachedDetail, readCachedDetail, writeCachedDetail } from '@/storage/detailCache';
import { storeLibraryMetadata } from '@/store/metadata/refreshMetadata';
import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';

import { listIncompleteSections, mergeDetails } from '../utils/detailSections';

const DETAIL_MAX_AGE_MS = 7 * DAY_MS;

function isCurrent({ receivedAt, detail }: CachedDetail): boolean {
  return !isExpired(receivedAt, DETAIL_MAX_AGE_MS, Date.now()) && listIncompleteSections(detail).length === 0;
}

/** Returns the cached copy as soon as it is read, and requests a new one when it is old or incomplete. */
export function useAnimeDetail(animeId: number) {
  const { animeApi, storage } = useServices();
  const dispatch = useAppDispatch();
  const [cacheRead, setCacheRead] = useState<{ copy: CachedDetail | null; needsRequest: boolean }>();
  useEffect(() => {
    void readCachedDetail(storage, animeId).then((copy) =>
      setCacheRead({ copy, needsRequest: !copy || !isCurrent(copy) }),
    );
  }, [animeId, storage]);

  const sendRequest = useCallback(
    async (options: RequestOptions) => {
      const freshDetail = await animeApi.getDetail(animeId, options);
      const previousCopy = await readCachedDetail(storage, animeId);
      const copy = {
        receivedAt: formatTimestamp(Date.now()),
        detail: mergeDetails(freshDetail, previousCopy?.detail),
      };
      setCacheRead({ copy, needsRequest: true });
      dispatch(storeLibraryMetadata([copy.detail.anime]));
      // A full disk costs only the offline copy.
      writeCachedDetail(storage, copy).catch(() => undefined);
    },
    [animeApi, animeId, dispatch, storage],
  );
  const { state, retry } = useApiRequest(cacheRead?.needsRequest ? sendRequest : undefined);

  return {
    detail: cacheRead?.copy?.detail,
    receivedAt: cacheRead?.copy?.receivedAt,
    /** Undefined while the cache is being read, and when its copy is current. */
    requestState: cacheRead?.needsRequest ? state : undefined,
    retry,
  };
}

export type AnimeDetailQuery = ReturnType<typeof useAnimeDetail>;
