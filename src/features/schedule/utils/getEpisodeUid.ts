import type { Airing } from '@mitacho/core/schedule/airings';

/** Identifies an episode outside the app. Only a special from a cache without `programId` depends on its time. */
export function getEpisodeUid({ animeId, title, episodeNumber, programId, startMs }: Airing): string {
  return `mitacho-${animeId ?? encodeURIComponent(title)}-${episodeNumber ?? `special-${programId ?? startMs}`}`;
}
