import { baseApi } from '@/store/api/baseApi';
import { createQueryFn } from '@/store/api/queries';
import type { YearSeason } from '@mitacho/core/catalogue/season';

export const { getSeason } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSeason: build.query({
      queryFn: createQueryFn(({ animeApi, options }, yearSeason: YearSeason) =>
        animeApi.getSeason(yearSeason, options),
      ),
    }),
  }),
}).endpoints;
