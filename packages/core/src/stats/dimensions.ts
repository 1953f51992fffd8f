import type { StatsTitle } from './statsTitle';
import { MEDIA_TYPES, type NamedResource, SOURCE_MATERIALS } from '../catalogue/anime';

export const DIMENSIONS = [
  'genre',
  'theme',
  'demographic',
  'source',
  'tag',
  'studio',
  'format',
  'releaseYear',
  'length',
  'score',
  'lastEpisode',
] as const;

export type Dimension = (typeof DIMENSIONS)[number];

export const EPISODE_RANGES = {
  /** Episode totals: a film, a short series, one cour, two cours, up to a year, and longer. */
  length: [
    { min: 1, max: 1 },
    { min: 2, max: 6 },
    { min: 7, max: 16 },
    { min: 17, max: 28 },
    { min: 29, max: 55 },
    { min: 56, max: Infinity },
  ],
  /** Viewers commonly judge a show by its first three episodes, so each has its own range. */
  lastEpisode: [
    { min: 1, max: 1 },
    { min: 2, max: 2 },
    { min: 3, max: 3 },
    { min: 4, max: 6 },
    { min: 7, max: 12 },
    { min: 13, max: Infinity },
  ],
};

/**
 * `id` is a catalogue id or a tag id, each with a `name`; or an index into `MEDIA_TYPES`, `SOURCE_MATERIALS`
 * or `EPISODE_RANGES`; or a year or a score.
 */
export type Category = Pick<NamedResource, 'id'> & Partial<NamedResource>;

function findRangeCategory(ranges: { max: number }[], episodeCount: number | null | undefined): Category[] {
  return episodeCount ? [{ id: ranges.findIndex(({ max }) => episodeCount <= max) }] : [];
}

/** Returns no category when `title` lacks the data for `dimension`. */
export function getCategories(title: StatsTitle, dimension: Dimension): Category[] {
  const { anime } = title;
  switch (dimension) {
    case 'genre':
      return anime?.genres ?? [];
    case 'theme':
      return anime?.themes ?? [];
    case 'demographic':
      return anime?.demographics ?? [];
    case 'source':
      return anime?.sourceMaterial ? [{ id: SOURCE_MATERIALS.indexOf(anime.sourceMaterial) }] : [];
    case 'tag':
      return title.tags ?? [];
    case 'studio':
      return anime?.studios ?? [];
    case 'format':
      return anime?.mediaType ? [{ id: MEDIA_TYPES.indexOf(anime.mediaType) }] : [];
    case 'releaseYear':
      return anime?.year ? [{ id: anime.year }] : [];
    case 'length':
      return findRangeCategory(EPISODE_RANGES.length, anime?.episodesTotal);
    case 'score':
      return title.userScore ? [{ id: title.userScore }] : [];
    case 'lastEpisode':
      return findRangeCategory(EPISODE_RANGES.lastEpisode, title.viewings[0].progress);
  }
}
