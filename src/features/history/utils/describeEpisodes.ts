import type { TFunction } from 'i18next';

import type { HistoryRecord } from '@mitacho/core/library/watchHistory';

/** Returns null for a finish without episodes. */
export function describeEpisodes(t: TFunction, { firstEpisode, episodeCount }: HistoryRecord): string | null {
  if (episodeCount === 0) return null;
  return episodeCount === 1
    ? t('history.episode', { first: firstEpisode })
    : t('history.episodeRange', { first: firstEpisode, last: firstEpisode + episodeCount - 1 });
}
