import type { CoverSize } from '@mitacho/core/anime';
import type { AnimeDetail, PreviewRequest, ThemeSong } from '@mitacho/core/animeDetail';
import type {
  MetadataResponse,
  PopularAnime,
  SearchFacets,
  SearchRequest,
  SearchResponse,
} from '@mitacho/core/catalogueApi';
import type { ScheduleResponse } from '@mitacho/core/schedule';

export interface RequestOptions {
  /** Cancels the request and its remaining retries. */
  signal?: AbortSignal;
  /** Called when an HTTP 429 response starts a backoff delay. */
  onRateLimit?: () => void;
}

/** The app's own endpoints. Every request rejects with an `ApiError`. */
export interface AnimeApi {
  searchAnime: (request: SearchRequest, options?: RequestOptions) => Promise<SearchResponse>;
  getSearchFacets: (options?: RequestOptions) => Promise<SearchFacets>;
  getPopularAnime: (options?: RequestOptions) => Promise<PopularAnime>;
  getMetadata: (animeIds: number[], options?: RequestOptions) => Promise<MetadataResponse>;
  getDetail: (animeId: number, options?: RequestOptions) => Promise<AnimeDetail>;
  getPreview: (request: PreviewRequest, options?: RequestOptions) => Promise<ThemeSong>;
  getSchedule: (options?: RequestOptions) => Promise<ScheduleResponse>;
  /** Built from the app's configuration, so that no response can direct an image request to another host. */
  getCoverUrl: (animeId: number, size: CoverSize) => string;
}
