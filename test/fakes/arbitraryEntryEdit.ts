import fc from 'fast-check';

import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { INACTIVE_REASONS, LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

const arbitraryTags = fc.subarray(['泣ける', 'isekai', 'ＩＳＥＫＡＩ', 'with family']);
const arbitraryDate = fc.constantFrom(null, { year: 2020 }, { year: 2026, month: 12, day: 31 });
const arbitraryRewatchIndex = fc.constantFrom(undefined, 0, 1);

/** Every kind of edit, with values that collide often. */
export const arbitraryEntryEdit: fc.Arbitrary<EntryEdit> = fc.oneof(
  fc.record({ type: fc.constant('status'), status: fc.constantFrom(...LIBRARY_STATUSES) }),
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('progress'),
      watchedEpisodes: fc.integer({ min: -1, max: 14 }),
      isDated: fc.boolean(),
    }),
  },
  fc.record({
    type: fc.constant('episodeDate'),
    range: fc.record({
      rewatchIndex: arbitraryRewatchIndex,
      firstEpisode: fc.nat(13),
      lastEpisode: fc.nat(14),
    }),
    date: fc.constantFrom(null, '2026-12-30', '2026-12-31'),
  }),
  fc.record({ type: fc.constant('startDate'), date: arbitraryDate }),
  fc.record({
    type: fc.constant('completionDate'),
    date: arbitraryDate,
    rewatchIndex: arbitraryRewatchIndex,
  }),
  fc.record({
    type: fc.constant('inactiveReason'),
    inactiveReason: fc.constantFrom(null, ...INACTIVE_REASONS),
  }),
  fc.record({ type: fc.constant('rewatch') }),
  fc.record({ type: fc.constant('rewatchEnd'), state: fc.constantFrom('finished', 'abandoned') }),
  fc.record({ type: fc.constant('rewatchCount'), count: fc.nat(3) }),
  fc.record({ type: fc.constant('score'), userScore: fc.constantFrom(null, 3, 9) }),
  fc.record({ type: fc.constant('topRank'), rankedAnimeIds: fc.shuffledSubarray([1, 2, 3]) }),
  fc.record({
    type: fc.constant('note'),
    note: fc.constantFrom('', '神回', 'slow start', 'slow start, good end'),
  }),
  fc.record({ type: fc.constant('tags'), addedTags: arbitraryTags, removedTags: arbitraryTags }),
  fc.record({ type: fc.constant('remove') }),
);
