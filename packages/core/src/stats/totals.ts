import { sumBy } from 'es-toolkit/math/sumBy';

import { ALL_TIME, type Period } from './period';
import { getRemainingEpisodeCount, getRemainingMinutes, type StatsTitle } from './statsTitle';
import { MINUTES_PER_HOUR, summarizeTitles, type Summary } from './summary';
import { countMissing, findTitles } from './titleQuery';

export interface Totals {
  finished: Summary;
  /** The finished titles and the titles that were started in the period and are still in Watching. */
  startedCount: number;
  /** From 0 to 1, or null when `startedCount` is 0. */
  completionRate: number | null;
  /** The number of finished titles with no recorded episode. */
  missingProgressCount: number;
}

export function computeTotals(titles: StatsTitle[], period: Period): Totals {
  const finishedTitles = findTitles(titles, { scope: 'finished', period });
  const startedCount = findTitles(titles, { scope: 'started', period }).length;
  return {
    finished: summarizeTitles(finishedTitles),
    startedCount,
    completionRate: startedCount > 0 ? finishedTitles.length / startedCount : null,
    missingProgressCount: countMissing(finishedTitles, 'progress'),
  };
}

export const BACKLOG_SCOPES = ['inProgress', 'want'] as const;

export interface Backlog {
  scope: (typeof BACKLOG_SCOPES)[number];
  titleCount: number;
  episodeCount: number;
  /** Null when there are titles and the remaining time of each is unknown. */
  hours: number | null;
  /** The number of titles whose remaining time is unknown. */
  missingCount: number;
}

export function computeBacklog(titles: StatsTitle[], scope: Backlog['scope']): Backlog {
  const backlogTitles = findTitles(titles, { scope, period: ALL_TIME });
  const missingCount = countMissing(backlogTitles, 'remainingTime');
  const minutes = sumBy(backlogTitles, (title) => getRemainingMinutes(title) ?? 0);
  return {
    scope,
    titleCount: backlogTitles.length,
    episodeCount: sumBy(backlogTitles, (title) => getRemainingEpisodeCount(title) ?? 0),
    hours: missingCount > 0 && missingCount === backlogTitles.length ? null : minutes / MINUTES_PER_HOUR,
    missingCount,
  };
}
