import { baseApi } from '@/store/api/baseApi';
import { createQueryFn } from '@/store/api/queries';
import type { SearchRequest } from '@mitacho/core/catalogue/catalogueApi';

export const { searchAnime, getSearchFacets } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchAnime: build.query({
      queryFn: createQueryFn(({ animeApi, options }, request: SearchRequest) =>
        animeApi.searchAnime(request, options),
      ),
    }),
    getSearchFacets: build.query({
      queryFn: createQueryFn(({ animeApi, options }) => animeApi.getSearchFacets(options)),
    }),
  }),
}).endpoints;
