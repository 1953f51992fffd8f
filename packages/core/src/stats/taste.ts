import { meanBy } from 'es-toolkit/math/meanBy';

import type { Period } from './period';
import { countRewatches, getScoreDifference, type StatsTitle } from './statsTitle';
import { findTitles } from './titleQuery';

const OUTLIER_COUNT = 3;
/** Scores are whole numbers, so a smaller difference is agreement. */
const MIN_OUTLIER_DIFFERENCE = 0.5;
const MOST_REWATCHED_COUNT = 5;

export interface RankedTitle {
  title: StatsTitle;
  value: number;
}

/** Returns the `limit` highest values above `threshold` without sorting all titles. Ties keep their order. */
function findTopTitles(
  titles: StatsTitle[],
  getValue: (title: StatsTitle) => number,
  threshold: number,
  limit: number,
): RankedTitle[] {
  let topTitles: RankedTitle[] = [];
  for (const title of titles) {
    const value = getValue(title);
    if (value > (topTitles[limit - 1]?.value ?? threshold))
      topTitles = [...topTitles, { title, value }]
        .sort((left, right) => right.value - left.value)
        .slice(0, limit);
  }
  return topTitles;
}

export interface ScoreComparison {
  titleCount: number;
  meanUserScore: number;
  meanCommunityScore: number;
  /** The titles that the viewer scored furthest above and below the community, with the absolute difference. */
  higher: RankedTitle[];
  lower: RankedTitle[];
}

/** Compares the titles finished in `period` that have both scores. Returns null when there is none. */
export function compareScores(titles: StatsTitle[], period: Period): ScoreComparison | null {
  const comparedTitles = findTitles(titles, { scope: 'compared', period });
  if (comparedTitles.length === 0) return null;
  const findOutliers = (sign: 1 | -1) =>
    findTopTitles(
      comparedTitles,
      (title) => sign * (getScoreDifference(title) ?? 0),
      MIN_OUTLIER_DIFFERENCE,
      OUTLIER_COUNT,
    );
  return {
    titleCount: comparedTitles.length,
    meanUserScore: meanBy(comparedTitles, (title) => title.userScore ?? 0),
    meanCommunityScore: meanBy(comparedTitles, (title) => title.anime?.communityScore ?? 0),
    higher: findOutliers(1),
    lower: findOutliers(-1),
  };
}

export function findMostRewatched(titles: StatsTitle[], period: Period): RankedTitle[] {
  return findTopTitles(titles, (title) => countRewatches(title, period), 0, MOST_REWATCHED_COUNT);
}
