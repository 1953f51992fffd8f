import { compact, groupBy, uniq } from 'es-toolkit';

import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import { foldWidthAndCase } from '@mitacho/core/search/normalizeText';

import type { CatalogueIndex } from './CatalogueIndex';
import type { CatalogueTitle, TitleNames } from './CatalogueProvider';
import { deriveSynonymReading } from './deriveSynonymReading';
import { getBundledIdTable, type IdTable } from '../idMapping/bundledIdTable';
import { logWarning } from '../logger';
import type { NamedCommunityWork } from '../providers/CommunityProvider';
import type { ProviderRequestOptions } from '../providers/createProviderClient';
import { addSearchKey } from '../search/catalogueSearchKey';

/** Keeps a slow source from using up the job's time limit. */
const SOURCE_TIMEOUT_MS = 4 * MINUTE_MS;
/** The calendar asks for few requests, and the names of a finished title rarely change. */
const CALENDAR_REFRESH_DAYS = 7;

/** A source that is not configured is undefined. */
export interface NameSources {
  listCommunityWorks?: (options: ProviderRequestOptions) => Promise<NamedCommunityWork[]>;
  fetchCalendarNames?: (
    calendarIds: number[],
    options: ProviderRequestOptions,
  ) => Promise<Map<number, TitleNames>>;
  fetchStudioNames?: (options: ProviderRequestOptions) => Promise<Map<number, string>>;
}

async function loadSource<Value>(
  sourceName: string,
  loadValue?: (options: ProviderRequestOptions) => Promise<Value> | undefined,
) {
  const options = {
    signal: AbortSignal.timeout(SOURCE_TIMEOUT_MS),
    timeoutMs: 30_000,
    maxQueueWaitMs: 2 * MINUTE_MS,
  };
  return loadValue?.(options)?.catch(
    (error: unknown) => void logWarning(`Loading ${sourceName} names failed`, error),
  );
}

function createWorkFinder(works: NamedCommunityWork[], idTable: IdTable) {
  const worksByCommunityId = new Map(works.map((work) => [work.communityId, work]));
  const worksByAnimeId = new Map(works.map((work) => [work.animeId, work]));
  const unlinkedWorks = works.filter(({ animeId, title }) => animeId === null && title);
  const worksByTitle = new Map(
    Object.entries(groupBy(unlinkedWorks, ({ title }) => foldWidthAndCase(title))),
  );
  return ({ animeId, titleJa }: CatalogueTitle) => {
    const sameTitleWorks = worksByTitle.get(foldWidthAndCase(titleJa ?? ''));
    return (
      worksByCommunityId.get(idTable.getRow(animeId)?.communityId ?? 0) ??
      worksByAnimeId.get(animeId) ??
      (sameTitleWorks?.length === 1 ? sameTitleWorks[0] : undefined)
    );
  };
}

/**
 * Adds readings, aliases, Japanese studio names and the search key. Never rejects: a name that its source
 * did not deliver is copied from `previousIndex`.
 */
export async function addJapaneseNames(
  titles: readonly CatalogueTitle[],
  previousIndex: CatalogueIndex | undefined,
  sources: NameSources,
  idTable = getBundledIdTable(),
): Promise<CatalogueTitle[]> {
  const [works = [], fetchedStudioNames = []] = await Promise.all([
    loadSource('community', sources.listCommunityWorks),
    loadSource('studio', sources.fetchStudioNames),
  ]);
  const findWork = createWorkFinder(works, idTable);
  const getPreviousData = ({ animeId }: CatalogueTitle) => previousIndex?.getTitle(animeId)?.searchData;
  const getCalendarId = (title: CatalogueTitle) =>
    idTable.getRow(title.animeId)?.calendarId ?? findWork(title)?.calendarId ?? 0;

  const dayIndex = Math.floor(Date.now() / DAY_MS);
  const dueTitles = titles.filter(
    (title) =>
      !getPreviousData(title)?.calendar ||
      title.airingStatus !== 'finished' ||
      (title.animeId + dayIndex) % CALENDAR_REFRESH_DAYS === 0,
  );
  const calendarNames = await loadSource('calendar', (options) =>
    sources.fetchCalendarNames?.(uniq(compact(dueTitles.map(getCalendarId))), options),
  );
  const previousStudios = previousIndex?.titles.flatMap(({ studios }) => studios) ?? [];
  const studioNames = new Map([
    ...previousStudios.map(({ id, nameJa }) => [id, nameJa] as const),
    ...fetchedStudioNames,
  ]);

  return titles.map((title) => {
    const work = findWork(title);
    const community = work
      ? { reading: work.reading, aliases: work.aliases }
      : sources.listCommunityWorks && getPreviousData(title)?.community;
    const calendar = calendarNames?.get(getCalendarId(title)) ?? getPreviousData(title)?.calendar;
    return addSearchKey({
      ...title,
      titleReading: calendar?.reading ?? deriveSynonymReading(title),
      studios: title.studios.map((studio) => {
        const nameJa = studioNames.get(studio.id);
        return nameJa && nameJa !== studio.name ? { ...studio, nameJa } : studio;
      }),
      searchData: { community, calendar },
    });
  });
}
