import fc from 'fast-check';

import { MEDIA_TYPES } from '@mitacho/core/catalogue/anime';
import { HOUR_MS } from '@mitacho/core/duration';
import { createCompletionFields, truncateDate } from '@mitacho/core/library/completionDate';
import { DATE_PRECISIONS, INACTIVE_REASONS, LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';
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

const entryFields = fc.record({
  watchedEpisodes: fc.nat(70),
  statusChangedAt: timestamp,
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
  year: fc.option(fc.integer({ min: 2018, max: 2025 })),
  episodesTotal: fc.option(fc.constantFrom(1, 2, 6, 7, 16, 17, 28, 29, 55, 56, 1100)),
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
