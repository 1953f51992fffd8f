import { compact, groupBy, uniq } from 'es-toolkit';

import {
  getLocalSeason,
  getSeasonAtIndex,
  getSeasonIndex,
  type YearSeason,
} from '@mitacho/core/catalogue/season';

import type { CatalogueTitle } from '../catalogue/CatalogueProvider';
import { getCatalogueRecordLookup } from '../detail/catalogueRecord';
import { logWarning } from '../logger';
import { createIdTable, type IdTable } from './bundledIdTable';
import { createMatchKey } from './createMatchKey';
import type { CalendarTitleReference } from './IdMapping';
import { type IdMappingSources, loadSeasonWorks } from './IdMappingSources';

/** A series can run for a year, and the schedule's second week can fall in the next season. */
const SEASON_OFFSETS = [-3, -2, -1, 0, 1];

function skipFailedSource(error: unknown): never[] {
  logWarning('Id mapping source failed', error);
  return [];
}

/** Includes upcoming titles, because the schedule lists a first episode before it airs. */
async function listAiringTitles(sources: IdMappingSources, seasons: YearSeason[]): Promise<CatalogueTitle[]> {
  const { titles } = await sources.getCatalogueIndex();
  const isInSeasons = (title: CatalogueTitle) =>
    seasons.some(({ year, season }) => title.year === year && title.season === season);
  return titles.filter(
    (title) => title.airingStatus === 'airing' || (title.airingStatus === 'upcoming' && isInSeasons(title)),
  );
}

/** Reads only cached records: a request for each airing title would take minutes of the catalogue's quota. */
async function readLinkedIds({ cache }: IdMappingSources, titles: CatalogueTitle[]): Promise<IdTable> {
  const rows = titles.map(async ({ animeId }) => {
    const entry = await cache.getStored(getCatalogueRecordLookup(animeId));
    return { animeId, communityId: null, calendarId: entry?.value.calendarId ?? null };
  });
  return createIdTable(await Promise.all(rows));
}

export function matchByTitle(calendarTitles: CalendarTitleReference[], catalogueTitles: CatalogueTitle[]) {
  const names = catalogueTitles.flatMap(({ animeId, titleJa, titleRomaji, titleEn }) =>
    compact([titleJa, titleRomaji, titleEn].map((name) => name && createMatchKey(name))).map((name) => ({
      name,
      animeId,
    })),
  );
  const namesByText = new Map(Object.entries(groupBy(names, ({ name }) => name)));
  return calendarTitles.flatMap(({ calendarId, title }) =>
    (namesByText.get(createMatchKey(title)) ?? []).map(({ animeId }) => ({
      animeId,
      calendarId,
      communityId: null,
    })),
  );
}

export async function findAnimeIds(
  sources: IdMappingSources,
  calendarTitles: CalendarTitleReference[],
  nowMs: number,
): Promise<Map<number, number[]>> {
  const seasons = SEASON_OFFSETS.map((offset) =>
    getSeasonAtIndex(getSeasonIndex(getLocalSeason(nowMs)) + offset),
  );
  const [airingTitles, seasonWorks] = await Promise.all([
    listAiringTitles(sources, seasons).catch(skipFailedSource),
    Promise.all(seasons.map((season) => loadSeasonWorks(sources, season).catch(skipFailedSource))),
  ]);

  // The tables are combined, since a new part of a series can reuse a calendar id that the id table has.
  const tables = [await sources.getIdTable(), createIdTable(seasonWorks.flat())];
  const getAnimeIds = (calendarId: number) => uniq(tables.flatMap((table) => table.getAnimeIds(calendarId)));
  const listUnmappedAiringTitles = () =>
    airingTitles.filter(({ animeId }) => !tables.some((table) => table.getRow(animeId)?.calendarId));
  const listUnmappedCalendarTitles = () =>
    calendarTitles.filter(({ calendarId }) => getAnimeIds(calendarId).length === 0);

  if (listUnmappedCalendarTitles().length > 0) {
    tables.push(await readLinkedIds(sources, listUnmappedAiringTitles()));
    tables.push(createIdTable(matchByTitle(listUnmappedCalendarTitles(), listUnmappedAiringTitles())));
  }

  return new Map(
    calendarTitles
      .map(({ calendarId }) => [calendarId, getAnimeIds(calendarId)] as const)
      .filter(([, animeIds]) => animeIds.length > 0),
  );
}
