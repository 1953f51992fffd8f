import type { TFunction } from 'i18next';

import type { HistoryRecord } from '@mitacho/core/library/watchHistory';

/** Returns null for a finish without episodes. */
export function describeEpisodes(t: TFunction, record: HistoryRecord): string | null {
  const { firstEpisode, episodeCount, undatedCount } = record;
  if (episodeCount === 0)
    return undatedCount > 0 ? t('history.undatedEpisodes', { count: undatedCount }) : null;
  const episodes =
    episodeCount === 1
      ? t('history.episode', { first: firstEpisode })
      : t('history.episodeRange', { first: firstEpisode, last: firstEpisode + episodeCount - 1 });
  return undatedCount > 0 ? t('history.withUndatedEpisodes', { episodes, undatedCount }) : episodes;
}
