import { baseApi } from './baseApi';
import { createQueryFn } from './queries';

export const { getPopularAnime } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPopularAnime: build.query({
      queryFn: createQueryFn(({ animeApi, options }) => animeApi.getPopularAnime(options)),
    }),
  }),
}).endpoints;
