import { MONTHS_PER_SEASON, SEASONS } from '@mitacho/core/catalogue/season';
import { getBroadcastTime, getWeekStartMs, WEEK_MS, WEEKDAYS } from '@mitacho/core/schedule/broadcastTime';

import { listCalendarTitles } from '../../../dev/fake-providers/broadcast/CalendarTitle';
import { listProgramItems } from '../../../dev/fake-providers/broadcast/listProgramItems';
import { listEpisodes } from '../../../dev/fake-providers/samples/listEpisodes';
import { loadSampleData } from '../../../dev/fake-providers/samples/loadSampleData';

describe('sample titles', () => {
  const { works } = loadSampleData(Date.parse('2027-01-07T12:00:00Z'));

  it('has at least 120 titles with every fact, 12 of them from 2023 fall', () => {
    const completeWorks = works.filter((work) =>
      [
        work.titleEn,
        work.season,
        work.genres.length,
        work.studios.length,
        work.episodeCount,
        work.episodeMinutes,
        work.memberCount,
        work.synopsis,
      ].every(Boolean),
    );
    expect(works.length).toBeGreaterThan(7_500);
    expect(completeWorks.length).toBeGreaterThanOrEqual(120);
    expect(
      completeWorks.filter(({ year, season }) => year === 2023 && season === 'fall').length,
    ).toBeGreaterThanOrEqual(12);
  });

  it('has Japanese details for the 25 most popular titles', () => {
    const incompleteWorks = [...works]
      .sort((left, right) => right.memberCount - left.memberCount)
      .slice(0, 25)
      .filter(
        (work) =>
          ![
            work.synopsisJa ?? work.seriesArticle,
            work.reading,
            work.cast.length,
            work.staff.length,
            work.songs.length,
          ].every(Boolean),
      );
    expect(incompleteWorks.map(({ titleJa }) => titleJa)).toEqual([]);
  });

  it('relates titles only to titles that exist', () => {
    const animeIds = new Set(works.map(({ animeId }) => animeId));
    const relatedIds = works.flatMap(({ relations }) => Object.values(relations).flat());
    expect(relatedIds.filter((animeId) => !animeIds.has(animeId))).toEqual([]);
  });

  it('dates episodes from the premiere to the finale', () => {
    const dates = works
      .filter(({ animeId }) => animeId === 52991)
      .flatMap(listEpisodes)
      .map(({ airedDate }) => airedDate);
    expect([dates.length, dates[0], dates[26], dates[27]]).toEqual([
      28,
      '2023-09-29',
      '2024-03-15',
      '2024-03-22',
    ]);
  });
});

describe.each([
  ['2027-01-04T04:59:00+09:00', 2027, 'winter'],
  ['2027-09-30T23:59:00+09:00', 2027, 'summer'],
  ['2035-04-01T00:00:00+09:00', 2035, 'spring'],
])('sample shows at %s', (timestamp, year, season) => {
  const nowMs = Date.parse(timestamp);
  const sampleData = loadSampleData(nowMs);

  it('belong to the current season', () => {
    expect(
      sampleData.works.filter((work) => work.year === year && work.season === season).length,
    ).toBeGreaterThanOrEqual(24);
  });

  it('premiere at most a week before their season', () => {
    const seasonStartMs = Date.UTC(year, SEASONS.findIndex((name) => name === season) * MONTHS_PER_SEASON);
    const premiereTimes = sampleData.works
      .filter((work) => work.show && work.year === year && work.season === season)
      .map(({ airedFrom }) => Date.parse(airedFrom ?? ''));
    expect(premiereTimes.length).toBeGreaterThanOrEqual(24);
    expect(Math.min(...premiereTimes)).toBeGreaterThanOrEqual(seasonStartMs - WEEK_MS);
  });

  it.each([0, 1])('fill the week at offset %i, with Saturday slots at 23:00 and 25:30', (weekOffset) => {
    const startMs = getWeekStartMs(getBroadcastTime(nowMs).weekStart) + weekOffset * WEEK_MS;
    const times = listCalendarTitles(sampleData)
      .flatMap((title) => listProgramItems(title, startMs, startMs + WEEK_MS))
      .map(({ StTime }) => getBroadcastTime(Date.parse(`${StTime.replace(' ', 'T')}+09:00`)));
    expect(new Set(times.map(({ weekday }) => weekday))).toEqual(new Set(WEEKDAYS));
    expect(times.filter(({ weekday }) => weekday === 5).map(({ startMinutes }) => startMinutes)).toEqual(
      expect.arrayContaining([1380, 1530]),
    );
  });
});
