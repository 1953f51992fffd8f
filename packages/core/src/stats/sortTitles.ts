import { getPeriodIndex } from './period';
import { getScoreDifference, type StatsTitle } from './statsTitle';
import { MAX_USER_SCORE } from '../library/libraryEntry';

/** A favourite outranks other titles of the same score, and ranks as a top score when it has none. */
function getRank({ entry }: StatsTitle): number {
  return entry.status === 'favourite' ? (entry.userScore ?? MAX_USER_SCORE) + 0.5 : (entry.userScore ?? 0);
}

/** A partial date sorts as its first day, and an unknown date as the earliest. */
function getFinishDayIndex({ finishDate }: StatsTitle): number {
  return finishDate ? getPeriodIndex({ month: 1, day: 1, ...finishDate }, 'day') : Number.MIN_SAFE_INTEGER;
}

const SORT_KEY_GETTERS = {
  date: getFinishDayIndex,
  score: getRank,
  time: (title: StatsTitle) => title.watchedMinutes ?? -1,
  episodes: (title: StatsTitle) => title.watchedEpisodes,
  difference: (title: StatsTitle) => Math.abs(getScoreDifference(title) ?? 0),
};

export type TitleOrder = keyof typeof SORT_KEY_GETTERS;

/** Sorts in descending order. Ties are ordered by descending `statusChangedAt`. */
export function sortTitles(titles: StatsTitle[], order: TitleOrder): StatsTitle[] {
  return titles
    .map((title) => ({
      title,
      sortKey: SORT_KEY_GETTERS[order](title),
      changedAtMs: Date.parse(title.entry.statusChangedAt),
    }))
    .sort((left, right) => right.sortKey - left.sortKey || right.changedAtMs - left.changedAtMs)
    .map(({ title }) => title);
}
