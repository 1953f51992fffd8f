/** @jest-environment ./test/timeZoneEnvironment.js */
import { countBy, range, sum, sumBy, uniq } from 'es-toolkit';

import { selectHistoryDays } from '@/store/library/watchHistory';
import {
  selectActivity,
  selectBreakdown,
  selectHabits,
  selectRecap,
  selectTotals,
  selectViewedSummary,
} from '@/store/stats/statsSelectors';
import type { RootState } from '@/store/storeTypes';
import { applyEntryEdit, type EntryEdit } from '@mitacho/core/library/entryRules';
import { isWatchedStatus, type LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { getCurrentProgress } from '@mitacho/core/library/progress';
import { computePace, findCurrentStreak } from '@mitacho/core/stats/habits';
import { listHeatMapCells, listHeatMapMonths } from '@mitacho/core/stats/heatMap';
import { ALL_TIME } from '@mitacho/core/stats/period';
import { computeTimeline, getPeriodCount } from '@mitacho/core/stats/periodCounts';

import { describeInTimeZones } from './describeInTimeZones';
import { checkProperty, formatDayIndex, getDayIndex, listDates, PERIODS } from './naiveModel';
import { createLibraryState } from '../../../fakes/createLibraryState';

const DATE_LENGTHS = { day: 10, week: 10, month: 7, season: 7, year: 4 };
const hasDay = ({ date }: { date: string }) => date.length === DATE_LENGTHS.day;
const getWeekday = (date: string) => (new Date(date).getUTCDay() + 6) % 7;
const sumMinutes = (episodes: { minutes: number }[]) => sumBy(episodes, ({ minutes }) => minutes);

/** Counts the consecutive days of `dates` from `dayIndex`, forwards or backwards. */
function countRun(dates: string[], dayIndex: number, step: 1 | -1): number {
  return dates.includes(formatDayIndex(dayIndex)) ? 1 + countRun(dates, dayIndex + step, step) : 0;
}

describeInTimeZones((offsetHours) => {
  test('each day has the same episode count in the heat map and in the history', () => {
    checkProperty(offsetHours, ({ state }) => {
      const days = selectHistoryDays(state).filter(({ episodeCount }) => episodeCount > 0);
      expect(new Map(days.map(({ date, episodeCount }) => [getDayIndex(date), episodeCount]))).toEqual(
        selectActivity(state).episodes.day,
      );
    });
  });

  test('the episodes and time of every period and recap equal a naive count', () => {
    checkProperty(offsetHours, ({ state, model, findEntries }) => {
      const activity = selectActivity(state);
      for (const { period, prefixes } of PERIODS) {
        const episodes = model.findEpisodes(prefixes);
        const countsByAnimeId = countBy(episodes, ({ entry }) => entry.animeId);
        const entries = uniq(episodes.map(({ entry }) => entry));
        expect(findEntries({ scope: 'episodes', period })).toEqual(entries);
        expect(selectViewedSummary(state, period)).toEqual(
          model.summarizeEntries(entries, ({ animeId }) => countsByAnimeId[animeId] ?? 0),
        );
        if (period.unit === 'all') continue;
        const expected = { episodeCount: episodes.length, watchedMinutes: sumMinutes(episodes) };
        expect({
          episodeCount: getPeriodCount(activity.episodes, period),
          watchedMinutes: getPeriodCount(activity.minutes, period),
        }).toEqual(expected);
        expect(selectRecap(state, period).summary).toMatchObject({
          ...expected,
          titleCount: model.findFinished(prefixes).length,
        });
      }
    });
  });

  test('the columns of each unit and the episodes without such a date add up to all time', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      const { episodes, episodeCount } = selectActivity(state);
      expect(episodeCount).toBe(selectViewedSummary(state, ALL_TIME).episodeCount);
      for (const unit of ['day', 'week', 'month', 'season', 'year'] as const) {
        const columns = computeTimeline(episodes, unit, ALL_TIME, { year: 2025, month: 5, day: 1 });
        const undated = model.findEpisodes(['']).filter(({ date }) => date.length < DATE_LENGTHS[unit]);
        expect(sumBy(columns, ({ count }) => count) + undated.length).toBe(episodeCount);
      }
    });
  });

  test('the heat map has each active day, with its count, in the column of its weekday', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      const { episodes } = selectActivity(state);
      const cells = listHeatMapMonths(episodes, ALL_TIME).flatMap((month) =>
        listHeatMapCells(episodes, month),
      );
      const countsByDate = countBy(model.findEpisodes(['']).filter(hasDay), ({ date }) => date);
      expect(
        cells
          .filter(({ count }) => count > 0)
          .map(({ period, count, column }) => [formatDayIndex(period.index), count, column]),
      ).toEqual(
        Object.keys(countsByDate)
          .sort()
          .map((date) => [date, countsByDate[date], getWeekday(date)]),
      );
    });
  });

  test('the longest streak, busiest day and weekdays of every period equal a naive count', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      for (const { period, prefixes } of PERIODS) {
        const episodes = model.findEpisodes(prefixes).filter(hasDay);
        const countsByDate = countBy(episodes, ({ date }) => date);
        const dates = Object.keys(countsByDate).sort().reverse();
        const expectedHabits = {
          activeDayCount: dates.length,
          longestStreak: dates
            .map(getDayIndex)
            .map((startIndex) => ({ startIndex, dayCount: countRun(dates, startIndex, 1) }))
            .sort((left, right) => right.dayCount - left.dayCount)[0],
          busiestDay: dates
            .map((date) => ({
              period: { unit: 'day', index: getDayIndex(date) },
              count: countsByDate[date] ?? 0,
            }))
            .sort((left, right) => right.count - left.count)[0],
          weekdays: range(7).map((weekday) => {
            const weekdayDates = new Set(dates.filter((date) => getWeekday(date) === weekday));
            const group = episodes.filter(({ date }) => weekdayDates.has(date));
            return { episodeCount: group.length, minuteCount: sumMinutes(group) };
          }),
        };
        expect(selectHabits(state, period)).toEqual(dates.length > 0 ? expectedHabits : null);
      }
    });
  });

  test('the current streak and the pace equal a naive count', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      const episodes = model.findEpisodes(['']);
      const dates = uniq(episodes.map(({ date }) => date));
      const loggedDates = episodes
        .filter(({ isDated }) => isDated)
        .map(({ date }) => date)
        .sort();
      for (const todayIndex of ['2024-12-24', '2025-01-01', '2025-01-09', '2025-01-25', '2025-06-01'].map(
        getDayIndex,
      )) {
        expect(findCurrentStreak(selectActivity(state), todayIndex).dayCount).toBe(
          countRun(dates, todayIndex, -1) || countRun(dates, todayIndex - 1, -1),
        );
        const recentDates = listDates(formatDayIndex(todayIndex - 27), 28);
        const episodeCount = loggedDates.filter((date) => recentDates.includes(date)).length;
        const dayCount = Math.max(7, recentDates.filter((date) => date >= (loggedDates[0] ?? '')).length);
        expect(computePace(selectActivity(state), todayIndex)).toEqual(
          episodeCount > 0 ? { episodeCount, dayCount, startIndex: todayIndex - dayCount + 1 } : null,
        );
      }
    });
  });

  test.each(['finished', 'abandoned'] as const)(
    'no step of a rewatch that ends as %s lowers a statistic',
    (endState) => {
      const listFigures = (state: RootState) =>
        PERIODS.flatMap(({ period }) => {
          const { finished, completionRate } = selectTotals(state, period);
          const viewed = selectViewedSummary(state, period);
          const habits = selectHabits(state, period);
          return [
            finished.titleCount,
            finished.episodeCount,
            finished.meanScore,
            completionRate,
            viewed.titleCount,
            viewed.episodeCount,
            viewed.watchedMinutes,
            habits?.activeDayCount,
            habits?.longestStreak.dayCount,
            habits?.busiestDay.count,
            sum(selectBreakdown(state, period, 'genre').rows.map(({ summary }) => summary.titleCount)),
          ].map((figure) => figure ?? 0);
        });
      const steps: ((entry: LibraryEntry) => EntryEdit)[] = [
        () => ({ type: 'rewatch' }),
        (entry) => ({
          type: 'progress',
          watchedEpisodes: getCurrentProgress(entry, null) + 1,
          isDated: true,
        }),
        () => ({ type: 'rewatchEnd', state: endState }),
      ];
      const clock = { nowMs: Date.UTC(2025, 0, 1), clockOffsetMs: 0, writerId: 'test' };

      checkProperty(offsetHours, ({ library, state, model }) => {
        let entries = model.liveEntries;
        let previousFigures = listFigures(state);
        for (const createEdit of steps) {
          entries = entries.map((entry) => {
            const context = {
              ...clock,
              animeId: entry.animeId,
              episodesTotal: model.findAnime(entry)?.episodesTotal ?? null,
            };
            return (
              (isWatchedStatus(entry.status) && applyEntryEdit(entry, createEdit(entry), context)) || entry
            );
          });
          const figures = listFigures(createLibraryState({ ...library, entries }));
          expect(previousFigures.filter((figure, index) => !((figures[index] ?? NaN) >= figure))).toEqual([]);
          previousFigures = figures;
        }
      });
    },
  );
});
