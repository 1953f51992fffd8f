import { arm } from '@kawaiioverflow/arm';
import { partition } from 'es-toolkit';

import { WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import { extendLargeDetail, LARGE_TITLE_ID } from './extendLargeDetail';
import { generateSeasonTitles } from './generateSeasonTitles';
import { loadSampleShows, type SampleShow } from './loadSampleShows';
import { getYearSeason, loadSampleTitles } from './loadSampleTitles';
import { sampleDetailSchema, type SampleDetail } from './SampleDetail';
import type { SampleTitle } from './SampleTitle';
import { formatJapanDate } from '../formatJapanTime';
import { readDataFile } from '../readDataFile';

/** Gives a title that is newer than the mapping package ids above the package's range. */
const UNMAPPED_ID_OFFSET = 100_000;

/** Everything that the five providers know about one title. */
export interface SampleWork extends SampleTitle, SampleDetail {
  communityId: number;
  calendarId: number;
  show: SampleShow | undefined;
}

export interface SampleData {
  /** Sorted by descending popularity. */
  works: SampleWork[];
  unmatchedShows: SampleShow[];
}

/** Moves the title of a first-run show into the season of its premiere, so that the providers' data is consistent. */
function applyShowDates(title: SampleTitle, show: SampleShow | undefined): SampleTitle {
  if (!show || show.isRerun) return title;
  const airingTitle = { ...title, isAiring: true, airedTo: null };
  const isLongRunning = show.currentEpisode > 100;
  if (isLongRunning) return airingTitle;
  return {
    ...airingTitle,
    // The catalogue assigns a premiere in the last week of a quarter to the next season.
    ...getYearSeason(formatJapanDate(show.premiereMs + WEEK_MS)),
    airedFrom: formatJapanDate(show.premiereMs),
  };
}

export function loadSampleData(nowMs: number): SampleData {
  const shows = loadSampleShows(nowMs);
  const showsById = new Map(shows.map((show) => [show.animeId, show]));
  const mappedIdsById = new Map(arm.map((row) => [row.mal_id, row]));
  const detailsById = new Map(
    readDataFile('details.jsonl', sampleDetailSchema).map((detail) => [detail.animeId, detail]),
  );

  const [curatedTitles, otherTitles] = partition(loadSampleTitles(), ({ memberCount }) => memberCount > 0);
  const titles = [...curatedTitles, ...generateSeasonTitles(curatedTitles, nowMs), ...otherTitles];

  const works = titles.map((title) => {
    const { animeId } = title;
    const show = showsById.get(animeId);
    const detail = detailsById.get(animeId) ?? sampleDetailSchema.parse({ animeId });
    return {
      ...applyShowDates(title, show),
      ...(animeId === LARGE_TITLE_ID ? extendLargeDetail(detail) : detail),
      communityId: mappedIdsById.get(animeId)?.annict_id ?? UNMAPPED_ID_OFFSET + animeId,
      calendarId: mappedIdsById.get(animeId)?.syobocal_tid ?? UNMAPPED_ID_OFFSET + animeId,
      show,
    };
  });
  return { works, unmatchedShows: shows.filter(({ animeId }) => animeId === undefined) };
}
