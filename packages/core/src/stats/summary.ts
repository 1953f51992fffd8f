import type { StatsTitle } from './statsTitle';

export const MEASURES = ['titles', 'hours', 'meanScore'] as const;
export const MINUTES_PER_HOUR = 60;

export type Measure = (typeof MEASURES)[number];

export interface Summary {
  titleCount: number;
  episodeCount: number;
  /** The sum over the titles whose episode length is known. */
  watchedMinutes: number;
  /** The number of titles whose episode length is unknown. */
  untimedCount: number;
  scoredCount: number;
  /** Null when no title has a score. */
  meanScore: number | null;
}

export function summarizeTitles(titles: StatsTitle[]): Summary {
  let episodeCount = 0;
  let watchedMinutes = 0;
  let untimedCount = 0;
  let scoredCount = 0;
  let scoreSum = 0;
  for (const title of titles) {
    const { watchedEpisodes, userScore } = title;
    episodeCount += watchedEpisodes;
    if (title.watchedMinutes === null) untimedCount += 1;
    else watchedMinutes += title.watchedMinutes;
    if (userScore !== undefined) {
      scoredCount += 1;
      scoreSum += userScore;
    }
  }
  const meanScore = scoredCount > 0 ? scoreSum / scoredCount : null;
  return { titleCount: titles.length, episodeCount, watchedMinutes, untimedCount, scoredCount, meanScore };
}

/** Returns null, rather than 0, when there are titles and none has the data that `measure` needs. */
export function getMeasureValue(summary: Summary, measure: Measure): number | null {
  if (measure === 'titles') return summary.titleCount;
  if (measure === 'meanScore') return summary.meanScore;
  const isUnknown = summary.titleCount > 0 && summary.untimedCount === summary.titleCount;
  return isUnknown ? null : summary.watchedMinutes / MINUTES_PER_HOUR;
}
