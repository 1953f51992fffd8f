import type { AnimeApi } from '@/services/animeApi';
import { ApiError } from '@/services/animeApi';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { MAX_SEARCH_RESULT_COUNT } from '@mitacho/core/catalogue/catalogueApi';
import { normalizeText } from '@mitacho/core/search/normalizeText';

import { buildDetail } from './detailBuilders';

/** Serves `catalogue` from memory. A test replaces single methods to script other responses. */
export function createFakeAnimeApi(catalogue: readonly AnimeCache[] = []): AnimeApi {
  return {
    searchAnime({ keyword = '' }) {
      const matches = catalogue.filter(({ titleJa, titleRomaji, titleEn }) =>
        [titleJa, titleRomaji, titleEn].some(
          (title) => title && normalizeText(title).includes(normalizeText(keyword)),
        ),
      );
      return Promise.resolve({
        results: matches.slice(0, MAX_SEARCH_RESULT_COUNT),
        totalCount: matches.length,
      });
    },
    getSearchFacets: () => Promise.resolve({ genres: [], studios: [], years: [] }),
    getPopularAnime: () => Promise.resolve({ thisSeason: [], allTime: [] }),
    getMetadata: (animeIds) =>
      Promise.resolve({ results: catalogue.filter((anime) => animeIds.includes(anime.animeId)) }),
    getDetail(animeId) {
      const anime = catalogue.find((candidate) => candidate.animeId === animeId);
      return anime ? Promise.resolve(buildDetail(anime)) : Promise.reject(new ApiError('not-found'));
    },
    getPreview: () => Promise.reject(new ApiError('not-found')),
    getSchedule: () => Promise.reject(new ApiError('provider-not-configured')),
    getCoverUrl: (animeId, size) => `https://functions.test/serveCoverImage/${animeId}?size=${size}`,
  };
}
