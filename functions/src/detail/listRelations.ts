import { sortBy } from 'es-toolkit';

import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import type { Relation } from '@mitacho/core/catalogue/animeDetail';
import { getSeasonIndex } from '@mitacho/core/catalogue/season';

/** Adds each title's metadata, and sorts by release. An unknown part of a date sorts last. */
export function listRelations(
  relations: Relation[],
  getMetadata: (animeId: number) => AnimeCache | undefined,
): Relation[] {
  return sortBy(
    relations.map((relation) => ({ relation, related: getMetadata(relation.relatedId) })),
    [
      ({ related }) =>
        related?.year ? getSeasonIndex({ year: related.year, season: related.season ?? 'fall' }) : Infinity,
      ({ related }) => (related?.airedFrom ? Date.parse(related.airedFrom) : Infinity),
    ],
  ).map(({ relation, related }) => ({
    ...relation,
    titleJa: related?.titleJa,
    titleEn: related?.titleEn,
    imageUrl: related?.imageUrl,
    year: related?.year,
    season: related?.season,
  }));
}
