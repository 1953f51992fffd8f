import fc from 'fast-check';

import { MEDIA_TYPES, SOURCE_MATERIALS } from '@mitacho/core/catalogue/anime';
import { HOUR_MS } from '@mitacho/core/duration';
import {
  createCompletionFields,
  formatPartialDate,
  truncateDate,
} from '@mitacho/core/library/completionDate';
import { OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import {
  DATE_PRECISIONS,
  INACTIVE_REASONS,
  LIBRARY_STATUSES,
  type WatchRecord,
} from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';

import { buildAnime, buildEntry } from '../../../fakes/builders';
import type { Library } from '../../../fakes/createLibraryState';

export const YEARS = [2024, 2025];

const makeOptional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { nil: undefined });

/** The first or last millisecond of a quarter in one of the tested time zones. */
const boundaryMs = fc
  .tuple(fc.constantFrom(...YEARS), fc.nat(4), fc.constantFrom(-8, 0, 9), fc.constantFrom(-1, 0))
  .map(
    ([year, quarter, offsetHours, deltaMs]) => Date.UTC(year, 3 * quarter) - offsetHours * HOUR_MS + deltaMs,
  );

const timestamp = fc
  .oneof(boundaryMs, fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2026, 0) }))
  .map(formatTimestamp);

const partialDate = fc
  .tuple(
    fc.constantFrom(...YEARS),
    fc.integer({ min: 1, max: 12 }),
    fc.constantFrom(1, 15, 28),
    fc.constantFrom(...DATE_PRECISIONS),
  )
  .map(([year, month, day, precision]) => truncateDate({ year, month, day }, precision));

const statusFields = fc.oneof(
  { weight: 5, arbitrary: fc.record({ status: fc.constantFrom(...LIBRARY_STATUSES) }) },
  {
    weight: 1,
    arbitrary: fc.record({
      status: fc.constant('watching' as const),
      inactiveReason: fc.constantFrom(...INACTIVE_REASONS),
    }),
  },
);

/** Most days are within twelve of the new year, so that they form streaks across every kind of boundary. */
const watchDate = fc
  .oneof(
    { weight: 3, arbitrary: fc.integer({ min: -11, max: 12 }) },
    { weight: 1, arbitrary: fc.integer({ min: -365, max: 365 }) },
  )
  .map((day) => formatTimestamp(Date.UTC(2025, 0, day)).slice(0, 10));

/** Can skip episodes, and can exceed the progress. */
const watchLog = makeOptional(
  fc.array(fc.tuple(watchDate, fc.nat(1), fc.nat(3)), { minLength: 1, maxLength: 4 }).map((ranges) => {
    let lastEpisode = 0;
    return ranges.map(([date, skippedCount, extraCount]): WatchRecord => {
      const firstEpisode = lastEpisode + 1 + skippedCount;
      lastEpisode = firstEpisode + extraCount;
      return [date, firstEpisode, lastEpisode];
    });
  }),
);

const rewatch = fc.oneof(
  fc.record({
    state: fc.constantFrom('active' as const, 'abandoned' as const),
    watchedEpisodes: fc.nat(20),
    watchLog,
  }),
  fc.record({
    state: fc.constant('finished' as const),
    watchedEpisodes: fc.nat(20),
    watchLog,
    finishedOn: makeOptional(partialDate.map(formatPartialDate)),
  }),
);

const entryFields = fc.record({
  watchedEpisodes: fc.nat(70),
  statusChangedAt: fc.option(timestamp, { nil: OLDEST_EDIT_TIME }),
  startedOn: fc.option(partialDate.map(formatPartialDate), { nil: undefined, freq: 2 }),
  watchLog,
  rewatches: fc.option(fc.array(rewatch, { minLength: 1, maxLength: 3 }), { nil: undefined, freq: 2 }),
  tags: makeOptional(fc.subarray(['Cosy', 'cosy', '泣ける', 'Dub'], { minLength: 1 })),
  deleted: fc.constantFrom(false, false, false, true),
  userScore: makeOptional(fc.integer({ min: 1, max: 10 })),
});

const completionFields = fc.oneof(
  fc.record({ completedAt: timestamp }),
  fc.option(partialDate).map(createCompletionFields),
);

/** May repeat an id. */
const namedResources = fc.array(
  fc.integer({ min: 1, max: 6 }).map((id) => ({ id, name: `Name ${id}` })),
  { maxLength: 4 },
);

const animeFields = fc.record({
  genres: namedResources,
  studios: namedResources,
  themes: makeOptional(namedResources),
  demographics: makeOptional(namedResources),
  sourceMaterial: makeOptional(fc.constantFrom(...SOURCE_MATERIALS)),
  communityScore: makeOptional(fc.integer({ min: 10, max: 100 }).map((tenths) => tenths / 10)),
  year: fc.option(fc.integer({ min: 2018, max: 2025 })),
  episodesTotal: fc.option(fc.constantFrom(1, 2, 6, 7, 16, 17, 28, 29, 55, 56, 110)),
  mediaType: makeOptional(fc.constantFrom(...MEDIA_TYPES)),
  episodeDurationMinutes: makeOptional(fc.constantFrom(0.5, 24, 110)),
});

export const arbitraryLibrary = fc
  .array(fc.tuple(statusFields, entryFields, completionFields, fc.option(animeFields)), {
    maxLength: 60,
    size: 'max',
  })
  .map((titles): Library => ({
    entries: titles.map(([status, entry, completion], index) =>
      buildEntry(index + 1, { ...status, ...entry, ...completion }),
    ),
    metadata: titles.flatMap(([, , , anime], index) => (anime ? buildAnime(index + 1, anime) : [])),
  }));
