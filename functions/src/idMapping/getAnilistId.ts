import { arm } from '@kawaiioverflow/arm';
import { once } from 'es-toolkit';

const getAnilistIdsByAnimeId = once(
  () => new Map(arm.filter((row) => row.anilist_id).map((row) => [row.mal_id, row.anilist_id])),
);

/** Knows the titles that existed when `@kawaiioverflow/arm` was published. */
export function getAnilistId(animeId: number): number | undefined {
  return getAnilistIdsByAnimeId().get(animeId);
}
