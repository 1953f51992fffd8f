import type { StatsTitle } from './statsTitle';
import { MEDIA_TYPES, type NamedResource } from '../catalogue/anime';

export const DIMENSIONS = ['genre', 'studio', 'format', 'releaseYear', 'length', 'score'] as const;

export type Dimension = (typeof DIMENSIONS)[number];

/** Episode totals: a film, a short series, one cour, two cours, up to a year, and longer. */
export const LENGTH_RANGES = [
  { min: 1, max: 1 },
  { min: 2, max: 6 },
  { min: 7, max: 16 },
  { min: 17, max: 28 },
  { min: 29, max: 55 },
  { min: 56, max: Infinity },
];

/**
 * `id` is the catalogue id of a genre or studio, an index into `MEDIA_TYPES` or `LENGTH_RANGES`,
 * a year, or a score. Only genres and studios have a `name`.
 */
export type Category = Pick<NamedResource, 'id'> & Partial<NamedResource>;

/** Returns no category when `title` lacks the data for `dimension`. */
export function getCategories({ entry, anime }: StatsTitle, dimension: Dimension): Category[] {
  switch (dimension) {
    case 'genre':
      return anime?.genres ?? [];
    case 'studio':
      return anime?.studios ?? [];
    case 'format':
      return anime?.mediaType ? [{ id: MEDIA_TYPES.indexOf(anime.mediaType) }] : [];
    case 'releaseYear':
      return anime?.year ? [{ id: anime.year }] : [];
    case 'length': {
      const episodesTotal = anime?.episodesTotal;
      return episodesTotal ? [{ id: LENGTH_RANGES.findIndex(({ max }) => episodesTotal <= max) }] : [];
    }
    case 'score':
      return entry.userScore ? [{ id: entry.userScore }] : [];
  }
}
