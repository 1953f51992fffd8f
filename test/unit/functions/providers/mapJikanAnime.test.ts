import { jikanFullAnimeSchema } from '../../../../functions/src/providers/jikan/jikanAnimeSchema';
import { mapJikanFullAnime } from '../../../../functions/src/providers/jikan/mapJikanAnime';

const IMAGES = {
  jpg: { image_url: 'https://images.invalid/1.jpg', large_image_url: 'https://images.invalid/1l.jpg' },
};

const mapRecord = (fields: object) =>
  mapJikanFullAnime(jikanFullAnimeSchema.parse({ mal_id: 1, title: 'Title', ...fields }));
const buildAired = (date: string, string: string) => ({ from: `${date}T00:00:00+00:00`, to: null, string });

describe('mapJikanAnime', () => {
  it.each([
    [
      'its own season',
      { season: 'fall', year: 2023, aired: buildAired('2023-09-29', 'Sep 29, 2023 to ?') },
      'fall',
      2023,
    ],
    ['the release date of a film', { aired: buildAired('2016-08-26', 'Aug 26, 2016') }, 'summer', 2016],
    ['a real January 1', { aired: buildAired('2001-01-01', 'Jan 1, 2001') }, 'winter', 2001],
    ['a year padded to January 1', { aired: buildAired('2027-01-01', '2027 to ?') }, null, 2027],
    ['a bare year', { aired: { from: '2027' } }, null, 2027],
    ['a year and a month', { aired: { from: '2027-10' } }, 'fall', 2027],
    ['no date', { aired: { from: null, string: 'Not available' } }, null, null],
  ])('derives the season from %s', (_name, fields, season, year) => {
    expect(mapRecord(fields).title).toMatchObject({ season, year });
  });

  it.each([
    [{ aired: { from: '2023-09-29', to: '2024-03-22T00:00:00+00:00' } }, '2024-03-22'],
    [{ episodes: 1, aired: buildAired('2016-08-26', 'Aug 26, 2016') }, '2016-08-26'],
    [{ episodes: 1, aired: buildAired('2016-08-01', 'Aug 2016') }, undefined],
    [{ episodes: 12, aired: buildAired('2027-01-05', 'Jan 5, 2027 to ?') }, undefined],
  ])('takes the last air date of %j', (fields, expectedDate) => {
    expect(mapRecord(fields).title.airedTo).toBe(expectedDate);
  });

  it.each([
    [{ day: 'Saturdays', time: '00:00' }, true],
    [{ day: 'Saturdays', time: '04:59' }, true],
    [{ day: 'Saturdays', time: '05:00' }, undefined],
    [{ day: 'Sundays', time: '01:30' }, undefined],
    [{ day: 'Saturdays', time: null }, undefined],
    ['Unknown', undefined],
  ])('marks a premiere on Saturday with the slot %j as late night: %s', (broadcast, expectedValue) => {
    const aired = buildAired('2023-10-07', 'Oct 7, 2023 to ?');
    expect(mapRecord({ aired, broadcast }).title.isLateNightPremiere).toBe(expectedValue);
  });

  it.each([
    ['24 min per ep', 24],
    ['1 hr 55 min', 115],
    ['30 sec', 0.5],
    ['Unknown', undefined],
  ])('parses the duration %s', (duration, expectedMinutes) => {
    expect(mapRecord({ duration }).title.episodeDurationMinutes).toBe(expectedMinutes);
  });

  it.each([
    [{ rating: 'R+ - Mild Nudity' }, false],
    [{ rating: 'Rx - Hentai' }, true],
    [{ genres: [{ mal_id: 49, name: 'Erotica' }] }, true],
    [{ explicit_genres: [{ mal_id: 12, name: 'Hentai' }] }, true],
  ])('gives %j a cover unless it is explicit', (fields, isExplicit) => {
    const coverSources = isExplicit
      ? null
      : { small: IMAGES.jpg.image_url, large: IMAGES.jpg.large_image_url };
    expect(mapRecord({ ...fields, images: IMAGES }).title).toMatchObject({ isExplicit, coverSources });
  });

  it('treats a placeholder image, a blank title and zero episodes as unknown', () => {
    const images = { jpg: { image_url: 'https://images.invalid/img/sp/icon/apple-touch-icon-256.png' } };
    expect(mapRecord({ images, title_japanese: ' ', episodes: 0 }).title).toMatchObject({
      coverSources: null,
      titleJa: null,
      episodesTotal: null,
    });
  });

  it('keeps each related anime once, without manga or the title itself', () => {
    const buildEntry = (id: number, type = 'anime') => ({ mal_id: id, type, name: `Title ${id}` });
    const relations = [
      { relation: 'Adaptation', entry: [buildEntry(2, 'manga')] },
      { relation: 'Sequel', entry: [buildEntry(1), buildEntry(2)] },
      { relation: 'Other', entry: [buildEntry(2)] },
    ];
    expect(mapRecord({ relations }).relations).toEqual([
      { animeId: 1, relatedId: 2, relation: 'Sequel', title: 'Title 2' },
    ]);
  });
});
