import { readCachedSeason, writeCachedSeason } from '@/storage/seasonCache';
import { baseApi } from '@/store/api/baseApi';
import { createQueryFn, type QueryContext } from '@/store/api/queries';
import type { YearSeason } from '@mitacho/core/catalogue/season';
import { formatTimestamp } from '@mitacho/core/primitives';

async function loadSeason({ animeApi, storage, options }: QueryContext, yearSeason: YearSeason) {
  const { results } = await animeApi.getSeason(yearSeason, options);
  const copy = { results, receivedAt: formatTimestamp(Date.now()) };
  // A full disk costs only the offline copy.
  writeCachedSeason(storage, yearSeason, copy).catch(() => undefined);
  return copy;
}

export const { getSeason, getCachedSeason } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSeason: build.query({ queryFn: createQueryFn(loadSeason) }),
    getCachedSeason: build.query({
      queryFn: createQueryFn(({ storage }, yearSeason: YearSeason) => readCachedSeason(storage, yearSeason)),
    }),
  }),
}).endpoints;
