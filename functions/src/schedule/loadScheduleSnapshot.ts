import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import { addWeeks, getWeekStartMs } from '@mitacho/core/schedule/broadcastTime';
import { CHANNEL_GROUPS } from '@mitacho/core/schedule/schedule';

import { buildSlots, type CalendarData, filterFirstRunPrograms, isAiringAnime } from './buildSlots';
import { SCHEDULE_CACHE_LOOKUP, type ScheduleSnapshot } from './scheduleSnapshot';
import { updateAiredRecords } from './updateAiredRecords';
import type { ProviderCache } from '../cache/ProviderCache';
import type { GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import type { IdMapping } from '../idMapping/IdMapping';
import type { BroadcastProgram, BroadcastProvider } from '../providers/BroadcastProvider';
import { ProviderError } from '../providers/ProviderError';

export interface SnapshotSources {
  broadcastProvider: BroadcastProvider;
  cache: ProviderCache;
  idMapping: Pick<IdMapping, 'findAnimeIds'>;
  getCatalogueIndex: GetCatalogueIndex;
}

/**
 * The past weeks are read again on each refresh, so a postponement that is recorded late corrects the
 * counts.
 */
const PAST_WEEK_COUNT = 4;
const SERVED_WEEK_COUNT = 2;
const WEEKS_PER_REQUEST = 2;
// The negative priority queues these requests after interactive ones.
const REQUEST_OPTIONS = { priority: -1, timeoutMs: 30_000, maxQueueWaitMs: MINUTE_MS };

const channelsSchema = z.array(
  z.object({ channelId: z.number(), name: z.string(), group: z.enum([...CHANNEL_GROUPS, 'radio']) }),
);

async function fetchCalendarData(
  { broadcastProvider, cache }: SnapshotSources,
  weekStart: string,
): Promise<CalendarData> {
  const { value: channels } = await cache.getOrLoad({
    key: 'broadcast-channels',
    schema: channelsSchema,
    maxAgeMs: (value) => (value.length > 0 ? DAY_MS : 0),
    loadValue: () => broadcastProvider.getChannels(REQUEST_OPTIONS),
  });
  const allPrograms: BroadcastProgram[] = [];
  for (let weekOffset = -PAST_WEEK_COUNT; weekOffset < SERVED_WEEK_COUNT; weekOffset += WEEKS_PER_REQUEST) {
    const startMs = getWeekStartMs(addWeeks(weekStart, weekOffset));
    const endMs = getWeekStartMs(addWeeks(weekStart, weekOffset + WEEKS_PER_REQUEST));
    allPrograms.push(...(await broadcastProvider.getPrograms({ startMs, endMs }, REQUEST_OPTIONS)));
  }
  const programs = filterFirstRunPrograms({ programs: allPrograms, channels });
  const titles = await broadcastProvider.getTitles(
    uniq(programs.map(({ titleId }) => titleId)),
    REQUEST_OPTIONS,
  );
  return { programs, channels, titles: titles.filter((title) => isAiringAnime(title, weekStart)) };
}

/** Builds the schedule of the week `weekStart` and the next. Rejects instead of returning an empty week. */
export async function loadScheduleSnapshot(
  sources: SnapshotSources,
  weekStart: string,
): Promise<ScheduleSnapshot> {
  const index = await sources.getCatalogueIndex();
  const previous = (await sources.cache.getStored(SCHEDULE_CACHE_LOOKUP))?.value;
  const calendarData = await fetchCalendarData(sources, weekStart);

  const references = calendarData.titles.map(({ titleId, title }) => ({ calendarId: titleId, title }));
  // The previous ids are the fallback for a mapping source that is failing.
  const animeIdsByCalendarId = new Map([
    ...(previous?.calendarTitles ?? []).map(({ calendarId, animeIds }) => [calendarId, animeIds] as const),
    ...(await sources.idMapping.findAnimeIds(references)),
  ]);
  const getAnimeIds = (calendarId: number) => animeIdsByCalendarId.get(calendarId) ?? [];
  const getTitles = (animeIds: number[]) => animeIds.flatMap((animeId) => index.getTitle(animeId) ?? []);

  const allSlots = buildSlots(calendarData, (calendarId) => getTitles(getAnimeIds(calendarId)));
  const slots = allSlots.filter((slot) => slot.weekStart >= weekStart);
  if (!slots.some((slot) => slot.weekStart === weekStart))
    throw new ProviderError('broadcast', 'invalid-response');

  const firstWeekStart = addWeeks(weekStart, -PAST_WEEK_COUNT);
  const olderRecords = (previous?.airedRecords ?? []).filter(
    ({ lastWeekStart }) => lastWeekStart < firstWeekStart,
  );
  return {
    weekStart,
    slots,
    anime: getTitles(uniq(slots.flatMap(({ animeId }) => animeId ?? []))).map(
      ({ animeId, titleRomaji, titleEn, coverSources }) => ({
        animeId,
        titleRomaji,
        titleEn,
        hasCover: coverSources !== null,
      }),
    ),
    airedRecords: updateAiredRecords(olderRecords, allSlots, weekStart),
    calendarTitles: references.map((reference) => ({
      ...reference,
      animeIds: getAnimeIds(reference.calendarId),
    })),
  };
}
