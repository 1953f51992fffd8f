import type { BroadcastProgram, BroadcastTitle } from '../../../../functions/src/providers/BroadcastProvider';
import {
  createEpisodeMatcher,
  type SeasonTitle,
} from '../../../../functions/src/schedule/createEpisodeMatcher';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { buildBroadcastProgram, buildBroadcastTitle } from '../../../fakes/scheduleBuilders';

const FIRST_SEASON = buildCatalogueTitle({
  animeId: 1,
  mediaType: 'tv',
  episodesTotal: 12,
  airedFrom: '2026-04-04',
  airedTo: '2026-06-20',
});
const SECOND_SEASON = buildCatalogueTitle({
  animeId: 2,
  mediaType: 'tv',
  episodesTotal: 24,
  airedFrom: '2027-01-02',
});

const listEpisodesFrom = (number: number) => ({ episodes: [{ number, title: '題' }] });

/** Matches an airing in the second week of `SECOND_SEASON`. */
function matchEpisode(
  candidates: SeasonTitle[],
  programFields: Partial<BroadcastProgram>,
  titleFields: Partial<BroadcastTitle> = {},
) {
  const program = buildBroadcastProgram('2027-01-09 23:00', programFields);
  const { animeId, titleEpisodeNumber } = createEpisodeMatcher(
    buildBroadcastTitle(1, titleFields),
    [program],
    candidates,
  )(program);
  return [animeId, titleEpisodeNumber];
}

test('leaves a title without candidates unmatched', () => {
  expect(matchEpisode([], {})).toEqual([null, undefined]);
});

test('keeps a number that counts from the premiere', () => {
  expect(matchEpisode([SECOND_SEASON], { episodeNumber: 2 })).toEqual([2, 2]);
  expect(matchEpisode([buildCatalogueTitle({ animeId: 9 })], { episodeNumber: 2 })).toEqual([9, 2]);
});

test('matches a special and an episode 0 without a number', () => {
  expect(matchEpisode([SECOND_SEASON], { episodeNumber: null })).toEqual([2, undefined]);
  expect(matchEpisode([SECOND_SEASON], { episodeNumber: 0 })).toEqual([2, undefined]);
});

describe('numbering that continues from an earlier season', () => {
  test('is converted with the episode list or the premiere flag', () => {
    expect(matchEpisode([SECOND_SEASON], { episodeNumber: 14 }, listEpisodesFrom(13))).toEqual([2, 2]);
    expect(matchEpisode([SECOND_SEASON], { episodeNumber: 13, isFirstEpisode: true })).toEqual([2, 1]);
  });

  test('gives no number without evidence, although 14 is within the total', () => {
    expect(matchEpisode([SECOND_SEASON], { episodeNumber: 14 })).toEqual([2, undefined]);
    expect(matchEpisode([SECOND_SEASON], { episodeNumber: 14 }, { firstMonth: '2027-01' })).toEqual([
      2,
      undefined,
    ]);
  });

  test('gives no number when the episode list may only be incomplete', () => {
    expect(matchEpisode([SECOND_SEASON], { episodeNumber: 3 }, listEpisodesFrom(2))).toEqual([2, undefined]);
  });
});

describe('one calendar id for several seasons', () => {
  const film = buildCatalogueTitle({
    animeId: 3,
    mediaType: 'movie',
    episodesTotal: 1,
    airedFrom: '2026-10-01',
  });
  const futureSeason = buildCatalogueTitle({ animeId: 4, mediaType: 'tv', year: 2027, season: 'fall' });

  test.each([
    ['a continued number', 14, [2, 2]],
    ['a restarted number', 2, [2, 2]],
    ['a late airing of the first season', 12, [1, 12]],
    ['a special', null, [2, undefined]],
  ])('assigns %s', (_name, episodeNumber, expected) => {
    expect(
      matchEpisode([futureSeason, SECOND_SEASON, film, FIRST_SEASON], { episodeNumber }, listEpisodesFrom(1)),
    ).toEqual(expected);
  });

  test('does not assign an unmapped sequel to the season that has ended', () => {
    expect(matchEpisode([FIRST_SEASON], { episodeNumber: 14 }, listEpisodesFrom(1))).toEqual([
      null,
      undefined,
    ]);
  });
});

test('does not take the partial episode list of a long-running title for an offset', () => {
  const title = buildCatalogueTitle({ animeId: 21, airedFrom: '1999-10-20' });
  expect(matchEpisode([title], { episodeNumber: 1180 }, listEpisodesFrom(938))).toEqual([21, 1180]);
});

test('accepts a daily pace when both sources count from the same premiere', () => {
  expect(
    matchEpisode([SECOND_SEASON], { episodeNumber: 10 }, { ...listEpisodesFrom(1), firstMonth: '2027-01' }),
  ).toEqual([2, 10]);
});

test('gives no number for a finale that differs from the total', () => {
  expect(matchEpisode([SECOND_SEASON], { episodeNumber: 2, isFinalEpisode: true })).toEqual([2, undefined]);
});
