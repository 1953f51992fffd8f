import { getPeriodIndex } from './period';
import { addToPeriods, createPeriodCounts, type PeriodCounts } from './periodCounts';
import type { StatsTitle } from './statsTitle';
import { visitWatchLog } from './viewings';
import { parsePartialDate } from '../library/completionDate';

export const ACTIVITY_MEASURES = ['episodes', 'hours'] as const;

export type ActivityMeasure = (typeof ACTIVITY_MEASURES)[number];

/**
 * What was watched when, over all viewings. A dated episode counts on its day. An undated one counts at the
 * finish date of its viewing, in each unit that the precision of that date determines.
 */
export interface Activity {
  episodes: PeriodCounts;
  minutes: PeriodCounts;
  /** The dated episodes alone, by day index. */
  datedEpisodes: Map<number, number>;
  /** In all time, including the episodes that are in no period. */
  episodeCount: number;
}

export function computeActivity(titles: StatsTitle[]): Activity {
  const episodes = createPeriodCounts();
  const minutes = createPeriodCounts();
  // Records far outnumber days, so they are summed by date text before any date is parsed.
  const days = new Map<string, { episodeCount: number; minuteCount: number }>();
  let episodeMinutes = 0;
  let totalCount = 0;

  function addRecord(date: string, episodeCount: number) {
    const day = days.get(date);
    if (day) {
      day.episodeCount += episodeCount;
      day.minuteCount += episodeCount * episodeMinutes;
    } else days.set(date, { episodeCount, minuteCount: episodeCount * episodeMinutes });
  }

  for (const { anime, viewings } of titles) {
    episodeMinutes = anime?.episodeDurationMinutes ?? 0;
    for (const viewing of viewings) {
      totalCount += viewing.progress;
      const undatedCount = visitWatchLog(viewing, addRecord);
      if (undatedCount > 0 && viewing.finishDate) {
        addToPeriods(episodes, viewing.finishDate, undatedCount);
        addToPeriods(minutes, viewing.finishDate, undatedCount * episodeMinutes);
      }
    }
  }

  const datedEpisodes = new Map<number, number>();
  days.forEach(({ episodeCount, minuteCount }, dateText) => {
    const date = parsePartialDate(dateText);
    addToPeriods(episodes, date, episodeCount);
    addToPeriods(minutes, date, minuteCount);
    const dayIndex = getPeriodIndex(date, 'day');
    if (dayIndex !== null) datedEpisodes.set(dayIndex, episodeCount);
  });
  return { episodes, minutes, datedEpisodes, episodeCount: totalCount };
}
