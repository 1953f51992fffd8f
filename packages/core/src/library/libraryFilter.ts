import { getEpisodesBehind, type LibraryContext } from './libraryContext';
import { INACTIVE_REASONS, type LibraryEntry } from './libraryEntry';
import { getTagKey } from './tags';
import type { AnimeCache, MediaType, NamedResource } from '../catalogue/anime';
import type { Season } from '../catalogue/season';

export const VIEWING_STATES = ['behind', 'airing', ...INACTIVE_REASONS] as const;
export const LENGTH_CLASSES = ['single', 'short', 'medium', 'long'] as const;

type ViewingState = (typeof VIEWING_STATES)[number];
type LengthClass = (typeof LENGTH_CLASSES)[number];

/** A season has at most 13 weekly episodes. */
const MAX_EPISODE_COUNTS: Record<LengthClass, number> = { single: 1, short: 13, medium: 26, long: Infinity };

export interface LibraryFilter {
  /** A title must have all of them. */
  genreIds: readonly number[];
  /** A title must have all of them. */
  tags: readonly string[];
  viewingState?: ViewingState;
  /** A number is the lowest score that matches. */
  score?: number | 'unscored';
  lengthClass?: LengthClass;
  year?: number;
  season?: Season;
  studioId?: number;
  mediaType?: MediaType;
}

export const EMPTY_FILTER: LibraryFilter = { genreIds: [], tags: [] };

export function countActiveFilters({ genreIds, tags, ...otherFilters }: LibraryFilter): number {
  return (
    genreIds.length + tags.length + Object.values(otherFilters).filter((value) => value !== undefined).length
  );
}

export function hasTag({ tags }: LibraryEntry, tag: string): boolean {
  return tags?.map(getTagKey).includes(getTagKey(tag)) ?? false;
}

function getLengthClass(anime: AnimeCache | undefined): LengthClass | undefined {
  const episodesTotal = anime?.episodesTotal;
  return episodesTotal ? LENGTH_CLASSES.find((name) => episodesTotal <= MAX_EPISODE_COUNTS[name]) : undefined;
}

function hasViewingState(entry: LibraryEntry, state: ViewingState, context: LibraryContext): boolean {
  if (state === 'behind') return Boolean(getEpisodesBehind(entry, context));
  if (state !== 'airing') return entry.inactiveReason === state;
  // The calendar lacks titles that only stream, and the catalogue's status can be a week old.
  return (
    context.nextAiringMsByAnimeId.has(entry.animeId) ||
    context.metadata[entry.animeId]?.airingStatus === 'airing'
  );
}

function hasScore({ userScore = 0 }: LibraryEntry, score: number | 'unscored'): boolean {
  return score === 'unscored' ? userScore === 0 : userScore >= score;
}

export function matchesFilter(entry: LibraryEntry, filter: LibraryFilter, context: LibraryContext): boolean {
  const anime = context.metadata[entry.animeId];
  return (
    (filter.viewingState === undefined || hasViewingState(entry, filter.viewingState, context)) &&
    (filter.score === undefined || hasScore(entry, filter.score)) &&
    (filter.lengthClass === undefined || getLengthClass(anime) === filter.lengthClass) &&
    (filter.year === undefined || anime?.year === filter.year) &&
    (filter.season === undefined || anime?.season === filter.season) &&
    (filter.mediaType === undefined || anime?.mediaType === filter.mediaType) &&
    (filter.studioId === undefined || Boolean(anime?.studios.some(({ id }) => id === filter.studioId))) &&
    filter.genreIds.every((genreId) => anime?.genres.some(({ id }) => id === genreId)) &&
    filter.tags.every((tag) => hasTag(entry, tag))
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
