import { type BreakdownRow, computeBreakdown, rankRows } from './breakdown';
import { findLatestPeriod, type FinishCounts } from './history';
import { type CalendarPeriod, convertPeriod, type Period } from './period';
import { sortTitles } from './sortTitles';
import type { StatsTitle } from './statsTitle';
import { summarizeTitles, type Summary } from './summary';
import { findTitles } from './titleQuery';
import type { AnimeCache } from '../catalogue/anime';
import { getSeasonAtIndex } from '../catalogue/season';

const TOP_TITLE_COUNT = 5;
const TOP_GENRE_COUNT = 3;

export interface Recap {
  period: CalendarPeriod;
  summary: Summary;
  /** The highest-rated titles that have metadata, best first. */
  topAnime: AnimeCache[];
  topGenres: BreakdownRow[];
}

export function computeRecap(titles: StatsTitle[], period: CalendarPeriod): Recap {
  const finishedTitles = findTitles(titles, { scope: 'finished', period });
  return {
    period,
    summary: summarizeTitles(finishedTitles),
    topAnime: sortTitles(finishedTitles, 'score')
      .flatMap((title) => title.anime ?? [])
      .slice(0, TOP_TITLE_COUNT),
    topGenres: rankRows(computeBreakdown(finishedTitles, 'genre').rows, 'titles').slice(0, TOP_GENRE_COUNT),
  };
}

/** Returns the season and the year to offer a recap of. A period without a finish is left out. */
export function findRecapPeriods(counts: FinishCounts, period: Period): CalendarPeriod[] {
  const yearScope = period.unit === 'all' ? period : convertPeriod(period, 'year');
  return [findLatestPeriod(counts, 'season', period), findLatestPeriod(counts, 'year', yearScope)].filter(
    (recapPeriod) => recapPeriod !== null,
  );
}

export function getRecapFileName({ unit, index }: CalendarPeriod): string {
  if (unit !== 'season') return `mitacho-recap-${index}.png`;
  const { year, season } = getSeasonAtIndex(index);
  return `mitacho-recap-${year}-${season}.png`;
}
