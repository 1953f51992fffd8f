import { range } from 'es-toolkit/math/range';

import type { Activity } from './activity';
import { DAYS_PER_WEEK, getDateRange, getWeekdayOfDay, type Period } from './period';
import { findPeakPeriod, listActiveIndexes, type PeriodCount } from './periodCounts';

const PACE_WINDOW_DAYS = 28;

/** Consecutive calendar days. */
export interface DayRange {
  startIndex: number;
  dayCount: number;
}

export function getDatesOfDayRange({ startIndex, dayCount }: DayRange) {
  return getDateRange({ unit: 'day', index: startIndex }, { unit: 'day', index: startIndex + dayCount - 1 });
}

export interface Habits {
  activeDayCount: number;
  /** Ties resolve to the latest streak and the latest day. */
  longestStreak: DayRange;
  busiestDay: PeriodCount;
  /** From Monday to Sunday. */
  weekdays: { episodeCount: number; minuteCount: number }[];
}

/** Returns null when no day of `period` has an episode. */
export function computeHabits({ episodes, minutes }: Activity, period: Period): Habits | null {
  const busiestDay = findPeakPeriod(episodes, 'day', period);
  if (!busiestDay) return null;
  const dayIndexes = listActiveIndexes(episodes, 'day', period);
  const weekdays = range(DAYS_PER_WEEK).map(() => ({ episodeCount: 0, minuteCount: 0 }));
  let streak: DayRange = { startIndex: -Infinity, dayCount: 0 };
  let longestStreak = streak;
  for (const dayIndex of dayIndexes) {
    if (dayIndex === streak.startIndex + streak.dayCount) streak.dayCount += 1;
    else streak = { startIndex: dayIndex, dayCount: 1 };
    if (streak.dayCount >= longestStreak.dayCount) longestStreak = streak;
    const weekday = weekdays[getWeekdayOfDay(dayIndex)];
    if (!weekday) continue;
    weekday.episodeCount += episodes.day.get(dayIndex) ?? 0;
    weekday.minuteCount += minutes.day.get(dayIndex) ?? 0;
  }
  return { activeDayCount: dayIndexes.length, longestStreak, busiestDay, weekdays };
}

/** A streak that reached yesterday is still current, because today can extend it. */
export function findCurrentStreak({ episodes }: Activity, todayIndex: number): DayRange {
  const endIndex = episodes.day.has(todayIndex) ? todayIndex + 1 : todayIndex;
  let startIndex = endIndex;
  while (episodes.day.has(startIndex - 1)) startIndex -= 1;
  return { startIndex, dayCount: endIndex - startIndex };
}

export interface Pace extends DayRange {
  episodeCount: number;
}

/**
 * Counts the dated episodes of the last four weeks, or of a shorter history of at least one week. Undated
 * episodes are excluded, because adding old titles as completed dates them today. Returns null without any.
 */
export function computePace({ datedEpisodes }: Activity, todayIndex: number): Pace | null {
  let episodeCount = 0;
  let dayCount = DAYS_PER_WEEK;
  datedEpisodes.forEach((count, dayIndex) => {
    const ageDays = todayIndex - dayIndex;
    if (ageDays >= 0 && ageDays < PACE_WINDOW_DAYS) episodeCount += count;
    if (ageDays >= dayCount) dayCount = Math.min(ageDays + 1, PACE_WINDOW_DAYS);
  });
  return episodeCount > 0 ? { startIndex: todayIndex - dayCount + 1, dayCount, episodeCount } : null;
}

export function estimateDayCount(episodeCount: number, pace: Pace): number {
  return Math.ceil((episodeCount * pace.dayCount) / pace.episodeCount);
}
