/** @jest-environment ./test/timeZoneEnvironment.js */
import { meanBy, sum, uniq } from 'es-toolkit';

import {
  selectBacklogs,
  selectBreakdown,
  selectFinishCounts,
  selectInactiveSummary,
  selectMissingCount,
  selectMostRewatched,
  selectScoreComparison,
  selectTotals,
} from '@/store/stats/statsSelectors';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { type Category, DIMENSIONS } from '@mitacho/core/stats/dimensions';
import { ALL_TIME } from '@mitacho/core/stats/period';
import { computeTimeline, findPeakPeriod, getPeriodCount } from '@mitacho/core/stats/periodCounts';
import type { RankedTitle } from '@mitacho/core/stats/taste';

import { describeInTimeZones } from './describeInTimeZones';
import { checkProperty, PERIODS } from './naiveModel';

function rankEntries(
  entries: LibraryEntry[],
  getValue: (entry: LibraryEntry) => number,
  threshold: number,
  limit: number,
) {
  return entries
    .map((entry) => ({ entry, value: getValue(entry) }))
    .filter(({ value }) => value > threshold)
    .sort((left, right) => right.value - left.value)
    .slice(0, limit);
}

const listRankedEntries = (rankedTitles: RankedTitle[]) =>
  rankedTitles.map(({ title, value }) => ({ entry: title.entry, value }));

describeInTimeZones((offsetHours) => {
  test('the totals of every period equal a naive count', () => {
    checkProperty(offsetHours, ({ state, model, findEntries }) => {
      for (const { period, prefixes } of PERIODS) {
        const finished = model.findFinished(prefixes);
        const startedCount = finished.length + model.findUnfinished(prefixes).length;
        expect(findEntries({ scope: 'finished', period })).toEqual(finished);
        expect(selectTotals(state, period)).toEqual({
          finished: model.summarizeEntries(finished),
          startedCount,
          completionRate: startedCount > 0 ? finished.length / startedCount : null,
          missingProgressCount: finished.filter((entry) => model.getProgress(entry) === 0).length,
        });
      }
    });
  });

  test.each(DIMENSIONS)('each %s row and its title list equal a naive count', (dimension) => {
    const getKey = ({ id, name = '' }: Category) => (dimension === 'tag' ? name.toLowerCase() : id);
    checkProperty(offsetHours, ({ state, model, findEntries }) => {
      for (const { period, prefixes } of PERIODS) {
        const finished = model.findFinished(prefixes);
        const { rows, missingCount } = selectBreakdown(state, period, dimension);
        const expectedKeys = uniq(finished.flatMap((entry) => model.getCategoryKeys(entry, dimension)));
        expect(rows.map((row) => getKey(row.category)).sort()).toEqual(expectedKeys.sort());
        for (const { category, summary } of rows) {
          const group = finished.filter((entry) =>
            model.getCategoryKeys(entry, dimension).includes(getKey(category)),
          );
          expect(summary).toEqual(model.summarizeEntries(group));
          expect(
            findEntries({ scope: 'finished', period, category: { dimension, id: category.id } }),
          ).toEqual(group);
        }
        const uncategorized = finished.filter(
          (entry) => model.getCategoryKeys(entry, dimension).length === 0,
        );
        expect(missingCount).toBe(uncategorized.length);
        expect(findEntries({ scope: 'finished', period, missingField: dimension })).toEqual(uncategorized);
      }
    });
  });

  test('the time left equals a naive sum that excludes dropped titles', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      const expectedBacklogs = ['watching', 'want'].map((status) => {
        const group = model.liveEntries.filter(
          (entry) => entry.status === status && entry.inactiveReason !== 'dropped',
        );
        const minutes = group.flatMap((entry) => {
          const { episodesTotal, episodeDurationMinutes } = model.findAnime(entry) ?? {};
          if (!episodesTotal || !episodeDurationMinutes) return [];
          return Math.max(0, episodesTotal - entry.watchedEpisodes) * episodeDurationMinutes;
        });
        const hours = group.length > 0 && minutes.length === 0 ? null : sum(minutes) / 60;
        return { titleCount: group.length, hours, missingCount: group.length - minutes.length };
      });
      expect(selectBacklogs(state)).toMatchObject(expectedBacklogs);
    });
  });

  test('the score comparison and the most rewatched titles equal a naive ranking', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      const getCommunityScore = (entry: LibraryEntry) => model.findAnime(entry)?.communityScore ?? NaN;
      const getDifference = (entry: LibraryEntry) => (entry.userScore ?? NaN) - getCommunityScore(entry);
      for (const { period, prefixes } of PERIODS) {
        const group = model.findFinished(prefixes).filter((entry) => !Number.isNaN(getDifference(entry)));
        const comparison = selectScoreComparison(state, period);
        expect(
          comparison && {
            ...comparison,
            higher: listRankedEntries(comparison.higher),
            lower: listRankedEntries(comparison.lower),
          },
        ).toEqual(
          group.length === 0
            ? null
            : {
                titleCount: group.length,
                meanUserScore: meanBy(group, (entry) => entry.userScore ?? NaN),
                meanCommunityScore: meanBy(group, getCommunityScore),
                higher: rankEntries(group, getDifference, 0.5, 3),
                lower: rankEntries(group, (entry) => -getDifference(entry), 0.5, 3),
              },
        );
        expect(listRankedEntries(selectMostRewatched(state, period))).toEqual(
          rankEntries(model.liveEntries, (entry) => model.countRewatches(entry, prefixes), 0, 5),
        );
      }
    });
  });

  test('the on-hold and dropped counts and the last episodes equal a naive count', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      const findInactive = (reason: string) =>
        model.liveEntries.filter((entry) => entry.inactiveReason === reason);
      const { onHoldCount, droppedCount, lastEpisodes } = selectInactiveSummary(state);
      expect([onHoldCount, droppedCount]).toEqual([
        findInactive('on-hold').length,
        findInactive('dropped').length,
      ]);
      expect(
        lastEpisodes.rows
          .flatMap(({ category, summary }) => Array<number>(summary.titleCount).fill(category.id))
          .sort(),
      ).toEqual(
        findInactive('dropped')
          .flatMap((entry) => model.getCategoryKeys(entry, 'lastEpisode'))
          .sort(),
      );
    });
  });

  test('the history columns and the reported undated titles add up to all time', () => {
    checkProperty(offsetHours, ({ state, model }) => {
      const counts = selectFinishCounts(state);
      for (const { period, prefixes } of PERIODS)
        if (period.unit !== 'all' && period.unit !== 'week')
          expect(getPeriodCount(counts, period)).toBe(model.findFinished(prefixes).length);
      for (const unit of ['year', 'season', 'month'] as const) {
        const columns = computeTimeline(counts, unit, ALL_TIME, { year: 2025, month: 5, day: 1 }).map(
          ({ count }) => count,
        );
        const undatedCount = selectMissingCount(
          state,
          ALL_TIME,
          unit === 'year' ? 'finishYear' : 'finishMonth',
        );
        expect(sum(columns) + undatedCount).toBe(model.findFinished(['']).length);
        if (unit === 'season')
          expect(findPeakPeriod(counts, 'season', ALL_TIME)?.count ?? 0).toBe(Math.max(...columns));
      }
    });
  });
});
