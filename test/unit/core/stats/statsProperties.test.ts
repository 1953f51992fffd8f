/** @jest-environment ./test/timeZoneEnvironment.js */
import { range, sum, uniq } from 'es-toolkit';
import fc from 'fast-check';

import {
  selectBacklogs,
  selectBreakdown,
  selectFinishCounts,
  selectMissingCount,
  selectStatsTitles,
  selectTotals,
} from '@/store/stats/statsSelectors';
import { MEDIA_TYPES } from '@mitacho/core/catalogue/anime';
import { HOUR_MS } from '@mitacho/core/duration';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { type Dimension, DIMENSIONS } from '@mitacho/core/stats/dimensions';
import { computeHeatMap } from '@mitacho/core/stats/heatMap';
import { computeTimeline, findBestSeason, getFinishCount } from '@mitacho/core/stats/history';
import { ALL_TIME, getIndexRange, getPeriodOfDate, type Period } from '@mitacho/core/stats/period';
import { findTitles, type TitleQuery } from '@mitacho/core/stats/titleQuery';

import { arbitraryLibrary, YEARS } from './arbitraryLibrary';
import { describeInTimeZones } from './describeInTimeZones';
import { createLibraryState, type Library } from '../../../fakes/createLibraryState';

const joinDateParts = (...parts: number[]) => parts.map((part) => String(part).padStart(2, '0')).join('-');

/** Each selectable period, with the prefixes of the `YYYY-MM-DD` dates that are in it. */
const PERIODS: { period: Period; prefixes: string[] }[] = [
  { period: ALL_TIME, prefixes: [''] },
  ...YEARS.flatMap((year) => [
    { period: getPeriodOfDate({ year, month: 1, day: 1 }, 'year'), prefixes: [String(year)] },
    ...[1, 4, 7, 10].map((month) => ({
      period: getPeriodOfDate({ year, month, day: 1 }, 'season'),
      prefixes: [0, 1, 2].map((offset) => joinDateParts(year, month + offset)),
    })),
  ]),
];

/** A naive count over date strings. It uses no local-time `Date` method and no code under test. */
function createNaiveModel({ entries, metadata }: Library, offsetHours: number) {
  const liveEntries = entries.filter((entry) => !entry.deleted);
  const findAnime = (entry: LibraryEntry) => metadata.find((anime) => anime.animeId === entry.animeId);
  const formatLocalTime = (instant: string) =>
    new Date(Date.parse(instant) + offsetHours * HOUR_MS).toISOString();
  const hasPrefix = (text: string, prefixes: string[]) => prefixes.some((prefix) => text.startsWith(prefix));

  function formatFinishDate({ completedAt, completedAtPrecision }: LibraryEntry): string {
    if (completedAt === null) return '';
    if (!completedAtPrecision) return formatLocalTime(completedAt);
    return completedAt.slice(0, { year: 4, month: 7, day: 10 }[completedAtPrecision]);
  }

  return {
    liveEntries,
    findAnime,
    findFinished: (prefixes: string[]) =>
      liveEntries.filter(
        (entry) =>
          ['completed', 'favourite'].includes(entry.status) && hasPrefix(formatFinishDate(entry), prefixes),
      ),
    findUnfinished: (prefixes: string[]) =>
      liveEntries.filter(
        (entry) => entry.status === 'watching' && hasPrefix(formatLocalTime(entry.statusChangedAt), prefixes),
      ),
    getCategoryIds(entry: LibraryEntry, dimension: Dimension): number[] {
      const { genres = [], studios = [], mediaType, year, episodesTotal } = findAnime(entry) ?? {};
      return {
        genre: genres.map(({ id }) => id),
        studio: studios.map(({ id }) => id),
        format: mediaType ? [MEDIA_TYPES.indexOf(mediaType)] : [],
        releaseYear: year ? [year] : [],
        length: episodesTotal
          ? [[2, 7, 17, 29, 56].filter((minimum) => episodesTotal >= minimum).length]
          : [],
        score: entry.userScore ? [entry.userScore] : [],
      }[dimension];
    },
    summarizeEntries(group: LibraryEntry[]) {
      const scores = group.flatMap((entry) => entry.userScore ?? []);
      return {
        titleCount: group.length,
        episodeCount: sum(group.map((entry) => entry.watchedEpisodes)),
        watchedMinutes: sum(
          group.map((entry) => entry.watchedEpisodes * (findAnime(entry)?.episodeDurationMinutes ?? 0)),
        ),
        untimedCount: group.filter((entry) => !findAnime(entry)?.episodeDurationMinutes).length,
        scoredCount: scores.length,
        meanScore: scores.length > 0 ? sum(scores) / scores.length : null,
      };
    },
  };
}

describeInTimeZones((offsetHours) => {
  function createCase(library: Library) {
    const state = createLibraryState(library);
    const findEntries = (query: TitleQuery) =>
      findTitles(selectStatsTitles(state), query).map((title) => title.entry);
    return { state, findEntries, model: createNaiveModel(library, offsetHours) };
  }

  function checkProperty(checkCase: (testCase: ReturnType<typeof createCase>) => void): void {
    fc.assert(
      fc.property(arbitraryLibrary, (library) => checkCase(createCase(library))),
      { seed: 2027 + offsetHours, numRuns: 40 },
    );
  }

  test('the totals of every period equal a naive count', () => {
    checkProperty(({ state, model, findEntries }) => {
      for (const { period, prefixes } of PERIODS) {
        const finished = model.findFinished(prefixes);
        const startedCount = finished.length + model.findUnfinished(prefixes).length;
        const undatedViews =
          period === ALL_TIME ? model.liveEntries.filter((entry) => entry.watchedEpisodes > 0) : [];
        expect(findEntries({ scope: 'finished', period })).toEqual(finished);
        expect(selectTotals(state, period)).toEqual({
          finished: model.summarizeEntries(finished),
          viewed: model.summarizeEntries(uniq([...finished, ...undatedViews])),
          startedCount,
          completionRate: startedCount > 0 ? finished.length / startedCount : null,
          missingProgressCount: finished.filter((entry) => entry.watchedEpisodes === 0).length,
        });
      }
    });
  });

  test.each(DIMENSIONS)('each %s row and its title list equal a naive count', (dimension) => {
    checkProperty(({ state, model, findEntries }) => {
      for (const { period, prefixes } of PERIODS) {
        const finished = model.findFinished(prefixes);
        const { rows, missingCount } = selectBreakdown(state, period, dimension);
        const expectedIds = uniq(finished.flatMap((entry) => model.getCategoryIds(entry, dimension)));
        expect(rows.map((row) => row.category.id).sort()).toEqual(expectedIds.sort());
        for (const { category, summary } of rows) {
          const group = finished.filter((entry) =>
            model.getCategoryIds(entry, dimension).includes(category.id),
          );
          expect(summary).toEqual(model.summarizeEntries(group));
          expect(
            findEntries({ scope: 'finished', period, category: { dimension, id: category.id } }),
          ).toEqual(group);
        }
        const uncategorized = finished.filter((entry) => model.getCategoryIds(entry, dimension).length === 0);
        expect(missingCount).toBe(uncategorized.length);
        expect(findEntries({ scope: 'finished', period, missingField: dimension })).toEqual(uncategorized);
      }
    });
  });

  test('the time left equals a naive sum that excludes dropped titles', () => {
    checkProperty(({ state, model }) => {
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

  test('each heat map month and cell equals a naive count', () => {
    checkProperty(({ state, model }) => {
      for (const year of YEARS) {
        const months = computeHeatMap(
          selectFinishCounts(state),
          getIndexRange({ unit: 'year', index: year }, 'month'),
        );
        const countFinished = (...parts: number[]) =>
          model.findFinished([joinDateParts(year, ...parts)]).length;
        expect(months.map(({ count, cells }) => [count, cells.map((cell) => cell.count)])).toEqual(
          range(1, 13).map((month) => {
            const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
            return [countFinished(month), range(1, dayCount + 1).map((day) => countFinished(month, day))];
          }),
        );
      }
    });
  });

  test('the history columns and the reported undated titles add up to all time', () => {
    checkProperty(({ state, model }) => {
      const counts = selectFinishCounts(state);
      for (const { period, prefixes } of PERIODS)
        if (period.unit !== 'all')
          expect(getFinishCount(counts, period)).toBe(model.findFinished(prefixes).length);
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
          expect(findBestSeason(counts, ALL_TIME)?.count ?? 0).toBe(Math.max(...columns));
      }
    });
  });
});
