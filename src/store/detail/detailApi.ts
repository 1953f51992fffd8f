import { type CachedDetail, readCachedDetail, writeCachedDetail } from '@/storage/detailCache';
import type { PreviewRequest } from '@mitacho/core/catalogue/animeDetail';
import { formatTimestamp } from '@mitacho/core/primitives';

import { mergeDetails } from './detailSections';
import { baseApi } from '../api/baseApi';
import { createQueryFn, type QueryContext } from '../api/queries';
import { storeLibraryMetadata } from '../metadata/storeLibraryMetadata';

async function loadDetail({ animeApi, storage, dispatch, options }: QueryContext, animeId: number) {
  const freshDetail = await animeApi.getDetail(animeId, options);
  const previousCopy = await readCachedDetail(storage, animeId);
  const copy: CachedDetail = {
    receivedAt: formatTimestamp(Date.now()),
    detail: mergeDetails(freshDetail, previousCopy?.detail),
  };
  dispatch(storeLibraryMetadata([copy.detail.anime]));
  // A full disk costs only the offline copy.
  writeCachedDetail(storage, copy).catch(() => undefined);
  return { ...copy, retryAfterSeconds: freshDetail.retryAfterSeconds };
}

export const { getDetail, getPreview } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDetail: build.query({ queryFn: createQueryFn(loadDetail) }),
    getPreview: build.query({
      queryFn: createQueryFn(({ animeApi, options }, song: PreviewRequest) =>
        animeApi.getPreview(song, options),
      ),
    }),
  }),
}).endpoints;
