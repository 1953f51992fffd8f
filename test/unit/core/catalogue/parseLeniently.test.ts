import { range } from 'es-toolkit';

import { animeDetailSchema } from '@mitacho/core/catalogue/animeDetail';
import { popularAnimeSchema } from '@mitacho/core/catalogue/catalogueApi';
import { parseLeniently } from '@mitacho/core/catalogue/parseLeniently';

import { buildAnime } from '../../../fakes/builders';
import { buildDetail } from '../../../fakes/detailBuilders';

const DRAMA = { id: 8, name: 'Drama' };
const ANIME = buildAnime(1);
const OTHER_TITLES = range(2, 501).map((animeId) => buildAnime(animeId));

it.each([
  ['an unknown field', { trailerUrl: 'x' }, [ANIME]],
  ['an unknown optional enum value', { mediaType: 'hologram' }, [{ ...ANIME, mediaType: undefined }]],
  ['an unknown nullable enum value', { season: 'monsoon' }, [{ ...ANIME, season: null }]],
  ['an invalid list item', { genres: [{ id: 'x' }, DRAMA] }, [{ ...ANIME, genres: [DRAMA] }]],
  ['a title with invalid required fields', { animeId: -1.5, titleRomaji: 7 }, []],
])('omits only %s', (_description, fields, expectedTitles) => {
  const input = { thisSeason: [], allTime: [{ ...ANIME, ...fields }, ...OTHER_TITLES] };
  const inputJson = JSON.stringify(input);
  expect(parseLeniently(popularAnimeSchema, input).data?.allTime).toEqual([
    ...expectedTitles,
    ...OTHER_TITLES,
  ]);
  expect(JSON.stringify(input)).toBe(inputJson);
});

it('omits an unknown value from a list of enum values', () => {
  const input = { ...buildDetail(ANIME), failedSections: ['trailers', 'cast', 'reviews'] };
  expect(parseLeniently(animeDetailSchema, input).data?.failedSections).toEqual(['cast']);
});

it.each([
  ['<html>'],
  [null],
  [{}],
  [{ thisSeason: [], allTime: 'x' }],
  [{ thisSeason: [], allTime: [{}, {}] }],
])('does not turn %j into an empty result', (input) =>
  expect(parseLeniently(popularAnimeSchema, input).success).toBe(false),
);
