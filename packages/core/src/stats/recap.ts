import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Activity } from './activity';
import { type BreakdownRow, computeBreakdown, rankRows } from './breakdown';
import { computeHabits, type Habits } from './habits';
import {
  type CalendarDate,
  type CalendarPeriod,
  convertPeriod,
  getIndexRange,
  getPeriodIndex,
  getPeriodOfDate,
  getStartDate,
  type Period,
} from './period';
import { listActiveIndexes, listPeriodCounts, type PeriodCount, type PeriodCounts } from './periodCounts';
import { sortTitles } from './sortTitles';
import type { StatsTitle } from './statsTitle';
import { summarizeTitles, type Summary } from './summary';
import type { AnimeCache } from '../catalogue/anime';
import { getSeasonAtIndex } from '../catalogue/season';
import { formatPartialDate, truncateDate } from '../library/completionDate';

const TOP_TITLE_COUNT = 5;
const TOP_GENRE_COUNT = 3;
const RECAP_UNITS = ['month', 'season', 'year'] as const;
/** For this many days, a new period has too little to recap, and the one that has ended is offered instead. */
const OPENING_DAY_COUNTS = { month: 7, season: 31, year: 31 };

export interface Recap {
  period: CalendarPeriod;
  /** The count and scores are of the finished titles. The episodes and time are of everything watched. */
  summary: Summary;
  /** The finished titles by score, then the other watched titles by time. Each has metadata. */
  topAnime: AnimeCache[];
  topGenres: BreakdownRow[];
  habits: Habits | null;
  /** The episodes of each day, or of each month of a year. */
  timeline: PeriodCount[];
}

export function computeRecap(
  finishedTitles: StatsTitle[],
  viewedTitles: StatsTitle[],
  activity: Activity,
  period: CalendarPeriod,
): Recap {
  const { titleCount, scoredCount, meanScore } = summarizeTitles(finishedTitles);
  const titles = uniqBy(
    [...sortTitles(finishedTitles, 'score'), ...sortTitles(viewedTitles, 'time')],
    (title) => title.entry,
  );
  const timelineUnit = period.unit === 'year' ? 'month' : 'day';
  return {
    period,
    summary: { ...summarizeTitles(viewedTitles), titleCount, scoredCount, meanScore },
    topAnime: titles.flatMap((title) => title.anime ?? []).slice(0, TOP_TITLE_COUNT),
    topGenres: rankRows(computeBreakdown(titles, 'genre').rows, 'titles').slice(0, TOP_GENRE_COUNT),
    habits: computeHabits(activity, period),
    timeline: listPeriodCounts(activity.episodes, timelineUnit, getIndexRange(period, timelineUnit)),
  };
}

/** Returns the latest month, season and year that overlap `period` and have a finish or an episode. */
export function findRecapPeriods(
  finishCounts: PeriodCounts,
  { episodes }: Activity,
  period: Period,
  today: CalendarDate,
): CalendarPeriod[] {
  return RECAP_UNITS.flatMap((unit) => {
    const indexes = [finishCounts, episodes].flatMap((counts) => listActiveIndexes(counts, unit, period));
    const currentPeriod = getPeriodOfDate(today, unit);
    const elapsedDayCount = getPeriodIndex(today, 'day') - convertPeriod(currentPeriod, 'day').index;
    if (elapsedDayCount < OPENING_DAY_COUNTS[unit] && indexes.includes(currentPeriod.index - 1))
      return { unit, index: currentPeriod.index - 1 };
    return indexes.length > 0 ? { unit, index: Math.max(...indexes) } : [];
  });
}

export function getRecapFileName(period: CalendarPeriod): string {
  const date = formatPartialDate(
    truncateDate(getStartDate(period), period.unit === 'month' ? 'month' : 'year'),
  );
  const suffix = period.unit === 'season' ? `-${getSeasonAtIndex(period.index).season}` : '';
  return `mitacho-recap-${date}${suffix}.png`;
}
