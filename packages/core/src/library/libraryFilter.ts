import type { AnimeCache, MediaType, NamedResource } from '../catalogue/anime';
import type { Season } from '../catalogue/season';

export interface LibraryFilter {
  /** A title must have all of them. */
  genreIds: readonly number[];
  year?: number;
  season?: Season;
  studioId?: number;
  mediaType?: MediaType;
}

export const EMPTY_FILTER: LibraryFilter = { genreIds: [] };

export function countActiveFilters({ genreIds, ...otherFilters }: LibraryFilter): number {
  return genreIds.length + Object.values(otherFilters).filter((value) => value !== undefined).length;
}

export function matchesFilter(anime: AnimeCache, filter: LibraryFilter): boolean {
  return (
    filter.genreIds.every((genreId) => anime.genres.some(({ id }) => id === genreId)) &&
    (filter.year === undefined || anime.year === filter.year) &&
    (filter.season === undefined || anime.season === filter.season) &&
    (filter.mediaType === undefined || anime.mediaType === filter.mediaType) &&
    (filter.studioId === undefined || anime.studios.some(({ id }) => id === filter.studioId))
  );
}

function rankByFrequency(resources: readonly NamedResource[]): NamedResource[] {
  const counts = new Map<number, { resource: NamedResource; titleCount: number }>();
  for (const resource of resources) {
    counts.set(resource.id, { resource, titleCount: (counts.get(resource.id)?.titleCount ?? 0) + 1 });
  }
  return [...counts.values()]
    .sort((left, right) => right.titleCount - left.titleCount)
    .map(({ resource }) => resource);
}

/** Returns the filter values that occur in `animeList`. */
export function collectFilterOptions(animeList: readonly AnimeCache[]) {
  return {
    genres: rankByFrequency(animeList.flatMap((anime) => anime.genres)),
    studios: rankByFrequency(animeList.flatMap((anime) => anime.studios)),
    years: [...new Set(animeList.flatMap((anime) => anime.year ?? []))].sort((left, right) => right - left),
    mediaTypes: new Set(animeList.map((anime) => anime.mediaType)),
  };
}
