import { z } from 'zod';

import type { YearSeason } from '@mitacho/core/catalogue/season';
import { DAY_MS, HOUR_MS } from '@mitacho/core/duration';

import type { IdTable } from './bundledIdTable';
import type { ProviderCache } from '../cache/ProviderCache';
import type { GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import type { CommunityProvider, CommunityWork } from '../providers/CommunityProvider';
import { listCalendarTitles } from '../schedule/scheduleSnapshot';

export interface IdMappingSources {
  cache: ProviderCache;
  communityProvider: CommunityProvider | undefined;
  getCatalogueIndex: GetCatalogueIndex;
  getIdTable: () => Promise<IdTable>;
}

const idSchema = z.int();
const seasonWorksSchema = z.array(
  z.object({
    communityId: idSchema,
    animeId: idSchema.nullable(),
    calendarId: idSchema.nullable(),
    title: z.string(),
  }),
);
const scheduledTitlesSchema = z.array(z.object({ calendarId: idSchema, animeIds: z.array(idSchema) }));

export async function loadSeasonWorks(
  { cache, communityProvider }: IdMappingSources,
  season: YearSeason,
  signal?: AbortSignal,
): Promise<CommunityWork[]> {
  if (!communityProvider) return [];
  const { value } = await cache.getOrLoad({
    key: `community-season-${season.year}-${season.season}`,
    schema: seasonWorksSchema,
    maxAgeMs: DAY_MS,
    loadValue: (loadSignal) => communityProvider.listSeasonWorks(season, { signal: loadSignal }),
    signal,
  });
  return value;
}

/** Returns the calendar id that the schedule gave an airing title, which includes matches by title alone. */
export async function findScheduledCalendarId(
  { cache, getCatalogueIndex }: IdMappingSources,
  animeId: number,
): Promise<number | undefined> {
  const index = await getCatalogueIndex().catch(() => undefined);
  if (index?.getTitle(animeId)?.airingStatus === 'finished') return undefined;
  // The cache entry avoids a read of the whole schedule per request.
  const { value: titles } = await cache.getOrLoad({
    key: 'scheduled-titles',
    schema: scheduledTitlesSchema,
    maxAgeMs: HOUR_MS,
    loadValue: () => listCalendarTitles(cache),
  });
  return titles.find(({ animeIds }) => animeIds.includes(animeId))?.calendarId;
}
