import { createStatsFormatters } from '@/features/stats/utils/createStatsFormatters';
import { createFormatters } from '@/i18n/createFormatters';
import { type AppLanguage, getI18n } from '@/i18n/getI18n';
import {
  selectActivity,
  selectBreakdown,
  selectFinishCounts,
  selectRecap,
  selectTotals,
} from '@/store/stats/statsSelectors';
import { createCompletionFields } from '@mitacho/core/library/completionDate';
import { fillRowGaps, rankRows } from '@mitacho/core/stats/breakdown';
import { estimateDayCount } from '@mitacho/core/stats/habits';
import { listHeatMapCells } from '@mitacho/core/stats/heatMap';
import { ALL_TIME, type CalendarUnit, getPeriodOfDate } from '@mitacho/core/stats/period';
import { computeTimeline, findPeakPeriod } from '@mitacho/core/stats/periodCounts';
import { findRecapPeriods, getRecapFileName } from '@mitacho/core/stats/recap';
import type { TitleQuery } from '@mitacho/core/stats/titleQuery';
import { formatQueryParams, parseQueryParams } from '@mitacho/core/stats/titleQueryParams';

import { buildAnime, buildEntry } from '../../../fakes/builders';
import { createLibraryState } from '../../../fakes/createLibraryState';

const getPeriod = (unit: CalendarUnit, year: number, month = 1) =>
  getPeriodOfDate({ year, month, day: 1 }, unit);
const buildFinishedFields = (year: number, month?: number) =>
  ({ status: 'completed', watchedEpisodes: 10, ...createCompletionFields({ year, month }) }) as const;
const [ACTION, DRAMA, MUSIC] = [
  { id: 1, name: 'Action' },
  { id: 8, name: 'Drama' },
  { id: 19, name: 'Music' },
];

const state = createLibraryState({
  entries: [
    buildEntry(1, { ...buildFinishedFields(2025, 2), userScore: 6 }),
    buildEntry(2, { ...buildFinishedFields(2025, 3), userScore: 9 }),
    buildEntry(3, { ...buildFinishedFields(2025, 7), userScore: 9, status: 'favourite' }),
    buildEntry(4, buildFinishedFields(2025, 8)),
    buildEntry(5, buildFinishedFields(2026)),
  ],
  metadata: [
    buildAnime(1, { genres: [ACTION], year: 2020 }),
    buildAnime(2, { genres: [ACTION] }),
    buildAnime(3, { genres: [DRAMA], episodeDurationMinutes: 60 }),
    buildAnime(4, { genres: [MUSIC], episodeDurationMinutes: undefined }),
  ],
});
const counts = selectFinishCounts(state);

function getFormatters(language: AppLanguage) {
  const { t } = getI18n(language);
  return createStatsFormatters(t, language, createFormatters(t, language));
}

test.each([
  ['titles', ['Action', 'Drama', 'Music']],
  ['hours', ['Drama', 'Action', 'Music']],
  ['meanScore', ['Drama', 'Action', 'Music']],
] as const)('ranks genres by %s, with unknown values last', (measure, expectedNames) => {
  const { rows } = selectBreakdown(state, ALL_TIME, 'genre');
  expect(rankRows(rows, measure).map((row) => row.category.name)).toEqual(expectedNames);
});

test('keeps the release years without a title on the axis', () => {
  const rows = fillRowGaps(selectBreakdown(state, ALL_TIME, 'releaseYear').rows);
  expect(rows.map(({ category, summary }) => `${category.id}: ${summary.titleCount}`)).toEqual([
    '2020: 1',
    '2021: 0',
    '2022: 0',
    '2023: 3',
  ]);
});

test('memoizes by the value of the period, across unrelated state changes', () => {
  expect(selectTotals({ ...state }, getPeriod('year', 2025))).toBe(
    selectTotals(state, getPeriod('year', 2025)),
  );
});

test('the timeline of the current year starts at the previous year and ends at the current season', () => {
  const timeline = computeTimeline(counts, 'season', getPeriod('year', 2026), {
    year: 2026,
    month: 5,
    day: 9,
  });
  expect(timeline.map(({ count }) => count)).toEqual([2, 0, 2, 0, 0, 0]);
});

test('the latest season wins a tie for best season', () => {
  expect(findPeakPeriod(counts, 'season', ALL_TIME)).toEqual({
    period: getPeriod('season', 2025, 7),
    count: 2,
  });
  expect(findPeakPeriod(counts, 'season', getPeriod('year', 2026))).toBeNull();
});

test.each([
  [2026, 3, { column: 6, row: 0 }, { column: 1, row: 5 }],
  [2021, 2, { column: 0, row: 0 }, { column: 6, row: 3 }],
  [1969, 10, { column: 2, row: 0 }, { column: 4, row: 4 }],
])('lays out %i-%i in weeks that start on Monday', (year, month, expectedFirstCell, expectedLastCell) => {
  const cells = listHeatMapCells(counts, getPeriod('month', year, month));
  expect([cells?.at(0), cells?.at(-1)]).toMatchObject([expectedFirstCell, expectedLastCell]);
});

describe('recap', () => {
  test('orders covers by score, with a favourite first among equal scores', () => {
    expect(selectRecap(state, getPeriod('year', 2025)).topAnime.map((anime) => anime.animeId)).toEqual([
      3, 2, 1, 4,
    ]);
  });

  test.each([
    [ALL_TIME, ['mitacho-recap-2025-08.png', 'mitacho-recap-2025-summer.png', 'mitacho-recap-2026.png']],
    [
      getPeriod('season', 2025),
      ['mitacho-recap-2025-03.png', 'mitacho-recap-2025-winter.png', 'mitacho-recap-2025.png'],
    ],
    [getPeriod('year', 2026), ['mitacho-recap-2026.png']],
    [getPeriod('year', 2024), []],
  ])('offers only periods with a finish for %j', (period, expectedFileNames) => {
    const today = { year: 2026, month: 6, day: 15 };
    expect(findRecapPeriods(counts, selectActivity(state), period, today).map(getRecapFileName)).toEqual(
      expectedFileNames,
    );
  });

  test.each([
    [1, 7, ALL_TIME, ['2025-12', '2025-fall', '2025']],
    [1, 8, ALL_TIME, ['2026-01', '2025-fall', '2025']],
    [1, 31, ALL_TIME, ['2026-01', '2025-fall', '2025']],
    [2, 1, ALL_TIME, ['2026-01', '2026-winter', '2026']],
    [1, 7, getPeriod('year', 2026), ['2026-01', '2026-winter', '2026']],
  ])(
    'prefers the periods that have just ended, on 2026-%i-%i for %j',
    (month, day, period, expectedNames) => {
      const rolloverState = createLibraryState({
        metadata: [],
        entries: [buildEntry(1, buildFinishedFields(2025, 12)), buildEntry(2, buildFinishedFields(2026, 1))],
      });
      const periods = findRecapPeriods(
        selectFinishCounts(rolloverState),
        selectActivity(rolloverState),
        period,
        { year: 2026, month, day },
      );
      expect(periods.map(getRecapFileName)).toEqual(expectedNames.map((name) => `mitacho-recap-${name}.png`));
    },
  );

  test('marks hours as a lower bound when a title has no episode length', () => {
    const figures = getFormatters('en').formatSummary(selectRecap(state, getPeriod('year', 2025)).summary);
    expect(figures.map(({ text, label }) => `${text} ${label}`)).toEqual([
      '4 Titles',
      '48 Episodes',
      '21.6+ Hours',
      '8.0 Mean score',
    ]);
  });
});

describe('formatters', () => {
  test.each([
    [5, 2, 'titles', '↑3'],
    [1.5, 4, 'hours', '↓2.5 h'],
    [7.26, 7.14, 'meanScore', '↑0.2'],
    [7.24, 7.21, 'meanScore', '±0'],
    [80, 92.5, 'percent', '↓12.5 pt'],
    [8, null, 'meanScore', undefined],
  ] as const)('the change to %s from %s %s reads %s', (value, previousValue, quantity, expectedText) => {
    expect(getFormatters('en').formatChange(value, previousValue, quantity)?.text).toBe(expectedText);
  });

  test.each([
    ['en', 2025, 10, 'Sep 29 – Oct 5, 2025'],
    ['en', 2025, 1, 'Dec 30, 2024 – Jan 5, 2025'],
    ['ja', 2025, 10, '2025年9月29日〜10月5日'],
  ] as const)('names a week in %s: the first of %i-%i', (language, year, month, expectedText) => {
    expect(getFormatters(language).formatPeriod(getPeriod('week', year, month))).toBe(expectedText);
  });

  test.each([
    [1, '2 days'],
    [12, '3 weeks'],
    [100, '6 months'],
    [1_000, '5 years'],
  ])('%i episodes at 16 in four weeks take %s', (episodeCount, expectedText) => {
    const dayCount = estimateDayCount(episodeCount, { startIndex: 0, dayCount: 28, episodeCount: 16 });
    expect(getFormatters('en').describeDuration(dayCount)).toBe(expectedText);
  });

  test('names periods and categories in Japanese', () => {
    const { formatCategory, formatPeriod } = getFormatters('ja');
    expect(
      (['year', 'season', 'month', 'day'] as const).map((unit) => formatPeriod(getPeriod(unit, 2025, 10))),
    ).toEqual(['2025年', '2025年秋', '2025年10月', '2025年10月1日']);
    expect([formatCategory('genre', ACTION), formatCategory('length', { id: 5 })]).toEqual([
      'アクション',
      '56話以上',
    ]);
    expect(formatCategory('studio', { id: 11, name: 'Madhouse', nameJa: 'マッドハウス' })).toBe(
      'マッドハウス',
    );
  });
});

describe('title list parameters', () => {
  test.each<TitleQuery>([
    { scope: 'want', period: ALL_TIME },
    { scope: 'finished', period: ALL_TIME, category: { dimension: 'tag', id: 2 ** 48 - 1 } },
    { scope: 'finished', period: getPeriod('day', 1969), category: { dimension: 'format', id: 0 } },
    { scope: 'viewed', period: getPeriod('season', 2025), missingField: 'episodeLength' },
  ])('%j survives conversion to strings', (query) => {
    expect(parseQueryParams(formatQueryParams(query))).toEqual(query);
  });

  test.each([
    {},
    { scope: 'other', unit: 'all' },
    { scope: 'finished', unit: 'year' },
    { scope: 'finished', unit: 'season', index: '-1' },
    { scope: 'finished', unit: 'day', index: '1e15' },
    { scope: 'finished', unit: 'all', dimension: 'genre', id: 'action' },
  ])('%j is invalid', (params) => {
    expect(parseQueryParams(params)).toBeNull();
  });
});
