import type { AnimeApi } from '@/services/animeApi';
import { ApiError } from '@/services/animeApi';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { MAX_SEARCH_RESULT_COUNT } from '@mitacho/core/catalogue/catalogueApi';
import { createTitlePage, createTitleRow, getPageIndex } from '@mitacho/core/catalogue/titlePage';
import { normalizeText } from '@mitacho/core/search/normalizeText';

import { buildDetail } from './detailBuilders';

const PAGE_COUNT = 2;

/** Serves `catalogue` from memory. A test replaces single methods to script other responses. */
export function createFakeAnimeApi(catalogue: readonly AnimeCache[] = []): AnimeApi {
  function getAnime(animeId: number) {
    const anime = catalogue.find((candidate) => candidate.animeId === animeId);
    return anime ? Promise.resolve(anime) : Promise.reject(new ApiError('not-found'));
  }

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
    getSeason: ({ year, season }) =>
      Promise.resolve({
        results: catalogue
          .filter((anime) => anime.year === year && anime.season === season)
          .map((anime) => ({ prequelIds: [], ...anime })),
      }),
    getTitleListManifest: () =>
      Promise.resolve({
        version: '1',
        pageCount: PAGE_COUNT,
        date: '2000-01-01',
        changesSince: '2000-01-01',
        changeDates: [],
      }),
    getTitlePage(_version, pageIndex) {
      const titles = catalogue.filter(({ animeId }) => getPageIndex(animeId, PAGE_COUNT) === pageIndex);
      return Promise.resolve(
        createTitlePage(titles.map((anime) => createTitleRow(anime, anime.imageUrl !== ''))),
      );
    },
    getTitleChanges: () => Promise.resolve(createTitlePage([])),
    getAnime,
    getDetail: (animeId) => getAnime(animeId).then((anime) => buildDetail(anime)),
    getPreview: () => Promise.reject(new ApiError('not-found')),
    getSchedule: () => Promise.reject(new ApiError('provider-not-configured')),
    getCoverUrl: (animeId, size) => `https://functions.test/serveCoverImage/${animeId}?size=${size}`,
  };
}
